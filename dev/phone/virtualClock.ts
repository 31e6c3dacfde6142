import type { CancelTimer } from '@/ports/clock';
import { flushMicrotasks } from './flushMicrotasks';
import type { PhoneState } from './phoneState';

const MAX_TIMERS_PER_INSTANT = 10000;

interface Timer {
  dueAt: number;
  callback: () => void;
  canRun: () => boolean;
}

export interface VirtualClock {
  /** A timer that is due while `canRun` returns false waits, and runs late. */
  startTimer(callback: () => void, delayMs: number, canRun?: () => boolean): CancelTimer;
  /** Runs the timers that fall due, in order, and lets promises settle after each. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createVirtualClock(state: PhoneState): VirtualClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let previousAdvance: Promise<unknown> = Promise.resolve();

  function findNextTimer(deadline: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      const isEarliest = nextTimer ? timer.dueAt < nextTimer.dueAt : timer.dueAt <= deadline;
      if (isEarliest && timer.canRun()) nextTimer = timer;
    }
    return nextTimer;
  }

  function moveTo(targetMs: number): void {
    const stepMs = Math.max(0, targetMs - elapsedMs);
    elapsedMs += stepMs;
    state.time += stepMs;
    state.monotonicTime += stepMs;
  }

  async function runTimers(durationMs: number): Promise<void> {
    const deadline = elapsedMs + durationMs;
    let timerCountAtInstant = 0;
    await flushMicrotasks();
    for (let timer = findNextTimer(deadline); timer; timer = findNextTimer(deadline)) {
      timerCountAtInstant = timer.dueAt > elapsedMs ? 1 : timerCountAtInstant + 1;
      if (timerCountAtInstant > MAX_TIMERS_PER_INSTANT) {
        throw new Error(
          `More than ${MAX_TIMERS_PER_INSTANT} timers ran at ${new Date(state.time).toISOString()}: ` +
            'a timer or the alarm keeps being set for a time that has passed',
        );
      }
      timers.delete(timer);
      moveTo(timer.dueAt);
      timer.callback();
      await flushMicrotasks();
    }
    moveTo(deadline);
  }

  return {
    startTimer(callback, delayMs, canRun = () => true) {
      const timer = { dueAt: elapsedMs + Math.max(0, Math.ceil(delayMs)), callback, canRun };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    advanceTime(durationMs) {
      // In the preview, the real-time ticker and the panel both advance the clock.
      const advance = previousAdvance.then(() => runTimers(durationMs));
      previousAdvance = advance.catch(() => undefined);
      return advance;
    },
  };
}
