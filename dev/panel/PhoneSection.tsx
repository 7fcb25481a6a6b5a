import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useDevSettings } from '@dev/devSettings';

import { DevSection } from './DevSection';

const LOCATION_PROBLEMS = [
  { problem: 'denied', label: 'Location denied' },
  { problem: 'servicesOff', label: 'Location off' },
  { problem: 'noFix', label: 'No GPS fix' },
] as const;

export function PhoneSection(): ReactElement {
  const { isOffline, locationProblem } = useDevSettings();
  return (
    <DevSection title="Phone">
      <Chip
        role="checkbox"
        label="Airplane mode"
        isSelected={isOffline}
        onPress={() => useDevSettings.setState({ isOffline: !isOffline })}
      />
      {LOCATION_PROBLEMS.map(({ problem, label }) => (
        <Chip
          key={problem}
          role="checkbox"
          label={label}
          isSelected={locationProblem === problem}
          onPress={() =>
            useDevSettings.setState({
              locationProblem: locationProblem === problem ? null : problem,
            })
          }
        />
      ))}
    </DevSection>
  );
}
