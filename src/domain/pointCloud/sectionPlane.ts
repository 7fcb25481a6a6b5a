import type { Point } from '@/domain/geometry/types';

import type { SectionPlane, Vector3 } from './types';

/** Returns east and north, turned by the shortest rotation from vertical to `normal`. */
export function getPlaneAxes([x, y, z]: Vector3): { xAxis: Vector3; yAxis: Vector3 } {
  const factor = 1 / (1 + z);
  return {
    xAxis: [1 - x * x * factor, -x * y * factor, -x],
    yAxis: [-x * y * factor, 1 - y * y * factor, -y],
  };
}

/** Maps a point in the outline coordinates of `plane` to scan coordinates. */
export function mapToScanCoordinates([x, y]: Point, { originM, normal }: SectionPlane): Vector3 {
  const { xAxis, yAxis } = getPlaneAxes(normal);
  return [
    originM[0] + x * xAxis[0] + y * yAxis[0],
    originM[1] + x * xAxis[1] + y * yAxis[1],
    originM[2] + x * xAxis[2] + y * yAxis[2],
  ];
}
