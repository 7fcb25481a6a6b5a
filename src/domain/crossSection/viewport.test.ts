import { computeBounds } from '@/domain/geometry/polygon';

import { fitViewport, panViewport, projectPoint, unprojectPoint, zoomViewport } from './viewport';

const SIZE = { width: 220, height: 120 };
const VIEWPORT = fitViewport({ minX: 0, minY: 0, maxX: 2, maxY: 1 }, SIZE, 10);

describe('viewport', () => {
  it('projects the north-west corner to the top left, inside the padding', () => {
    expect(projectPoint([0, 1], VIEWPORT)).toEqual([10, 10]);
  });

  it('unprojects the bottom right to the south-east corner', () => {
    expect(unprojectPoint([210, 110], VIEWPORT)).toEqual([2, 0]);
  });

  it('moves the drawing with the pan offset', () => {
    expect(projectPoint([0, 1], panViewport(VIEWPORT, [50, 25]))).toEqual([60, 35]);
  });

  it('keeps the drawing fixed under the zoom focus', () => {
    expect(projectPoint([0, 1], zoomViewport(VIEWPORT, 400, [10, 10]))).toEqual([10, 10]);
  });

  it('centres the origin when there is nothing to fit', () => {
    expect(projectPoint([0, 0], fitViewport(computeBounds([]), SIZE, 10))).toEqual([110, 60]);
  });
});
