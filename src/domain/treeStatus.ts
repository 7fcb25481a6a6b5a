import { formatNumber } from './numbers';
import type { TreeStatus } from './records';

export const MIN_STABLE_SAFETY_FACTOR = 1.5;
export const MIN_MONITOR_SAFETY_FACTOR = 1.0;

/** Every status, most severe first. */
export const TREE_STATUSES: readonly TreeStatus[] = ['critical', 'monitor', 'stable', 'unassessed'];

export const TREE_STATUS_LABELS: Record<TreeStatus, string> = {
  critical: 'Critical',
  monitor: 'Monitor',
  stable: 'Stable',
  unassessed: 'Unassessed',
};

export function getTreeStatus(safetyFactor: number | null): TreeStatus {
  if (safetyFactor === null) return 'unassessed';
  if (safetyFactor >= MIN_STABLE_SAFETY_FACTOR) return 'stable';
  return safetyFactor >= MIN_MONITOR_SAFETY_FACTOR ? 'monitor' : 'critical';
}

/** Rounds down to two decimals, so that 1.497 never reads "1.50" beside "Monitor". */
export function roundSafetyFactor(safetyFactor: number): number {
  // Math.floor(safetyFactor * 100) would turn 1.15 into 1.14, since 1.15 * 100 < 115 in binary.
  const hundredths = Math.round(safetyFactor * 100);
  return (hundredths / 100 > safetyFactor ? hundredths - 1 : hundredths) / 100;
}

export function formatSafetyFactor(safetyFactor: number): string {
  return formatNumber(roundSafetyFactor(safetyFactor), 2);
}
