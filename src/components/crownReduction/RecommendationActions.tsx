import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { CrownReduction } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';

/** Saves `reduction` as the open draft's recommendation, or removes the saved one. */
export function RecommendationActions({ reduction }: { reduction: CrownReduction }): ReactElement {
  const navigation = useNavigation();
  const { assessment, updateAssessment } = useDraft();

  function saveRecommendation(crownReduction: CrownReduction | null): void {
    updateAssessment((draft) => ({ ...draft, crownReduction }));
    navigation.goBack();
  }

  return (
    <ButtonRow>
      {assessment.crownReduction && (
        <Button label="Remove" variant="outline" onPress={() => saveRecommendation(null)} />
      )}
      <Button
        label={assessment.crownReduction ? 'Update' : 'Add as recommendation'}
        isDisabled={reduction.fraction === 0}
        onPress={() => saveRecommendation(reduction)}
      />
    </ButtonRow>
  );
}
