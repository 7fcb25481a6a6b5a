import { type ReactElement, useImperativeHandle, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapAdapter, MapViewProps } from '@/adapters/map/mapAdapter';
import { SIMULATED_FIX } from '@dev/standIns/location/simulatedLocation';

import { DrawnBaseMap } from './DrawnBaseMap';
import { DrawnMarker } from './DrawnMarker';
import {
  fitCamera,
  getCameraRegion,
  type MapCamera,
  panCamera,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from './mapCamera';

/** The size until the first layout event, which Jest never sends. */
const DEFAULT_SIZE_PX = 390;
const WHEEL_PX_PER_ZOOM_LEVEL = 300;
const USER_DOT_SIZE = 18;

function DrawnMapView({
  ref,
  initialRegion,
  markers,
  isSatellite,
  showsUserLocation,
  onRegionChange,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const camera = movedCamera ?? fitCamera(initialRegion, DEFAULT_SIZE_PX, DEFAULT_SIZE_PX);

  function finishMove(nextCamera: MapCamera): void {
    setMovedCamera(nextCamera);
    onRegionChange?.(getCameraRegion(nextCamera));
  }

  function resizeCamera({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen under another one has no size in the browser.
    if (width === 0 || height === 0) return;
    finishMove(
      movedCamera ? { ...movedCamera, width, height } : fitCamera(initialRegion, width, height),
    );
  }

  useImperativeHandle(ref, () => ({
    showRegion: (region) => finishMove(fitCamera(region, camera.width, camera.height)),
  }));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) =>
        setMovedCamera((current) => panCamera(current ?? camera, changeX, changeY)),
      )
      .onEnd(() => onRegionChange?.(getCameraRegion(camera))),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        setMovedCamera((current) => zoomCamera(current ?? camera, scaleChange)),
      )
      .onEnd(() => onRegionChange?.(getCameraRegion(camera))),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart(({ x, y }) => onLongPress?.(unprojectFromScreen(camera, [x, y]))),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => onPress?.(unprojectFromScreen(camera, [x, y]))),
  );
  // react-native-web forwards onWheel, which React Native's types do not declare.
  const wheelProps = {
    onWheel: ({ deltaY }: { deltaY: number }) =>
      finishMove(zoomCamera(camera, 2 ** (-deltaY / WHEEL_PX_PER_ZOOM_LEVEL))),
  };
  const [userX, userY] = projectToScreen(camera, SIMULATED_FIX);

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]} onLayout={resizeCamera} {...wheelProps}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={isSatellite ? 'Satellite map' : 'Street map'}>
          <DrawnBaseMap camera={camera} isSatellite={isSatellite} />
        </View>
      </GestureDetector>
      {showsUserLocation && <View style={[styles.userDot, { left: userX, top: userY }]} />}
      {markers.map((marker) => (
        <DrawnMarker key={marker.key} marker={marker} camera={camera} />
      ))}
    </View>
  );
}

export const drawnMap: MapAdapter = { MapView: DrawnMapView };

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  userDot: {
    position: 'absolute',
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    margin: -USER_DOT_SIZE / 2,
    borderRadius: USER_DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#1A73E8',
    boxShadow: '0 0 0 8px rgba(26, 115, 232, 0.18)',
    pointerEvents: 'none',
  },
});
