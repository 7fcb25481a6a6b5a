import { forEachChunk } from '@/domain/pointCloud/chunks';
import {
  METRES_PER_SCAN_UNIT,
  SCAN_UNITS,
  type ScanUnit,
} from '@/domain/pointCloud/normalise/orientation';
import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

/** The units that a file's header gives to x and y, and to z. */
export interface StatedUnits {
  horizontal?: ScanUnit;
  vertical?: ScanUnit;
}

const UNIT_NAMES: Record<ScanUnit, RegExp> = {
  m: /^(m|met(re|er)s?)$/i,
  cm: /^(cm|centimet(re|er)s?)$/i,
  mm: /^(mm|millimet(re|er)s?)$/i,
  ft: /^(ft|ftus|usft)$|foot|feet/i,
};

/** Reads a name such as "m", "Meter" or "US survey foot". */
export function parseUnitName(name = ''): ScanUnit | undefined {
  return SCAN_UNITS.find((unit) => UNIT_NAMES[unit].test(name));
}

/** Sets `statedUnit`. Converts z in place when it has another unit, as in UTM with feet of height. */
export function* applyStatedUnits(
  { cloud, offset }: ParsedScan,
  { horizontal, vertical }: StatedUnits,
): Task<ParsedScan> {
  if (!horizontal || !vertical || horizontal === vertical) {
    return { cloud, offset, statedUnit: horizontal };
  }
  const scale = METRES_PER_SCAN_UNIT[vertical] / METRES_PER_SCAN_UNIT[horizontal];
  const { positions } = cloud;
  yield* forEachChunk(positions.length / 3, (start, end) => {
    for (let index = start; index < end; index += 1) positions[index * 3 + 2] *= scale;
  });
  return { cloud, offset: [offset[0], offset[1], offset[2] * scale], statedUnit: horizontal };
}
