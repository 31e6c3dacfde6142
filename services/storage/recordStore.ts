import type { z } from 'zod';
import type { KeyValueStorage } from '@/ports/keyValueStorage';
import type { TaskTracker } from '@/services/taskTracker';
import {
  FORMAT_VERSION_KEY,
  INVALID_RECORD_PREFIX,
  NewerFormatError,
  parseRow,
  STORAGE_FORMAT_VERSION,
  TOMBSTONE,
} from './rowFormat';
import { createSerialQueue } from './serialQueue';
import { createSnapshotPublisher, type SnapshotSource } from './snapshotSource';

export type StorageProblem =
  | { type: 'invalidRecords'; keys: string[] }
  | { type: 'newerFormat' }
  /** Reported for the first of consecutive failures. */
  | { type: 'writeFailed' }
  | { type: 'writeRecovered' };

/** JSON records in key-value storage. A read sees every earlier write, stored yet or not. */
export interface RecordStore {
  /** The result's keys omit `prefix`. Rejects when storage cannot be read. */
  readRecords<T>(prefix: string, schema: z.ZodType<T>): Promise<Map<string, T>>;
  /** The result is in the order of `keys`, and omits missing and invalid records. */
  readRecordsByKey<T>(keys: string[], schema: z.ZodType<T>): Promise<Map<string, T>>;
  listKeys(prefix: string): Promise<string[]>;
  /** The writes and removals of one tick form one transaction. `value` is serialised later. */
  writeRecord(key: string, value: unknown): void;
  removeRecord(key: string): void;
  /** Attempts every queued write. It resolves after a failure too, and the rows stay queued. */
  flush(): Promise<void>;
  /** Deletes every row and every queued write. */
  clear(): Promise<void>;
  /** True from a failed write until the next successful one. */
  writeFailure: SnapshotSource<boolean>;
}

/** AsyncStorage's `multiGet` takes time quadratic in its number of keys. */
const READ_BATCH_KEY_COUNT = 500;

/** A record that awaits its write. `value` is undefined for a removal. */
interface QueuedRow {
  value: unknown;
  text?: string;
}

function serializeRow(row: QueuedRow): string {
  return (row.text ??= row.value === undefined ? TOMBSTONE : JSON.stringify(row.value));
}

