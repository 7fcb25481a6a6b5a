import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { splitIntoChunks } from '@/services/chunks';
import { Emitter } from '@/services/emitter';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** `AsyncStorage.multiGet` is quadratic in its key count, and merges concurrent calls. */
const READ_CHUNK_SIZE = 200;

/** Android stores a row of over 2 MB, but then fails every read that includes it. */
const MAX_VALUE_LENGTH = 1_900_000;

function serialiseValue(value: unknown): string {
  const text = JSON.stringify(value);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new Error(`value must have at most ${MAX_VALUE_LENGTH} characters, got ${text.length}`);
  }
  return text;
}

/** JSON values in storage, each under `<keyPrefix><id>`. */
export class Collection<Value> {
  /** Ids whose stored text is not valid JSON. Their text is left in storage. */
  readonly unreadableIds = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    protected readonly keyPrefix: string,
    protected readonly getId: (value: Value) => string,
  ) {}

  /** Returns the values that exist and are readable. */
  async read(ids: readonly string[]): Promise<Value[]> {
    const values: Value[] = [];
    for (const chunk of splitIntoChunks(ids, READ_CHUNK_SIZE)) {
      const entries = await this.storage.multiGet(chunk.map((id) => this.keyPrefix + id));
      for (const [key, text] of entries) {
        try {
          if (text !== null) values.push(JSON.parse(text));
        } catch {
          this.unreadableIds.add(key.slice(this.keyPrefix.length));
        }
      }
    }
    return values;
  }

  async write(values: readonly Value[]): Promise<void> {
    if (values.length === 0) return;
    await this.storage.multiSet(
      values.map((value) => [this.keyPrefix + this.getId(value), serialiseValue(value)]),
    );
    for (const value of values) this.unreadableIds.delete(this.getId(value));
  }

  async remove(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.storage.multiRemove(ids.map((id) => this.keyPrefix + id));
    for (const id of ids) this.unreadableIds.delete(id);
  }
}

export interface CollectionChange<Value> {
  written: readonly Value[];
  removed: readonly Value[];
}

/** A collection mirrored in memory. The mirror changes only after storage has. */
export class CachedCollection<Value> extends Collection<Value> {
  readonly changes = new Emitter<CollectionChange<Value>>();
  private readonly valuesById = new Map<string, Value>();
  private snapshot: Value[] | null = null;

  async load(storageKeys: readonly string[]): Promise<void> {
    const ownKeys = storageKeys.filter((key) => key.startsWith(this.keyPrefix));
    const values = await this.read(ownKeys.map((key) => key.slice(this.keyPrefix.length)));
    this.applyChange({ written: values, removed: [] });
  }

  get(id: string): Value | undefined {
    return this.valuesById.get(id);
  }

  has(id: string): boolean {
    return this.valuesById.has(id);
  }

  /** Returns the same array until the collection changes. */
  list(): readonly Value[] {
    this.snapshot ??= [...this.valuesById.values()];
    return this.snapshot;
  }

  override async write(values: readonly Value[]): Promise<void> {
    await super.write(values);
    this.applyChange({ written: values, removed: [] });
  }

  override async remove(ids: readonly string[]): Promise<void> {
    const storedIds = ids.filter((id) => this.has(id) || this.unreadableIds.has(id));
    await super.remove(storedIds);
    this.applyChange({ written: [], removed: storedIds.flatMap((id) => this.get(id) ?? []) });
  }

  private applyChange(change: CollectionChange<Value>): void {
    if (change.written.length === 0 && change.removed.length === 0) return;
    for (const value of change.written) this.valuesById.set(this.getId(value), value);
    for (const value of change.removed) this.valuesById.delete(this.getId(value));
    this.snapshot = null;
    this.changes.emit(change);
  }
}
