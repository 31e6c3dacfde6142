import { drawIconUri, GLYPHS } from './icons';

export interface SampleApp {
  packageName: string;
  label: string;
  iconUri: string | null;
}

function createApp(packageName: string, label: string, glyph: string, colour: string): SampleApp {
  return { packageName, label, iconUri: drawIconUri(glyph, colour) };
}

export const SAMPLE_APPS = {
  phone: createApp('com.android.dialer', 'Phone', GLYPHS.handset, '#1F9D57'),
  messages: createApp('org.example.messages', 'Messages', GLYPHS.bubble, '#2F7DE1'),
  chat: createApp('org.example.chat', 'Chat', GLYPHS.bubbles, '#0E9488'),
  mail: createApp('org.example.mail', 'Mail', GLYPHS.envelope, '#667085'),
  glucose: createApp('org.example.glucose', 'Glucose', GLYPHS.drop, '#D9534F'),
  doorbell: createApp('org.example.doorbell', 'Doorbell', GLYPHS.bell, '#E08A1E'),
  babyMonitor: createApp('org.example.baby', 'Baby monitor', GLYPHS.moon, '#7C5CD6'),
  smokeAlarm: createApp('org.example.smoke', 'Smoke alarm', GLYPHS.flame, '#C2410C'),
  calendar: createApp('org.example.calendar', 'Calendar', GLYPHS.calendar, '#3B5BDB'),
  clock: createApp('org.example.clock', 'Clock', GLYPHS.clock, '#334155'),
  bank: createApp('org.example.bank', 'Bank', GLYPHS.columns, '#0B6E8A'),
  music: createApp('org.example.music', 'Music', GLYPHS.note, '#D6336C'),
  parcels: createApp('org.example.parcels', 'Parcels', GLYPHS.parcel, '#92603A'),
};

export function findSampleApp(packageName: string): SampleApp | undefined {
  return Object.values(SAMPLE_APPS).find((app) => app.packageName === packageName);
}
