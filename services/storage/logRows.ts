import { z } from 'zod';
import { logEntrySchema, type LogEntry } from '@/lib/activity/schema';
import { DAY_MS } from '@/lib/schedule/interval';
import type { RecordStore } from './recordStore';

export const LOG_PREFIX = 'log/';
export const CHUNK_ENTRY_COUNT = 50;

/** An entry that lists hundreds of keywords must not take a chunk near the 2 MB row limit. */
const MAX_CHUNK_KEYWORD_COUNT = 500;
const KEY_PATTERN = /log\/(entry|chunk)\/(\d+)-(\d+)-(\d+)$/;

const logRowSchema = z.array(logEntrySchema);

/** What a log row's key says about it, so that ordering and retention need not read the row. */
export interface LogRow {
  key: string;
  /** An entry is first stored in a row of its own, and later merged into a chunk. */
  kind: 'entry' | 'chunk';
  /** The first entry's index in the order of appending, which a clock change cannot alter. */
  sequence: number;
  entryCount: number;
  newestAt: number;
}

function parseLogKey(key: string): LogRow[] {
  const match = KEY_PATTERN.exec(key);
  if (!match) return [];
  return [
    {
      key,
      kind: match[1] === 'entry' ? 'entry' : 'chunk',
      sequence: Number(match[2]),
      entryCount: Number(match[3]),
      newestAt: Number(match[4]),
    },
  ];
}

/** Newest first. */
export async function listLogRows(records: RecordStore, prefix = LOG_PREFIX): Promise<LogRow[]> {
  const keys = await records.listKeys(prefix);
  return keys.flatMap(parseLogKey).sort((left, right) => right.sequence - left.sequence);
}

/** By key. The entries of a row are oldest first. */
export function readLogRows(
  records: RecordStore,
  rows: LogRow[],
): Promise<Map<string, LogEntry[]>> {
  return records.readRecordsByKey(
    rows.map(({ key }) => key),
    logRowSchema,
  );
}

export function writeLogRow(
  records: RecordStore,
  kind: LogRow['kind'],
  sequence: number,
  entries: LogEntry[],
): void {
  const newestAt = Math.max(...entries.map(({ at }) => at));
  records.writeRecord(`${LOG_PREFIX}${kind}/${sequence}-${entries.length}-${newestAt}`, entries);
}

interface Chunk {
  sequence: number;
  /** Days since the epoch. A chunk spans one, so it expires within a day of each of its entries. */
  day: number;
  keywordCount: number;
  entries: LogEntry[];
}

function canExtendChunk(chunk: Chunk, day: number): boolean {
  return (
    chunk.day === day &&
    chunk.entries.length < CHUNK_ENTRY_COUNT &&
    chunk.keywordCount < MAX_CHUNK_KEYWORD_COUNT
  );
}

/** Replaces the single-entry rows by chunks, in one transaction. */
export async function compactLogRows(records: RecordStore): Promise<void> {
  const rows = (await listLogRows(records, `${LOG_PREFIX}entry/`)).reverse();
  const entriesByKey = await readLogRows(records, rows);
  const chunks: Chunk[] = [];
  for (const { key, sequence } of rows) {
    const entry = entriesByKey.get(key)?.[0];
    if (!entry) continue;
    const day = Math.floor(entry.at / DAY_MS);
    let chunk = chunks.at(-1);
    if (!chunk || !canExtendChunk(chunk, day)) {
      chunk = { sequence, day, keywordCount: 0, entries: [] };
      chunks.push(chunk);
    }
    chunk.entries.push(entry);
    chunk.keywordCount += entry.event?.matchedKeywords.length ?? 0;
    records.removeRecord(key);
  }
  for (const { sequence, entries } of chunks) writeLogRow(records, 'chunk', sequence, entries);
}
