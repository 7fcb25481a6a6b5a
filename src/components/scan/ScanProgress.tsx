import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import { formatPercent } from '@/domain/numbers';

interface ScanProgressProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  progress: number;
}

export function ScanProgress({ title, message, progress }: ScanProgressProps): ReactElement {
  return (
    <EmptyState icon="cube-scan" title={title} message={message}>
      <View style={styles.progress}>
        <ProgressBar label={title} progress={progress} />
        <AppText variant="label" color={colors.textMuted} align="center">
          {formatPercent(progress)}
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
});
