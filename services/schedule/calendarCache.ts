import {
  hasCalendarKeywords,
  matchCalendarEvents,
  type CalendarInterval,
} from '@/lib/schedule/calendarIntervals';
import { DAY_MS } from '@/lib/schedule/interval';
import type { ServiceDependencies } from '@/services/service';
import { scheduleActions } from '@/store/schedule';

const READ_AHEAD_MS = DAY_MS;

/** Keeps `state.schedule.calendarIntervals` current. No caller ever waits for a read. */
export interface CalendarCache {
  readCalendar(): void;
  /** Applies a read that finished during start-up, and from then on each one as it finishes. */
  startApplyingReads(): void;
  /** When to read again so that the cache never runs out. Null without a calendar trigger. */
  getReadDeadline(): number | null;
}

export function createCalendarCache(dependencies: ServiceDependencies): CalendarCache {
  const { ports, store, tasks, log, t } = dependencies;
  let latestRead: { startedAt: number } | null = null;
  let unappliedIntervals: CalendarInterval[] | null = null;
  let isApplyingReads = false;
  let hasLoggedFailure = false;

  function hasActiveTriggers(): boolean {
    const { device, settings } = store.getState();
    return device.permissions.calendar && hasCalendarKeywords(settings.contexts);
  }

  function applyIntervals(intervals: CalendarInterval[]): void {
    if (!isApplyingReads) {
      unappliedIntervals = intervals;
      return;
    }
    const { calendarIntervals } = store.getState().schedule;
    if (serializeIntervals(intervals) === serializeIntervals(calendarIntervals)) return;
    store.dispatch(scheduleActions.calendarRead(intervals));
  }

  async function readEvents(): Promise<void> {
    const read = { startedAt: ports.clock.getTime() };
    latestRead = read;
    const events = await ports.calendar
      .listEvents(read.startedAt, read.startedAt + READ_AHEAD_MS)
      .catch(() => null);
    if (read !== latestRead) return;
    if (events) {
      applyIntervals(matchCalendarEvents(events, store.getState().settings.contexts));
    } else if (!hasLoggedFailure) {
      log.append({ type: 'error', message: t('schedule.log.calendarFailed') });
    }
    hasLoggedFailure = events === null;
  }

  return {
    readCalendar() {
      if (hasActiveTriggers()) {
        tasks.trackPromise(readEvents());
      } else {
        latestRead = null;
        applyIntervals([]);
      }
    },

    startApplyingReads() {
      isApplyingReads = true;
      if (unappliedIntervals) applyIntervals(unappliedIntervals);
    },

    getReadDeadline: () => latestRead && latestRead.startedAt + READ_AHEAD_MS / 2,
  };
}

function serializeIntervals(intervals: CalendarInterval[]): string {
  return intervals.map(({ contextId, start, end }) => `${contextId} ${start} ${end}`).join();
}
