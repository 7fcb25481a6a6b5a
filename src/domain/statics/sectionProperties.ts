import { translatePolygon } from '@/domain/geometry/transforms';
import type { Point, Region } from '@/domain/geometry/types';

/** The area of a region and its second moments of area about its centroid. */
interface SectionProperties {
  area: number;
  centroid: Point;
  /** ∫ y² dA */
  ixx: number;
  /** ∫ x² dA */
  iyy: number;
  /** ∫ xy dA */
  ixy: number;
}

/** Integrates 1, x, y, x², y² and xy over `region` by Green's theorem. */
function integrateMoments(region: Region): Record<'area' | 'x' | 'y' | 'xx' | 'yy' | 'xy', number> {
  const moments = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const ring of region) {
    let [x0, y0] = ring[ring.length - 1];
    for (const [x1, y1] of ring) {
      const cross = x0 * y1 - x1 * y0;
      moments.area += cross / 2;
      moments.x += ((x0 + x1) * cross) / 6;
      moments.y += ((y0 + y1) * cross) / 6;
      moments.xx += ((x0 * x0 + x0 * x1 + x1 * x1) * cross) / 12;
      moments.yy += ((y0 * y0 + y0 * y1 + y1 * y1) * cross) / 12;
      moments.xy += ((x0 * y1 + 2 * x0 * y0 + 2 * x1 * y1 + x1 * y0) * cross) / 24;
      x0 = x1;
      y0 = y1;
    }
  }
  return moments;
}

/** Returns the properties of `region`, which must not be empty. */
export function computeSectionProperties(region: Region): SectionProperties {
  // Integrating about a vertex keeps the precision that map coordinates would lose.
  const [originX, originY] = region[0][0];
  const { area, x, y, xx, yy, xy } = integrateMoments(
    region.map((ring) => translatePolygon(ring, [-originX, -originY])),
  );
  return {
    area,
    centroid: [originX + x / area, originY + y / area],
    ixx: yy - (y * y) / area,
    iyy: xx - (x * x) / area,
    ixy: xy - (x * y) / area,
  };
}
