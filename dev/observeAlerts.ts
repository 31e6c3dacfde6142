import type { NotificationEvent } from '@/lib/activity/schema';
import { hashText } from '@/lib/notifications/hashText';
import type { SimulatedApp } from './simulatedApp';

/** The logged routing decisions, oldest first. */
export async function listEvents(app: SimulatedApp): Promise<NotificationEvent[]> {
  return (await app.readLog()).flatMap(({ event }) => event ?? []).reverse();
}

/** The runtime knows a notification key only by this hash. */
export function hashKey(app: SimulatedApp, key: string): string {
  return hashText(app.getState().installation.salt, key);
}

/** The key hashes of the notifications that are playing, queued or ringing. */
export function listActiveKeyHashes(app: SimulatedApp): string[] {
  const alerts = app.runtime.services.playback.listAlerts();
  return [...new Set(alerts.flatMap((alert) => alert.app?.keyHash ?? []))];
}
