import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/theme';
import type { Guidance } from '@/domain/capture/lidarGuidance';

import { CoverageRing, type CoverageRingProps } from './CoverageRing';

interface GuidanceRowProps {
  ring: CoverageRingProps;
  guidance: Guidance;
}

/** The coverage ring beside what to do next, for a dark card. */
export function GuidanceRow({ ring, guidance }: GuidanceRowProps): ReactElement {
  const titleColor = guidance.isWarning ? tones.monitor.fill : colors.textOnPrimary;
  return (
    <View style={styles.row}>
      <CoverageRing {...ring} />
      <View accessible aria-live="polite" style={styles.texts}>
        <View style={styles.titleRow}>
          {guidance.isWarning && <Icon name="alert" size={18} color={titleColor} />}
          <AppText variant="heading" color={titleColor} style={styles.title}>
            {guidance.title}
          </AppText>
        </View>
        <AppText variant="caption" color={colors.textMutedOnPrimary}>
          {guidance.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
