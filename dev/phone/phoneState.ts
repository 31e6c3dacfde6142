import type { PermissionStates, ProcessInfo } from '@/lib/health/deviceStatus';
import type { FallbackPlan, NativeTexts, ServiceStatus } from '@/ports/alertDevice';
import type { Notice, NoticeChannelNames, NoticeKind } from '@/ports/notifier';
import type { ShowingNotification } from './notification';
import { DEFAULT_PHONE_CONFIG, type PhoneConfig } from './phoneConfig';

export const DEFAULT_START_TIME = Date.parse('2027-03-01T12:00:00+01:00');
const DEFAULT_TIME_ZONE = 'Europe/Berlin';
const INITIAL_UPTIME_MS = 3600000;

const ALL_PERMISSIONS: PermissionStates = {
  notificationAccess: true,
  postNotifications: true,
  exactAlarms: true,
  batteryExemption: true,
  dndAccess: true,
  calendar: true,
  vibration: true,
};

/** Android grants vibration at install. */
export const FRESH_INSTALL_PERMISSIONS: PermissionStates = {
  notificationAccess: false,
  postNotifications: false,
  exactAlarms: false,
  batteryExemption: false,
  dndAccess: false,
  calendar: false,
  vibration: true,
};

export type PostedNotice = Notice & { postedAt: number };

/** Everything that outlives the app's process. It holds only data, so it can be cloned and saved. */
export interface PhoneState {
  config: PhoneConfig;
  time: number;
  monotonicTime: number;
  timeZone: string;
  permissions: PermissionStates;
  processInfo: ProcessInfo;
  isForceStopped: boolean;
  isServiceEnabled: boolean;
  bootReceiverConfirmedAt: number | null;
  showingNotifications: Map<string, ShowingNotification>;
  seenPackages: Set<string>;
  allowedPackages: Set<string>;
  fallbackPlans: FallbackPlan[];
  tones: Map<string, Uint8Array>;
  alarmAt: number | null;
  nativeTexts: NativeTexts | null;
  noticeChannelNames: NoticeChannelNames | null;
  /** Beckon's own notifications that are showing. */
  notices: Map<NoticeKind, PostedNotice>;
  storage: Map<string, string>;
  purchaseToken: string | null;
  /** The three below end with the process. */
  isListenerConnected: boolean;
  isServiceRunning: boolean;
  serviceStatus: ServiceStatus | null;
}

export interface PhoneOptions {
  /** Epoch milliseconds, or an ISO time with an offset. */
  startsAt?: number | string;
  timeZone?: string;
  permissions?: Partial<PermissionStates>;
  config?: Partial<PhoneConfig>;
}

export function parseTime(time: number | string): number {
  const epochMs = new Date(time).getTime();
  if (Number.isNaN(epochMs)) throw new RangeError(`time is not a valid ISO time: ${time}`);
  return epochMs;
}

export function createPhoneState(options: PhoneOptions = {}): PhoneState {
  const time = parseTime(options.startsAt ?? DEFAULT_START_TIME);
  return {
    config: { ...DEFAULT_PHONE_CONFIG, ...options.config },
    time,
    monotonicTime: INITIAL_UPTIME_MS,
    timeZone: options.timeZone ?? DEFAULT_TIME_ZONE,
    permissions: { ...ALL_PERMISSIONS, ...options.permissions },
    processInfo: {
      bootCount: 1,
      bootedAt: time - INITIAL_UPTIME_MS,
      lastExitReason: null,
      lastExitAt: null,
    },
    isForceStopped: false,
    isServiceEnabled: false,
    bootReceiverConfirmedAt: null,
    showingNotifications: new Map(),
    seenPackages: new Set(),
    allowedPackages: new Set(),
    fallbackPlans: [],
    tones: new Map(),
    alarmAt: null,
    nativeTexts: null,
    noticeChannelNames: null,
    notices: new Map(),
    storage: new Map(),
    purchaseToken: null,
    isListenerConnected: false,
    isServiceRunning: false,
    serviceStatus: null,
  };
}
