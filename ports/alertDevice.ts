import type { DeviceStatus, ProcessInfo } from '@/lib/health/deviceStatus';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import type { DeviceEvent } from './deviceEvent';
import type { Unsubscribe } from './unsubscribe';

export interface PlaybackRequest {
  requestId: string;
  pattern: ChannelPattern;
  /** A native wait before the pattern starts, which also runs while JavaScript timers are frozen. */
  delayMs: number;
}

/** What Kotlin plays for a critical app when JavaScript does not acknowledge its post. */
export interface FallbackPlan {
  packageName: string;
  patterns: ChannelPattern[];
}

export interface InstalledApp {
  packageName: string;
  label: string;
  /** The listener has seen a notification from this package. */
  hasPosted: boolean;
}

/** The user-facing text of the notifications that Kotlin posts. Kept across restarts. */
export interface NativeTexts {
  serviceChannelName: string;
  /** The service notification's text from a process start until `setServiceStatus`. */
  serviceStartingTitle: string;
  stopLabel: string;
  stalledChannelName: string;
  stalledTitle: string;
  stalledBody: string;
  probeChannelName: string;
  probeTitle: string;
}

export interface ServiceStatus {
  title: string;
  body: string;
  canStop: boolean;
}

export type SettingsPage =
  | 'notificationAccess'
  | 'postNotifications'
  | 'exactAlarms'
  | 'batteryExemption'
  | 'dndAccess'
  | 'dndSettings'
  | 'soundSettings'
  | 'appDetails';

/** The Kotlin module. It reports events and drives hardware, and makes no routing decision. */
export interface AlertDevice {
  /** The unacknowledged events, oldest first. */
  getPendingEvents(): DeviceEvent[];
  acknowledgeEvent(id: number): void;
  addEventsQueuedListener(listener: () => void): Unsubscribe;

  setAllowedPackages(packageNames: string[]): void;
  setFallbackPlans(plans: FallbackPlan[]): void;
  /** Queues `notificationsReplayed` if the listener is connected. */
  replayNotifications(): void;

  /** Replaces what the channel is playing. Exactly one `playbackFinished` follows each request. */
  startPlayback(request: PlaybackRequest): void;
  stopPlayback(requestId: string): void;
  /** Stores a mono 16-bit PCM WAV file. `toneKey` has only letters, digits and hyphens. */
  saveTone(toneKey: string, wavBytes: Uint8Array): void;
  listToneKeys(): string[];
  deleteTone(toneKey: string): void;

  /** Replaces the one alarm. It is exact when the permission allows. */
  setAlarm(triggerAt: number): void;

  setNativeTexts(texts: NativeTexts): void;
  /** Starts the foreground service, and keeps it running across boots until `clearData`. */
  startService(): void;
  setServiceStatus(status: ServiceStatus): void;
  getStatus(): DeviceStatus;
  /** Restarts the service, starts listener recovery and pings the boot receiver, as needed. */
  runChecks(): Promise<DeviceStatus>;
  getProcessInfo(): ProcessInfo;
  postProbeNotification(): void;

  /** Launchable apps and the packages that the listener has seen, without Beckon. */
  listInstalledApps(): Promise<InstalledApp[]>;
  /** An image URI, or null for an unknown package. */
  getAppIconUri(packageName: string): Promise<string | null>;
  /** The three below return false when the phone has no such screen. */
  openApp(packageName: string): boolean;
  openAppNotificationSettings(packageName: string): boolean;
  openSettingsPage(page: SettingsPage): boolean;

  /** A random string from the platform's secure generator. */
  createSalt(): string;
  /** Stops playback and the service, cancels the alarm, and deletes all that the module stores. */
  clearData(): void;
}
