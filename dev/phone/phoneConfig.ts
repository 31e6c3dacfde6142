import { SAMPLE_APPS, type SampleApp } from '@/dev/sample/apps';
import type { DeviceStatus } from '@/lib/health/deviceStatus';
import type { Channel } from '@/lib/patterns/channelPattern';
import type { CalendarEvent } from '@/lib/schedule/calendarEvent';
import type { Ports } from '@/ports';

type AsyncMethodName<Port> = {
  [Name in keyof Port & string]: Port[Name] extends (...args: never[]) => Promise<unknown>
    ? Name
    : never;
}[keyof Port & string];

export type PortName = Exclude<keyof Ports, 'appVersion'>;

/** An asynchronous method of a port, such as "storage.multiGet". */
export type CallName = { [Name in PortName]: `${Name}.${AsyncMethodName<Ports[Name]>}` }[PortName];

export type ConfiguredStatus = Omit<
  DeviceStatus,
  'permissions' | 'isListenerConnected' | 'isServiceRunning' | 'bootReceiverConfirmedAt'
>;

/** The phone's hardware, its system settings and the scripted outcomes of its calls. */
export interface PhoneConfig extends ConfiguredStatus {
  isCameraInUse: boolean;
  isTorchInUse: boolean;
  failingChannels: Channel[];
  canListenerConnect: boolean;
  canServiceStart: boolean;
  isBootReceiverResponding: boolean;
  canOpenScreens: boolean;
  /** What the user does when the app requests a permission. */
  permissionAnswer: 'grant' | 'deny';
  /** How late the alarm fires, as an inexact one does. */
  alarmDelayMs: number;
  installedApps: SampleApp[];
  calendarEvents: CalendarEvent[];
  fontScale: number;
  uses24HourClock: boolean;
  firstWeekday: number;
  price: string;
  purchaseState: 'none' | 'pending' | 'owned';
  purchaseOutcome: 'owned' | 'pending' | 'cancelled' | 'error';
  isStoreReachable: boolean;
  /** These calls reject. Billing calls never do: see `isStoreReachable`. */
  failingCalls: Exclude<CallName, `billing.${string}`>[];
  /** The virtual time that a call waits before it takes effect. */
  callDelaysMs: Partial<Record<CallName, number>>;
}

export const DEFAULT_PHONE_CONFIG: PhoneConfig = {
  isBootReceiverEnabled: true,
  hasTorch: true,
  hasVibrator: true,
  hasAmplitudeControl: true,
  isDndOn: false,
  isDndBlockingAlarms: false,
  isAlarmVolumeMuted: false,
  isMediaVolumeMuted: false,
  isBackgroundRestricted: false,
  hasRestrictedSettings: false,
  manufacturer: 'Google',
  defaultDialerPackage: SAMPLE_APPS.phone.packageName,
  isCameraInUse: false,
  isTorchInUse: false,
  failingChannels: [],
  canListenerConnect: true,
  canServiceStart: true,
  isBootReceiverResponding: true,
  canOpenScreens: true,
  permissionAnswer: 'grant',
  alarmDelayMs: 0,
  installedApps: Object.values(SAMPLE_APPS),
  calendarEvents: [],
  fontScale: 1,
  uses24HourClock: true,
  firstWeekday: 1,
  price: '£4.99',
  purchaseState: 'none',
  purchaseOutcome: 'owned',
  isStoreReachable: true,
  failingCalls: [],
  callDelaysMs: {},
};
