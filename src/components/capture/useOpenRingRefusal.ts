import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/hooks/useFeedback';

/**
 * Returns a function that says why a capture cannot be finished yet. It resolves with whether the
 * user carries on, and otherwise closes the screen.
 */
export function useOpenRingRefusal(): (message: string) => Promise<boolean> {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  return async (message) => {
    const shouldContinue = await requestConfirmation({
      title: 'The ring is not closed',
      message,
      confirmLabel: 'Keep going',
      cancelLabel: 'Finish later',
    });
    if (!shouldContinue) navigation.goBack();
    return shouldContinue;
  };
}
