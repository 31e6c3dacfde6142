import { screen } from '@testing-library/react-native';
import { BILLING_TIMEOUT_MS } from '@/services/billing';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';

const SLOW_CALL_MS = BILLING_TIMEOUT_MS + 10_000;

async function renderPremium(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: '/premium', isPremium: false, ...options });
  await screen.findByRole('heading', { name: 'Premium' });
  await app.flushEvents();
  return app;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('the offer', () => {
  test("shows the store's price", async () => {
    await renderPremium({ config: { price: '5,49 €' } });

    expect(screen.getByText('5,49 €')).toBeOnTheScreen();
  });

  test('says that the price is loading', async () => {
    await renderPremium({ config: { callDelaysMs: { 'billing.getProduct': 5000 } } });

    expect(screen.getByText('Getting the price…')).toBeOnTheScreen();
  });

  test('shows the price after a retry', async () => {
    const app = await renderPremium({ config: { isStoreReachable: false, price: '£4.99' } });
    app.phone.updateConfig({ isStoreReachable: true });

    await pressControl(app, 'Try again');

    expect(screen.getByText('£4.99')).toBeOnTheScreen();
  });

  test.each([
    ['appRule', 'The free version covers 3 apps'],
    ['context', 'Contexts come with premium'],
    ['audiogram', 'Audiogram entry comes with premium'],
    ['calendarTrigger', 'Calendar switching comes with premium'],
    ['unknown', 'Beckon Premium'],
  ])('for the feature "%s" says "%s"', async (feature, expectedText) => {
    await renderPremium({ route: `/premium?feature=${feature}` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('shows that premium is owned', async () => {
    const app = await renderPremium();

    await pressControl(app, 'Buy premium');

    expect(screen.getByRole('heading', { name: 'Premium is yours' })).toBeOnTheScreen();
  });

  test('leads on to the app picker after the app limit was met', async () => {
    const app = await renderPremium({ route: '/premium?feature=appRule' });
    await pressControl(app, 'Buy premium');

    await pressControl(app, 'Add an app');

    expect(app.getPathname()).toBe('/apps/add');
  });

  test('marks Buy as busy and disables Restore while the store works', async () => {
    const app = await renderPremium({ config: { callDelaysMs: { 'billing.purchase': 5000 } } });

    await pressControl(app, 'Buy premium');

    expect(getButton('Buy premium')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
  });

  test('offers a retry after the timeout', async () => {
    const app = await renderPremium({
      config: { callDelaysMs: { 'billing.purchase': SLOW_CALL_MS } },
    });
    await pressControl(app, 'Buy premium');

    await app.advanceTime(BILLING_TIMEOUT_MS);

    expect(screen.getByText('The purchase didn’t finish')).toBeOnTheScreen();
    expect(getButton('Try again')).toBeEnabled();
  });

  test('drops the error when the store confirms the purchase afterwards', async () => {
    const app = await renderPremium({ config: { purchaseOutcome: 'error' } });
    await pressControl(app, 'Buy premium');

    await app.act(() => app.phone.completePendingPurchase());

    expect(screen.queryByText('The purchase didn’t finish')).toBeNull();
  });

  test('says that a cancelled purchase cost nothing', async () => {
    const app = await renderPremium({ config: { purchaseOutcome: 'cancelled' } });

    await pressControl(app, 'Buy premium');

    expect(screen.getByText('You haven’t been charged.')).toBeOnTheScreen();
  });

  test('is disabled, with the reason, while a payment is pending', async () => {
    await renderPremium({ config: { purchaseState: 'pending' } });

    expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();
    expect(getButton('Buy premium')).toBeDisabled();
  });
});

describe('restoring', () => {
  test('confirms a purchase that it finds', async () => {
    const app = await renderPremium();
    app.phone.updateConfig({ purchaseState: 'owned' });

    await pressControl(app, 'Restore');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  test('says when the account has no purchase', async () => {
    const app = await renderPremium();

    await pressControl(app, 'Restore');

    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  });

  test('still shows premium as owned when the store is unreachable', async () => {
    const app = await renderPremium({ isPremium: true, config: { isStoreReachable: false } });

    await pressControl(app, 'Restore');

    expect(screen.getByText('Couldn’t reach Google Play')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Premium is yours' })).toBeOnTheScreen();
  });
});
