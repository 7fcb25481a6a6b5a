import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import {
  WALKS,
  type SimulatedDepthScanner,
} from '@dev/standIns/depthScanner/simulatedDepthScanner';

import { DevSection } from './DevSection';

const WALK_NAMES = Object.keys(WALKS) as (keyof typeof WALKS)[];

const FLAGS = [
  { name: 'isHalfRing', label: 'Stop halfway' },
  { name: 'isTrackingLost', label: 'Tracking lost' },
  { name: 'hasSessionFailed', label: 'Scanner failure' },
  { name: 'isSensorMissing', label: 'No depth sensor' },
] as const;

export function DepthScannerSection({ scanner }: { scanner: SimulatedDepthScanner }): ReactElement {
  const conditions = useStore(scanner.conditions);
  return (
    <DevSection title="LiDAR">
      {WALK_NAMES.map((walkName) => (
        <Chip
          key={walkName}
          label={walkName}
          isSelected={conditions.walkName === walkName}
          onPress={() => scanner.conditions.setState({ walkName })}
        />
      ))}
      {FLAGS.map(({ name, label }) => (
        <Chip
          key={name}
          role="checkbox"
          label={label}
          isSelected={conditions[name]}
          onPress={() => scanner.conditions.setState({ [name]: !conditions[name] })}
        />
      ))}
    </DevSection>
  );
}
