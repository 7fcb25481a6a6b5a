import type { ReactElement } from 'react';

import { SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { OptionRow } from '@/components/forms/OptionRow';
import { IconTile } from '@/components/ui/IconTile';
import {
  describeDecayEffect,
  describeReference,
  REFERENCE_LABELS,
} from '@/domain/crossSection/describeTomogram';
import { setTomogramReference } from '@/domain/crossSection/tomogramEdits';
import type { CrossSection, Tomogram } from '@/domain/records';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import { useDraft } from '@/hooks/useDraft';
import { useUnits } from '@/hooks/useUnits';

export const OPTION_DRAWING_SIZE = 68;

interface ReferenceOptionProps {
  section: CrossSection;
  file: TomographyFile;
  reference: Tomogram['reference'];
  /** Null until a valid velocity is typed. */
  velocityMs: number | null;
  isSelected: boolean;
  onPress: () => void;
}

/** One reference velocity, with the decay area and safety factor that it would give. */
export function ReferenceOption({
  section,
  file,
  reference,
  velocityMs,
  ...rowProps
}: ReferenceOptionProps): ReactElement {
  const units = useUnits();
  const { assessment } = useDraft();
  const label = REFERENCE_LABELS[reference];
  if (velocityMs === null) {
    const icon = <IconTile icon="pencil-outline" size={OPTION_DRAWING_SIZE} />;
    return (
      <OptionRow
        {...rowProps}
        label={label}
        description="If you know it for this tree"
        leading={icon}
      />
    );
  }

  const referenceVelocity = { reference, referenceVelocityMs: velocityMs };
  const decayedSection = setTomogramReference(section, file, referenceVelocity);
  return (
    <OptionRow
      {...rowProps}
      label={describeReference(referenceVelocity, units)}
      description={describeDecayEffect(decayedSection, assessment)}
      leading={<SectionDrawing section={decayedSection} size={OPTION_DRAWING_SIZE} />}
    />
  );
}
