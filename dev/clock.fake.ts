import type { Clock } from '@/ports/clock';
import type { AppProcess } from './phone/appProcess';
import type { PhoneSystem } from './phone/phoneSystem';

export function createFakeClock({ state, clock }: PhoneSystem, process: AppProcess): Clock {
  return {
    getTime: () => state.time,
    getMonotonicTime: () => state.monotonicTime,
    getTimeZone: () => state.timeZone,

    startTimer(callback, delayMs) {
      if (!process.isAlive) return () => undefined;
      const cancelTimer = clock.startTimer(
        () => {
          process.timers.delete(cancelTimer);
          callback();
        },
        delayMs,
        // React Native runs timers only with a resumed activity or during a headless task.
        () => process.isForeground || process.isTaskRunning,
      );
      process.timers.add(cancelTimer);
      return () => {
        process.timers.delete(cancelTimer);
        cancelTimer();
      };
    },
  };
}
