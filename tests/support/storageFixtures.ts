import * as fc from 'fast-check';
import { buildSettings, getRoutingRuleId } from '@/dev/buildSettings';
import type { SimulatedApp } from '@/dev/simulatedApp';
import { BANDS } from '@/lib/hearing/bands';
import { createHearingProfile } from '@/lib/hearing/bestBand';
import { normalizeText } from '@/lib/notifications/normalizeText';
import { createTone } from '@/lib/patterns/tone';
import { CONTEXT_COLOURS, QUIET_HOURS_MODES } from '@/lib/schedule/schema';
import { APPEARANCES, type Settings } from '@/lib/settings/schema';
import { createFeatureKey } from '@/lib/urgency/featureKey';
import { URGENCIES } from '@/lib/urgency/urgency';

export const CHAT_PACKAGE = 'com.example.chat';
export const CHAT_ROUTING_RULE_ID = getRoutingRuleId('chat');

const LOW_TONE = createTone({ band: 'low', beepMs: 500, beeps: 2, followsBestBand: false });

/** Settings with a record of every kind, and more than the free tier allows. */
export const FULL_SETTINGS = buildSettings({
  apps: [
    {
      id: 'chat',
      packageName: CHAT_PACKAGE,
      label: 'Chat',
      keywords: ['school', 'Café'],
      criticalKeywords: ['emergency'],
      muteKeywords: ['sale'],
      channels: ['flash', 'vibration', 'sound'],
      routing: { blinkPatternId: 'slow', vibrationPatternId: 'tap', toneId: LOW_TONE.id },
      contextRouting: { work: { channels: ['vibration'] } },
    },
    {
      id: 'glucose',
      packageName: 'com.example.glucose',
      label: 'Glucose',
      isCritical: true,
      routing: { reminder: { intervalMinutes: 5, maxCount: 10 } },
    },
    { id: 'doorbell', packageName: 'com.example.doorbell', label: 'Doorbell' },
    { id: 'mail', packageName: 'com.example.mail', label: 'Mail' },
  ],
  contexts: [
    {
      name: 'Work',
      timeTriggers: [{ weekdays: [6], start: '09:00', end: '17:00' }],
      calendarKeywords: ['standup'],
    },
  ],
  quietHours: [{ weekday: 1, start: '22:00', end: '07:00' }],
  blinkPatterns: [
    { id: 'slow', name: 'Slow', onMs: 800, offMs: 800, repeat: 3, maxDurationMs: 10000 },
  ],
  vibrationPatterns: [
    { id: 'tap', name: 'Tap', segments: [{ onMs: 90, offMs: 90, amplitude: 200 }], intensity: 0.8 },
  ],
  tones: [LOW_TONE],
  hearingProfile: createHearingProfile({
    id: 'profile',
    source: 'audiogram',
    thresholds: [
      { ear: 'right', hz: 500, dbHL: 25 },
      { ear: 'left', hz: 4000, dbHL: 'noResponse' },
    ],
    createdAt: 1800000000000,
  }),
  classifierWeights: [{ featureKey: createFeatureKey(CHAT_PACKAGE, 'msg', 'category'), weight: 1 }],
  appearance: 'dark',
});

function createTextArbitrary(maxLength: number) {
  return fc
    .string({ unit: 'binary', minLength: 1, maxLength: maxLength / 2 })
    .map((text) => text.trim())
    .filter((text) => normalizeText(text) !== '');
}

const keywordsArbitrary = fc.uniqueArray(createTextArbitrary(100), {
  selector: normalizeText,
  maxLength: 6,
});
const clockTimeArbitrary = fc.constantFrom('00:00', '07:30', '23:59');

export const settingsArbitrary: fc.Arbitrary<Settings> = fc
  .record({
    apps: fc.array(
      fc.record({
        label: createTextArbitrary(200),
        isCritical: fc.boolean(),
        keywords: keywordsArbitrary,
        cooldownMs: fc.nat(300000),
        channels: fc.subarray(['flash', 'vibration', 'sound'] as const),
        minUrgency: fc.constantFrom(...URGENCIES),
        weight: fc.integer({ min: -500, max: 500 }),
      }),
      { maxLength: 12 },
    ),
    contexts: fc.array(
      fc.record({
        name: createTextArbitrary(40),
        colour: fc.constantFrom(...CONTEXT_COLOURS),
        quietHoursMode: fc.constantFrom(...QUIET_HOURS_MODES),
        calendarKeywords: keywordsArbitrary,
      }),
      { maxLength: 3 },
    ),
    quietHours: fc.array(
      fc.record({ weekday: fc.nat(6), start: clockTimeArbitrary, end: clockTimeArbitrary }),
    ),
    blinkName: createTextArbitrary(40),
    intensity: fc.double({ min: 0, max: 1, noNaN: true }),
    band: fc.constantFrom(...BANDS),
    hearingProfile: fc.constantFrom(null, FULL_SETTINGS.hearingProfile),
    respectsDnd: fc.boolean(),
    appearance: fc.constantFrom(...APPEARANCES),
  })
  .map(({ apps, contexts, blinkName, intensity, band, ...fields }) => {
    const tone = createTone({ band, beepMs: 100, beeps: 1, followsBestBand: false });
    return buildSettings({
      ...fields,
      contexts: contexts.map((context, index) => ({ ...context, id: `context-${index}` })),
      apps: apps.map(({ keywords, minUrgency, weight: _weight, ...app }, index) => ({
        ...app,
        packageName: `com.example.app${index}`,
        keywords: keywords.slice(2),
        criticalKeywords: keywords.slice(0, 1),
        muteKeywords: keywords.slice(1, 2),
        routing: { minUrgency, toneId: tone.id, blinkPatternId: 'slow' },
        contextRouting: index < contexts.length ? { [`context-${index}`]: { flashOn: true } } : {},
      })),
      classifierWeights: apps.map(({ weight }, index) => ({
        featureKey: createFeatureKey(`com.example.app${index}`, null, 'category'),
        weight: weight / 100,
      })),
      blinkPatterns: FULL_SETTINGS.blinkPatterns.map((blink) => ({ ...blink, name: blinkName })),
      vibrationPatterns: FULL_SETTINGS.vibrationPatterns.map((rhythm) => ({
        ...rhythm,
        intensity,
      })),
      tones: [tone],
    });
  });

/** Imports every app rule of the file, as a user who confirms the preview does. */
export async function importFile(app: SimulatedApp, text: string) {
  app.phone.queuePickedFile({ name: 'settings.json', text });
  const picked = await app.runtime.services.backup.pickBackup();
  if (!picked || 'refusal' in picked) throw new Error(`Refused: ${JSON.stringify(picked)}`);
  const { settings } = picked.backup;
  const appRuleIds = new Set(settings.appRules.map(({ id }) => id));
  void app.runtime.services.backup.importSettings(settings, appRuleIds);
  await app.flushEvents();
}

export async function exportFile(app: SimulatedApp) {
  await app.runtime.services.backup.exportSettings();
  return app.phone.sharedFiles.at(-1)!.text;
}

/** An import gives a rule that is new to the phone the time of the import. */
export function setRuleDates(settings: Settings, createdAt: number): Settings {
  return { ...settings, appRules: settings.appRules.map((rule) => ({ ...rule, createdAt })) };
}
