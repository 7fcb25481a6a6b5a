import type { Scan } from '@/domain/records';

import { useDraft } from './useDraft';
import { useScan } from './useScan';

/** Returns the draft's scan once it has points to cut sections from. */
export function useSectionScan(): Scan | null {
  const { assessment } = useDraft();
  const { data: scan } = useScan(assessment.scanIds.at(-1));
  return scan && scan.pointCount > 0 ? scan : null;
}
