import { listScanFileKeys } from '@/domain/fileKeys';
import type { Assessment, Scan, Tree, User } from '@/domain/records';
import { compareBySequence, summariseTree, type TreeSummary } from '@/domain/treeSummary';
import { zUser } from '@/services/api/generated/zod.gen';
import type { Environment } from '@/services/environment';

import { loadDatabase, type Database } from './database';
import { completeDeletions, listRecordIds } from './deletion';
import { assertUniqueTags, parseTree } from './treeValidation';
import type { Table } from './types';
import { rebuildDerivedValues } from './unreadableValues';

export type ProfileChanges = Partial<Pick<User, 'displayName' | 'units' | 'defaultWindSpeed'>>;

export class TreeNotFoundError extends Error {
  constructor(treeId: string) {
    super(`no tree has treeId ${treeId}`);
  }
}

/** The user's records as screens read and edit them. An edit sets `updatedAt` and is queued. */
export class LocalStore {
  private readonly treeSummaries = new Map<string, TreeSummary>();

  constructor(
    readonly database: Database,
    private readonly signedInUser: User,
    private readonly getTimeMs: () => number,
  ) {
    database.trees.changes.subscribe(({ written, removed }) => {
      for (const tree of [...written, ...removed]) this.treeSummaries.delete(tree.id);
    });
    database.assessments.summaries.changes.subscribe(({ written, removed }) => {
      for (const summary of [...written, ...removed]) this.treeSummaries.delete(summary.treeId);
    });
  }

  getProfile(): User {
    return this.database.users.get(this.signedInUser.id) ?? this.signedInUser;
  }

  updateProfile(changes: ProfileChanges): Promise<void> {
    const { mutex, queue, users } = this.database;
    return mutex.runExclusive(async () => {
      const profile = this.getProfile();
      const editedProfile = zUser.parse({ ...profile, ...changes });
      await queue.enqueue('users', [profile.id]);
      await users.write([this.createNextVersion(editedProfile, profile)]);
    });
  }

  listTrees(): TreeSummary[] {
    return this.database.trees.list().map((tree) => this.getTreeSummary(tree));
  }

  getTree(treeId: string): TreeSummary | null {
    const tree = this.database.trees.get(treeId);
    return tree ? this.getTreeSummary(tree) : null;
  }

  /** Adds or replaces `editedTrees`. On `DuplicateTagError`, none is saved. */
  saveTrees(editedTrees: readonly Tree[]): Promise<void> {
    const { mutex, queue, trees } = this.database;
    return mutex.runExclusive(async () => {
      const parsedTrees = editedTrees.map(parseTree);
      assertUniqueTags(parsedTrees, trees);
      const treeIds = parsedTrees.map((tree) => tree.id);
      await queue.enqueue('trees', treeIds);
      await trees.write(
        parsedTrees.map((tree) => this.createNextVersion(tree, trees.get(tree.id))),
      );
    });
  }

  /** Deletes the tree with its assessments and scans. */
  deleteTree(treeId: string): Promise<void> {
    return this.database.mutex.runExclusive(() => this.deleteRecord('trees', treeId));
  }

  async readAssessment(assessmentId: string): Promise<Assessment | null> {
    const { mutex, assessments } = this.database;
    const [assessment] = await mutex.runExclusive(() => assessments.read([assessmentId]));
    return assessment ?? null;
  }

  /** Returns the tree's assessments, lowest sequence first. */
  readTreeAssessments(treeId: string): Promise<Assessment[]> {
    const { mutex, assessments } = this.database;
    return mutex.runExclusive(async () => {
      const treeAssessments = await assessments.read(assessments.listTreeAssessmentIds(treeId));
      return treeAssessments.sort(compareBySequence);
    });
  }

  saveAssessment(assessment: Assessment): Promise<void> {
    const { mutex, queue, trees, assessments } = this.database;
    return mutex.runExclusive(async () => {
      if (!trees.has(assessment.treeId)) throw new TreeNotFoundError(assessment.treeId);
      const [storedAssessment] = await assessments.read([assessment.id]);
      await queue.enqueue('assessments', [assessment.id]);
      await assessments.write([this.createNextVersion(assessment, storedAssessment)]);
    });
  }

  deleteDraft(assessmentId: string): Promise<void> {
    const { mutex, assessments } = this.database;
    return mutex.runExclusive(async () => {
      if (assessments.summaries.get(assessmentId)?.isFinal) {
        throw new Error(`assessment ${assessmentId} is final and cannot be deleted`);
      }
      await this.deleteRecord('assessments', assessmentId);
    });
  }

  getScan(scanId: string): Scan | null {
    return this.database.scans.get(scanId) ?? null;
  }

  /** Write the scan's files first: only files that exist when it is pushed are uploaded. */
  saveScan(scan: Scan): Promise<void> {
    const { mutex, queue, scans } = this.database;
    return mutex.runExclusive(async () => {
      await queue.enqueue('scans', [scan.id]);
      await scans.write([this.createNextVersion(scan, scans.get(scan.id))]);
    });
  }

  /** The server restores a scan that an assessment lists in `scanIds`. */
  deleteScan(scanId: string): Promise<void> {
    const { mutex, scans, uploads } = this.database;
    return mutex.runExclusive(async () => {
      const scan = scans.get(scanId);
      if (!scan) return;
      await this.deleteRecord('scans', scanId);
      await uploads.remove(listScanFileKeys(scan));
    });
  }

  private getTreeSummary(tree: Tree): TreeSummary {
    let summary = this.treeSummaries.get(tree.id);
    if (!summary) {
      summary = summariseTree(tree, this.database.assessments.listTreeSummaries(tree.id));
      this.treeSummaries.set(tree.id, summary);
    }
    return summary;
  }

  /**
   * Returns `record` with an `updatedAt` after that of `previous`, even if this device's clock is
   * behind, and with the fields of `previous` that this version of the app does not know.
   */
  private createNextVersion<Row extends { updatedAt: string }>(record: Row, previous?: Row): Row {
    const earliestTimeMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(this.getTimeMs(), earliestTimeMs)).toISOString();
    return { ...previous, ...record, updatedAt };
  }

  private async deleteRecord(table: Table, recordId: string): Promise<void> {
    const tombstone = { table, recordId, updatedAt: new Date(this.getTimeMs()).toISOString() };
    await this.database.queue.enqueue(table, [recordId]);
    await this.database.tombstones.write([tombstone]);
    await completeDeletions(this.database, [tombstone]);
  }
}

/** Loads the user's data and completes any write that process termination interrupted. */
export async function openLocalStore(
  environment: Pick<Environment, 'storage' | 'createId' | 'getTimeMs'>,
  user: User,
): Promise<LocalStore> {
  const database = await loadDatabase(environment, user.id);
  const { assessments, queue, tombstones } = database;
  await rebuildDerivedValues(database);
  const queuedAssessments = await assessments.read(listRecordIds(queue.list(), 'assessments'));
  await assessments.updateSummaries(queuedAssessments);
  await completeDeletions(database, tombstones.list());
  return new LocalStore(database, user, environment.getTimeMs);
}
