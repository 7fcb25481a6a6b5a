import type { Scan } from '@/domain/records';
import { createTestScan } from '@/services/sync/testing/records';
import { createTestAssessment, createTestTree } from '@/testing/records';

import { createUpsert, registerTestClient, type TestClient } from './testClient';
import { waitUntil } from './waitUntil';

export const SCAN_JOB_TIMEOUT_MS = 300_000;

export interface ScanJobResult {
  job: Scan['job'];
  /** Null when the server has no file for the scan. */
  scanFile: Buffer | null;
}

async function pullJob(client: TestClient): Promise<Scan['job']> {
  const { changes } = await client.pullChanges();
  return changes.find((change) => change.table === 'scans')?.record?.job ?? null;
}

async function isJobFinished(client: TestClient): Promise<boolean> {
  const job = await pullJob(client);
  return job?.state === 'ready' || job?.state === 'failed';
}

/** Pushes a scan with these inputs to a new account, uploads them and waits for the worker. */
export async function runScanJob(
  apiUrl: string,
  inputs: Pick<Scan, 'photoSet'> | Pick<Scan, 'sourceFileKey'>,
  contentsByKey: Map<string, Buffer>,
): Promise<ScanJobResult> {
  const client = await registerTestClient(apiUrl);
  const tree = createTestTree();
  const draft = createTestAssessment({ treeId: tree.id });
  const scan = createTestScan({ assessmentId: draft.id, ...inputs });
  await client.pushItems([
    createUpsert('trees', tree),
    createUpsert('assessments', draft),
    createUpsert('scans', scan),
  ]);
  for (const [key, content] of contentsByKey) await client.uploadFile(`/files/${key}`, content);
  await waitUntil('the scan job finishes', () => isJobFinished(client), SCAN_JOB_TIMEOUT_MS);
  const download = await client.http.get(`/scans/${scan.id}/file`, { responseType: 'arraybuffer' });
  return { job: await pullJob(client), scanFile: download.status === 200 ? download.data : null };
}
