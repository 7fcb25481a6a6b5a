import { projectPoint } from '@/domain/crossSection/viewport';
import { computeBounds } from '@/domain/geometry/polygon';
import { createEllipse } from '@/domain/geometry/shapes';
import { createRectangle } from '@/domain/geometry/testing/shapes';
import type { Polygon } from '@/domain/geometry/types';

import { fitEditorViewport } from './fitEditorViewport';

function computeScreenBounds(polygon: Polygon) {
  const viewport = fitEditorViewport(computeBounds(polygon), polygon, { width: 330, height: 230 });
  return computeBounds(polygon.map((vertex) => projectPoint(vertex, viewport)));
}

it('keeps the top handles below the badge', () => {
  expect(computeScreenBounds(createRectangle(0, 0, 1, 1)).minY).toBeCloseTo(42);
});

it('keeps a corner handle left of the zoom button', () => {
  expect(computeScreenBounds(createRectangle(0, 0, 2, 1)).maxX).toBeCloseTo(270);
});

it('uses the full width for a shape that leaves the corners free', () => {
  expect(computeScreenBounds(createEllipse(2, 1)).maxX).toBeCloseTo(300);
});
