import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { SyncStatusPill } from '@/components/sync/SyncStatusPill';
import { FilterButton } from '@/components/trees/FilterButton';
import { FilterSheet } from '@/components/trees/FilterSheet';
import { FilterSummary } from '@/components/trees/FilterSummary';
import { StatusChips } from '@/components/trees/StatusChips';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { colors, contentColumn, spacing } from '@/constants/theme';
import type { StatusCounts } from '@/domain/inventory/overview';
import { formatCount } from '@/domain/numbers';
import { useSites } from '@/hooks/useSites';

import { PopulationOverview } from './PopulationOverview';
import { SortOptions } from './SortOptions';
import { TreeSearchField } from './TreeSearchField';

interface TreeListHeaderProps {
  treeCount: number;
  matchCount: number;
  statusCounts: StatusCounts;
}

export function TreeListHeader({
  treeCount,
  matchCount,
  statusCounts,
}: TreeListHeaderProps): ReactElement {
  const navigation = useNavigation();
  const siteCount = useSites().length;
  // On a small phone the overview would push the search results under the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const siteCountText = siteCount > 0 ? ` · ${formatCount(siteCount, 'site')}` : '';

  return (
    <View>
      <View style={styles.overscrollFill} />
      <TabHeader
        title="Trees"
        overline={formatCount(treeCount, 'tree') + siteCountText}
        trailing={<SyncStatusPill />}
      >
        {!isKeyboardVisible && <PopulationOverview counts={statusCounts} />}
      </TabHeader>
      <View style={styles.controls}>
        <OfflineBanner />
        <View style={styles.searchRow}>
          <TreeSearchField />
          <FilterButton
            icon="sort-variant"
            label="Sort and filter"
            onPress={() => setIsSheetOpen(true)}
          />
          <IconButton
            icon="table-arrow-down"
            label="Import a tree list"
            onPress={() => navigation.navigate('TreeImport')}
          />
        </View>
        <StatusChips />
        <FilterSummary matchCount={matchCount} treeCount={treeCount} />
      </View>
      <FilterSheet
        title="Sort and filter"
        matchCount={matchCount}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <SortOptions />
      </FilterSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 1000,
    backgroundColor: colors.primary,
  },
  controls: {
    ...contentColumn,
    gap: spacing.betweenCards,
    paddingTop: 14,
    paddingBottom: spacing.betweenCards,
    paddingHorizontal: spacing.screenEdge,
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
