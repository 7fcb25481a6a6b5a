import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { tones } from '@/constants/theme';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color={tones.critical.text}>
      {message}
    </AppText>
  );
}
