import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, tones } from '@/constants/theme';
import type { StatusCounts } from '@/domain/inventory/overview';
import { formatCount, formatNumber } from '@/domain/numbers';
import { TREE_STATUS_LABELS, TREE_STATUSES } from '@/domain/treeStatus';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

/** The share of each status. A tap on a status filters by it, and a second tap shows all. */
export function PopulationOverview({ counts }: { counts: StatusCounts }): ReactElement {
  const { filter, updateFilter } = useTreeListOptions();
  return (
    <HeaderPanel>
      <View aria-hidden style={styles.bar}>
        {TREE_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={[styles.segment, { flex: counts[status], backgroundColor: tones[status].fill }]}
          />
        ))}
      </View>
      <View style={styles.figures}>
        {TREE_STATUSES.map((status) => {
          const isSelected = filter.status === status;
          return (
            <Touchable
              key={status}
              role="checkbox"
              aria-label={`${TREE_STATUS_LABELS[status]}: ${formatCount(counts[status], 'tree')}`}
              aria-checked={isSelected}
              onPress={() => updateFilter({ status: isSelected ? null : status })}
              style={[styles.figure, isSelected && styles.selectedFigure]}
            >
              <View style={styles.count}>
                <View style={[styles.dot, { backgroundColor: tones[status].fill }]} />
                <AppText variant="subtitle" color={colors.textOnPrimary}>
                  {formatNumber(counts[status])}
                </AppText>
              </View>
              <AppText variant="caption" color={colors.textMutedOnPrimary}>
                {TREE_STATUS_LABELS[status]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, borderRadius: radii.pill },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -6,
    marginBottom: -6,
    marginTop: -2,
  },
  figure: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  selectedFigure: { backgroundColor: colors.highlightOnDark },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
