import assert from 'node:assert/strict';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { testJourney } from './journey';

const { packageName } = SAMPLE_APPS.parcels;
const lowPost = { packageName, importance: 2, title: 'Out for delivery' };

testJourney(
  'a silenced notification is found in the log and corrected, and the next one alerts',
  { route: '/activity', options: { settings: buildSettings({ apps: [{ packageName }] }) } },
  async ({ page, evaluate, postNotification, reload }) => {
    await page.getByRole('heading', { name: 'Nothing logged yet' }).waitFor();
    await postNotification(lowPost);

    await page.getByRole('searchbox').fill('PARCELS silent');
    await page.getByRole('button', { name: 'Stayed silent' }).click();
    await page.getByRole('radio', { name: 'Normal' }).click();
    await page.getByText(/will be Normal and alert you/).waitFor();
    await page.getByRole('button', { name: 'Save correction' }).click();

    await reload();
    await page.getByText('You corrected Low to Normal').waitFor();
    await postNotification(lowPost);
    const channels = await evaluate((app) =>
      app.phone.playbackHistory.map(({ channel }) => channel),
    );
    assert.deepEqual(channels, ['vibration']);
  },
);
