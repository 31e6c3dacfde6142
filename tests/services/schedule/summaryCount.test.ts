import * as fc from 'fast-check';
import { buildDailyQuietHours } from '@/dev/buildSettings';
import type { SimulatedApp } from '@/dev/simulatedApp';
import { HOUR_MS, MINUTE_MS } from '@/lib/schedule/interval';
import {
  CHAT,
  listSummaries,
  POST,
  routeMessage,
  startScheduledApp,
} from '@/tests/support/scheduledApp';
import { createTrigger } from '@/tests/support/scheduleFixtures';

const SETTINGS_FIELDS = {
  quietHours: buildDailyQuietHours('22:00', '07:00'),
  contexts: [
    { name: 'Sleep', quietHoursMode: 'always' as const },
    { name: 'Work', timeTriggers: [createTrigger([1, 2], '05:00', '13:00')] },
  ],
};

const STEPS = {
  postChat: (app) => routeMessage(app, CHAT),
  postTwice: async (app) => [await routeMessage(app, CHAT), await routeMessage(app, POST)],
  waitMinutes: (app) => app.advanceTime(7 * MINUTE_MS),
  waitHours: (app) => app.advanceTime(5 * HOUR_MS),
  toggleDnd: ({ phone }) => phone.setDnd(!phone.state.config.isDndOn),
  restartProcess: (app) => app.restartProcess(),
  reboot: ({ phone }) => phone.reboot({ offDurationMs: 9 * HOUR_MS }),
  changeZone: ({ phone }) => phone.setTimeZone('Asia/Kathmandu'),
  setClockBack: ({ phone }) => phone.setTime(phone.state.time - 3 * HOUR_MS),
  delayAlarms: ({ phone }) => phone.updateConfig({ alarmDelayMs: 20 * MINUTE_MS }),
  selectSleep: ({ runtime }) => runtime.services.scheduler.selectContext('sleep'),
  setQuietUntil: ({ runtime }) => runtime.services.scheduler.setQuietUntil('15:00'),
  skipQuietHours: ({ runtime }) => runtime.services.scheduler.skipQuietHours(),
} satisfies Record<string, (app: SimulatedApp) => unknown>;
const STEP_NAMES = Object.keys(STEPS) as (keyof typeof STEPS)[];

test('after any sequence, each held alert is in exactly one summary within 25 hours', async () => {
  const stepNames = fc.array(fc.constantFrom(...STEP_NAMES), { minLength: 10, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(stepNames, async (names) => {
      const app = await startScheduledApp('Mon 22:30', SETTINGS_FIELDS);
      for (const name of names) {
        await STEPS[name](app);
        await app.flushEvents();
      }
      await app.advanceTime(25 * HOUR_MS);

      const heldEntries = (await app.readLog()).filter(({ event }) => event?.action === 'held');
      const summarizedCount = listSummaries(app).reduce((sum, { heldCount }) => sum + heldCount, 0);
      expect(summarizedCount).toBe(heldEntries.length);
    }),
    { seed: 20270301, numRuns: 40 },
  );
});
