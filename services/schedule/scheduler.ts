import type { NotificationEvent } from '@/lib/activity/schema';
import { DAY_MS } from '@/lib/schedule/interval';
import { getNextOccurrence } from '@/lib/schedule/localTime';
import type { CurrentSchedule } from '@/lib/schedule/resolveSchedule';
import { isAlarmEvent } from '@/services/alarm';
import { observeStore } from '@/services/observeStore';
import type { Playback } from '@/services/playback/playback';
import type { Service, ServiceDependencies } from '@/services/service';
import { scheduleResolved } from '@/store/currentSchedule';
import { deviceStatusRead } from '@/store/device';
import { scheduleActions } from '@/store/schedule';
import { createCalendarCache } from './calendarCache';
import { createHeldAlerts, type HeldAlerts } from './heldAlerts';
import { createScheduleCache, selectScheduleInput } from './scheduleCache';
import { createSummary } from './summary';

export interface Scheduler extends Service {
  /** The schedule at this instant, however late the alarm is. It does no I/O and no dispatch. */
  getCurrentSchedule(): CurrentSchedule;
  /** Starts a manual override, which lasts until the next trigger boundary. */
  selectContext(contextId: string): void;
  /** Holds alerts until the local clock next reads `clockTime` ("HH:mm"). */
  setQuietUntil(clockTime: string): void;
  /** Lifts the current or else the next span of quiet hours; an endless one for 24 hours. */
  skipQuietHours(): void;
  holdAlert(event: NotificationEvent): void;
  heldApps: HeldAlerts['apps'];
  /** Clears the held alerts, together with their posted or planned summary. */
  markReviewed(): void;
}

export function createScheduler(dependencies: ServiceDependencies, playback: Playback): Scheduler {
  const { ports, store, tasks, alarm, log, t } = dependencies;
  const getCurrentSchedule = createScheduleCache(store, ports.clock);
  const calendar = createCalendarCache(dependencies);
  const heldAlerts = createHeldAlerts(dependencies);
  const summary = createSummary(dependencies, playback, heldAlerts, getCurrentSchedule);

  function logContextSwitch({ contextId, contextCause }: CurrentSchedule): void {
    const { schedule, settings } = store.getState();
    const name = settings.contexts.find(({ id }) => id === contextId)?.name;
    if (contextId === schedule.loggedContextId || name === undefined) return;
    log.append({
      type: 'contextSwitch',
      message: t(`schedule.log.switched.${contextCause}`, { name }),
    });
  }

  function publishSchedule(): void {
    const schedule = getCurrentSchedule();
    if (schedule === store.getState().currentSchedule) return;
    logContextSwitch(schedule);
    store.dispatch(scheduleResolved(schedule));
  }

  function refreshSchedule(): void {
    publishSchedule();
    const deadline = Math.min(
      store.getState().currentSchedule.nextBoundaryAt ?? Infinity,
      calendar.getReadDeadline() ?? Infinity,
    );
    alarm.setDeadline('schedule', deadline === Infinity ? null : deadline);
    summary.updateSummary();
  }

  function refreshScheduleAndCalendar(): void {
    calendar.readCalendar();
    refreshSchedule();
  }

  return {
    getCurrentSchedule,
    heldApps: heldAlerts.apps,

    load() {
      // Not awaited: until this read finishes, the stored intervals route the first alerts.
      calendar.readCalendar();
      return heldAlerts.loadApps();
    },

    start() {
      calendar.startApplyingReads();
      observeStore(
        store,
        ({ settings, device }) => [settings.contexts, device.permissions.calendar],
        refreshScheduleAndCalendar,
      );
      observeStore(
        store,
        (state) => [selectScheduleInput(state), state.settings.respectsDnd, state.device.isDndOn],
        refreshSchedule,
      );
      ports.lifecycle.addChangeListener((isForeground) => {
        if (isForeground) refreshScheduleAndCalendar();
      });
      summary.planSummary();
      refreshSchedule();
    },

    handleEvent(event) {
      if (isAlarmEvent(event)) refreshScheduleAndCalendar();
      // Any other event that arrives before a late alarm does that alarm's work.
      else if (getCurrentSchedule() !== store.getState().currentSchedule) refreshSchedule();
    },

    reset() {
      heldAlerts.removeAllApps();
      refreshScheduleAndCalendar();
    },

    selectContext(contextId) {
      const selectedAt = ports.clock.getTime();
      store.dispatch(scheduleActions.contextSelected({ contextId, selectedAt }));
    },

    setQuietUntil(clockTime) {
      const time = getNextOccurrence(clockTime, ports.clock.getTime(), ports.clock.getTimeZone());
      store.dispatch(scheduleActions.quietUntilChosen(time));
    },

    skipQuietHours() {
      const { quietSpan } = getCurrentSchedule();
      if (!quietSpan) return;
      const end = quietSpan.end ?? ports.clock.getTime() + DAY_MS;
      store.dispatch(scheduleActions.quietHoursSkipped({ start: quietSpan.start, end }));
    },

    holdAlert(event) {
      // A post can overtake `dndChanged`, and the stale status would make the summary due at once.
      if (event.reason === 'doNotDisturb' && !store.getState().device.isDndOn) {
        store.dispatch(deviceStatusRead(ports.device.getStatus()));
      }
      heldAlerts.addAlert(event);
      summary.planSummary();
      summary.updateSummary();
    },

    markReviewed() {
      heldAlerts.removeAllApps();
      summary.cancelSummary();
      tasks.trackPromise(ports.notifier.dismissNotice('summary'));
    },
  };
}
