import assert from 'node:assert/strict';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { buildMessage } from '@/dev/sample/notifications';
import { HOUR_MS } from '@/lib/schedule/interval';
import { testJourney } from './journey';

const { packageName } = SAMPLE_APPS.chat;
const options = { settings: buildSettings({ apps: [{ packageName }] }) };

testJourney(
  'an alert held in new quiet hours survives a restart and is reviewed from the summary',
  { route: '/schedule', options },
  async ({ page, evaluate, advanceTime, postNotification, reload }) => {
    await page.getByRole('button', { name: /^Mon/ }).click();
    await evaluate((app) => ['11:00', '13:00'].forEach(app.phone.queuePickedTime));
    await page.getByRole('button', { name: /^From/ }).click();
    await page.getByRole('button', { name: /^Until/ }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Mon, 11:00 – 13:00' }).waitFor();

    await postNotification(buildMessage(packageName, 'Lunch?'));
    assert.deepEqual(await evaluate((app) => app.phone.getPlayingChannels()), []);

    await reload();
    await advanceTime(HOUR_MS);
    await evaluate((app) => app.phone.tapNotice('summary'));
    await page.getByRole('heading', { name: '1 alert was held for you' }).waitFor();

    await page.getByRole('button', { name: 'Mark reviewed' }).click();
    await page.getByRole('heading', { name: 'Nothing missed' }).waitFor();
  },
);
