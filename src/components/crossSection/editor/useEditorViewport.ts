import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Size } from '@/components/ui/MeasuredView';
import {
  type Camera,
  panViewport,
  type Viewport,
  zoomViewport,
} from '@/domain/crossSection/viewport';
import type { Bounds, Point, Polygon } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';

import { DRAG_ACTIVATION_DISTANCE } from './editorSizes';
import { fitEditorViewport } from './fitEditorViewport';

/** A drag that starts on a handle activates before the canvas pans. */
const PAN_ACTIVATION_DISTANCE = 2 * DRAG_ACTIVATION_DISTANCE;
const ZOOM_LIMITS = { min: 0.125, max: 16 };
/** The drawing is fitted again once a side of its bounds moves by this fraction of its width. */
const REFIT_FRACTION = 0.08;
const SIDES = ['minX', 'minY', 'maxX', 'maxY'] as const;

export interface EditorViewport {
  viewport: Viewport;
  /** `viewport` as it was when the last gesture ended. Touch targets do not follow every frame. */
  settledViewport: Viewport;
  isFitted: boolean;
  gesture: ComposedGesture;
  zoomBy: (factor: number, centerM?: Point) => void;
  fitDrawing: () => void;
}

function needsRefit(fittedBounds: Bounds, bounds: Bounds): boolean {
  const toleranceM = REFIT_FRACTION * (fittedBounds.maxX - fittedBounds.minX);
  return SIDES.some((side) => Math.abs(bounds[side] - fittedBounds[side]) > toleranceM);
}

/** Pinch and pan. One finger pans only a zoomed drawing, so that it scrolls the screen otherwise. */
export function useEditorViewport(
  polygon: Polygon,
  bounds: Bounds,
  size: Size,
  isSketching: boolean,
): EditorViewport {
  const [fittedBounds, setFittedBounds] = useState(bounds);
  const [cameras, setCameras] = useState<{ live?: Camera; settled?: Camera }>({});
  if (!isSketching && needsRefit(fittedBounds, bounds)) setFittedBounds(bounds);

  const fittedViewport = fitEditorViewport(fittedBounds, isSketching ? [] : polygon, size);
  const getViewport = (camera?: Camera): Viewport =>
    camera ? { ...camera, ...size } : fittedViewport;
  const limitScale = (scale: number): number =>
    fittedViewport.scale *
    clampNumber(scale / fittedViewport.scale, ZOOM_LIMITS.min, ZOOM_LIMITS.max);
  const moveCamera = (move: (viewport: Viewport) => Camera): void =>
    setCameras(({ live, settled }) => ({ live: move(getViewport(live)), settled }));
  const settleCamera = (): void => setCameras(({ live }) => ({ live, settled: live }));

  const isFitted = cameras.settled === undefined;
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((viewport) =>
        zoomViewport(viewport, limitScale(viewport.scale * scaleChange), [focalX, focalY]),
      ),
    )
    .onEnd(settleCamera);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(isFitted || isSketching ? 2 : 1)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveCamera((viewport) => panViewport(viewport, [changeX, changeY])),
    )
    .onEnd(settleCamera);

  return {
    viewport: getViewport(cameras.live),
    settledViewport: getViewport(cameras.settled),
    isFitted,
    gesture: Gesture.Simultaneous(pinch, pan),
    zoomBy(factor, centerM) {
      moveCamera((viewport) => ({
        centerM: centerM ?? viewport.centerM,
        scale: limitScale(viewport.scale * factor),
      }));
      settleCamera();
    },
    fitDrawing: () => setCameras({}),
  };
}
