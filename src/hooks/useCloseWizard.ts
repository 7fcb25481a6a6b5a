import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { finaliseAssessment } from '@/domain/assessment/finaliseAssessment';

import { useDraft } from './useDraft';
import { useFeedback } from './useFeedback';
import { useProfile } from './useProfile';

type CloseAction = 'finalise' | 'keepAsDraft';

/** Returns to Tree Detail once the open assessment is stored. A failure keeps the wizard open. */
export function useCloseWizard(): UseMutationResult<void, Error, CloseAction> {
  const navigation = useNavigation();
  const { assessment, updateAssessment, flush } = useDraft();
  const { displayName, email } = useProfile();
  const { showToast } = useFeedback();
  return useMutation({
    async mutationFn(action) {
      if (action === 'finalise') {
        const signature = {
          assessorName: displayName || email,
          finalisedAt: new Date().toISOString(),
        };
        updateAssessment((draft) => finaliseAssessment(draft, signature));
      }
      await flush();
    },
    onSuccess(_, action) {
      showToast(action === 'finalise' ? 'Assessment finalised' : 'Kept as a draft');
      navigation.dispatch(StackActions.popTo('TreeDetail', { treeId: assessment.treeId }));
    },
    onError: () => showToast('The assessment could not be saved. Try again.', 'error'),
  });
}
