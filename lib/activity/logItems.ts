import { groupByDay } from './groupByDay';
import type { LogEntry } from './schema';

/** An item of the Activity list. `isFirst` and `isLast` refer to the entry's day. */
export type LogItem = { key: string } & (
  | { kind: 'day'; startTime: number }
  | { kind: 'entry'; entry: LogEntry; isFirst: boolean; isLast: boolean }
);

export function buildLogItems(entries: readonly LogEntry[], zone: string): LogItem[] {
  const items: LogItem[] = [];
  for (const { startTime, entries: dayEntries } of groupByDay(entries, zone)) {
    // The oldest entry keeps the key stable as the day grows, and unique if the day occurs twice.
    items.push({ key: `day-${dayEntries.at(-1)?.id}`, kind: 'day', startTime });
    dayEntries.forEach((entry, index) => {
      const isLast = index === dayEntries.length - 1;
      items.push({ key: entry.id, kind: 'entry', entry, isFirst: index === 0, isLast });
    });
  }
  return items;
}
