import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { tones } from '@/constants/theme';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    // iOS ignores `aria-live`.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color={tones.critical.text}>
      {message}
    </AppText>
  );
}
