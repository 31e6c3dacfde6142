import { buildSettings, type SettingsFields } from '@/dev/buildSettings';
import type { NotificationFields } from '@/dev/phone/notification';
import { DEFAULT_START_TIME } from '@/dev/phone/phoneState';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import { TEST_FREQUENCIES_HZ, type HearingProfile, type Threshold } from '@/lib/hearing/schema';
import { STRONGEST_VIBRATION_PATTERN_ID } from '@/lib/patterns/presetIds';
import { DEFAULT_REMINDER } from '@/lib/routing/defaults';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { SAMPLE_APPS } from './apps';
import { buildMessage, INCOMING_CALL } from './notifications';

const { messages, mail, glucose, doorbell } = SAMPLE_APPS;

function buildThresholds(ear: Threshold['ear'], levels: number[]): Threshold[] {
  return TEST_FREQUENCIES_HZ.map((hz, index) => ({ ear, hz, dbHL: levels[index] ?? 'noResponse' }));
}

const AUDIOGRAM: HearingProfile = {
  id: 'audiogram',
  source: 'audiogram',
  thresholds: [
    ...buildThresholds('right', [35, 25, 40, 55, 70, 85]),
    ...buildThresholds('left', [45, 45, 55, 70, 85, 95]),
  ],
  bestBand: 'midLow',
  createdAt: Date.parse('2027-02-04T10:00:00+01:00'),
};

export const TYPICAL_SETTINGS_FIELDS = {
  apps: [
    {
      id: 'calls',
      packageName: PHONE_CALLS_PACKAGE,
      isCritical: true,
      channels: ['flash', 'vibration', 'sound'],
      routing: { blinkPatternId: 'blink-lighthouse', vibrationPatternId: 'vibration-long' },
    },
    {
      id: 'glucose',
      packageName: glucose.packageName,
      isCritical: true,
      channels: ['flash', 'vibration'],
      routing: {
        blinkPatternId: 'blink-triple',
        vibrationPatternId: STRONGEST_VIBRATION_PATTERN_ID,
        reminder: DEFAULT_REMINDER,
      },
    },
    {
      id: 'messages',
      packageName: messages.packageName,
      keywords: ['school'],
      criticalKeywords: ['emergency'],
      channels: ['flash', 'vibration'],
      contextRouting: { work: { vibrationPatternId: 'vibration-heartbeat' } },
    },
    {
      id: 'doorbell',
      packageName: doorbell.packageName,
      channels: ['flash', 'sound'],
      routing: { blinkPatternId: 'porch-light' },
    },
    { id: 'mail', packageName: mail.packageName, routing: { minUrgency: 'high' } },
  ],
  blinkPatterns: [
    {
      id: 'porch-light',
      name: 'Porch light',
      onMs: 600,
      offMs: 300,
      repeat: 3,
      maxDurationMs: 10000,
    },
  ],
  vibrationPatterns: [
    {
      id: 'gallop',
      name: 'Gallop',
      intensity: 0.8,
      segments: [
        { onMs: 100, offMs: 80, amplitude: 160 },
        { onMs: 100, offMs: 80, amplitude: 200 },
        { onMs: 350, offMs: 300, amplitude: 255 },
      ],
    },
  ],
  contexts: [
    {
      name: 'Work',
      colour: 'teal',
      timeTriggers: [{ weekdays: [1, 2, 3], start: '09:00', end: '17:00' }],
      calendarKeywords: ['standup'],
    },
    {
      name: 'Night shift',
      colour: 'violet',
      timeTriggers: [{ weekdays: [3, 4], start: '21:00', end: '07:00' }],
      quietHoursMode: 'never',
    },
  ],
  quietHours: [
    ...[0, 1, 2].map((weekday) => ({ weekday, start: '22:00', end: '07:00' })),
    ...[4, 5].map((weekday) => ({ weekday, start: '09:00', end: '16:00' })),
    { weekday: 6, start: '23:00', end: '09:00' },
  ],
  hearingProfile: AUDIOGRAM,
} satisfies SettingsFields;

const DOORBELL_RING = { packageName: doorbell.packageName, importance: 4, title: 'Front door' };
const GLUCOSE_READING = { packageName: glucose.packageName, importance: 4, title: 'Glucose low' };
const NEWSLETTER = { packageName: mail.packageName, category: 'email', title: 'Newsletter' };

/** Minutes before Monday noon. The three posts around midnight are held by quiet hours. */
const PAST_POSTS: [number, NotificationFields][] = [
  [1075, DOORBELL_RING],
  [1010, buildMessage(messages.packageName, 'Dinner on Friday?')],
  [770, buildMessage(messages.packageName, 'Home safe')],
  [742, buildMessage(messages.packageName, 'Good night')],
  [512, GLUCOSE_READING],
  [335, { ...NEWSLETTER, importance: 5, category: 'alarm' }],
  [281, buildMessage(messages.packageName, 'Morning!')],
  [262, GLUCOSE_READING],
  [247, INCOMING_CALL],
  [231, buildMessage(messages.packageName, 'On my way')],
  [214, buildMessage(messages.packageName, 'Running late')],
  [168, NEWSLETTER],
  [139, buildMessage(messages.packageName, 'The school closes at two today')],
  [118, INCOMING_CALL],
  [97, buildMessage(messages.packageName, 'Can you call back?')],
  [74, GLUCOSE_READING],
  [52, buildMessage(messages.packageName, 'Lunch?')],
  [38, buildMessage(messages.packageName, 'The usual place')],
  [21, buildMessage(messages.packageName, 'Table booked')],
  [6, buildMessage(messages.packageName, 'See you there')],
];

/** Five apps, two contexts, quiet hours and an audiogram, after a day of use. */
export const TYPICAL_SAMPLE = {
  settings: buildSettings(TYPICAL_SETTINGS_FIELDS),
  pastPosts: PAST_POSTS.map(([minutesAgo, notification]) => ({
    at: DEFAULT_START_TIME - minutesAgo * MINUTE_MS,
    notification,
  })),
} satisfies SimulatedAppOptions;
