import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '@/adapters/map/mapAdapter';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { FilterButton } from '@/components/trees/FilterButton';
import { FilterSheet } from '@/components/trees/FilterSheet';
import { FilterSummary } from '@/components/trees/FilterSummary';
import { StatusChips } from '@/components/trees/StatusChips';
import { Banner } from '@/components/ui/Banner';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { colors, contentColumn, spacing } from '@/constants/theme';
import { createCloseRegion, createRegionPredicate, fitRegion } from '@/domain/inventory/mapRegion';
import type { TreeSummary } from '@/domain/treeSummary';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useFilteredTrees } from '@/hooks/useFilteredTrees';
import { useMapRegion } from '@/hooks/useMapRegion';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

import { ClusteredMap } from './ClusteredMap';
import { LocationBanner } from './LocationBanner';
import { SatelliteButton } from './SatelliteButton';

interface TreeMapProps {
  MapView: ComponentType<MapViewProps>;
  trees: readonly TreeSummary[];
}

/** The map of the filtered trees, under its controls and notices. */
export function TreeMap({ MapView, trees }: TreeMapProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const filter = useTreeListOptions((options) => options.filter);
  const { matchingTrees } = useFilteredTrees(trees);
  const { fix, problem, isLocating, requestFix } = useDeviceLocation();
  const regionControl = useMapRegion(() => fitRegion(matchingTrees));
  const [isSatellite, setIsSatellite] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matchCount = matchingTrees.length;

  function showMatchingTrees(): void {
    regionControl.showRegion(fitRegion(matchingTrees));
  }

  async function showUserLocation(): Promise<void> {
    const outcome = await requestFix();
    if (outcome.fix) regionControl.showRegion(createCloseRegion(outcome.fix));
  }

  const locateUser = useEffectEvent(() => (matchCount > 0 ? requestFix() : showUserLocation()));
  useEffect(() => {
    locateUser();
  }, []);

  const showTreesIfOutOfView = useEffectEvent(() => {
    const isAnyVisible = matchingTrees.some(createRegionPredicate(regionControl.region));
    if (matchCount > 0 && !isAnyVisible) showMatchingTrees();
  });
  useEffect(() => {
    if (isFocused) showTreesIfOutOfView();
  }, [isFocused, filter, matchCount]);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={isSatellite ? 'light' : 'dark'} />}
      <ClusteredMap
        MapView={MapView}
        trees={matchingTrees}
        regionControl={regionControl}
        isSatellite={isSatellite}
        showsUserLocation={isFocused && fix !== null}
      />
      <View style={[styles.notices, { paddingTop: insets.top + spacing.screenEdge }]}>
        <StatusChips />
        <OfflineBanner />
        {problem && <LocationBanner problem={problem} detail="Your trees are still shown." />}
        {trees.length === 0 ? (
          <Banner
            tone="primary"
            icon="gesture-tap-hold"
            message="Press and hold the map to add a tree there"
          />
        ) : (
          <FilterSummary matchCount={matchCount} treeCount={trees.length} namesEveryCriterion />
        )}
      </View>
      <View style={styles.buttons}>
        <FilterButton icon="filter-variant" label="Filter" onPress={() => setIsSheetOpen(true)} />
        <SatelliteButton isSatellite={isSatellite} onChange={setIsSatellite} />
        {matchCount > 0 && (
          <IconButton
            icon="fit-to-screen-outline"
            label="Fit all trees"
            onPress={showMatchingTrees}
          />
        )}
        <View>
          <IconButton
            icon="crosshairs-gps"
            label="Show my location"
            isDisabled={isLocating}
            onPress={showUserLocation}
          />
          {isLocating && (
            <ActivityIndicator
              aria-label="Finding your location"
              color={colors.primary}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      <FloatingButton
        label="Add tree"
        icon="plus"
        onPress={() => navigation.navigate('TreeForm', {})}
      />
      <FilterSheet
        title="Filter"
        matchCount={matchCount}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  notices: {
    ...contentColumn,
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.screenEdge,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: spacing.screenEdge,
    bottom: FLOATING_BUTTON_CLEARANCE,
    gap: spacing.betweenCards,
  },
});
