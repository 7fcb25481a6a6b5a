import type { Point, Polygon } from '@/domain/geometry/types';
import type { Vector3 } from '@/domain/vector3';

import type { Plane } from './fitPlane';
import type { ScanUnit } from './normalise/orientation';

export interface PointCloud {
  /** x, y and z of each point. In a stored scan: metres, Z-up, origin at the trunk base. */
  positions: Float32Array;
  /** Red, green and blue of each point, or null when the source has no colour. */
  colors: Uint8Array | null;
}

/** The points of a scan file, in its own unit and axes. A point without a return may be NaN. */
export interface ParsedScan {
  cloud: PointCloud;
  /** Subtracted from the file's coordinates, so that map coordinates keep their millimetres. */
  offset: Vector3;
  /** Undefined unless the file's coordinate system or header names the unit. */
  statedUnit?: ScanUnit;
}

/** A Z-up cloud in metres, with its points grouped into thin horizontal layers. */
export interface IndexedCloud {
  cloud: PointCloud;
  heightIndex: {
    minZM: number;
    /** Layer i holds `pointIndices` from `layerStarts[i]` up to `layerStarts[i + 1]`. */
    layerStarts: Uint32Array;
    pointIndices: Uint32Array;
  };
  /** The ground round the stem, which slices leave out. Null where none is known. */
  groundPlane: Plane | null;
}

/** The stem at one height. */
export interface StemNode {
  centerM: Vector3;
  /** Radius of the circle with the outline's area. */
  radiusM: number;
  /** Distance from the centre to the farthest bark. */
  outerRadiusM: number;
}

/** A stored scan with what extraction needs. */
export interface ScanModel extends IndexedCloud {
  /** From the base upward. Empty when the scan is too sparse to show a stem. */
  stemAxis: StemNode[];
  /** True when the scan shows no ground and most of the stem ends well above the origin. */
  isBaseUncertain?: boolean;
  /** True when plants cover the ground, so that the origin may lie above the soil. */
  isGroundOvergrown?: boolean;
  /** True when a stem without ground or crown widens upward, so that the origin may be its top. */
  mayBeInverted?: boolean;
}

export interface ExtractedStem {
  /** Counter-clockwise and never self-intersecting. */
  outline: Polygon;
  /** The fraction of the perimeter that the scan shows. */
  coverage: number;
  /** Edges that complete a gap. Edge i runs from vertex i to vertex i + 1. */
  inferredEdgeIndices: number[];
  needsReview: boolean;
}

export interface ExtractedSection {
  heightM: number;
  /** The outline's (0, 0) in the scan. Its axes are those of `createPlaneFrame`. */
  originM: Vector3;
  /** Unit vector along the stem, pointing up. */
  normal: Vector3;
  leanDeg: number;
  /** In outline coordinates. */
  slicePoints: Point[];
  /** One outline per stem, the traced stem first. Empty when the slice is too sparse. */
  stems: ExtractedStem[];
}
