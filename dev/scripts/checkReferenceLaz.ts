/** Checks the LAZ files of expected.json through a real worker and the app's extraction. */
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runScanJob } from '@dev/backend/runScanJob';
import { startTestBackend } from '@dev/backend/startTestBackend';

import { type MeasuredScanFile, measureScanFile, resolveArgumentPath } from './measureScanFile';
import { compareWithReference, type ReferenceScan } from './referenceScans';

async function measureLazFile(apiUrl: string, lazPath: string): Promise<MeasuredScanFile> {
  const sourceFileKey = `${randomUUID()}.laz`;
  const contentsByKey = new Map([[sourceFileKey, readFileSync(lazPath)]]);
  const { job, scanFile } = await runScanJob(apiUrl, { sourceFileKey }, contentsByKey);
  if (!scanFile) throw new Error(`Converting ${lazPath} failed: ${job?.failureReason}`);
  const plyPath = join(tmpdir(), `${randomUUID()}.ply`);
  writeFileSync(plyPath, scanFile);
  try {
    return measureScanFile(plyPath);
  } finally {
    rmSync(plyPath);
  }
}

async function checkLazFiles(directory: string): Promise<void> {
  const references: ReferenceScan[] = JSON.parse(
    readFileSync(join(directory, 'expected.json'), 'utf8'),
  );
  const { apiUrl, stop } = await startTestBackend('reference');
  try {
    for (const reference of references.filter(({ file }) => file.endsWith('.laz'))) {
      const measured = await measureLazFile(apiUrl, join(directory, reference.file));
      const comparisons = compareWithReference(measured, reference);
      console.log(reference.file);
      console.table(comparisons);
      if (!comparisons.every(({ isMet }) => isMet)) process.exitCode = 1;
    }
  } finally {
    await stop();
  }
}

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
  console.error('Usage: tsx dev/scripts/checkReferenceLaz.ts DIRECTORY');
  process.exit(2);
}
void checkLazFiles(resolveArgumentPath(directoryArgument));
