import { buildSettings } from '@/dev/buildSettings';
import { DEFAULT_START_TIME } from '@/dev/phone/phoneState';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import { SAMPLE_APPS } from './apps';
import { buildMessage } from './notifications';

const LONG_KEYWORD = 'please come to the reception desk on the ground floor as soon as you can';
const LONG_LABEL_APP = {
  ...SAMPLE_APPS.glucose,
  label: 'Continuous Glucose Monitoring Companion for Families and Carers',
};
const UNBROKEN_LABEL_APP = {
  ...SAMPLE_APPS.doorbell,
  label: 'Haustürgegensprechanlagenbenachrichtigungsdienst',
};
const NO_ICON_APP = { ...SAMPLE_APPS.chat, label: '家族のグループチャット', iconUri: null };
const APPS = [LONG_LABEL_APP, UNBROKEN_LABEL_APP, NO_ICON_APP];

/** Names at or near their length limits, one with no space, and an app with no icon. */
export const LONG_NAMES_SAMPLE = {
  settings: buildSettings({
    apps: APPS.map(({ packageName, label }, index) => ({
      id: `app${index}`,
      packageName,
      label,
      isCritical: index === 0,
      keywords: [LONG_KEYWORD],
      channels: ['flash', 'vibration', 'sound'],
      routing: { blinkPatternId: 'long-blink' },
    })),
    blinkPatterns: [
      {
        id: 'long-blink',
        name: 'Slow blink for the far end of the garden',
        onMs: 1500,
        offMs: 500,
        repeat: 4,
        maxDurationMs: 10000,
      },
    ],
    contexts: [
      {
        id: 'long-context',
        name: 'Looking after Grandma at the care centre',
        timeTriggers: [{ weekdays: [1, 3, 5], start: '08:00', end: '18:30' }],
        calendarKeywords: [LONG_KEYWORD],
      },
    ],
  }),
  pastPosts: APPS.map(({ packageName }, index) => ({
    at: DEFAULT_START_TIME - (APPS.length - index) * 600000,
    notification: buildMessage(packageName, LONG_KEYWORD),
  })),
  config: { installedApps: [SAMPLE_APPS.phone, ...APPS] },
} satisfies SimulatedAppOptions;
