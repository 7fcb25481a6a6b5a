import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { describeJob } from '@/domain/capture/describeJob';
import { getScanTitle } from '@/domain/capture/getScanTitle';
import { JOB_STATUS_LABELS, type JobStatus } from '@/domain/capture/jobStatus';
import { formatScaleLength, SCALE_LABELS } from '@/domain/capture/photoScale';
import { formatDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import type { JobScan } from '@/hooks/useJobScans';
import { useUnits } from '@/hooks/useUnits';

import { JobStages } from './JobStages';
import { useJobButtons } from './useJobButtons';

const STATUS_BADGES: Record<JobStatus, Omit<BadgeProps, 'label'>> = {
  unfinished: { tone: 'monitor', icon: 'pause' },
  waitingForSignal: { tone: 'monitor', icon: 'cloud-off-outline' },
  uploading: { tone: 'primary', icon: 'cloud-upload-outline' },
  uploadFailed: { tone: 'critical', icon: 'alert-circle' },
  queued: { tone: 'unassessed', icon: 'clock-outline' },
  building: { tone: 'primary', icon: 'cube-scan' },
  ready: { tone: 'stable', icon: 'check-circle' },
  failed: { tone: 'critical', icon: 'alert-circle' },
};

const RUNNING_STATUSES: JobStatus[] = ['waitingForSignal', 'uploading', 'queued', 'building'];

/** A photo set or a LAZ file on its way to becoming a model. */
export function JobCard({ scan, status }: JobScan): ReactElement {
  const units = useUnits();
  const buttons = useJobButtons(scan);
  const { title, message, action } = describeJob(scan, status);
  const { photoSet } = scan;
  const content = photoSet ? formatCount(photoSet.photos.length, 'photo') : 'LAZ file';

  return (
    <ListCard>
      <ListRow
        icon={photoSet ? 'camera-outline' : 'file-import-outline'}
        title={getScanTitle(scan)}
        subtitle={`${content} · ${formatDate(scan.capturedAt)}`}
        trailing={<IconButton {...buttons.discard} icon="trash-can-outline" variant="plain" />}
      />
      <View style={styles.body}>
        <View accessible aria-live="polite" style={styles.texts}>
          <Badge label={JOB_STATUS_LABELS[status]} {...STATUS_BADGES[status]} />
          <AppText variant="heading">{title}</AppText>
          <AppText color={colors.textMuted}>{message}</AppText>
        </View>
        {RUNNING_STATUSES.includes(status) && <JobStages scan={scan} />}
        {action && <Button {...buttons[action]} variant="accent" />}
      </View>
      {photoSet?.scale && (
        <ListRow
          title={SCALE_LABELS[photoSet.scale.kind]}
          value={formatScaleLength(photoSet.scale.lengthM, units)}
          onPress={buttons.correctScale.onPress}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: 14, paddingVertical: 14 },
  texts: { alignItems: 'flex-start', gap: 6 },
});
