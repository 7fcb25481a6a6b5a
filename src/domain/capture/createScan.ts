import { getScanFileKey } from '@/domain/fileKeys';
import type { Scan } from '@/domain/records';

type NewScan = Pick<Scan, 'id' | 'assessmentId' | 'method' | 'capturedAt'> &
  Partial<Pick<Scan, 'sourceFileName' | 'sourceFileKey' | 'photoSet' | 'pointCount'>>;

export function createScan(fields: NewScan): Scan {
  return {
    fileKey: getScanFileKey(fields.id),
    sourceFileName: null,
    sourceFileKey: null,
    photoSet: null,
    job: null,
    pointCount: 0,
    uploadState: 'local',
    updatedAt: fields.capturedAt,
    ...fields,
  };
}
