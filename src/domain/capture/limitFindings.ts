import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import type { Scan } from '@/domain/records';

/** A phone's capture ends where its sensor's range does, so its top is never the tree's height. */
export function limitFindings(findings: ScanFindings, method: Scan['method']): ScanFindings {
  return method === 'import' ? findings : { ...findings, crown: null };
}
