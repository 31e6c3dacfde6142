import assert from 'node:assert/strict';
import type { Frame, Page } from 'playwright-core';
import type { Preview } from '@/dev/browser/openPreview';
import { FRESH_INSTALL } from '@/dev/simulatedApp';
import { testJourney } from './journey';

const PATTERN_AND_COOLDOWN_MS = 10000;

async function addApp(screen: Frame, label: string) {
  await screen.getByRole('button', { name: 'Add app' }).last().click();
  await screen.getByRole('button', { name: label, exact: true }).click();
  await screen.getByRole('switch', { name: 'Flash', exact: true }).waitFor();
}

async function toggleChannels(screen: Frame, names: string[]) {
  for (const name of names) await screen.getByRole('switch', { name, exact: true }).click();
}

async function listPlayedChannels({ evaluate }: Preview, startIndex: number) {
  const history = await evaluate((app) => app.phone.playbackHistory);
  return history.slice(startIndex).map(({ channel, outcome }) => `${channel} ${outcome}`);
}

async function clickPostMessage(page: Page, appLabel: string) {
  await page.getByRole('combobox', { name: 'App', exact: true }).selectOption({ label: appLabel });
  await page.getByRole('button', { name: 'Post message' }).click();
}

/** Posts from the panel, lets the alert finish and returns what it played. */
async function postMessage(preview: Preview, appLabel: string) {
  const startIndex = await preview.evaluate((app) => app.phone.playbackHistory.length);
  await clickPostMessage(preview.page, appLabel);
  await preview.advanceTime(PATTERN_AND_COOLDOWN_MS);
  return listPlayedChannels(preview, startIndex);
}

testJourney(
  'a new user gives two apps their own alerts, which survive a reload',
  // With the clock stopped, a pattern is still playing when the test looks at the panel.
  { options: FRESH_INSTALL, hasPanel: true, isClockRunning: false },
  async (preview) => {
    const { page } = preview;
    const screen = preview.getScreen();
    assert.equal(await screen.getByRole('button', { name: 'Continue' }).isDisabled(), true);
    await screen.getByRole('button', { name: 'Grant Notification access' }).click();
    await screen.getByRole('button', { name: 'Grant Post notifications' }).click();
    await screen.getByRole('button', { name: 'Continue' }).click();

    await addApp(screen, 'Messages');
    await clickPostMessage(page, 'Messages');
    await page.getByRole('status', { name: 'Motor' }).getByText('Vibrating').waitFor();
    await preview.advanceTime(PATTERN_AND_COOLDOWN_MS);
    assert.deepEqual(await listPlayedChannels(preview, 0), ['vibration completed']);

    const allChannels = ['flash completed', 'vibration completed', 'sound completed'];
    await toggleChannels(screen, ['Flash', 'Sound']);
    assert.deepEqual(await postMessage(preview, 'Messages'), allChannels);

    await screen.getByRole('button', { name: 'Back' }).click();
    await addApp(screen, 'Doorbell');
    await toggleChannels(screen, ['Flash', 'Vibration']);
    assert.deepEqual(await postMessage(preview, 'Doorbell'), ['flash completed']);

    await preview.reload();
    assert.deepEqual(await postMessage(preview, 'Messages'), allChannels);
    assert.deepEqual(await postMessage(preview, 'Doorbell'), ['flash completed']);
  },
);
