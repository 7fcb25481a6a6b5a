export interface PointCloud {
  /** x, y and z of each point. In a stored scan: metres, Z-up, origin at the trunk base. */
  positions: Float32Array;
  /** Red, green and blue of each point, or null when the source has no colour. */
  colors: Uint8Array | null;
}
