import { DAY_MS } from '@/lib/schedule/interval';
import type { Clock } from '@/ports/clock';
import { listLogRows, LOG_PREFIX } from './logRows';
import type { RecordStore } from './recordStore';
import { INVALID_RECORD_PREFIX } from './rowFormat';

export const MAX_LOG_ENTRY_COUNT = 10000;
const MAX_LOG_AGE_MS = 30 * DAY_MS;

/**
 * Returns a getter for the time before which entries have expired. After the clock jumps forward
 * by more than a day, the jump counts only once it has stood for a day, so that a wrong date that
 * is then corrected does not empty the log.
 */
export function createExpiryClock(clock: Clock): () => number {
  let trustedOffset: number | null = null;
  let jumpSeenAt: number | null = null;

  return () => {
    const monotonicTime = clock.getMonotonicTime();
    const offset = clock.getTime() - monotonicTime;
    trustedOffset ??= offset;
    jumpSeenAt = offset - trustedOffset > DAY_MS ? (jumpSeenAt ?? monotonicTime) : null;
    if (jumpSeenAt === null || monotonicTime - jumpSeenAt >= DAY_MS) trustedOffset = offset;
    return monotonicTime + trustedOffset - MAX_LOG_AGE_MS;
  };
}

/** Removes the rows whose entries are all too old or beyond the count limit. It reads no row. */
export async function removeExpiredLogRows(
  records: RecordStore,
  expiryTime: number,
): Promise<void> {
  for (const prefix of [LOG_PREFIX, INVALID_RECORD_PREFIX + LOG_PREFIX]) {
    let retainedCount = 0;
    for (const row of await listLogRows(records, prefix)) {
      if (row.newestAt < expiryTime || retainedCount >= MAX_LOG_ENTRY_COUNT) {
        records.removeRecord(row.key);
      } else {
        retainedCount += row.entryCount;
      }
    }
  }
}
