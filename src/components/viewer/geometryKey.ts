const keysByPositions = new WeakMap<Float32Array, number>();
let nextKey = 0;

/**
 * Returns a React key for the geometry that holds `positions`. three frees a GPU buffer only when
 * its geometry is disposed, so new positions need a new geometry.
 */
export function getGeometryKey(positions: Float32Array): number {
  const key = keysByPositions.get(positions) ?? nextKey++;
  keysByPositions.set(positions, key);
  return key;
}
