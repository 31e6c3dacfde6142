import type { Preview } from '@/dev/browser/openPreview';
import type { Scene } from '@/dev/screenshots/scene';
import { MINUTE_MS } from '@/lib/schedule/interval';

const route = '/health';

async function runSelfTest({ page, advanceTime }: Preview): Promise<void> {
  await page.getByRole('button', { name: 'Run self-test' }).click();
  await advanceTime(5000);
  await page.getByRole('button', { name: 'Run self-test' }).scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'working', route },
  {
    name: 'revoked',
    route,
    steps: async ({ evaluate, advanceTime }) => {
      await evaluate((app) => app.phone.revokePermission('notificationAccess'));
      await advanceTime(2 * MINUTE_MS);
    },
  },
  {
    name: 'stale',
    route,
    options: { config: { hasTorch: false } },
    steps: async ({ evaluate, advanceTime }) => {
      await evaluate((app) => app.phone.updateConfig({ isBootReceiverResponding: false }));
      await advanceTime(16 * MINUTE_MS);
    },
  },
  {
    name: 'warnings',
    route,
    options: {
      permissions: { batteryExemption: false },
      config: { manufacturer: 'samsung', isAlarmVolumeMuted: true },
    },
    steps: async ({ evaluate, advanceTime }) => {
      await evaluate((app) => app.phone.queueEvent({ type: 'torchError' }));
      await advanceTime(0);
    },
    isFullHeight: true,
  },
  {
    name: 'closed-by-phone',
    route,
    options: { config: { manufacturer: 'samsung' } },
    steps: async ({ evaluate }) => {
      await evaluate((app) => app.phone.killProcess('stoppedBySystem'));
      await evaluate((app) => app.phone.openApp());
    },
  },
  {
    name: 'service-stopped',
    route,
    steps: ({ evaluate }) =>
      evaluate((app) => {
        app.phone.updateConfig({ canServiceStart: false });
        app.phone.stopService();
      }),
  },
  { name: 'self-test-passed', route, steps: runSelfTest },
  {
    name: 'self-test-timeout',
    route,
    options: { permissions: { postNotifications: false } },
    steps: runSelfTest,
  },
];
