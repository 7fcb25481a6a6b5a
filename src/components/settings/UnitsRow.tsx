import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import type { UnitSystem } from '@/domain/records';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile } from '@/hooks/useProfile';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';

const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function UnitsRow(): ReactElement {
  const profile = useProfile();
  const update = useUpdateProfile();
  const { showToast } = useFeedback();

  function changeUnits(units: UnitSystem): void {
    update.mutate({ units }, { onError: () => showToast('The units could not be saved', 'error') });
  }

  return (
    <ListRow
      icon="ruler"
      title="Units"
      trailing={
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={profile.units}
          onChange={changeUnits}
        />
      }
    />
  );
}
