import type { Assessment, PullReply, Scan, Tree, User } from '@/domain/records';

export type Change = PullReply['changes'][number];
type Table = Change['table'];
type RecordsByTable = { users: User; trees: Tree; assessments: Assessment; scans: Scan };

/** The latest change to each record of one account, oldest first. */
export class ChangeLog {
  private entries = new Map<string, { change: Change; cursorMs: number }>();
  private cursorMs = 0;

  /** Undoes every change that `operation` made if it throws. */
  runAtomically<Result>(operation: () => Result): Result {
    const snapshot = new Map(this.entries);
    try {
      return operation();
    } catch (error) {
      this.entries = snapshot;
      throw error;
    }
  }

  findChange(recordId: string): Change | undefined {
    return this.entries.get(recordId)?.change;
  }

  isDeleted(recordId: string): boolean {
    return this.findChange(recordId)?.op === 'delete';
  }

  listRecords<T extends Table>(table: T): RecordsByTable[T][] {
    return [...this.entries.values()]
      .filter(({ change }) => change.table === table && change.record)
      .map(({ change }) => change.record as RecordsByTable[T]);
  }

  findRecord<T extends Table>(table: T, recordId: string): RecordsByTable[T] | undefined {
    return this.listRecords(table).find((record) => record.id === recordId);
  }

  storeRecord<T extends Table>(table: T, record: RecordsByTable[T]): void {
    const { id: recordId, updatedAt } = record;
    this.appendChange({ table, recordId, op: 'upsert', updatedAt, record } as Change);
  }

  storeTombstone(table: Table, recordId: string, updatedAt: string): void {
    if (this.isDeleted(recordId)) return;
    this.appendChange({ table, recordId, op: 'delete', updatedAt, record: null });
  }

  readChanges(since?: string | null): PullReply {
    const sinceMs = since ? Date.parse(since) : 0;
    const entries = [...this.entries.values()].filter(({ cursorMs }) => cursorMs > sinceMs);
    const nextSince = new Date(this.cursorMs).toISOString();
    return { changes: entries.map(({ change }) => change), nextSince, hasMore: false };
  }

  private appendChange(change: Change): void {
    this.cursorMs += 1;
    this.entries.delete(change.recordId);
    this.entries.set(change.recordId, { change, cursorMs: this.cursorMs });
  }
}
