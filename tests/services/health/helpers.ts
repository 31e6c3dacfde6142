import { buildSettings, type AppFields } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { startSimulatedApp, type SimulatedApp, type SimulatedAppOptions } from '@/dev/simulatedApp';
import type { LogEntryType } from '@/lib/activity/schema';
import { getHealthStatus } from '@/lib/health/status';

export const { packageName } = SAMPLE_APPS.messages;

/** Starts at 12:00 local time, with one rule for Messages. */
export function startWithRule(rule: Partial<AppFields> = {}, options: SimulatedAppOptions = {}) {
  const settings = buildSettings({ apps: [{ packageName, ...rule }] });
  return startSimulatedApp({ settings, ...options });
}

export function getStatus(app: SimulatedApp) {
  const { health, device } = app.getState();
  return getHealthStatus(health, device, app.phone.state.time);
}

/** Newest first. */
export async function readMessages(app: SimulatedApp, type: LogEntryType) {
  const entries = await app.readLog();
  return entries.filter((entry) => entry.type === type).map(({ message }) => message);
}
