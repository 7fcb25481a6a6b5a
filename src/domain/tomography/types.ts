/** A position in a tomography file's own coordinates. */
export interface FilePosition {
  xM: number;
  yM: number;
}

/** One row of a tomography file. */
export interface VelocityPoint extends FilePosition {
  velocityMs: number;
}

/** A row whose velocity is empty or a marker such as NaN, 0 or -9999. */
export interface NoDataRow extends FilePosition {
  velocityMs: null;
  rowNumber: number;
}
