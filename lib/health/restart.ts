import type { ExitReason, ProcessInfo } from './deviceStatus';
import type { HealthState } from './schema';

export interface Restart {
  reason: ExitReason | 'reboot';
  stoppedAt: number;
  /** Android recorded no exit, so `stoppedAt` is the last check, the earliest possible time. */
  isStopTimeEstimated: boolean;
}

/** Why and when the monitor last stopped running. Null on its first start. */
export function detectRestart(health: HealthState, process: ProcessInfo): Restart | null {
  if (health.lastCheckedAt === null) return null;
  // An exit record that is older than the last check belongs to an earlier process.
  const exitAt =
    process.lastExitAt !== null && process.lastExitAt >= health.lastCheckedAt
      ? process.lastExitAt
      : null;
  const exitReason = exitAt === null ? null : process.lastExitReason;
  return {
    reason: process.bootCount === health.bootCount ? (exitReason ?? 'unknown') : 'reboot',
    stoppedAt: exitAt ?? health.lastCheckedAt,
    isStopTimeEstimated: exitAt === null,
  };
}
