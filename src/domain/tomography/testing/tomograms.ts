import { runTaskSync } from '@/domain/task';
import { readTomographyFile, type TomographyFile } from '@/domain/tomography/readTomographyFile';
import type { VelocityPoint } from '@/domain/tomography/types';

/** Returns the velocity at an offset in metres from the trunk's centre. */
type VelocityField = (xM: number, yM: number) => number;

export function createHollowField(
  cavityRadiusM: number,
  [cavityX, cavityY] = [0, 0],
): VelocityField {
  return (xM, yM) => (Math.hypot(xM - cavityX, yM - cavityY) <= cavityRadiusM ? 400 : 1500);
}

/** Rises smoothly from 400 m/s at the centre to 1,500 m/s at a radius of 0.3 m. */
export const GRADUAL_FIELD: VelocityField = (xM, yM) =>
  400 + 1100 * (Math.hypot(xM, yM) / 0.3) ** 1.5;

/** Samples `field` on a square grid inside a round trunk. */
export function sampleField(
  field: VelocityField,
  { radiusM = 0.3, stepM = 0.01, center = [0, 0] } = {},
): VelocityPoint[] {
  const stepCount = Math.round(radiusM / stepM);
  const points: VelocityPoint[] = [];
  for (let row = -stepCount; row <= stepCount; row++) {
    for (let column = -stepCount; column <= stepCount; column++) {
      if (Math.hypot(row, column) > stepCount) continue;
      const [xM, yM] = [column * stepM, row * stepM];
      points.push({ xM: center[0] + xM, yM: center[1] + yM, velocityMs: field(xM, yM) });
    }
  }
  return points;
}

export function omitCavity(
  points: VelocityPoint[],
  cavityRadiusM: number,
  [cavityX, cavityY] = [0, 0],
): VelocityPoint[] {
  return points.filter(({ xM, yM }) => Math.hypot(xM - cavityX, yM - cavityY) > cavityRadiusM);
}

export function formatTomographyCsv(points: VelocityPoint[]): string {
  const rows = points.map(
    ({ xM, yM, velocityMs }) => `${xM.toFixed(4)},${yM.toFixed(4)},${Math.round(velocityMs)}`,
  );
  return ['x_m,y_m,velocity_ms', ...rows, ''].join('\n');
}

export function readTestPoints(points: VelocityPoint[]): TomographyFile {
  return runTaskSync(readTomographyFile(formatTomographyCsv(points)));
}

export function createTestTomographyFile(
  ...parameters: Parameters<typeof sampleField>
): TomographyFile {
  return readTestPoints(sampleField(...parameters));
}
