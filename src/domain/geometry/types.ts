/** A position in a cross-section plane, in metres. */
export type Point = [x: number, y: number];

/** A ring in either winding order. The first vertex is not repeated at the end. */
export type Polygon = Point[];

/** An area of any topology: counter-clockwise outer rings and clockwise holes. */
export type Region = Polygon[];

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}
