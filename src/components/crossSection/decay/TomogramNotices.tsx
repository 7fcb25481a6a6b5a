import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { findPendingChoice } from '@/domain/crossSection/referenceChoice';
import type { CrossSection, Tomogram } from '@/domain/records';
import { isDecayAtTomogramEdge, isTomogramOutsideOutline } from '@/domain/tomography/coverage';
import { describeSizeMismatch } from '@/domain/tomography/describeTomographyProblem';
import { findSizeMismatch } from '@/domain/tomography/placement';
import { isMostlyDecayed } from '@/domain/tomography/referenceVelocity';
import { useTomographyFile } from '@/hooks/useTomographyFile';
import { useUnits } from '@/hooks/useUnits';

interface TomogramNoticesProps {
  section: CrossSection;
  tomogram: Tomogram;
  onChooseReference: () => void;
  onClassifyGap: () => void;
}

/** Why a tomogram's decay may be incomplete, and what the user can do about it. */
export function TomogramNotices({
  section,
  tomogram,
  onChooseReference,
  onClassifyGap,
}: TomogramNoticesProps): ReactElement {
  const units = useUnits();
  const navigation = useNavigation();
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  const sectionId = section.id;
  const sizeMismatch = findSizeMismatch(section);
  const pendingChoice = findPendingChoice(section);
  return (
    <>
      {sizeMismatch && (
        <Banner
          message="The tomogram does not fit this outline"
          detail={describeSizeMismatch(sizeMismatch, units)}
        />
      )}
      {isTomogramOutsideOutline(section) && (
        <Banner
          message="The tomogram overhangs"
          detail="Any decay that lies outside the outline is not counted."
          action={{
            label: 'Adjust',
            accessibilityLabel: 'Adjust the tomogram',
            onPress: () => navigation.navigate('TomogramAlignment', { sectionId }),
          }}
        />
      )}
      {isDecayAtTomogramEdge(section) && (
        <Banner
          message="This may be an open cavity"
          detail="Decay reaches the tomogram’s edge, and the wood beyond counts as sound. If it is open, draw it out through the bark."
          action={{
            label: 'Draw',
            accessibilityLabel: 'Draw the opening',
            onPress: () => navigation.navigate('DecayEditor', { sectionId }),
          }}
        />
      )}
      {pendingChoice === 'reference' && (
        <Banner
          message="The decay has no sharp edge"
          detail="Choose its extent to finalise."
          action={{ label: 'Choose', onPress: onChooseReference }}
        />
      )}
      {tomogram.isSlowThroughout && tomogram.reference !== 'typed' && (
        <Banner
          message="This tomogram is slow throughout"
          detail="It may hold no sound wood to compare with. Type the sound-wood velocity."
          action={{ label: 'Type it', onPress: onChooseReference }}
        />
      )}
      {pendingChoice === 'gap' && (
        <Banner
          message="The readings have a gap"
          detail="Say what it is to finalise."
          action={{ label: 'Choose', onPress: onClassifyGap }}
        />
      )}
      {tomogram.hasReadingGap && !pendingChoice && (
        <Banner
          tone="unassessed"
          message="The gap counts as sound wood"
          action={{
            label: 'Change',
            accessibilityLabel: 'Change what is in the gap',
            onPress: onClassifyGap,
          }}
        />
      )}
      {file && tomogram.reference === 'percentile95' && isMostlyDecayed(file.statistics) && (
        <Banner
          message="Most of this section is decayed"
          detail="Its median is decayed wood, so sound wood is taken from the 95th percentile."
        />
      )}
    </>
  );
}
