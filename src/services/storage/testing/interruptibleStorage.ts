import type { KeyValueStorage } from '@/services/storage/collection';
import { createMemoryStorage } from '@dev/standIns/memoryStorage';

export class ProcessTerminatedError extends Error {}

/** Storage that can stop accepting writes between any two keys, as when the process is killed. */
export class InterruptibleStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  private readonly memory = createMemoryStorage(this.entries);
  private remainingWriteCount = Infinity;

  readonly getAllKeys = this.memory.getAllKeys;
  readonly multiGet = this.memory.multiGet;

  terminateAfterWrites(writeCount: number) {
    this.remainingWriteCount = writeCount;
  }

  cancelTermination() {
    this.remainingWriteCount = Infinity;
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    for (const [key, value] of pairs) {
      this.countWrite();
      this.entries.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite();
      this.entries.delete(key);
    }
  }

  private countWrite() {
    if (this.remainingWriteCount === 0) throw new ProcessTerminatedError();
    this.remainingWriteCount -= 1;
  }
}
