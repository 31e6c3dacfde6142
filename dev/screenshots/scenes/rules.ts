import type { Page } from 'playwright-core';
import { buildSettings } from '@/dev/buildSettings';
import { buildLargeSample } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import { typeWithKeyboard } from '@/dev/screenshots/typeWithKeyboard';

const MESSAGES = { route: '/apps/messages', options: TYPICAL_SAMPLE };
const MAIL_PACKAGE = 'org.example.mail';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  { name: 'rule', ...MESSAGES },
  {
    name: 'expanded',
    route: '/apps/glucose',
    options: TYPICAL_SAMPLE,
    isFullHeight: true,
    steps: ({ page }) => pressButton(page, 'More settings'),
  },
  {
    name: 'inherited',
    ...MESSAGES,
    route: '/apps/mail',
    steps: ({ page }) => page.getByRole('tab', { name: 'Night shift' }).click(),
  },
  {
    name: 'new-phone-calls',
    route: '/apps/calls',
    options: {
      isPremium: false,
      settings: buildSettings({ apps: [{ id: 'calls', packageName: 'phone-calls' }] }),
    },
    isFullHeight: true,
  },
  {
    name: 'low-importance',
    route: '/apps/mail',
    options: { settings: buildSettings({ apps: [{ id: 'mail', packageName: MAIL_PACKAGE }] }) },
    async steps({ postNotification }) {
      for (const text of ['Rota', 'Invoice', 'Minutes']) {
        await postNotification({ packageName: MAIL_PACKAGE, importance: 2, text });
      }
    },
  },
  {
    name: 'keyword-error',
    ...MESSAGES,
    async steps({ page }) {
      await pressButton(page, 'Add a keyword');
      await page.getByLabel('Word or phrase').fill('School');
      await page.getByRole('button', { name: 'Add', exact: true }).click();
    },
  },
  {
    name: 'minimum-urgency',
    ...MESSAGES,
    steps: ({ page }) => pressButton(page, 'Minimum urgency'),
  },
  { name: 'delete', ...MESSAGES, steps: ({ page }) => pressButton(page, 'Delete rule') },
  { name: 'long-names', route: '/apps/app0', options: LONG_NAMES_SAMPLE, isFullHeight: true },
  { name: 'many-contexts', route: '/apps/app0', options: buildLargeSample(), isFullHeight: true },
  { name: 'missing', ...MESSAGES, route: '/apps/deleted' },
  {
    name: 'keyword-keyboard',
    ...MESSAGES,
    async steps({ page }) {
      await pressButton(page, 'Add a keyword');
      await typeWithKeyboard(page.getByLabel('Word or phrase'), 'pick-up');
    },
  },
  {
    name: 'keyword-discard',
    ...MESSAGES,
    async steps({ page }) {
      await pressButton(page, 'Add a keyword');
      await page.getByLabel('Word or phrase').fill('pick-up');
      await page.getByRole('button', { name: 'Close', exact: true }).last().click();
    },
  },
  {
    name: 'cooldown',
    ...MESSAGES,
    async steps({ page }) {
      await pressButton(page, 'More settings');
      await pressButton(page, 'Pause after an alert');
    },
  },
  {
    name: 'channels-off',
    route: '/apps/mail',
    options: {
      settings: buildSettings({ apps: [{ id: 'mail', packageName: MAIL_PACKAGE, channels: [] }] }),
    },
  },
  {
    name: 'never-miss',
    route: '/apps/glucose',
    options: {
      isPremium: false,
      settings: buildSettings({ apps: [{ id: 'glucose', packageName: 'org.example.glucose' }] }),
    },
    steps: ({ page }) => pressButton(page, 'Turn on Never miss this'),
  },
];