export function createRecordStore(
  storage: KeyValueStorage,
  tasks: TaskTracker,
  onProblem: (problem: StorageProblem) => void,
): RecordStore {
  const enqueueOperation = createSerialQueue();
  const queuedRows = new Map<string, QueuedRow>();
  const storedKeys = new Set<string>();
  let opening: Promise<void> | null = null;
  let isWriteScheduled = false;
  let isWriteFailing = false;
  const writeFailure = createSnapshotPublisher(() => isWriteFailing);

  async function readKeysAndVersion(): Promise<void> {
    const [keys, versionRows] = await Promise.all([
      storage.getAllKeys(),
      storage.multiGet([FORMAT_VERSION_KEY]),
    ]);
    const formatVersion = Number(versionRows[0]?.[1]);
    if (formatVersion > STORAGE_FORMAT_VERSION) {
      onProblem({ type: 'newerFormat' });
      throw new NewerFormatError(
        `Stored format ${formatVersion} is newer than ${STORAGE_FORMAT_VERSION}`,
      );
    }
    keys.forEach((key) => storedKeys.add(key));
  }

  // Every read and write waits for this, so rows of a newer format are never touched.
  function openStorage(): Promise<void> {
    opening ??= readKeysAndVersion().catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  function setWriteFailing(isFailing: boolean): void {
    if (isWriteFailing === isFailing) return;
    isWriteFailing = isFailing;
    onProblem({ type: isFailing ? 'writeFailed' : 'writeRecovered' });
    writeFailure.publishChange();
  }

  async function writeTransaction(): Promise<void> {
    if (!storedKeys.has(FORMAT_VERSION_KEY)) {
      queuedRows.set(FORMAT_VERSION_KEY, { value: STORAGE_FORMAT_VERSION });
    }
    const removals = [...queuedRows].filter(([, row]) => row.value === undefined);
    const writes = [...queuedRows].filter(([, row]) => row.value !== undefined);
    // Removals go first, so that a full database has their space for the writes.
    const rows = [...removals, ...writes];
    await storage.multiSet(rows.map(([key, row]) => [key, serializeRow(row)]));
    for (const [key, row] of rows) {
      if (queuedRows.get(key) === row) queuedRows.delete(key);
    }
    for (const [key] of writes) storedKeys.add(key);
    for (const [key] of removals) storedKeys.delete(key);
    if (removals.length === 0) return;
    // A tombstone that outlives this call is removed when it is next read.
    await storage.multiRemove(removals.map(([key]) => key)).catch(() => undefined);
  }

  /** While writes fail, each compacted or expired log row would otherwise stay in the queue. */
  function dropRemovalsOfUnstoredRows(): void {
    for (const [key, row] of queuedRows) {
      if (row.value === undefined && !storedKeys.has(key)) queuedRows.delete(key);
    }
  }

  async function writeQueuedRows(): Promise<void> {
    const isOpen = await openStorage().then(
      () => true,
      () => false,
    );
    isWriteScheduled = false;
    if (!isOpen) return;
    dropRemovalsOfUnstoredRows();
    if (queuedRows.size === 0) return;
    await writeTransaction().then(
      () => setWriteFailing(false),
      () => setWriteFailing(true),
    );
  }

  function writeRecord(key: string, value: unknown): void {
    queuedRows.set(key, { value });
    if (isWriteScheduled) return;
    isWriteScheduled = true;
    tasks.trackPromise(enqueueOperation(writeQueuedRows));
  }

  function removeRecord(key: string): void {
    writeRecord(key, undefined);
  }

  async function listKeys(prefix: string): Promise<string[]> {
    await openStorage();
    const keys: string[] = [];
    for (const key of storedKeys) {
      if (key.startsWith(prefix) && !queuedRows.has(key)) keys.push(key);
    }
    for (const [key, row] of queuedRows) {
      if (key.startsWith(prefix) && row.value !== undefined) keys.push(key);
    }
    return keys;
  }

  async function readTexts(keys: string[]): Promise<Map<string, string | null>> {
    await openStorage();
    const texts = new Map<string, string | null>();
    const keysToRead: string[] = [];
    for (const key of keys) {
      const queuedRow = queuedRows.get(key);
      texts.set(key, queuedRow ? serializeRow(queuedRow) : null);
      if (!queuedRow && storedKeys.has(key)) keysToRead.push(key);
    }
    for (let index = 0; index < keysToRead.length; index += READ_BATCH_KEY_COUNT) {
      const rows = await storage.multiGet(keysToRead.slice(index, index + READ_BATCH_KEY_COUNT));
      for (const [key, text] of rows) texts.set(key, text);
    }
    return texts;
  }

  async function readRecordsByKey<T>(
    keys: string[],
    schema: z.ZodType<T>,
  ): Promise<Map<string, T>> {
    const records = new Map<string, T>();
    const invalidKeys: string[] = [];
    for (const [key, text] of await readTexts(keys)) {
      if (text === null) continue;
      const parsedRow = parseRow(text, schema);
      if (parsedRow) {
        records.set(key, parsedRow.record);
        continue;
      }
      // The key may have been written again while it was being read.
      const queuedRow = queuedRows.get(key);
      if (!queuedRow || queuedRow.text === text) removeRecord(key);
      if (text === TOMBSTONE) continue;
      writeRecord(INVALID_RECORD_PREFIX + key, text);
      invalidKeys.push(key);
    }
    if (invalidKeys.length > 0) onProblem({ type: 'invalidRecords', keys: invalidKeys });
    return records;
  }

  async function readRecords<T>(prefix: string, schema: z.ZodType<T>): Promise<Map<string, T>> {
    const records = await readRecordsByKey(await listKeys(prefix), schema);
    return new Map([...records].map(([key, record]) => [key.slice(prefix.length), record]));
  }

  async function clearStorage(): Promise<void> {
    await storage.clear();
    queuedRows.clear();
    storedKeys.clear();
    setWriteFailing(false);
  }

  return {
    readRecords,
    readRecordsByKey,
    listKeys,
    writeRecord,
    removeRecord,
    flush: () => enqueueOperation(writeQueuedRows),
    clear: () => enqueueOperation(clearStorage),
    writeFailure,
  };
}
