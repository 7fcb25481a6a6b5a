import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TreeCard } from '@/components/trees/TreeCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { colors, contentColumn, spacing } from '@/constants/theme';
import { computeDistanceM, formatDistance } from '@/domain/inventory/coordinates';
import type { TreeSummary } from '@/domain/treeSummary';
import { useFilteredTrees } from '@/hooks/useFilteredTrees';
import { useToday } from '@/hooks/useToday';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';
import { useUnits } from '@/hooks/useUnits';

import { TreeListHeader } from './TreeListHeader';

function NoMatchState(): ReactElement {
  const clearFilter = useTreeListOptions((options) => options.clearFilter);
  return (
    <EmptyState
      icon="magnify"
      tone="unassessed"
      title="No trees match"
      message="Check the spelling, or try fewer filters."
    >
      <Button label="Show all trees" variant="outline" onPress={clearFilter} />
    </EmptyState>
  );
}

/** The header scrolls with the cards, which leaves a small phone's whole screen to the list. */
export function TreeList({ trees }: { trees: readonly TreeSummary[] }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const units = useUnits();
  const today = useToday();
  const origin = useTreeListOptions(({ sort }) =>
    sort.key === 'distance' ? sort.origin : undefined,
  );
  const { matchingTrees, statusCounts } = useFilteredTrees(trees);
  const listRef = useRef<FlashListRef<TreeSummary>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(listRef);

  return (
    <View style={styles.screen}>
      <FlashList
        ref={listRef}
        data={matchingTrees}
        keyExtractor={(tree) => tree.id}
        renderItem={({ item: tree }) => (
          <View style={styles.item}>
            <TreeCard
              tree={tree}
              today={today}
              distanceText={origin && formatDistance(computeDistanceM(origin, tree), units)}
              onPress={() => navigation.navigate('TreeDetail', { treeId: tree.id })}
            />
          </View>
        )}
        ListHeaderComponent={
          <TreeListHeader
            treeCount={trees.length}
            matchCount={matchingTrees.length}
            statusCounts={statusCounts}
          />
        }
        ListEmptyComponent={NoMatchState}
        // By default the list would follow its first card to that card's new index after a sort.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolled && <View style={[styles.statusBarFill, { height: insets.top }]} />}
      {matchingTrees.length > 0 && (
        <FloatingButton
          label="Add tree"
          icon="plus"
          onPress={() => navigation.navigate('TreeForm', {})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: {
    ...contentColumn,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.betweenCards,
  },
  statusBarFill: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.primary },
});
