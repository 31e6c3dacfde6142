import { DateTime } from 'luxon';
import type { LogEntry } from './schema';

export interface DayGroup {
  /** The bounds of the local day, in epoch milliseconds. The end is exclusive. */
  startTime: number;
  endTime: number;
  entries: LogEntry[];
}

function createDayGroup(time: number, zone: string): DayGroup {
  const localTime = DateTime.fromMillis(time, { zone });
  return {
    startTime: localTime.startOf('day').toMillis(),
    endTime: localTime.endOf('day').toMillis() + 1,
    entries: [],
  };
}

/**
 * Splits `entries` into runs of one local day, converting the zone once per run. The order is kept,
 * so a day can occur twice after the clock was set back.
 */
export function groupByDay(entries: readonly LogEntry[], zone: string): DayGroup[] {
  const groups: DayGroup[] = [];
  let group: DayGroup | undefined;
  for (const entry of entries) {
    if (!group || entry.at < group.startTime || entry.at >= group.endTime) {
      group = createDayGroup(entry.at, zone);
      groups.push(group);
    }
    group.entries.push(entry);
  }
  return groups;
}
