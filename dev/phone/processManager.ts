import type { ExitReason } from '@/lib/health/deviceStatus';
import type { DeviceEventPayload } from '@/ports/deviceEvent';
import { createAppProcess, type AppProcess } from './appProcess';
import { createEmitter, type Emitter } from './emitter';
import type { PhoneState } from './phoneState';

export interface ProcessManager {
  started: Emitter<AppProcess>;
  exited: Emitter;
  getProcess(): AppProcess | null;
  /** Returns the running process, or else starts one. */
  startProcess(): AppProcess;
  killProcess(reason?: ExitReason): void;
  setForeground(isForeground: boolean): void;
  /** Starts a dead process, unless the app was force-stopped. Delivery is asynchronous. */
  queueEvent(payload: DeviceEventPayload): void;
  /** Headless tasks that follow each other without a pause count as one wake-up. */
  getWakeupCount(): number;
}

export function createProcessManager(state: PhoneState, changed: Emitter): ProcessManager {
  const started = createEmitter<AppProcess>();
  const exited = createEmitter();
  let currentProcess: AppProcess | null = null;
  let nextEventId = 1;
  let wakeupCount = 0;

  function startProcess(): AppProcess {
    if (currentProcess) return currentProcess;
    const process = createAppProcess();
    currentProcess = process;
    state.isForceStopped = false;
    started.emit(process);
    changed.emit();
    return process;
  }

  async function runHeadlessTasks(process: AppProcess): Promise<void> {
    wakeupCount += 1;
    process.isTaskRunning = true;
    try {
      while (process.needsTask && process.isAlive) {
        process.needsTask = false;
        await process.runHeadlessTask();
      }
    } finally {
      process.isTaskRunning = false;
    }
  }

  function deliverEvents(process: AppProcess): void {
    if (!process.isAlive || process.pendingEvents.size === 0) return;
    process.needsTask = true;
    process.eventsQueued.emit();
    if (!process.isTaskRunning) void runHeadlessTasks(process);
  }

  return {
    started,
    exited,
    startProcess,
    getProcess: () => currentProcess,
    getWakeupCount: () => wakeupCount,

    killProcess(reason = 'lowMemory') {
      if (!currentProcess) return;
      currentProcess.isAlive = false;
      currentProcess.pendingEvents.clear();
      currentProcess.timers.forEach((cancelTimer) => cancelTimer());
      currentProcess = null;
      state.processInfo = { ...state.processInfo, lastExitReason: reason, lastExitAt: state.time };
      exited.emit();
      changed.emit();
    },

    setForeground(isForeground) {
      const process = isForeground ? startProcess() : currentProcess;
      if (!process || process.isForeground === isForeground) return;
      process.isForeground = isForeground;
      process.foregroundChanged.emit(isForeground);
      changed.emit();
    },

    queueEvent(payload) {
      if (state.isForceStopped) return;
      const process = startProcess();
      const id = nextEventId++;
      process.pendingEvents.set(id, { ...payload, id });
      void Promise.resolve(process).then(deliverEvents);
    },
  };
}
