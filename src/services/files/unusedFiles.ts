import { getPendingScaleKey, listCheckpointKeys } from '@/domain/capture/checkpointKeys';
import { listAssessmentFileKeys, listScanFileKeys } from '@/domain/fileKeys';
import type { Scan } from '@/domain/records';
import type { AssessmentSummary } from '@/domain/treeSummary';
import type { Database } from '@/services/storage/database';
import type { RescuedAssessment } from '@/services/storage/types';
import { countUnreadableRecords } from '@/services/storage/unreadableValues';

import type { FileStore } from './fileStore';

function listSummaryFileKeys({ id, isFinal, fileKeys }: AssessmentSummary): string[] {
  return isFinal ? fileKeys : [...fileKeys, ...listCheckpointKeys(id)];
}

function listLocalScanKeys(scan: Scan): string[] {
  return [...listScanFileKeys(scan), getPendingScaleKey(scan.id)];
}

function listRescuedFileKeys({ assessment, scans }: RescuedAssessment): string[] {
  return [...listAssessmentFileKeys(assessment), ...scans.flatMap(listScanFileKeys)];
}

function collectUsedFileKeys(database: Database): Set<string> {
  const { trees, assessments, scans, rescued, uploads } = database;
  // The server can need a file for a record that is not here, such as a conflict copy.
  const neededUploads = uploads.list().filter(({ treeId }) => treeId === null || trees.has(treeId));
  return new Set([
    ...neededUploads.map((upload) => upload.fileKey),
    ...assessments.summaries.list().flatMap(listSummaryFileKeys),
    ...scans.list().flatMap(listLocalScanKeys),
    ...rescued.list().flatMap(listRescuedFileKeys),
  ]);
}

/**
 * Deletes the local files that no record uses, and from then on those that a deleted record leaves
 * unused. Other files wait for the next start, since an undo or an unsaved record may name them.
 */
export async function startFileCleanup(database: Database, files: FileStore): Promise<void> {
  async function deleteUnusedFiles(candidateKeys: string[]): Promise<void> {
    // An unreadable record may name any file.
    if (countUnreadableRecords(database) > 0) return;
    const usedKeys = collectUsedFileKeys(database);
    const unusedKeys = candidateKeys.filter((fileKey) => !usedKeys.has(fileKey));
    await database.uploads.remove(unusedKeys);
    await files.deleteLocalFiles(unusedKeys);
  }

  function scheduleCleanup(candidateKeys: string[]): void {
    if (candidateKeys.length === 0) return;
    // The next start tries again after a failure.
    database.mutex.runExclusive(() => deleteUnusedFiles(candidateKeys)).catch(() => undefined);
  }

  scheduleCleanup(await files.listLocalFileKeys());
  database.assessments.summaries.changes.subscribe(({ removed }) =>
    scheduleCleanup(removed.flatMap(listSummaryFileKeys)),
  );
  database.scans.changes.subscribe(({ removed }) =>
    scheduleCleanup(removed.flatMap(listLocalScanKeys)),
  );
  database.rescued.changes.subscribe(({ removed }) =>
    scheduleCleanup(removed.flatMap(listRescuedFileKeys)),
  );
}
