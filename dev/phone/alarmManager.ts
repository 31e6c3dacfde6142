import type { CancelTimer } from '@/ports/clock';
import type { PhoneSystem } from './phoneSystem';

/** Replaces the one alarm; null cancels it. Call it again after the wall clock is changed. */
export type SetAlarm = (triggerAt: number | null) => void;

export function createAlarmSetter({ state, clock, processes }: PhoneSystem): SetAlarm {
  let cancelTimer: CancelTimer | undefined;

  function fireAlarm(): void {
    state.alarmAt = null;
    processes.queueEvent({ type: 'alarmFired' });
  }

  return (triggerAt) => {
    cancelTimer?.();
    state.alarmAt = triggerAt;
    if (triggerAt === null) return;
    cancelTimer = clock.startTimer(fireAlarm, triggerAt - state.time + state.config.alarmDelayMs);
  };
}
