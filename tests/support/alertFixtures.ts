import { buildSettings, type AppFields, type SettingsFields } from '@/dev/buildSettings';
import { hashKey, listActiveKeyHashes, listEvents } from '@/dev/observeAlerts';
import { startSimulatedApp } from '@/dev/simulatedApp';

export const CHAT = 'org.example.chat';
export const MAIL = 'org.example.mail';
export const PAGER = 'org.example.pager';
export const VOIP = 'org.example.voip';

export const INCOMING_CALL = {
  key: 'call',
  packageName: VOIP,
  category: 'call',
  importance: 4,
  isOngoing: true,
  callType: 'incoming',
};
export const ANSWERED_CALL = { ...INCOMING_CALL, callType: 'ongoing', hasChronometer: true };

/** The fields of an app whose only channel is a 10 s flash. */
export const LONG_FLASH = { channels: ['flash'], routing: { blinkPatternId: 'long' } };
const LONG_BLINK = {
  id: 'long',
  name: 'Long',
  onMs: 500,
  offMs: 500,
  repeat: 10,
  maxDurationMs: 10000,
};

export function startWithApps(apps: AppFields[], fields: SettingsFields = {}, options = {}) {
  const settings = buildSettings({ apps, blinkPatterns: [LONG_BLINK], ...fields });
  return startSimulatedApp({ settings, ...options });
}

export async function listActions(app) {
  return (await listEvents(app)).map(({ action }) => action);
}

export async function listMessages(app, type) {
  const entries = (await app.readLog()).filter((entry) => entry.type === type);
  return entries.map(({ message }) => message).reverse();
}

export function isKeyActive(app, key) {
  return listActiveKeyHashes(app).includes(hashKey(app, key));
}

export function isKeyFlashing(app, key) {
  return app.runtime.services.playback.getPlayingAlert('flash')?.app?.keyHash === hashKey(app, key);
}

/** When each request of `channel` started, in milliseconds after `startTime`. */
export function listStartOffsets(app, channel, startTime) {
  return app.phone.playbackHistory
    .filter((record) => record.channel === channel && record.startedAt !== null)
    .map(({ startedAt }) => startedAt - startTime);
}
