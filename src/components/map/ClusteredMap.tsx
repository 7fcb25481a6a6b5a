import { useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapViewProps } from '@/adapters/map/mapAdapter';
import type { Coordinates } from '@/domain/inventory/coordinates';
import { widenRegion } from '@/domain/inventory/mapRegion';
import {
  clusterTrees,
  findExpansionRegion,
  type ProjectedTree,
  projectTrees,
  type TreeCluster,
} from '@/domain/inventory/treeClusters';
import type { TreeSummary } from '@/domain/treeSummary';
import { useAdapters } from '@/hooks/useAdapters';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import type { MapRegionControl } from '@/hooks/useMapRegion';

import { ClusterSheet } from './ClusterSheet';
import { createClusterMarker, createTreeMarker } from './treeMarkers';

interface ClusteredMapProps extends Pick<MapViewProps, 'isSatellite' | 'showsUserLocation'> {
  MapView: ComponentType<MapViewProps>;
  trees: readonly TreeSummary[];
  regionControl: MapRegionControl;
}

/** A hook of its own, so that React Compiler keeps its result across moves of the map. */
function useProjectedTrees(trees: readonly TreeSummary[]): ProjectedTree[] {
  // The list shares the filter, and a search there must not redraw the hidden map.
  const shownTrees = useFocusedValue(trees);
  return projectTrees(shownTrees);
}

/** Pins and clusters of `trees`. A pin opens its tree, and a long press adds one. */
export function ClusteredMap({
  MapView,
  trees,
  regionControl: { region, showRegion, regionProps },
  ...mapProps
}: ClusteredMapProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { width, height } = useWindowDimensions();
  // Until the map reports its first region, `region` is only the one that was requested.
  const viewport = { region: widenRegion(region, width / height), widthPx: width };
  const projectedTrees = useProjectedTrees(trees);
  const [listedTrees, setListedTrees] = useState<TreeSummary[]>([]);
  const content = clusterTrees(projectedTrees, viewport);

  function openTree(tree: TreeSummary): void {
    setListedTrees([]);
    navigation.navigate('TreeDetail', { treeId: tree.id });
  }

  function openCluster(cluster: TreeCluster): void {
    const expansionRegion = findExpansionRegion(cluster, viewport);
    if (expansionRegion) showRegion(expansionRegion);
    else setListedTrees(cluster.trees);
  }

  function addTreeAt(position: Coordinates): void {
    haptics.playTick();
    navigation.navigate('TreeForm', { position });
  }

  const markers = [
    ...content.clusters.map((cluster) => createClusterMarker(cluster, () => openCluster(cluster))),
    ...content.trees.map((tree) => createTreeMarker(tree, () => openTree(tree))),
  ];

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...regionProps} {...mapProps} markers={markers} onLongPress={addTreeAt} />
      <ClusterSheet trees={listedTrees} onSelect={openTree} onClose={() => setListedTrees([])} />
    </View>
  );
}
