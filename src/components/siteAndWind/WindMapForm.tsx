import { type ReactElement, useState } from 'react';

import { QuantityField } from '@/components/forms/QuantityField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatWindSpeed } from '@/domain/assessment/describeInputs';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findRangeViolation } from '@/domain/assessment/findInputProblems';
import type { Assessment } from '@/domain/records';
import { computeLoadHeight } from '@/domain/statics/windLoad';
import { convertMeanWindToGust } from '@/domain/statics/windMap';
import { useUnits } from '@/hooks/useUnits';

interface WindMapFormProps {
  assessment: Assessment;
  onSubmit: (gustSpeed: number) => void;
}

function roundUpToTenth(value: number): number {
  return Math.ceil(value * 10) / 10;
}

/** Converts a wind map's mean speed to the peak gust at this tree's load centre. */
export function WindMapForm({ assessment, onSubmit }: WindMapFormProps): ReactElement {
  const units = useUnits();
  const [meanSpeed, setMeanSpeed] = useState<number | null>(null);
  const { heightM, crownBaseM } = assessment;
  if (heightM === null || crownBaseM === null) {
    return (
      <Banner
        message="Enter the height and crown base first"
        detail="They are on the Measure step. The gust depends on how high the middle of the crown is."
      />
    );
  }

  const loadHeightM = computeLoadHeight({ heightM, crownBaseM });
  const gustSpeed =
    meanSpeed === null ? null : roundUpToTenth(convertMeanWindToGust(meanSpeed, loadHeightM));
  const violation = findRangeViolation('windSpeed', gustSpeed);
  return (
    <>
      <QuantityField
        label="Basic wind speed"
        quantity="windSpeed"
        hint="The 10-minute mean that your national wind map gives for this site."
        error={violation ? `${describeInputProblem(violation, units)} as a gust` : undefined}
        value={meanSpeed}
        onChange={setMeanSpeed}
      />
      <Banner
        tone={gustSpeed === null || violation ? 'unassessed' : 'primary'}
        icon="weather-windy"
        message={
          gustSpeed === null
            ? 'Converted to a peak gust'
            : `Peak gust of ${formatWindSpeed(gustSpeed, units)}`
        }
        detail={`At mid-crown, ${units.formatQuantity('length', loadHeightM)} up, by EN 1991-1-4 for open country (terrain II).`}
      />
      <Button
        label="Use this gust"
        isDisabled={gustSpeed === null || violation !== null}
        onPress={() => gustSpeed !== null && onSubmit(gustSpeed)}
      />
    </>
  );
}
