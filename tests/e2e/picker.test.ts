import assert from 'node:assert/strict';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { testJourney } from './journey';

testJourney(
  'an app found by search is listed on Home, alerts, and can be stopped',
  { route: '/', options: { isPremium: false } },
  async ({ page, evaluate, postNotification }) => {
    await page.getByRole('button', { name: 'Another app' }).click();
    await page.getByRole('searchbox', { name: 'Search apps' }).fill(' DOOR');
    await page.getByRole('button', { name: 'Doorbell', exact: true }).click();
    await page.getByRole('switch', { name: 'Flash' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('button', { name: /^Doorbell, .*Flash and Vibration$/ }).waitFor();
    await page.getByText('1 of 3 apps').waitFor();

    await postNotification({
      packageName: SAMPLE_APPS.doorbell.packageName,
      category: 'call',
      callType: 'incoming',
    });
    await page.getByRole('button', { name: 'Stop alerts' }).click();

    assert.deepEqual(await evaluate((app) => app.phone.getPlayingChannels()), []);
  },
);
