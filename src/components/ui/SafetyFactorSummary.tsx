import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';

import { AppText } from './AppText';
import { StatusBadge } from './StatusBadge';
import { UrgentBadge } from './UrgentBadge';

interface SafetyFactorSummaryProps {
  safetyFactor: number | null;
  isUrgent?: boolean;
}

/** The factor above its status badge, for the trailing edge of a row. */
export function SafetyFactorSummary({
  safetyFactor,
  isUrgent = false,
}: SafetyFactorSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      {safetyFactor !== null && (
        <AppText variant="figure">{formatSafetyFactor(safetyFactor)}</AppText>
      )}
      <StatusBadge status={getTreeStatus(safetyFactor)} />
      {isUrgent && <UrgentBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end', gap: 2 },
});
