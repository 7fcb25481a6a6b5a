import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import { formatPercent } from '@/domain/numbers';
import type { Scan } from '@/domain/records';
import { useScanUploadProgress } from '@/hooks/useJobScans';

/** The progress of the upload and of the server's job, side by side. */
export function JobStages({ scan }: { scan: Scan }): ReactElement {
  const stages = [
    { label: 'Upload', progress: useScanUploadProgress(scan) },
    { label: 'Model', progress: scan.job?.progress ?? 0 },
  ];
  return (
    <View style={styles.row}>
      {stages.map(({ label, progress }) => (
        <View key={label} style={styles.stage}>
          <ProgressBar label={label} progress={progress} />
          <AppText variant="label" color={colors.textMuted}>
            {label} {formatPercent(progress)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stage: { flex: 1, gap: 6 },
});
