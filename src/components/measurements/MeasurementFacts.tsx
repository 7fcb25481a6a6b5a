import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatDateTime } from '@/domain/dates';
import { describeShot, formatUncertainty } from '@/domain/measurements/describeMeasurement';
import { METHOD_LABELS, SOURCE_LABELS, TARGET_LABELS } from '@/domain/measurements/labels';
import type { Measurement } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

/** Where a value came from, down to its raw shots. */
export function MeasurementFacts({ measurement }: { measurement: Measurement }): ReactElement {
  const units = useUnits();
  const { source, instrumentName, method, measuredAt, shots } = measurement;
  return (
    <View>
      <ValueRow label="Source" value={SOURCE_LABELS[source]} />
      {instrumentName !== null && <ValueRow label="Instrument" value={instrumentName} />}
      <ValueRow label="Method" value={METHOD_LABELS[method]} />
      <ValueRow label="Uncertainty" value={formatUncertainty(measurement, units) ?? 'Not stated'} />
      <ValueRow label="Measured" value={formatDateTime(measuredAt)} />
      {shots.length > 0 && <GroupHeading title="Raw readings" variant="muted" />}
      {shots.map((shot, shotIndex) => (
        <ValueRow
          key={shotIndex}
          label={TARGET_LABELS[shot.target]}
          note={describeShot({ azimuthDeg: shot.azimuthDeg }, units)}
          value={describeShot({ ...shot, azimuthDeg: null }, units)}
        />
      ))}
    </View>
  );
}
