import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinates } from '@/domain/inventory/coordinates';
import type { MapRegion } from '@/domain/inventory/mapRegion';

export interface MapMarker {
  /** Android draws `content` into a bitmap, so `key` must change whenever `content` does. */
  key: string;
  position: Coordinates;
  accessibilityLabel: string;
  content: ReactNode;
  width: number;
  height: number;
  /** The point of `content` that lies on `position`, as a fraction of `height` from the top. */
  anchorY: number;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapViewHandle {
  showRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  isSatellite: boolean;
  /** Must be false until the location permission is granted. */
  showsUserLocation: boolean;
  /** Called with the visible region when a move ends. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (position: Coordinates) => void;
  onLongPress?: (position: Coordinates) => void;
}

export interface MapAdapter {
  /** Fills its parent. Null in an Android build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}
