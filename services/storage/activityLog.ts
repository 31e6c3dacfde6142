import { nanoid } from '@reduxjs/toolkit';
import type { LogEntry } from '@/lib/activity/schema';
import type { Clock } from '@/ports/clock';
import { isAlarmEvent } from '@/services/alarm';
import type { Service } from '@/services/service';
import type { TaskTracker } from '@/services/taskTracker';
import { createExpiryClock, MAX_LOG_ENTRY_COUNT, removeExpiredLogRows } from './logRetention';
import {
  CHUNK_ENTRY_COUNT,
  compactLogRows,
  listLogRows,
  readLogRows,
  writeLogRow,
} from './logRows';
import type { RecordStore } from './recordStore';
import { createSerialQueue } from './serialQueue';
import { createSnapshotPublisher, type SnapshotSource } from './snapshotSource';

export interface LogSnapshot {
  /** A long log is `ready` with its newest entries, and the older ones follow. */
  status: 'unloaded' | 'loading' | 'ready' | 'failed';
  /** Newest first. */
  entries: LogEntry[];
}

export interface ActivityLog extends Service, SnapshotSource<LogSnapshot> {
  append(entry: Omit<LogEntry, 'id' | 'at'>): void;
  /** Resolves once every entry is in the snapshot, or its status is `failed`. */
  loadEntries(): Promise<void>;
}

/** Validating a batch blocks the thread, and an alert can be handled between two batches. */
const LOAD_BATCH_ROW_COUNT = 10;

export function createActivityLog(
  records: RecordStore,
  clock: Clock,
  tasks: TaskTracker,
): ActivityLog {
  // Compaction moves entries between rows, so it must not overlap with loading.
  const enqueueOperation = createSerialQueue();
  const getExpiryTime = createExpiryClock(clock);
  const entriesBeforeLoad: LogEntry[] = [];
  let nextSequence: number | null = null;
  let singleRowCount = 0;
  let status: LogSnapshot['status'] = 'unloaded';
  /** Oldest first. Null until a screen asks for the entries. */
  let loadedEntries: LogEntry[] | null = null;
  const { subscribe, getSnapshot, publishChange } = createSnapshotPublisher(buildSnapshot);

  function buildSnapshot(): LogSnapshot {
    const entries = (loadedEntries ?? []).slice(-MAX_LOG_ENTRY_COUNT).reverse();
    return { status, entries };
  }

  function setStatus(nextStatus: LogSnapshot['status']): void {
    status = nextStatus;
    publishChange();
  }

  function filterRetained(entries: LogEntry[]): LogEntry[] {
    const expiryTime = getExpiryTime();
    return entries.filter(({ at }) => at >= expiryTime).slice(-MAX_LOG_ENTRY_COUNT);
  }

  async function applyRetention(): Promise<void> {
    await removeExpiredLogRows(records, getExpiryTime());
    if (!loadedEntries) return;
    const retainedEntries = filterRetained(loadedEntries);
    if (retainedEntries.length === loadedEntries.length) return;
    loadedEntries = retainedEntries;
    publishChange();
  }

  async function compactRows(): Promise<void> {
    await compactLogRows(records);
    await applyRetention();
  }

  function storeEntry(entry: LogEntry): void {
    if (nextSequence === null) {
      entriesBeforeLoad.push(entry);
      return;
    }
    writeLogRow(records, 'entry', nextSequence++, [entry]);
    singleRowCount += 1;
    // Compaction reads rows, which start-up must not do, so it waits for an alert if it can.
    const compactionThreshold = entry.type === 'alert' ? CHUNK_ENTRY_COUNT : 2 * CHUNK_ENTRY_COUNT;
    if (singleRowCount < compactionThreshold) return;
    singleRowCount = 0;
    tasks.trackPromise(enqueueOperation(compactRows));
  }

  async function readEntries(): Promise<void> {
    // Entries from this sequence on are added to `loadedEntries` by `append`.
    const endSequence = nextSequence ?? Infinity;
    loadedEntries = [...entriesBeforeLoad];
    const rows = (await listLogRows(records)).filter(({ sequence }) => sequence < endSequence);
    for (let index = 0; index < rows.length; index += LOAD_BATCH_ROW_COUNT) {
      const batch = await readLogRows(records, rows.slice(index, index + LOAD_BATCH_ROW_COUNT));
      loadedEntries = filterRetained([...batch.values()].reverse().flat()).concat(loadedEntries);
      // Each snapshot makes the screen filter and group every entry, so later batches publish none.
      if (status !== 'ready' && loadedEntries.length >= CHUNK_ENTRY_COUNT) setStatus('ready');
    }
  }

  async function loadMissingEntries(): Promise<void> {
    if (status === 'ready') return;
    try {
      await readEntries();
      setStatus('ready');
    } catch {
      loadedEntries = null;
      setStatus('failed');
    }
  }

  async function removeRowsBefore(endSequence: number): Promise<void> {
    for (const { key, sequence } of await listLogRows(records)) {
      if (sequence < endSequence) records.removeRecord(key);
    }
  }

  return {
    subscribe,
    getSnapshot,

    append(fields) {
      const entry = { id: nanoid(), at: clock.getTime(), ...fields };
      storeEntry(entry);
      if (!loadedEntries) return;
      loadedEntries.push(entry);
      publishChange();
    },

    loadEntries() {
      if (status !== 'ready') setStatus('loading');
      return enqueueOperation(loadMissingEntries);
    },

    async load() {
      const rows = await listLogRows(records);
      nextSequence = rows[0] ? rows[0].sequence + rows[0].entryCount : 0;
      singleRowCount = rows.filter(({ kind }) => kind === 'entry').length;
      // The first reading is the one that later clock jumps are measured against.
      getExpiryTime();
      entriesBeforeLoad.splice(0).forEach(storeEntry);
    },

    handleEvent(event) {
      if (isAlarmEvent(event)) tasks.trackPromise(enqueueOperation(applyRetention));
    },

    reset() {
      // A compaction that was in progress may store old entries after storage has been cleared.
      const endSequence = nextSequence ?? 0;
      tasks.trackPromise(enqueueOperation(() => removeRowsBefore(endSequence)));
      entriesBeforeLoad.length = 0;
      singleRowCount = 0;
      loadedEntries &&= [];
      publishChange();
    },
  };
}
