import { buildSettings, type SettingsFields } from '@/dev/buildSettings';
import { startSimulatedApp, type SimulatedApp, type SimulatedAppOptions } from '@/dev/simulatedApp';
import { parseWeekTime } from './scheduleFixtures';

export const CHAT = { packageName: 'org.example.chat', label: 'Chat' };
export const POST = { packageName: 'org.example.post', label: 'Post' };

/** Options for a phone with rules for CHAT and POST, at a `parseWeekTime` time. */
export function createScheduledOptions(time: string, fields: SettingsFields = {}) {
  return {
    startsAt: parseWeekTime(time),
    settings: buildSettings({ apps: [CHAT, POST], ...fields }),
  };
}

export function startScheduledApp(
  time: string,
  fields: SettingsFields = {},
  options: SimulatedAppOptions = {},
) {
  return startSimulatedApp({ ...createScheduledOptions(time, fields), ...options });
}

export function createCalendarEvent(title: string, start: string, end: string) {
  return { title, start: parseWeekTime(start), end: parseWeekTime(end) };
}

export function advanceTo(app: SimulatedApp, time: string) {
  return app.advanceTime(parseWeekTime(time) - app.phone.state.time);
}

/** Posts a message and returns its routing decision. */
export async function routeMessage(app: SimulatedApp, { packageName } = CHAT) {
  await app.postNotification({ packageName, text: 'Hello' });
  return (await app.readLog()).find(({ event }) => event)?.event;
}

export function listSummaries({ phone }: SimulatedApp) {
  return phone.noticeHistory.flatMap((notice) => (notice.kind === 'summary' ? [notice] : []));
}
