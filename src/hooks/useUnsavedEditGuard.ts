import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback, type Confirmation } from './useFeedback';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface UnsavedEditGuard {
  /** Call this after a save, before navigating away. */
  allowNavigation(): void;
}

/**
 * Asks for confirmation before the screen closes while `hasUnsavedEdits` is true. `onDiscard` runs
 * when the user confirms.
 */
export function useUnsavedEditGuard(
  hasUnsavedEdits: boolean,
  onDiscard?: () => void,
): UnsavedEditGuard {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (!isNavigationAllowedRef.current) {
      if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowNavigation() {
      isNavigationAllowedRef.current = true;
    },
  };
}
