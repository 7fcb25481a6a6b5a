import { Emitter } from '@/services/emitter';

import { CachedCollection, type KeyValueStorage } from './collection';
import type { QueueItem, Table } from './types';

/** One item for each record that has changes to push, keyed by the record's id. */
export class SyncQueue extends CachedCollection<QueueItem> {
  /** Fires on every edit, also of a record that already has an item. */
  readonly edits = new Emitter();
  private readonly sentRecordIds = new Set<string>();
  private lastPosition = 0;

  constructor(
    storage: KeyValueStorage,
    keyPrefix: string,
    private readonly createId: () => string,
  ) {
    super(storage, keyPrefix, (item) => item.recordId);
  }

  override async load(storageKeys: readonly string[]): Promise<void> {
    await super.load(storageKeys);
    this.lastPosition = this.list().reduce((last, item) => Math.max(last, item.position), 0);
  }

  /** Call before writing the records, so that process termination leaves none without an item. */
  async enqueue(table: Table, recordIds: readonly string[]): Promise<void> {
    if (recordIds.length === 0) return;
    for (const recordId of recordIds) this.sentRecordIds.delete(recordId);
    const newItems = recordIds
      .filter((recordId) => !this.has(recordId))
      .map((recordId) => ({ id: this.createId(), table, recordId, position: ++this.lastPosition }));
    await this.write(newItems);
    this.edits.emit();
  }

  listInOrder(): QueueItem[] {
    return [...this.list()].sort((first, second) => first.position - second.position);
  }

  markSent(recordId: string): void {
    this.sentRecordIds.add(recordId);
  }

  isUnchangedSinceSent(recordId: string): boolean {
    return this.has(recordId) && this.sentRecordIds.has(recordId);
  }
}
