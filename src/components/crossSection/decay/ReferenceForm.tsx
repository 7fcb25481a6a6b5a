import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormQuantityField } from '@/components/crossSection/FormQuantityField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { formatLimits } from '@/domain/assessment/describeInputProblem';
import { setTomogramReference } from '@/domain/crossSection/tomogramEdits';
import { formatPercent } from '@/domain/numbers';
import type { CrossSection, Tomogram } from '@/domain/records';
import { isWithinLimits } from '@/domain/statics/inputLimits';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import {
  DECAY_VELOCITY_RATIO,
  isMostlyDecayed,
  TYPED_VELOCITY_LIMITS_MS,
} from '@/domain/tomography/referenceVelocity';
import { useUnits } from '@/hooks/useUnits';

import { ReferenceOption } from './ReferenceOption';

const REFERENCES = ['median', 'percentile95', 'typed'] as const;

interface ReferenceFormProps {
  section: CrossSection;
  tomogram: Tomogram;
  file: TomographyFile;
  onSave: (section: CrossSection) => void;
}

export function ReferenceForm({
  section,
  tomogram,
  file,
  onSave,
}: ReferenceFormProps): ReactElement {
  const units = useUnits();
  const { control, setValue, handleSubmit } = useForm({
    defaultValues: {
      reference: tomogram.isReferenceChoicePending ? null : tomogram.reference,
      typedVelocityMs: tomogram.reference === 'typed' ? tomogram.referenceVelocityMs : null,
    },
  });
  const [reference, typedVelocityMs] = useWatch({
    control,
    name: ['reference', 'typedVelocityMs'],
  });
  const isInRange = (velocityMs: number): boolean =>
    isWithinLimits(velocityMs, TYPED_VELOCITY_LIMITS_MS);
  const velocitiesMs = {
    median: file.statistics.medianMs,
    percentile95: file.statistics.percentile95Ms,
    typed: typedVelocityMs !== null && isInRange(typedVelocityMs) ? typedVelocityMs : null,
  };
  // The median of a mostly decayed section is decayed wood, and would hide the decay.
  const options = REFERENCES.filter(
    (option) => option !== 'median' || !isMostlyDecayed(file.statistics),
  );

  function saveReference(): void {
    const referenceVelocityMs = reference && velocitiesMs[reference];
    if (reference && referenceVelocityMs)
      onSave(setTomogramReference(section, file, { reference, referenceVelocityMs }));
  }

  return (
    <>
      <AppText color={colors.textMuted}>
        Wood slower than {formatPercent(DECAY_VELOCITY_RATIO)} of this velocity counts as decay. A
        higher velocity is the safer choice.
      </AppText>
      <View role="radiogroup" aria-label="Sound-wood velocity">
        {options.map((option) => (
          <ReferenceOption
            key={option}
            section={section}
            file={file}
            reference={option}
            velocityMs={velocitiesMs[option]}
            isSelected={option === reference}
            onPress={() => setValue('reference', option)}
          />
        ))}
      </View>
      {reference === 'typed' && (
        <FormQuantityField
          control={control}
          name="typedVelocityMs"
          label="Velocity in sound wood"
          hint="Across the grain, from a sound part of this tree or your instrument’s species table."
          quantity="soundVelocity"
          findError={(value) =>
            isInRange(value)
              ? undefined
              : `The velocity must be ${formatLimits(TYPED_VELOCITY_LIMITS_MS, 'soundVelocity', units)}`
          }
        />
      )}
      <Button
        label="Use this velocity"
        isDisabled={!reference}
        onPress={handleSubmit(saveReference)}
      />
    </>
  );
}
