import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

interface UnsavedEditGuard {
  /** Call this after a save, before navigating away. */
  allowNavigation(): void;
}

/** Asks for confirmation before the screen closes while `hasUnsavedEdits` is true. */
export function useUnsavedEditGuard(hasUnsavedEdits: boolean): UnsavedEditGuard {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const canLeave =
      isNavigationAllowedRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowNavigation() {
      isNavigationAllowedRef.current = true;
    },
  };
}
