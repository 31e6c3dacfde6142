import type { CancelTimer, Clock } from '@/ports/clock';

/**
 * Counts the timers and promises that are in progress. With no screen open, JavaScript runs only
 * during a headless task, which therefore lasts until this count is zero.
 */
export interface TaskTracker {
  /** For waits of a few seconds at most. A longer wait is an alarm. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Keeps the headless task alive until `promise` settles, and reports a rejection. */
  trackPromise(promise: Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(clock: Clock, onError: (error: unknown) => void): TaskTracker {
  const pendingTasks = new Set<object>();
  const idleCallbacks: (() => void)[] = [];

  function beginTask(): () => void {
    const task = {};
    pendingTasks.add(task);
    return () => {
      pendingTasks.delete(task);
      if (pendingTasks.size === 0) idleCallbacks.splice(0).forEach((callback) => callback());
    };
  }

  return {
    startTimer(callback, delayMs) {
      const endTask = beginTask();
      const cancelTimer = clock.startTimer(() => {
        try {
          callback();
        } catch (error) {
          onError(error);
        } finally {
          endTask();
        }
      }, delayMs);
      return () => {
        cancelTimer();
        endTask();
      };
    },

    trackPromise(promise) {
      const endTask = beginTask();
      void promise.catch(onError).finally(endTask);
    },

    async waitUntilIdle() {
      while (pendingTasks.size > 0) {
        await new Promise<void>((resolve) => idleCallbacks.push(resolve));
      }
    },
  };
}
