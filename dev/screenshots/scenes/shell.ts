import { INCOMING_CALL } from '@/dev/sample/notifications';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';

export const scenes: Scene[] = [
  { name: 'not-found', route: '/no-such-screen' },
  {
    name: 'startup-failed',
    route: '/',
    options: { config: { failingCalls: ['storage.multiGet'] } },
    steps: async ({ page, evaluate }) => {
      await evaluate((app) => app.restartProcess());
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  {
    name: 'startup-outdated',
    route: '/',
    steps: async ({ page, evaluate }) => {
      await evaluate((app) => void app.phone.state.storage.set('formatVersion', '2'));
      await evaluate((app) => app.restartProcess());
      await page.getByRole('heading', { name: 'Update Beckon' }).waitFor();
    },
  },
  {
    name: 'screen-failed',
    route: '/',
    steps: async ({ page, evaluate, errors }) => {
      await evaluate((app) =>
        Object.assign(app.runtime.ports.device, { getProcessInfo: undefined }),
      );
      await page.getByRole('button', { name: /^Health/ }).click();
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      // React reports the injected error, which is this scene's subject and not its failure.
      errors.length = 0;
    },
  },
  {
    name: 'stop-bar',
    route: '/schedule',
    options: TYPICAL_SAMPLE,
    steps: ({ postNotification }) => postNotification(INCOMING_CALL),
  },
];
