import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type ToastKind = 'success' | 'info' | 'error';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast(message: string, kind?: ToastKind): void;
  /** Shows a dialog, and resolves with whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
