import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { confirmDecay, confirmDecayPosition } from '@/domain/crossSection/decayEdits';
import { formatDate } from '@/domain/dates';
import type { CrossSection } from '@/domain/records';
import { describeSizeMismatch } from '@/domain/tomography/describeTomographyProblem';
import { findSizeMismatch } from '@/domain/tomography/placement';
import { useUnits } from '@/hooks/useUnits';

interface DecayNoticesProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
  onChooseReference: () => void;
}

/** What the user has to choose, check or confirm about a section's decay. */
export function DecayNotices({
  section,
  onChange,
  onChooseReference,
}: DecayNoticesProps): ReactElement {
  const units = useUnits();
  const { tomogram, decayMeasuredAt } = section;
  const sizeMismatch = findSizeMismatch(section);
  return (
    <>
      {section.isDecayCarriedOver && decayMeasuredAt !== null && (
        <Banner
          icon="history"
          message={`Carried over from ${formatDate(decayMeasuredAt)}`}
          action={{
            label: 'Confirm',
            accessibilityLabel: 'Confirm decay',
            onPress: () => onChange(confirmDecay(section, new Date().toISOString())),
          }}
        />
      )}
      {section.isDecayPositionUnconfirmed && (
        <Banner
          message="The outline has changed"
          detail="Its decay was kept. Check that it sits in the right place."
          action={{ label: 'Checked', onPress: () => onChange(confirmDecayPosition(section)) }}
        />
      )}
      {sizeMismatch && (
        <Banner
          message="The tomogram does not fit this outline"
          detail={describeSizeMismatch(sizeMismatch, units)}
        />
      )}
      {tomogram?.isReferenceChoicePending && (
        <Banner
          message="The decay has no sharp edge"
          detail="Choose its extent to finalise."
          action={{ label: 'Choose', onPress: onChooseReference }}
        />
      )}
      {tomogram?.isSlowThroughout && tomogram.reference !== 'typed' && (
        <Banner
          message="This tomogram is slow throughout"
          detail="It may hold no sound wood to compare with. Type the sound-wood velocity."
          action={{ label: 'Type it', onPress: onChooseReference }}
        />
      )}
    </>
  );
}
