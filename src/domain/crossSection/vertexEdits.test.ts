import type { Polygon } from '@/domain/geometry/types';
import { createTestCircle } from '@/testing/records';

import {
  extendSketch,
  insertVertex,
  moveHandle,
  removeHandle,
  selectHandleIndices,
} from './vertexEdits';

/** 128 vertices, 1 cm apart. */
const DENSE_CIRCLE = createTestCircle(1.281 / (2 * Math.PI));
const TRIANGLE: Polygon = [
  [0, 0],
  [4, 0],
  [0, 3],
];

/** A square with a handle at each corner and a follower in the middle of each side. */
const SQUARE = {
  polygon: [
    [0, 0],
    [1, 0],
    [2, 0],
    [2, 1],
    [2, 2],
    [1, 2],
    [0, 2],
    [0, 1],
  ] as Polygon,
  handleIndices: [0, 2, 4, 6],
};

describe('selectHandleIndices', () => {
  it('selects every vertex of a sparse polygon', () => {
    expect(selectHandleIndices(TRIANGLE, 100, null)).toEqual([0, 1, 2]);
  });

  it('spaces the handles of a dense polygon by spacingM', () => {
    expect(selectHandleIndices(DENSE_CIRCLE, 0.16, null)).toEqual([0, 16, 32, 48, 64, 80, 96, 112]);
  });

  it('selects every vertex once spacingM is shorter than the edges', () => {
    expect(selectHandleIndices(DENSE_CIRCLE, 0.009, null)).toHaveLength(128);
  });

  it('includes requiredIndex', () => {
    expect(selectHandleIndices(DENSE_CIRCLE, 0.16, 5)).toContain(5);
  });

  it('includes both ends of a long edge', () => {
    expect(selectHandleIndices(DENSE_CIRCLE.slice(0, 70), 0.16, null)).toEqual(
      expect.arrayContaining([0, 69]),
    );
  });
});

describe('moveHandle', () => {
  it('moves the handle fully, its followers halfway and nothing else', () => {
    const offsetsX = moveHandle(SQUARE, 0, [1, 0]).map(
      ([x], index) => x - SQUARE.polygon[index][0],
    );

    expect(offsetsX).toEqual([1, 0.5, 0, 0, 0, 0, 0, 0.5]);
  });
});

describe('removeHandle', () => {
  it('removes the handle with its followers', () => {
    expect(removeHandle(SQUARE, 0)).toEqual(SQUARE.polygon.slice(2, 7));
  });
});

describe('insertVertex', () => {
  const editable = { polygon: TRIANGLE, handleIndices: [0, 1, 2] };

  it('splits the edge after the selected handle', () => {
    expect(insertVertex(editable, 2)).toEqual({
      polygon: [...TRIANGLE, [0, 1.5]],
      insertedIndex: 3,
    });
  });

  it('splits the longest edge when no handle is selected', () => {
    expect(insertVertex(editable, null).polygon[2]).toEqual([2, 1.5]);
  });
});

describe('extendSketch', () => {
  it('appends a position that is clear of both ends', () => {
    expect(extendSketch(TRIANGLE, [-2, 2], 1)).toEqual({
      vertices: [...TRIANGLE, [-2, 2]],
      isClosed: false,
    });
  });

  it('ignores a position near the last vertex', () => {
    expect(extendSketch(TRIANGLE, [0, 2.5], 1)).toEqual({ vertices: TRIANGLE, isClosed: false });
  });

  it('closes at a position near the first vertex', () => {
    expect(extendSketch(TRIANGLE, [0, 0.5], 1)).toEqual({ vertices: TRIANGLE, isClosed: true });
  });
});
