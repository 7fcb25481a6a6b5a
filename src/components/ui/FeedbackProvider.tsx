import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { FeedbackContext, type Feedback, type ToastKind } from '@/hooks/useFeedback';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { Toast, type ToastProps } from './Toast';

const TOAST_DURATIONS_MS: Record<ToastKind, number> = { success: 2500, info: 4500, error: 6000 };

/** Draws toasts and dialogs above its children. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);

  const [feedback] = useState<Feedback>({
    showToast(message, kind = 'success') {
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ message, kind });
    },
    requestConfirmation(confirmation) {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function onAnswer(isConfirmed: boolean): void {
          setDialog(null);
          resolve(isConfirmed);
        }
        setDialog({ ...confirmation, onAnswer });
      });
    },
  });

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <FeedbackContext value={feedback}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog && <ConfirmDialog {...dialog} />}
      {toast && <Toast key={toast.message} {...toast} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
