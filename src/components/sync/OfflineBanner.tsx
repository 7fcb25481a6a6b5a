import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Renders nothing while the device is online. */
export function OfflineBanner(): ReactElement | null {
  if (useSyncStatus().isOnline) return null;
  return <Banner icon="cloud-off-outline" message="Offline. Work is saved on this phone." />;
}
