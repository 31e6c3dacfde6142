import type { ExitReason } from '@/lib/health/deviceStatus';
import { CHANNELS, type Channel } from '@/lib/patterns/channelPattern';
import packageJson from '@/package.json';
import type { Ports } from '@/ports';
import type { PlaybackRequest } from '@/ports/alertDevice';
import type { DeviceEvent, DeviceEventPayload } from '@/ports/deviceEvent';
import type { NoticeKind } from '@/ports/notifier';
import type { PurchaseTokenStore } from '@/ports/purchaseTokenStore';
import type { Unsubscribe } from '@/ports/unsubscribe';
import { createFakeAudioPreview } from './audioPreview.fake';
import { completePendingPurchase, createFakeBilling } from './billing.fake';
import { createFakeCalendar } from './calendar.fake';
import { createFakeClock } from './clock.fake';
import { createFakeDialogs, type DialogControls } from './dialogs.fake';
import { createFakeDevice, type OpenedScreen } from './native.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakePermissions, type PermissionControls } from './permissions.fake';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import type { NotificationControls } from './phone/notificationListener';
import type { CallName } from './phone/phoneConfig';
import { createPhoneState, type PhoneState, type PostedNotice } from './phone/phoneState';
import { createPhoneSystem } from './phone/phoneSystem';
import type { PlaybackRecord } from './phone/player';
import { createSystemControls, type SystemControls } from './phone/systemControls';
import { createFakeStorage, type StorageControls } from './storage.fake';

/** What an entry point does when a process starts. */
export type LaunchApp = (ports: Ports) => { runHeadlessTask(): Promise<void> };

export interface SimulatedPhone
  extends NotificationControls, PermissionControls, SystemControls, DialogControls {
  state: PhoneState;
  storage: StorageControls;
  /** The histories keep their latest 1,000 records, oldest first. */
  playbackHistory: PlaybackRecord[];
  noticeHistory: PostedNotice[];
  openedScreens: OpenedScreen[];

  advanceTime(durationMs: number): Promise<void>;
  /** Returns the ports of the running process, and starts one if needed. */
  startProcess(): Ports;
  /** The next event or `openApp` starts a new process. */
  killProcess(reason?: ExitReason): void;
  stopService(): void;
  tapNotice(kind: NoticeKind): void;
  completePendingPurchase(): void;
  /** Scripts an outcome of native logic, such as `torchError` or `queueOverflowed`. */
  queueEvent(payload: DeviceEventPayload): void;

  isProcessAlive(): boolean;
  /** Counts from 1. Null while no process runs. */
  getProcessId(): number | null;
  isForeground(): boolean;
  isSplashScreenVisible(): boolean;
  isTorchOn(): boolean;
  /** The channel's output at this instant, from 0 to 255. */
  getAmplitude(channel: Channel): number;
  /** The pattern that holds the channel, also during its pauses. */
  getPlayback(channel: Channel): PlaybackRecord | null;
  getPlayingChannels(): Channel[];
  getPreviewWav(): Uint8Array | null;
  getPendingEvents(): DeviceEvent[];
  getWakeupCount(): number;
  getCallCount(callName: CallName): number;
  /** Called synchronously, at the start of each `startPlayback`. */
  addPlaybackListener(listener: (request: PlaybackRequest) => void): Unsubscribe;
  addChangeListener(listener: () => void): Unsubscribe;
}

/** A phone that outlives the app's processes. Each process gets ports that go inert at its exit. */
export function createSimulatedPhone(
  state: PhoneState = createPhoneState(),
  launchApp?: LaunchApp,
): SimulatedPhone {
  const system = createPhoneSystem(state);
  const { processes } = system;
  const device = createFakeDevice(system);
  const storage = createFakeStorage(system);
  const notifier = createFakeNotifier(system);
  const audioPreview = createFakeAudioPreview(system);
  const dialogs = createFakeDialogs(system);
  const permissions = createFakePermissions(system, device.listener);
  const { player } = device;
  let currentPorts: Ports;
  let processCount = 0;
  let isSplashScreenVisible = true;

  function createPorts(process: AppProcess): Ports {
    return {
      appVersion: packageJson.version,
      audioPreview: audioPreview.createPort(process),
      billing: createFakeBilling(system, process),
      calendar: createFakeCalendar(system, process),
      clock: createFakeClock(system, process),
      device: device.createPort(process),
      notifier: notifier.createPort(process),
      permissions: permissions.createPort(process),
      settingsFiles: dialogs.createSettingsFiles(process),
      storage: storage.createPort(process),
      timePicker: dialogs.createTimePicker(process),
      display: {
        getFontScale: () => state.config.fontScale,
        getLocalePreferences: () => ({
          uses24HourClock: state.config.uses24HourClock,
          firstWeekday: state.config.firstWeekday,
        }),
        setAppearance: () => undefined,
        hideSplashScreen() {
          isSplashScreenVisible = false;
        },
      },
      lifecycle: {
        isForeground: () => process.isForeground,
        addChangeListener: process.foregroundChanged.addListener,
      },
      purchaseTokens: bindAsyncCalls<PurchaseTokenStore>(system, process, 'purchaseTokens', {
        async saveToken(purchaseToken) {
          state.purchaseToken = purchaseToken;
        },
        async deleteToken() {
          state.purchaseToken = null;
        },
      }),
    };
  }

  processes.started.addListener((process) => {
    processCount += 1;
    isSplashScreenVisible = true;
    currentPorts = createPorts(process);
    const app = launchApp?.(currentPorts);
    if (app) process.runHeadlessTask = () => app.runHeadlessTask();
  });

  // A restored state can come from a phone whose process was still running.
  processes.exited.emit();
  device.setAlarm(state.alarmAt);

  return {
    ...device.listener.controls,
    ...permissions.controls,
    ...dialogs.controls,
    ...createSystemControls(system, device),
    state,
    storage: storage.controls,
    playbackHistory: player.history,
    noticeHistory: notifier.history,
    openedScreens: device.openedScreens,
    advanceTime: system.clock.advanceTime,
    startProcess() {
      processes.startProcess();
      return currentPorts;
    },
    killProcess: processes.killProcess,
    stopService: device.service.stop,
    tapNotice: notifier.tapNotice,
    completePendingPurchase: () => completePendingPurchase(system),
    queueEvent: processes.queueEvent,
    isProcessAlive: () => processes.getProcess() !== null,
    getProcessId: () => (processes.getProcess() ? processCount : null),
    isForeground: () => processes.getProcess()?.isForeground ?? false,
    isSplashScreenVisible: () => isSplashScreenVisible,
    isTorchOn: () => player.getAmplitude('flash') > 0,
    getAmplitude: player.getAmplitude,
    getPlayback: player.getPlayback,
    getPlayingChannels: () => CHANNELS.filter((channel) => player.getPlayback(channel) !== null),
    getPreviewWav: audioPreview.getPlayingWav,
    getPendingEvents: () => [...(processes.getProcess()?.pendingEvents.values() ?? [])],
    getWakeupCount: processes.getWakeupCount,
    getCallCount: (callName) => system.callCounts.get(callName) ?? 0,
    addPlaybackListener: player.requested.addListener,
    addChangeListener: system.changed.addListener,
  };
}
