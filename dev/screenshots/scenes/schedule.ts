import type { Preview } from '@/dev/browser/openPreview';
import { buildDailyQuietHours, buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { buildLargeSample } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { buildMessage, MISSED_CALL } from '@/dev/sample/notifications';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import { typeWithKeyboard } from '@/dev/screenshots/typeWithKeyboard';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';

const FREE_PLAN: SimulatedAppOptions = { isPremium: false };
const AT_NIGHT: SimulatedAppOptions = {
  startsAt: '2027-03-01T23:30:00+01:00',
  settings: buildSettings({
    apps: [{ packageName: PHONE_CALLS_PACKAGE }, { packageName: SAMPLE_APPS.chat.packageName }],
    quietHours: buildDailyQuietHours('22:00', '07:00'),
  }),
};
const WITHOUT_CALENDAR: SimulatedAppOptions = {
  settings: buildSettings({
    contexts: [{ name: 'Meetings', calendarKeywords: ['standup', '1:1'] }],
  }),
  permissions: { calendar: false },
};

function createPressSteps(name: string): Scene['steps'] {
  return ({ page }) => page.getByRole('button', { name }).click();
}

function openContexts({ page }: Preview): Promise<void> {
  return page.getByRole('tab', { name: 'Contexts' }).click();
}

export const scenes: Scene[] = [
  { name: 'quiet-hours', route: '/schedule', options: TYPICAL_SAMPLE, isFullHeight: true },
  { name: 'quiet-hours-off', route: '/schedule' },
  {
    name: 'quiet-hours-12-hour-inexact',
    route: '/schedule',
    options: {
      ...TYPICAL_SAMPLE,
      permissions: { exactAlarms: false },
      config: { uses24HourClock: false, firstWeekday: 0 },
    },
    isFullHeight: true,
  },
  {
    name: 'quiet-hours-copy',
    route: '/schedule',
    options: TYPICAL_SAMPLE,
    async steps({ page }) {
      await page.getByRole('button', { name: /^Mon/ }).click();
      await page.getByRole('checkbox', { name: 'Tuesday' }).click();
    },
  },
  { name: 'contexts', route: '/schedule', options: TYPICAL_SAMPLE, steps: openContexts },
  { name: 'contexts-free', route: '/schedule', options: FREE_PLAN, steps: openContexts },
  { name: 'contexts-inactive', route: '/schedule', options: WITHOUT_CALENDAR, steps: openContexts },
  { name: 'contexts-long', route: '/schedule', options: LONG_NAMES_SAMPLE, steps: openContexts },
  { name: 'editor', route: '/contexts/work', options: TYPICAL_SAMPLE, isFullHeight: true },
  {
    name: 'editor-never-quiet',
    route: '/contexts/night-shift',
    options: TYPICAL_SAMPLE,
    isFullHeight: true,
  },
  { name: 'editor-default', route: '/contexts/default' },
  {
    name: 'editor-errors',
    route: '/contexts/new',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: /^Add a time/ }).click();
      for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.uncheck();
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'editor-delete',
    route: '/contexts/work',
    options: TYPICAL_SAMPLE,
    steps: createPressSteps('Delete context'),
  },
  {
    name: 'editor-inactive-free',
    route: '/contexts/meetings',
    options: { ...WITHOUT_CALENDAR, ...FREE_PLAN },
    isFullHeight: true,
  },
  {
    name: 'editor-keyboard',
    route: '/contexts/work',
    options: TYPICAL_SAMPLE,
    steps: ({ page }) => typeWithKeyboard(page.getByLabel('Word to look for'), 'rota'),
  },
  {
    name: 'editor-discard',
    route: '/schedule',
    async steps(preview) {
      const { page } = preview;
      await openContexts(preview);
      await page.getByRole('button', { name: 'Create context' }).click();
      await page.getByLabel('Name').fill('Night shift');
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  { name: 'editor-locked', route: '/contexts/new', options: FREE_PLAN },
  { name: 'editor-not-found', route: '/contexts/deleted' },
  { name: 'now-quiet', route: '/', options: { ...AT_NIGHT, config: { uses24HourClock: false } } },
  {
    name: 'now-do-not-disturb',
    route: '/',
    options: { ...TYPICAL_SAMPLE, config: { isDndOn: true } },
  },
  {
    name: 'now-skipped',
    route: '/',
    options: AT_NIGHT,
    steps: createPressSteps('Skip quiet hours'),
  },
  {
    name: 'now-quiet-until',
    route: '/',
    options: TYPICAL_SAMPLE,
    steps: createPressSteps('Quiet until…'),
  },
  {
    name: 'now-switch',
    route: '/',
    options: TYPICAL_SAMPLE,
    steps: createPressSteps('Switch context'),
  },
  {
    name: 'now-switch-free',
    route: '/',
    options: FREE_PLAN,
    steps: createPressSteps('Switch context'),
  },
  {
    name: 'now-switch-many',
    route: '/',
    options: buildLargeSample(),
    steps: createPressSteps('Switch context'),
  },
  { name: 'now-long', route: '/', options: LONG_NAMES_SAMPLE },
  { name: 'missed', route: '/missed', options: TYPICAL_SAMPLE },
  { name: 'missed-empty', route: '/missed' },
  {
    name: 'missed-many',
    route: '/missed',
    options: AT_NIGHT,
    async steps({ postNotification, advanceTime }) {
      for (let index = 0; index < 6; index += 1) {
        await postNotification(buildMessage(SAMPLE_APPS.chat.packageName, 'Are you awake?'));
        await advanceTime(420_000);
      }
      await postNotification(MISSED_CALL);
    },
  },
];
