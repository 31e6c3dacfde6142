import assert from 'node:assert/strict';
import { testJourney } from './journey';

testJourney(
  'revoked access is reported, fixed from Health, proven by the self-test and logged',
  { route: '/' },
  async ({ page, evaluate, advanceTime }) => {
    await page.getByRole('button', { name: 'Health: All working' }).waitFor();

    await evaluate((app) => app.phone.revokePermission('notificationAccess'));
    await page.getByRole('button', { name: 'Health: Alerts stopped' }).click();
    assert.equal(await evaluate((app) => app.phone.state.notices.has('outage')), true);

    await advanceTime(10 * 60000);
    await page.getByRole('button', { name: 'Turn access back on' }).click();
    await page.getByRole('heading', { name: 'All working' }).waitFor();

    await page.getByRole('button', { name: 'Run self-test' }).click();
    await page.getByText(/The alert started in \d+ ms/).waitFor();

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('tab', { name: 'Activity' }).click();
    await page.getByText(/Alerts were off from 12:00 to 12:10/).waitFor();
  },
);
