import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { colors } from '@/constants/theme';
import { formatSafetyFactor, getTreeStatus, TREE_STATUS_LABELS } from '@/domain/treeStatus';

interface LabelledFactor {
  label: string;
  safetyFactor: number;
}

function FactorColumn({ label, safetyFactor }: LabelledFactor): ReactElement {
  const status = getTreeStatus(safetyFactor);
  const factorText = formatSafetyFactor(safetyFactor);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${factorText}, ${TREE_STATUS_LABELS[status]}`}
      style={styles.column}
    >
      <AppText variant="caption" color={colors.textMuted}>
        {label}
      </AppText>
      <AppText variant="title">{factorText}</AppText>
      <StatusBadge status={status} />
    </View>
  );
}

export function FactorComparisonCard({
  before,
  after,
}: Record<'before' | 'after', LabelledFactor>): ReactElement {
  return (
    <Card style={styles.card}>
      <FactorColumn {...before} />
      <Icon name="arrow-right" size={26} color={colors.textMuted} />
      <FactorColumn {...after} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
});
