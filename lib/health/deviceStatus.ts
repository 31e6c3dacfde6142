export const PERMISSIONS = [
  'notificationAccess',
  'postNotifications',
  'exactAlarms',
  'batteryExemption',
  'dndAccess',
  'calendar',
  'vibration',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export type PermissionStates = Record<Permission, boolean>;

export interface DeviceStatus {
  permissions: PermissionStates;
  isListenerConnected: boolean;
  isServiceRunning: boolean;
  isBootReceiverEnabled: boolean;
  /** Epoch milliseconds at which the boot receiver last got any broadcast. */
  bootReceiverConfirmedAt: number | null;
  hasTorch: boolean;
  hasVibrator: boolean;
  hasAmplitudeControl: boolean;
  isDndOn: boolean;
  /** The current Do Not Disturb mode mutes alarm sound and alarm vibration. */
  isDndBlockingAlarms: boolean;
  isAlarmVolumeMuted: boolean;
  isMediaVolumeMuted: boolean;
  isBackgroundRestricted: boolean;
  /** Android 13 or later, installed outside a store: notification access is a restricted setting. */
  hasRestrictedSettings: boolean;
  /** `Build.MANUFACTURER`. */
  manufacturer: string;
  defaultDialerPackage: string | null;
}

export type ExitReason =
  | 'crash'
  | 'notResponding'
  | 'lowMemory'
  | 'stoppedByUser'
  | 'stoppedBySystem'
  | 'permissionChange'
  | 'appUpdate'
  | 'unknown';

export interface ProcessInfo {
  /** Changes at every boot. */
  bootCount: number;
  bootedAt: number;
  /** Why and when the previous process ended. Null before Android 11 and on the first run. */
  lastExitReason: ExitReason | null;
  lastExitAt: number | null;
}
