import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import { formatPercent } from '@/domain/numbers';
import { useUploadProgress } from '@/hooks/useUploadProgress';
import type { PendingUpload } from '@/services/sync/syncActivity';
import { hasUploadFailed, MAX_RETRY_COUNT } from '@/services/sync/uploader';

function describeFile(fileKey: string): { title: string; icon: IconName } {
  if (fileKey.endsWith('.jpg')) return { title: 'Photo', icon: 'image-outline' };
  if (fileKey.endsWith('.csv')) return { title: 'Tomography file', icon: 'waveform' };
  return { title: 'Scan', icon: 'cube-scan' };
}

function getBadge(upload: PendingUpload, progress: number | null): BadgeProps {
  if (progress !== null) return { label: formatPercent(progress), tone: 'stable' };
  if (hasUploadFailed(upload)) return { label: 'Failed', tone: 'critical' };
  if (upload.failedAttemptCount === 0) return { label: 'Waiting', tone: 'unassessed' };
  return { label: `Retry ${upload.failedAttemptCount} of ${MAX_RETRY_COUNT}`, tone: 'monitor' };
}

export function UploadRow({ upload }: { upload: PendingUpload }): ReactElement {
  const progress = useUploadProgress(upload.fileKey);
  const { title, icon } = describeFile(upload.fileKey);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={upload.tree ? formatTreeTitle(upload.tree) : undefined}
        icon={icon}
        tone={hasUploadFailed(upload) ? 'critical' : 'primary'}
        trailing={<Badge {...getBadge(upload, progress)} />}
      />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={`${title} upload`} progress={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: 14 },
});
