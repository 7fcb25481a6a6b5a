import { randomUUID } from 'node:crypto';

import { getScanFileKey } from '@/domain/fileKeys';
import type { Assessment, Scan, Tree, User } from '@/domain/records';
import type { Change, Table } from '@/services/storage/types';
import { TEST_TIMESTAMP } from '@/testing/records';

export function createTestScan({ id = randomUUID(), ...overrides }: Partial<Scan> = {}): Scan {
  return {
    id,
    assessmentId: randomUUID(),
    method: 'import',
    fileKey: getScanFileKey(id),
    sourceFileName: 'trunk.ply',
    sourceFileKey: null,
    photoSet: null,
    job: null,
    pointCount: 1000,
    uploadState: 'local',
    capturedAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function addTestPhoto(assessment: Assessment, fileKey: string): Assessment {
  const photos = [...assessment.health.photos, { fileKey, caption: '', takenAt: TEST_TIMESTAMP }];
  return { ...assessment, health: { ...assessment.health, photos } };
}

export function createUpsert(table: Table, record: User | Tree | Assessment | Scan): Change {
  return {
    table,
    recordId: record.id,
    op: 'upsert',
    updatedAt: record.updatedAt,
    record,
  } as Change;
}

export function createTombstone(table: Table, recordId: string): Change {
  return { table, recordId, op: 'delete', updatedAt: TEST_TIMESTAMP, record: null };
}
