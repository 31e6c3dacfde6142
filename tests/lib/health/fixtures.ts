import type { DeviceStatus, PermissionStates } from '@/lib/health/deviceStatus';
import { INITIAL_HEALTH_STATE, type HealthState } from '@/lib/health/schema';

export const NOW = Date.UTC(2026, 2, 4, 14);

export type DeviceOverrides = Partial<Omit<DeviceStatus, 'permissions'>> & {
  permissions?: Partial<PermissionStates>;
};

export function createDeviceStatus(overrides: DeviceOverrides = {}): DeviceStatus {
  return {
    isListenerConnected: true,
    isServiceRunning: true,
    isBootReceiverEnabled: true,
    bootReceiverConfirmedAt: NOW,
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
    defaultDialerPackage: null,
    ...overrides,
    permissions: {
      notificationAccess: true,
      postNotifications: true,
      exactAlarms: true,
      batteryExemption: true,
      dndAccess: true,
      calendar: true,
      vibration: true,
      ...overrides.permissions,
    },
  };
}

export function createHealthState(overrides: Partial<HealthState> = {}): HealthState {
  return {
    ...INITIAL_HEALTH_STATE,
    bootConfirmedAt: NOW,
    listenerConfirmedAt: NOW,
    serviceConfirmedAt: NOW,
    lastCheckedAt: NOW,
    bootCount: 1,
    ...overrides,
  };
}
