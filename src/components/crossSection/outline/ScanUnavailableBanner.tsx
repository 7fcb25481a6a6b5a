import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

export function ScanUnavailableBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Banner
      tone="unassessed"
      icon="cloud-off-outline"
      message="Can’t show the scan’s points"
      detail="If it was made on another device, connect to download it."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
