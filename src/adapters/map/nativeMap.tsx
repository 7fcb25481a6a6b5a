import { sort } from 'd3-array';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, type Region } from 'react-native-maps';

import type { Coordinates } from '@/domain/inventory/coordinates';
import type { MapRegion } from '@/domain/inventory/mapRegion';

import type { MapAdapter, MapMarker, MapViewProps } from './mapAdapter';

const MOVE_DURATION_MS = 300;

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latSpanDeg,
    longitudeDelta: region.lonSpanDeg,
  };
}

function convertFromNativeRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  // Android subtracts west from east, which is negative across the antimeridian.
  const lonSpanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...convertFromLatLng(region), latSpanDeg: latitudeDelta, lonSpanDeg };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { width, height, anchorY, onPress, onDragEnd } = marker;
  return (
    <Marker
      coordinate={convertToLatLng(marker.position)}
      accessibilityLabel={marker.accessibilityLabel}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={marker.zIndex}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={{ width, height }}>
        {marker.content}
      </View>
    </Marker>
  );
}

function NativeMapView({
  ref,
  initialRegion,
  markers,
  isSatellite,
  showsUserLocation,
  onRegionChange,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [requestedRegion, setRequestedRegion] = useState<Region | null>(null);
  useImperativeHandle(ref, () => ({
    showRegion: (region) => setRequestedRegion(convertToNativeRegion(region)),
  }));
  // Android drops a move that is requested before the map is ready.
  useEffect(() => {
    if (isReady && requestedRegion) {
      mapRef.current?.animateToRegion(requestedRegion, MOVE_DURATION_MS);
    }
  }, [isReady, requestedRegion]);
  // Android can duplicate a marker that moves among its siblings, so their order is kept stable.
  const sortedMarkers = sort(markers, (marker) => marker.key);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      userInterfaceStyle="light"
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      // A MapRegion describes a north-up, top-down view.
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(convertFromLatLng(nativeEvent.coordinate));
        }
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      {sortedMarkers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

// The Google Maps SDK terminates the process when a map mounts without an API key.
const canMountMap =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const nativeMap: MapAdapter = { MapView: canMountMap ? NativeMapView : null };
