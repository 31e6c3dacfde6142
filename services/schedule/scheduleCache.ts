import { createSelector } from '@reduxjs/toolkit';
import { containsTime, type Interval } from '@/lib/schedule/interval';
import { resolveSchedule, type CurrentSchedule } from '@/lib/schedule/resolveSchedule';
import type { ScheduleInput } from '@/lib/schedule/timeline';
import type { Clock } from '@/ports/clock';
import type { AppStore, RootState } from '@/store';

interface CacheEntry {
  input: ScheduleInput;
  zone: string;
  validity: Interval;
  schedule: CurrentSchedule;
}

export const selectScheduleInput = createSelector(
  [
    (state: RootState) => state.settings.quietHours,
    (state: RootState) => state.settings.contexts,
    (state: RootState) => state.schedule.calendarIntervals,
    (state: RootState) => state.schedule.overrides,
  ],
  (quietHours, contexts, calendarIntervals, overrides): ScheduleInput => ({
    quietHours,
    contexts,
    calendarIntervals,
    overrides,
  }),
);

/** Returns a getter that recomputes only after a boundary, an edit, or a clock or zone change. */
export function createScheduleCache(store: AppStore, clock: Clock): () => CurrentSchedule {
  let entry: CacheEntry | null = null;

  return () => {
    const input = selectScheduleInput(store.getState());
    const time = clock.getTime();
    const zone = clock.getTimeZone();
    if (entry?.input === input && entry.zone === zone && containsTime(entry.validity, time)) {
      return entry.schedule;
    }
    const schedule = resolveSchedule(input, time, zone);
    const validity = { start: time, end: schedule.nextBoundaryAt ?? Infinity };
    entry = { input, zone, validity, schedule };
    return schedule;
  };
}
