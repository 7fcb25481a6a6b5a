import { type ReactElement, useState } from 'react';

import { QuantityField } from '@/components/forms/QuantityField';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { formatWindSpeed } from '@/domain/assessment/describeInputs';
import { HURRICANE_WIND_SPEED } from '@/domain/statics/safetyFactor';
import { useDraft } from '@/hooks/useDraft';
import { useSiteField } from '@/hooks/useSiteField';
import { useUnits } from '@/hooks/useUnits';

import { WindMapForm } from './WindMapForm';

/** Gusts of Beaufort 10, 11 and 12. */
const PRESETS = [
  { name: 'Storm', windSpeed: 25 },
  { name: 'Severe', windSpeed: 28.5 },
  { name: 'Hurricane', windSpeed: HURRICANE_WIND_SPEED },
];

export function WindSpeedCard(): ReactElement {
  const units = useUnits();
  const { assessment } = useDraft();
  const field = useSiteField('windSpeed');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = PRESETS.map(({ name, windSpeed }) => ({
    value: windSpeed,
    label: `${name}\n${formatWindSpeed(windSpeed, units)}`,
  }));

  function applyGustSpeed(gustSpeed: number): void {
    field.onChange(gustSpeed);
    setIsSheetOpen(false);
  }

  return (
    <>
      <GroupHeading
        title="Wind"
        action={{ label: 'From a wind map', onPress: () => setIsSheetOpen(true) }}
      />
      <Card>
        <SegmentedControl
          label="Wind presets"
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
        <QuantityField
          label="Design wind speed"
          quantity="windSpeed"
          hint="The peak gust in open country, not a mean speed. Exposure then reduces it."
          {...field}
        />
      </Card>
      <Sheet title="From a wind map" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <WindMapForm assessment={assessment} onSubmit={applyGustSpeed} />
      </Sheet>
    </>
  );
}
