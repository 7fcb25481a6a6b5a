import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatDate } from '@/domain/dates';
import type { Assessment } from '@/domain/records';

export function SignatureBanner({ assessment }: { assessment: Assessment }): ReactElement | null {
  const { finalisedAt, assessorName } = assessment;
  if (!finalisedAt) return null;
  return (
    <Banner
      tone="unassessed"
      icon="lock-outline"
      message={`Finalised on ${formatDate(finalisedAt)} by ${assessorName}`}
    />
  );
}
