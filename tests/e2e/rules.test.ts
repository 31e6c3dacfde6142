import assert from 'node:assert/strict';
import { buildDailyQuietHours, buildSettings } from '@/dev/buildSettings';
import { testJourney } from './journey';

const packageName = 'org.example.messages';
const settings = buildSettings({
  apps: [{ id: 'messages', packageName }],
  quietHours: buildDailyQuietHours('09:00', '17:00'),
});

testJourney(
  'a critical keyword gets through quiet hours, and Stop ends its alert',
  { route: '/apps/messages', options: { settings } },
  async ({ page, evaluate, postNotification }) => {
    await page.getByRole('switch', { name: 'Repeat until seen' }).click();
    await page.getByRole('button', { name: 'Add a keyword' }).click();
    await page.getByRole('radio', { name: 'Critical' }).click();
    await page.getByLabel('Word or phrase').fill(' Emergency ');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Remove Emergency, Critical' }).waitFor();

    await postNotification({ packageName, text: 'Lunch?' });
    assert.equal(await evaluate((app) => app.phone.playbackHistory.length), 0);
    await postNotification({ packageName, text: 'EMERGENCY at school' });
    assert.equal(await evaluate((app) => app.phone.playbackHistory.length), 1);

    await page.getByRole('button', { name: 'Stop alerts' }).click();
    await page.getByRole('button', { name: 'Stop alerts' }).waitFor({ state: 'detached' });
  },
);
