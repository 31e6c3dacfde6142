import type { FakeDevice } from '@/dev/native.fake';
import type { PhoneConfig } from './phoneConfig';
import { parseTime } from './phoneState';
import type { PhoneSystem } from './phoneSystem';

export interface SystemControls {
  /** Changes hardware, settings and scripted outcomes. It queues no event for the change itself. */
  updateConfig(changes: Partial<PhoneConfig>): void;
  setDnd(isOn: boolean, options?: { blocksAlarms?: boolean }): void;
  /** Sets the wall clock, as a user or the network does. The monotonic clock is unaffected. */
  setTime(time: number | string): void;
  setTimeZone(timeZone: string): void;
  /** Brings the app to the foreground, and starts its process if needed. */
  openApp(): void;
  closeApp(): void;
  /** Leaves the app and returns to it, as after a visit to Android's settings. */
  resumeApp(): void;
  /** Nothing starts the app again until `openApp`. */
  forceStop(): void;
  reboot(options?: { offDurationMs?: number }): void;
  /** Presses Stop on the service notification. */
  pressStop(): void;
}

export function createSystemControls(system: PhoneSystem, device: FakeDevice): SystemControls {
  const { state, processes, changed } = system;

  function updateConfig(changes: Partial<PhoneConfig>): void {
    Object.assign(state.config, changes);
    device.player.endBlockedPlayback();
    changed.emit();
  }

  function reportTimeChange(): void {
    device.setAlarm(state.alarmAt);
    processes.queueEvent({ type: 'timeChanged' });
    changed.emit();
  }

  function clearAlarmAndNotices(): void {
    device.setAlarm(null);
    state.notices.clear();
  }

  return {
    updateConfig,
    openApp: () => processes.setForeground(true),
    closeApp: () => processes.setForeground(false),
    pressStop: () => processes.queueEvent({ type: 'stopRequested' }),

    resumeApp() {
      processes.setForeground(false);
      processes.setForeground(true);
    },

    setDnd(isOn, { blocksAlarms = false } = {}) {
      updateConfig({ isDndOn: isOn, isDndBlockingAlarms: isOn && blocksAlarms });
      if (processes.getProcess()) processes.queueEvent({ type: 'dndChanged' });
    },

    setTime(time) {
      state.time = parseTime(time);
      reportTimeChange();
    },

    setTimeZone(timeZone) {
      state.timeZone = timeZone;
      reportTimeChange();
    },

    forceStop() {
      clearAlarmAndNotices();
      state.isForceStopped = true;
      processes.killProcess('stoppedByUser');
    },

    reboot({ offDurationMs = 0 } = {}) {
      processes.killProcess('unknown');
      clearAlarmAndNotices();
      state.showingNotifications.clear();
      state.time += offDurationMs;
      state.monotonicTime = 0;
      const bootCount = state.processInfo.bootCount + 1;
      state.processInfo = { ...state.processInfo, bootCount, bootedAt: state.time };
      if (state.config.isBootReceiverEnabled && !state.isForceStopped) {
        state.bootReceiverConfirmedAt = state.time;
        processes.queueEvent({ type: 'alarmsCleared' });
      }
      changed.emit();
    },
  };
}
