import { type ReactElement, useState } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapMarker } from '@/adapters/map/mapAdapter';
import type { Point } from '@/domain/geometry/types';

import { type MapCamera, projectToScreen, unprojectFromScreen } from './mapCamera';

interface DrawnMarkerProps {
  marker: MapMarker;
  camera: MapCamera;
}

export function DrawnMarker({ marker, camera }: DrawnMarkerProps): ReactElement | null {
  const [[dragX, dragY], setDragOffset] = useState<Point>([0, 0]);
  const { width, height, zIndex, accessibilityLabel, onPress, onDragEnd } = marker;
  const [x, y] = projectToScreen(camera, marker.position);
  const left = x + dragX - width / 2;
  const top = y + dragY - height * marker.anchorY;
  const style: ViewStyle = { position: 'absolute', left, top, width, height, zIndex };
  const isVisible = x > -width && x < camera.width + width && y > 0 && y < camera.height + height;
  if (!isVisible) return null;

  if (!onDragEnd) {
    return (
      <Pressable role="button" aria-label={accessibilityLabel} style={style} onPress={onPress}>
        {marker.content}
      </Pressable>
    );
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => setDragOffset([event.translationX, event.translationY]))
    .onEnd((event) =>
      onDragEnd(unprojectFromScreen(camera, [x + event.translationX, y + event.translationY])),
    )
    .onFinalize(() => setDragOffset([0, 0]));
  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={accessibilityLabel} style={style}>
        {marker.content}
      </View>
    </GestureDetector>
  );
}
