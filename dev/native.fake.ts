import type { DeviceStatus } from '@/lib/health/deviceStatus';
import type { AlertDevice, InstalledApp, SettingsPage } from '@/ports/alertDevice';
import { createAlarmSetter, type SetAlarm } from './phone/alarmManager';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls, bindCommands } from './phone/bindCalls';
import { createForegroundService, type ForegroundService } from './phone/foregroundService';
import { appendToHistory } from './phone/history';
import {
  createNotificationListener,
  type NotificationListener,
} from './phone/notificationListener';
import type { PhoneState } from './phone/phoneState';
import type { PhoneSystem } from './phone/phoneSystem';
import { createPlayer, type Player } from './phone/player';

const PROBE_DELAY_MS = 40;

export type OpenedScreen =
  | { type: 'app' | 'appNotificationSettings'; packageName: string }
  | { type: 'settingsPage'; page: SettingsPage };

type Commands = {
  [
    Name in keyof AlertDevice as ReturnType<AlertDevice[Name]> extends void ? Name : never
  ]: AlertDevice[Name];
};

export interface FakeDevice {
  player: Player;
  listener: NotificationListener;
  service: ForegroundService;
  setAlarm: SetAlarm;
  openedScreens: OpenedScreen[];
  createPort(process: AppProcess): AlertDevice;
}

function getDeviceStatus(state: PhoneState): DeviceStatus {
  const { config } = state;
  return {
    permissions: { ...state.permissions },
    isListenerConnected: state.isListenerConnected,
    isServiceRunning: state.isServiceRunning,
    bootReceiverConfirmedAt: state.bootReceiverConfirmedAt,
    isBootReceiverEnabled: config.isBootReceiverEnabled,
    hasTorch: config.hasTorch,
    hasVibrator: config.hasVibrator,
    hasAmplitudeControl: config.hasAmplitudeControl,
    isDndOn: config.isDndOn,
    isDndBlockingAlarms: config.isDndBlockingAlarms,
    isAlarmVolumeMuted: config.isAlarmVolumeMuted,
    isMediaVolumeMuted: config.isMediaVolumeMuted,
    isBackgroundRestricted: config.isBackgroundRestricted,
    hasRestrictedSettings: config.hasRestrictedSettings,
    manufacturer: config.manufacturer,
    defaultDialerPackage: config.defaultDialerPackage,
  };
}

function listInstalledApps({ config, seenPackages }: PhoneState): InstalledApp[] {
  const labels = new Map(config.installedApps.map((app) => [app.packageName, app.label]));
  return [...new Set([...labels.keys(), ...seenPackages])].map((packageName) => ({
    packageName,
    label: labels.get(packageName) ?? packageName,
    hasPosted: seenPackages.has(packageName),
  }));
}

/**
 * Stands in for the Kotlin module. It does not reimplement the fallback, the queue limit or the
 * watchdog: script their outcomes with `hasFallbackPlayed` and `queueEvent`.
 */
export function createFakeDevice(system: PhoneSystem): FakeDevice {
  const { state, clock, processes, changed } = system;
  const player = createPlayer(system);
  const service = createForegroundService(system, player);
  const listener = createNotificationListener(system);
  const setAlarm = createAlarmSetter(system);
  const openedScreens: OpenedScreen[] = [];
  let saltCount = 0;

  function openScreen(screen: OpenedScreen): boolean {
    if (!state.config.canOpenScreens) return false;
    appendToHistory(openedScreens, screen);
    changed.emit();
    return true;
  }

  function deliverProbe(): void {
    if (state.isListenerConnected && state.permissions.postNotifications) {
      processes.queueEvent({ type: 'probeReceived' });
    }
  }

  function runChecks(): DeviceStatus {
    service.startIfPossible();
    listener.connectIfPossible();
    if (state.config.isBootReceiverEnabled && state.config.isBootReceiverResponding) {
      state.bootReceiverConfirmedAt = state.time;
    }
    return getDeviceStatus(state);
  }

  function clearData(): void {
    player.endAllPlayback('stopped');
    setAlarm(null);
    state.isServiceEnabled = false;
    state.isServiceRunning = false;
    state.serviceStatus = null;
    state.nativeTexts = null;
    state.bootReceiverConfirmedAt = null;
    state.fallbackPlans = [];
    state.allowedPackages.clear();
    state.seenPackages.clear();
    state.tones.clear();
  }

  function createCommands(process: AppProcess): Commands {
    return {
      acknowledgeEvent: (id) => process.pendingEvents.delete(id),
      setAllowedPackages(packageNames) {
        state.allowedPackages = new Set(packageNames);
      },
      setFallbackPlans(plans) {
        state.fallbackPlans = plans;
      },
      replayNotifications: listener.replayNotifications,
      startPlayback: player.startPlayback,
      stopPlayback: player.stopPlayback,
      saveTone(toneKey, wavBytes) {
        if (!/^[A-Za-z0-9-]+$/.test(toneKey)) {
          throw new RangeError(`toneKey must have only letters, digits and hyphens: ${toneKey}`);
        }
        state.tones.set(toneKey, wavBytes);
      },
      deleteTone: (toneKey) => state.tones.delete(toneKey),
      setAlarm,
      setNativeTexts(texts) {
        state.nativeTexts = texts;
      },
      startService() {
        state.isServiceEnabled = true;
        service.startIfPossible();
      },
      setServiceStatus(status) {
        state.serviceStatus = status;
      },
      postProbeNotification: () => clock.startTimer(deliverProbe, PROBE_DELAY_MS),
      clearData,
    };
  }

  function createPort(process: AppProcess): AlertDevice {
    return {
      ...bindCommands(system, process, createCommands(process)),
      ...bindAsyncCalls(system, process, 'device', {
        runChecks: async () => runChecks(),
        listInstalledApps: async () => listInstalledApps(state),
        getAppIconUri: async (packageName: string) =>
          state.config.installedApps.find((app) => app.packageName === packageName)?.iconUri ??
          null,
      }),
      getPendingEvents: () => [...process.pendingEvents.values()],
      addEventsQueuedListener: process.eventsQueued.addListener,
      listToneKeys: () => [...state.tones.keys()],
      getStatus: () => getDeviceStatus(state),
      getProcessInfo: () => state.processInfo,
      openApp: (packageName) => openScreen({ type: 'app', packageName }),
      openAppNotificationSettings: (packageName) =>
        openScreen({ type: 'appNotificationSettings', packageName }),
      openSettingsPage: (page) => openScreen({ type: 'settingsPage', page }),
      createSalt: () => `salt-${state.time}-${++saltCount}`,
    };
  }

  return { player, listener, service, setAlarm, openedScreens, createPort };
}
