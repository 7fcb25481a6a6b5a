import type { PointCloud } from '@/domain/pointCloud/types';
import type { Vector3 } from '@/domain/vector3';

import type { RgbColor } from './palette';

export interface PointCloudBuilder {
  addPoint(position: Vector3, color: RgbColor): void;
  buildCloud(): PointCloud;
}

export function createPointCloudBuilder(): PointCloudBuilder {
  const positions: number[] = [];
  const colors: number[] = [];
  return {
    addPoint(position, color) {
      positions.push(position[0], position[1], position[2]);
      colors.push(color[0], color[1], color[2]);
    },
    buildCloud: () => ({
      positions: new Float32Array(positions),
      colors: new Uint8Array(new Uint8ClampedArray(colors).buffer),
    }),
  };
}
