import type { AlertDevice } from '@/ports/alertDevice';
import type { DeviceEvent } from '@/ports/deviceEvent';

type AlarmSource = 'schedule' | 'summary' | 'reminder' | 'playback' | 'health';

/** The one native alarm, armed for the earliest deadline of all sources. */
export interface Alarm {
  /** `deadline` is in epoch milliseconds; null withdraws the source's deadline. */
  setDeadline(source: AlarmSource, deadline: number | null): void;
  /** Arms the alarm afresh once the services have recomputed their deadlines for `event`. */
  rearmAfter(event: DeviceEvent): void;
  reset(): void;
}

/** After each of these events, every service recomputes its deadline from the clock. */
export function isAlarmEvent({ type }: DeviceEvent): boolean {
  return type === 'alarmFired' || type === 'timeChanged' || type === 'alarmsCleared';
}

export function createAlarm(device: AlertDevice): Alarm {
  const deadlines = new Map<AlarmSource, number>();
  let armedDeadline: number | null = null;
  let isArmingQueued = false;

  function armEarliestDeadline(): void {
    isArmingQueued = false;
    if (deadlines.size === 0) return;
    const earliestDeadline = Math.min(...deadlines.values());
    if (earliestDeadline === armedDeadline) return;
    armedDeadline = earliestDeadline;
    device.setAlarm(earliestDeadline);
  }

  // Services update their deadlines one after another. Arming in between would use a deadline
  // that has just passed, and the alarm would fire again at once.
  function queueArming(): void {
    if (isArmingQueued) return;
    isArmingQueued = true;
    void Promise.resolve().then(armEarliestDeadline);
  }

  return {
    setDeadline(source, deadline) {
      if ((deadlines.get(source) ?? null) === deadline) return;
      if (deadline === null) deadlines.delete(source);
      else deadlines.set(source, deadline);
      queueArming();
    },

    rearmAfter(event) {
      if (!isAlarmEvent(event)) return;
      armedDeadline = null;
      queueArming();
    },

    reset() {
      deadlines.clear();
      armedDeadline = null;
    },
  };
}
