import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TreeMap } from '@/components/map/TreeMap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAdapters } from '@/hooks/useAdapters';
import { useTrees } from '@/hooks/useTrees';

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const { MapView } = useAdapters().map;
  const { data: trees } = useTrees();

  if (MapView) return <TreeMap MapView={MapView} trees={trees} />;
  return (
    <Screen header={<TabHeader title="Map" overline="Your inventory" />}>
      <EmptyState
        icon="map-marker-off-outline"
        tone="unassessed"
        title="No map in this build"
        message="This copy of Windfirm was built without a Google Maps key. Positions are still saved, and the list can sort trees by distance."
      >
        <Button
          label="Open the tree list"
          onPress={() => navigation.navigate('Tabs', { screen: 'Trees' })}
        />
      </EmptyState>
    </Screen>
  );
}
