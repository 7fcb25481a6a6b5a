/** One row of a tomography file, in the file's own coordinates. */
export interface VelocityPoint {
  xM: number;
  yM: number;
  velocityMs: number;
}
