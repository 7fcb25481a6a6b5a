import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker, MapViewProps } from '@/adapters/map/mapAdapter';
import { MapPin, PIN_LAYOUT } from '@/components/map/MapPin';
import { SatelliteButton } from '@/components/map/SatelliteButton';
import type { Coordinates } from '@/domain/inventory/coordinates';
import { createCloseRegion, fitRegion, isCloseView } from '@/domain/inventory/mapRegion';
import { useMapRegion } from '@/hooks/useMapRegion';
import { useTrees } from '@/hooks/useTrees';

interface PositionMapProps {
  MapView: ComponentType<MapViewProps>;
  position: Coordinates | null;
  onChange: (position: Coordinates) => void;
}

function createDraggablePin(position: Coordinates, onDragEnd: MapMarker['onDragEnd']): MapMarker {
  return {
    ...PIN_LAYOUT,
    key: 'position',
    position,
    accessibilityLabel: 'Tree position',
    content: <MapPin tone="primary" icon="tree" />,
    onDragEnd,
  };
}

/** A map on which the tree's pin is placed by a tap or a drag. It follows the pin. */
export function PositionMap({ MapView, position, onChange }: PositionMapProps): ReactElement {
  const { data: trees } = useTrees();
  const { region, showRegion, regionProps } = useMapRegion(() =>
    fitRegion(position ? [position] : trees),
  );
  const [isSatellite, setIsSatellite] = useState(false);

  const showPin = useEffectEvent(() => {
    if (position && !isCloseView(position, region)) showRegion(createCloseRegion(position));
  });
  useEffect(() => showPin(), [position?.lat, position?.lon]);

  return (
    <View style={styles.map}>
      <MapView
        {...regionProps}
        markers={position ? [createDraggablePin(position, onChange)] : []}
        isSatellite={isSatellite}
        showsUserLocation={false}
        onPress={onChange}
      />
      <View style={styles.button}>
        <SatelliteButton isSatellite={isSatellite} onChange={setIsSatellite} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 190 },
  button: { position: 'absolute', top: 10, right: 10 },
});
