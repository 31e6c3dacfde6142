import { SAMPLE_APPS } from '@/dev/sample/apps';
import { buildLargeSample } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import { typeWithKeyboard } from '@/dev/screenshots/typeWithKeyboard';

const route = '/apps/add';

export const scenes: Scene[] = [
  { name: 'first-app', route },
  { name: 'typical', route, options: TYPICAL_SAMPLE },
  { name: 'locked', route, options: { ...TYPICAL_SAMPLE, isPremium: false } },
  { name: 'long-names', route, options: LONG_NAMES_SAMPLE },
  {
    name: 'search',
    route,
    options: buildLargeSample(),
    steps: ({ page }) => page.getByRole('searchbox').fill('birch'),
  },
  { name: 'no-match', route, steps: ({ page }) => page.getByRole('searchbox').fill('Pager') },
  {
    name: 'loading',
    route,
    options: { config: { callDelaysMs: { 'device.listInstalledApps': 1000 } } },
  },
  { name: 'failed', route, options: { config: { failingCalls: ['device.listInstalledApps'] } } },
  {
    name: 'keyboard',
    route,
    steps: ({ page }) => typeWithKeyboard(page.getByRole('searchbox'), 'ba'),
  },
  {
    name: 'seen-apps',
    route: '/',
    async steps({ page, postNotification }) {
      await postNotification({ packageName: SAMPLE_APPS.doorbell.packageName });
      await postNotification({ packageName: SAMPLE_APPS.messages.packageName });
      await page.getByRole('button', { name: 'Another app' }).click();
    },
  },
];
