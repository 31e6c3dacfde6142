import type { DeviceStatus } from './deviceStatus';
import type { HealthProblem, HealthState } from './schema';

export const CHECK_INTERVAL_MS = 5 * 60_000;
const MAX_CONFIRMATION_AGE_MS = 15 * 60_000;

export type HealthStatus = 'green' | 'amber' | 'red';

export interface ComponentCheck {
  component: 'listener' | 'service' | 'bootReceiver';
  state: 'confirmed' | 'stale' | 'missing';
  confirmedAt: number | null;
}

export function isListenerWorking(device: DeviceStatus): boolean {
  return device.permissions.notificationAccess && device.isListenerConnected;
}

/** The most severe cause of the red status, or null. */
export function findHealthProblem(device: DeviceStatus): HealthProblem | null {
  if (!device.permissions.notificationAccess) return 'accessRevoked';
  if (!device.isListenerConnected) return 'listenerDisconnected';
  if (!device.isServiceRunning) return 'serviceStopped';
  if (!device.isBootReceiverEnabled) return 'bootReceiverDisabled';
  return null;
}

export function listComponentChecks(
  health: HealthState,
  device: DeviceStatus,
  now: number,
): ComponentCheck[] {
  function checkComponent(
    component: ComponentCheck['component'],
    isPresent: boolean,
    confirmedAt: number | null,
  ): ComponentCheck {
    if (!isPresent) return { component, state: 'missing', confirmedAt };
    // A confirmation far in the future predates a clock change, so its age is unknown.
    const isFresh = confirmedAt !== null && Math.abs(now - confirmedAt) <= MAX_CONFIRMATION_AGE_MS;
    return { component, state: isFresh ? 'confirmed' : 'stale', confirmedAt };
  }

  return [
    checkComponent('listener', isListenerWorking(device), health.listenerConfirmedAt),
    checkComponent('service', device.isServiceRunning, health.serviceConfirmedAt),
    checkComponent('bootReceiver', device.isBootReceiverEnabled, health.bootConfirmedAt),
  ];
}

export function getHealthStatus(
  health: HealthState,
  device: DeviceStatus,
  now: number,
): HealthStatus {
  if (findHealthProblem(device) !== null) return 'red';
  const checks = listComponentChecks(health, device, now);
  return checks.every(({ state }) => state === 'confirmed') ? 'green' : 'amber';
}
