import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import type { Point } from '@/domain/geometry/types';
import { panOrbit, rotateOrbit, zoomOrbit } from '@/domain/viewer/orbit';
import type { Orbit, Viewport } from '@/domain/viewer/projection';
import type { OrbitCamera } from '@/services/viewer/orbitCamera';

/** Something in the scene that a vertical drag moves, in place of the camera. */
export interface DragTarget {
  onMove(translationY: number): void;
  onRelease(translationY: number): void;
}

interface OrbitGestureAreaProps {
  /** Describes the scene for screen readers. */
  summary: string;
  camera: OrbitCamera;
  viewport: Viewport;
  onTap?: (point: Point) => void;
  findDragTarget?: (point: Point) => DragTarget | undefined;
}

interface DragState {
  startPoint: Point;
  /** Stays true until the last finger lifts, so that the end of a pinch does not rotate. */
  isPanning: boolean;
  target: DragTarget | undefined;
}

const NO_DRAG: DragState = { startPoint: [0, 0], isPanning: false, target: undefined };
const MAX_TAP_DISTANCE_PX = 10;

/** Covers its parent. One finger orbits; two fingers pan and pinch. */
export function OrbitGestureArea({
  summary,
  camera,
  viewport,
  onTap,
  findDragTarget,
}: OrbitGestureAreaProps): ReactElement {
  const [dragStore] = useState(() => createStore(() => NO_DRAG));

  function applyDrag(orbit: Orbit, translation: Point): Orbit {
    const { isPanning } = dragStore.getState();
    return isPanning ? panOrbit(orbit, translation, viewport) : rotateOrbit(orbit, translation);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MAX_TAP_DISTANCE_PX)
    .onBegin(({ x, y }) => {
      camera.stopAnimation();
      dragStore.setState({ ...NO_DRAG, startPoint: [x, y] });
    })
    .onStart(({ x, y, numberOfPointers }) => {
      const { startPoint } = dragStore.getState();
      const isVertical = Math.abs(y - startPoint[1]) > Math.abs(x - startPoint[0]);
      if (isVertical && numberOfPointers === 1)
        dragStore.setState({ target: findDragTarget?.(startPoint) });
    })
    .onChange(({ changeX, changeY, translationY, numberOfPointers }) => {
      const { target } = dragStore.getState();
      if (numberOfPointers > 1) dragStore.setState({ isPanning: true });
      if (target) target.onMove(translationY);
      else camera.orbitStore.setState((orbit) => applyDrag(orbit, [changeX, changeY]));
    })
    .onEnd(({ velocityX, velocityY, translationY }) => {
      const { target } = dragStore.getState();
      if (target) target.onRelease(translationY);
      else camera.startInertia([velocityX, velocityY], applyDrag);
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      camera.orbitStore.setState((orbit) => zoomOrbit(orbit, scaleChange)),
    );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => onTap?.([x, y]));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
