import type { DeviceStatus } from './deviceStatus';
import type { HealthState } from './schema';

/** Conditions that weaken alerts without changing the status colour, most severe first. */
const HEALTH_WARNINGS = [
  'vibratorFailed',
  'torchFailed',
  'dndBlocksAlarms',
  'backgroundRestricted',
  'postNotifications',
  'alarmVolumeMuted',
  'exactAlarms',
  'batteryExemption',
  'dndAccess',
  'calendar',
] as const;
export type HealthWarning = (typeof HEALTH_WARNINGS)[number];

export function listHealthWarnings(
  health: Pick<HealthState, 'torchOk' | 'vibratorOk'>,
  device: DeviceStatus,
  hasCalendarTriggers: boolean,
): HealthWarning[] {
  const { permissions } = device;
  const isRaised: Record<HealthWarning, boolean> = {
    vibratorFailed: !health.vibratorOk,
    torchFailed: !health.torchOk,
    dndBlocksAlarms: device.isDndBlockingAlarms,
    backgroundRestricted: device.isBackgroundRestricted,
    postNotifications: !permissions.postNotifications,
    alarmVolumeMuted: device.isAlarmVolumeMuted,
    exactAlarms: !permissions.exactAlarms,
    batteryExemption: !permissions.batteryExemption,
    dndAccess: !permissions.dndAccess,
    calendar: hasCalendarTriggers && !permissions.calendar,
  };
  return HEALTH_WARNINGS.filter((warning) => isRaised[warning]);
}
