import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/theme';
import type { SyncStatus } from '@/services/sync/syncStatus';

const ICONS: Record<SyncStatus['kind'], { name: IconName; color: string }> = {
  synced: { name: 'cloud-check-outline', color: colors.accent },
  syncing: { name: 'cloud-sync-outline', color: colors.textMutedOnPrimary },
  offline: { name: 'cloud-off-outline', color: tones.monitor.fill },
  failing: { name: 'cloud-alert-outline', color: tones.monitor.fill },
  needsAttention: { name: 'alert-outline', color: tones.monitor.fill },
};

interface SyncStatusIconProps {
  kind: SyncStatus['kind'];
  size: number;
}

/** Coloured for the green header. */
export function SyncStatusIcon({ kind, size }: SyncStatusIconProps): ReactElement {
  return <Icon {...ICONS[kind]} size={size} />;
}
