import assert from 'node:assert/strict';
import { buildSettings } from '@/dev/buildSettings';
import { testJourney } from './journey';

const packageName = 'org.example.messages';
const settings = buildSettings({ apps: [{ packageName, channels: ['flash'] }] });

testJourney(
  'exported settings alert again after Delete all data and an import',
  { route: '/settings', options: { settings } },
  async ({ page, evaluate, postNotification, reload }) => {
    const clickButton = (name: string, exact = false) =>
      page.getByRole('button', { name, exact }).click();

    await clickButton('Export settings');
    await clickButton('Export file');
    const exportedFile = await evaluate((app) => app.phone.sharedFiles[0]!);
    await clickButton('Back', true);

    await clickButton('Delete all data');
    await clickButton('Delete all', true);
    await clickButton('Continue');
    await page.getByText('No apps yet').waitFor();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await clickButton('Import settings');
    await evaluate((app, file) => app.phone.queuePickedFile(file), exportedFile);
    await clickButton('Choose a file');
    await clickButton('Import', true);
    await clickButton('Replace');
    await page.getByText('Settings imported').waitFor();

    await reload();
    await postNotification({ packageName, text: 'Hello' });
    const channels = await evaluate((app) => app.phone.playbackHistory.map((item) => item.channel));
    assert.deepEqual(channels, ['flash']);
  },
);
