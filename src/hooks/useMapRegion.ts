import { useRef, useState } from 'react';

import type { MapViewHandle, MapViewProps } from '@/adapters/map/mapAdapter';
import type { MapRegion } from '@/domain/inventory/mapRegion';

export interface MapRegionControl {
  /** The visible region after the latest move. */
  region: MapRegion;
  showRegion(region: MapRegion): void;
  /** Spread these on the MapView. */
  regionProps: Pick<MapViewProps, 'ref' | 'initialRegion' | 'onRegionChange'>;
}

export function useMapRegion(getInitialRegion: () => MapRegion): MapRegionControl {
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(getInitialRegion);
  const [region, setRegion] = useState(initialRegion);
  return {
    region,
    showRegion: (nextRegion) => mapRef.current?.showRegion(nextRegion),
    regionProps: { ref: mapRef, initialRegion, onRegionChange: setRegion },
  };
}
