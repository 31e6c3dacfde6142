import assert from 'node:assert/strict';
import { buildSettings } from '@/dev/buildSettings';
import { testJourney } from './journey';

const PACKAGE_NAME = 'org.example.chat';
const settings = buildSettings({ apps: [{ packageName: PACKAGE_NAME, channels: ['sound'] }] });

const MODERATE_ANSWERS = ['Heard', 'Not heard', 'Not heard', 'Not heard'];
const QUIETEST_ANSWERS = ['Heard', 'Heard', 'Heard', 'Heard'];
const FREQUENCIES_HZ = [250, 500, 1000, 2000, 4000, 8000];

testJourney(
  'a listening check retunes the sound of an app',
  { route: '/hearing', options: { settings } },
  async ({ page, evaluate, postNotification }) => {
    await page.getByRole('button', { name: 'Start the check' }).click();
    await page.getByRole('button', { name: 'I’m ready' }).click();
    for (const hz of FREQUENCIES_HZ) {
      for (const name of hz === 2000 ? QUIETEST_ANSWERS : MODERATE_ANSWERS) {
        await page.getByRole('button', { name, exact: true }).click();
      }
    }
    await page.getByText('In use').last().waitFor();
    await page.getByRole('button', { name: 'Done' }).click();

    await postNotification({ packageName: PACKAGE_NAME });

    const toneKey = await evaluate((app) => app.phone.playbackHistory.at(-1)?.pattern.toneKey);
    assert.equal(toneKey, 'v1-2000-300-200');
  },
);
