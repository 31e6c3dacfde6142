import assert from 'node:assert/strict';
import { buildSettings } from '@/dev/buildSettings';
import { testJourney } from './journey';

const PACKAGE_NAME = 'org.example.chat';
const settings = buildSettings({ apps: [{ id: 'chat', packageName: PACKAGE_NAME }] });

testJourney(
  'a tapped rhythm becomes the vibration of an app',
  { route: '/apps/chat', options: { settings } },
  async ({ page, evaluate, postNotification, reload }) => {
    await page.getByRole('button', { name: 'Vibration Double buzz' }).click();
    await page.getByRole('button', { name: 'New pattern' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Mum');
    await page.getByRole('button', { name: 'Tap it out' }).click();
    for (const delay of [100, 100, 400]) {
      await page.getByRole('button', { name: 'Tap here' }).click({ delay });
    }
    await page.getByRole('button', { name: 'Use this rhythm' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('radio', { name: 'Mum', checked: true }).waitFor();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByText('vibrate “Mum”').waitFor();

    await reload();
    await postNotification({ packageName: PACKAGE_NAME });

    const segmentCount = await evaluate(
      (app) => app.phone.playbackHistory.at(-1)?.pattern.segments.length,
    );
    assert.equal(segmentCount, 3);
  },
);
