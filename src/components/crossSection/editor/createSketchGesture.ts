import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { extendSketch } from '@/domain/crossSection/vertexEdits';
import { unprojectPoint, type Viewport } from '@/domain/crossSection/viewport';
import type { Polygon } from '@/domain/geometry/types';

import { DRAG_ACTIVATION_DISTANCE, SKETCH_SPACING } from './editorSizes';

interface SketchOptions {
  isEnabled: boolean;
  vertices: Polygon;
  viewport: Viewport;
  /** Called while the finger is down. */
  onTrace: (vertices: Polygon) => void;
  /** Called when the finger lifts or returns to the first vertex. */
  onStrokeEnd: (vertices: Polygon, isClosed: boolean) => void;
}

/** Adds a vertex at each tap, and a row of vertices along each traced stroke. */
export function createSketchGesture({
  isEnabled,
  vertices,
  viewport,
  onTrace,
  onStrokeEnd,
}: SketchOptions): ComposedGesture {
  function addVertex({ x, y }: { x: number; y: number }, isFingerDown: boolean): void {
    const sketch = extendSketch(
      vertices,
      unprojectPoint([x, y], viewport),
      SKETCH_SPACING / viewport.scale,
    );
    if (isFingerDown && !sketch.isClosed) onTrace(sketch.vertices);
    else onStrokeEnd(sketch.vertices, sketch.isClosed);
  }

  const trace = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => addVertex(event, true))
    .onEnd(() => {
      // Closing the sketch disables this gesture, which also ends it.
      if (isEnabled) onStrokeEnd(vertices, false);
    });
  const tap = Gesture.Tap()
    .withTestId('sketch-tap')
    .runOnJS(true)
    .enabled(isEnabled)
    .onStart((event) => addVertex(event, false));
  return Gesture.Race(trace, tap);
}
