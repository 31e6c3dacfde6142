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
];
