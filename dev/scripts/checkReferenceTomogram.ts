/**
 * Checks the tomography import on a real tomogram, from Robert Mařík's
 * resistograph_meets_tomograph (CC BY 4.0). Usage: tsx checkReferenceTomogram.ts DIRECTORY
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';
import Papa from 'papaparse';

import { applyTomogram } from '@/domain/crossSection/applyTomogram';
import { computeArea } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { runTaskSync } from '@/domain/task';
import { findSizeMismatch } from '@/domain/tomography/placement';
import { readTomographyFile } from '@/domain/tomography/readTomographyFile';
import { getDecayThresholdMs } from '@/domain/tomography/referenceVelocity';
import { createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

const VELOCITY_FILE_NAME = 'jicin-05-velocity-grid.csv';
const SENSOR_FILE_NAME = 'jicin-05-sensors.csv';
const RELATIVE_TOLERANCE = 0.001;

function parseOutline(text: string): Polygon {
  const { data: sensors } = Papa.parse<{ outline_x_m: number; outline_y_m: number }>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return sensors.map((sensor) => [sensor.outline_x_m, sensor.outline_y_m]);
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('usage: checkReferenceTomogram.ts DIRECTORY');
const readText = (fileName: string): string => readFileSync(path.join(directory, fileName), 'utf8');

const file = runTaskSync(readTomographyFile(readText(VELOCITY_FILE_NAME)));
const outline = parseOutline(readText(SENSOR_FILE_NAME));
const section = applyTomogram(createTestCrossSection({ outline }), file, {
  fileName: VELOCITY_FILE_NAME,
  fileKey: VELOCITY_FILE_NAME,
  measuredAt: TEST_TIMESTAMP,
});
const thresholdMs = getDecayThresholdMs(file.statistics.medianMs);
const slowPoints = file.points.filter(({ velocityMs }) => velocityMs < thresholdMs);

const checks = [
  { name: 'pointCount', actual: file.points.length, expected: 2064 },
  { name: 'medianMs', actual: file.statistics.medianMs, expected: 1157 },
  { name: 'slowPointCount', actual: slowPoints.length, expected: 127 },
  { name: 'decayAreaM2', actual: sum(section.decayPolygons, computeArea), expected: 0.01165 },
  { name: 'sizeMismatchCount', actual: findSizeMismatch(section) ? 1 : 0, expected: 0 },
];
for (const { name, actual, expected } of checks) {
  const isMet = Math.abs(actual - expected) <= RELATIVE_TOLERANCE * expected;
  console.log(`${isMet ? 'ok  ' : 'FAIL'} ${name}: ${actual} (expected ${expected})`);
  if (!isMet) process.exitCode = 1;
}
