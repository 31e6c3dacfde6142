import assert from 'node:assert/strict';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { testJourney } from './journey';

const apps = [SAMPLE_APPS.messages, SAMPLE_APPS.chat, SAMPLE_APPS.mail].map(({ packageName }) => ({
  packageName,
}));

testJourney(
  'a free user meets the app limit, buys premium and keeps it offline',
  { options: { isPremium: false, settings: buildSettings({ apps }) } },
  async ({ page, evaluate, reload }) => {
    await page.getByRole('button', { name: 'Add app' }).last().click();
    await page.getByText('The free version covers 3 apps').waitFor();

    await page.getByRole('button', { name: 'Buy premium' }).click();
    await page.getByRole('heading', { name: 'Premium is yours' }).waitFor();
    await page.getByRole('button', { name: 'Add an app' }).click();
    await page.getByRole('searchbox').waitFor();

    await evaluate((app) => app.phone.updateConfig({ isStoreReachable: false }));
    await reload();
    assert.equal(await evaluate((app) => app.getState().entitlement.premium), true);
  },
);
