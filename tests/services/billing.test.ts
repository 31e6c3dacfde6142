import { FAKE_PURCHASE_TOKEN } from '@/dev/billing.fake';
import { buildSettings } from '@/dev/buildSettings';
import { startSimulatedApp, type SimulatedAppOptions } from '@/dev/simulatedApp';
import type { BillingGateway, EntitlementResult } from '@/ports/billingGateway';
import { BILLING_TIMEOUT_MS } from '@/services/billing';

const SLOW_CALL_MS = BILLING_TIMEOUT_MS + 10_000;

async function startApp(options: SimulatedAppOptions = {}, billing?: BillingGateway) {
  const app = await startSimulatedApp(
    { isPremium: false, isForeground: true, ...options },
    billing && { billing },
  );
  return {
    ...app,
    billing: app.runtime.services.billing,
    isPremium: () => app.getState().entitlement.premium,
  };
}

async function buyPremium(config: SimulatedAppOptions['config'] = {}) {
  const app = await startApp({ config });
  app.billing.buyPremium();
  await app.flushEvents();
  return app;
}

describe('the price', () => {
  test("is the store's own text", async () => {
    const app = await startApp({ config: { price: '5,49 €' } });

    app.billing.loadPrice();
    await app.flushEvents();

    expect(app.billing.getSnapshot().price).toEqual({ status: 'ready', text: '5,49 €' });
  });

  test('fails when the store does not answer within the timeout', async () => {
    const app = await startApp({
      config: { callDelaysMs: { 'billing.getProduct': SLOW_CALL_MS } },
    });

    app.billing.loadPrice();
    await app.advanceTime(BILLING_TIMEOUT_MS);

    expect(app.billing.getSnapshot().price).toEqual({ status: 'failed' });
  });
});

describe('a purchase', () => {
  test('unlocks premium and records the time of verification', async () => {
    const app = await buyPremium();

    expect(app.getState().entitlement).toEqual({ premium: true, verifiedAt: app.phone.state.time });
  });

  test('writes its token to the secure store', async () => {
    const app = await buyPremium();

    expect(app.phone.state.purchaseToken).toBe(FAKE_PURCHASE_TOKEN);
  });

  test('leaves its token out of the state and of ordinary storage', async () => {
    const app = await buyPremium();

    const storedText = JSON.stringify([
      app.getState(),
      app.billing.getSnapshot(),
      [...app.phone.state.storage],
    ]);
    expect(storedText).not.toContain(FAKE_PURCHASE_TOKEN);
  });

  test('unlocks premium although the secure store fails', async () => {
    const app = await buyPremium({ failingCalls: ['purchaseTokens.saveToken'] });

    expect(app.isPremium()).toBe(true);
  });

  test.each(['cancelled', 'error'] as const)('that ends as %s unlocks nothing', async (status) => {
    const app = await buyPremium({ purchaseOutcome: status });

    expect([app.isPremium(), app.billing.getSnapshot().lastOutcome]).toEqual([
      false,
      { operation: 'purchase', status },
    ]);
  });

  test('succeeds on a retry after an error', async () => {
    const app = await buyPremium({ purchaseOutcome: 'error' });
    app.phone.updateConfig({ purchaseOutcome: 'owned' });

    app.billing.buyPremium();
    await app.flushEvents();

    expect(app.isPremium()).toBe(true);
  });

  test('unlocks nothing while its payment is pending', async () => {
    const app = await buyPremium({ purchaseOutcome: 'pending' });

    expect([app.isPremium(), app.billing.getSnapshot().isPaymentPending]).toEqual([false, true]);
  });

  test('unlocks premium when its pending payment completes', async () => {
    const app = await buyPremium({ purchaseOutcome: 'pending' });

    app.phone.completePendingPurchase();

    expect([app.isPremium(), app.billing.getSnapshot().isPaymentPending]).toEqual([true, false]);
  });
});

describe('a slow purchase', () => {
  const callDelaysMs = { 'billing.purchase': SLOW_CALL_MS };

  test('is active until the timeout', async () => {
    const app = await buyPremium({ callDelaysMs });

    await app.advanceTime(BILLING_TIMEOUT_MS - 1);

    expect(app.billing.getSnapshot().activeOperation).toBe('purchase');
  });

  test('is not started again by a second press', async () => {
    const app = await buyPremium({ callDelaysMs });

    app.billing.buyPremium();

    expect(app.phone.getCallCount('billing.purchase')).toBe(1);
  });

  test('ends in an error after 30 seconds', async () => {
    const app = await buyPremium({ callDelaysMs });

    await app.advanceTime(30_000);

    expect(app.billing.getSnapshot()).toMatchObject({
      activeOperation: null,
      lastOutcome: { status: 'error' },
    });
  });

  test('unlocks premium when it completes after the timeout', async () => {
    const app = await buyPremium({ callDelaysMs });

    await app.advanceTime(SLOW_CALL_MS);

    expect(app.isPremium()).toBe(true);
  });

  test('does not end the retry when its late result arrives', async () => {
    const app = await buyPremium({ callDelaysMs, purchaseOutcome: 'cancelled' });
    await app.advanceTime(BILLING_TIMEOUT_MS);
    app.billing.buyPremium();

    await app.advanceTime(SLOW_CALL_MS - BILLING_TIMEOUT_MS);

    expect(app.billing.getSnapshot().activeOperation).toBe('purchase');
  });
});

describe('verification', () => {
  test('does not run on a headless start or for an alert', async () => {
    const settings = buildSettings({ apps: [{ packageName: 'com.example.chat' }] });
    const app = await startApp({ settings, isPremium: true, isForeground: false });

    await app.restartProcess();
    await app.postNotification({ packageName: 'com.example.chat' });

    expect(app.phone.getCallCount('billing.restore')).toBe(0);
  });

  test('keeps premium after a restart while the store is unreachable', async () => {
    const app = await buyPremium();
    app.phone.updateConfig({ isStoreReachable: false });

    await app.restartProcess();

    expect(app.isPremium()).toBe(true);
  });

  test('ends premium and deletes the token on resume after a refund', async () => {
    const app = await buyPremium();
    app.phone.updateConfig({ purchaseState: 'none' });

    app.phone.resumeApp();
    await app.flushEvents();

    expect([app.isPremium(), app.phone.state.purchaseToken]).toEqual([false, null]);
  });

  test('deletes no setting when premium ends', async () => {
    const apps = ['a', 'b', 'c', 'd'].map((name) => ({ packageName: `com.example.${name}` }));
    const settings = buildSettings({ apps, contexts: [{ name: 'Work' }] });
    const app = await startApp({ settings, isPremium: true });
    app.phone.updateConfig({ purchaseState: 'none' });

    app.phone.resumeApp();
    await app.flushEvents();

    expect(app.getState().settings).toEqual(settings);
  });

  test('does not undo a purchase that completed while it was running', async () => {
    let resolveQuery!: (result: EntitlementResult) => void;
    const app = await startApp(
      {},
      {
        restore: () => new Promise((resolve) => (resolveQuery = resolve)),
        purchase: async () => ({ status: 'owned', purchaseToken: FAKE_PURCHASE_TOKEN }),
        getProduct: jest.fn(),
        addPurchaseListener: jest.fn(),
      },
    );
    app.billing.buyPremium();
    await app.flushEvents();

    resolveQuery({ status: 'not_owned', isPending: false });
    await app.flushEvents();

    expect(app.isPremium()).toBe(true);
  });
});

describe('restoring', () => {
  test('keeps premium when the store fails', async () => {
    const app = await startApp({ isPremium: true, config: { isStoreReachable: false } });

    app.billing.restorePurchase();
    await app.flushEvents();

    expect(app.isPremium()).toBe(true);
  });

  test('brings premium back after all data was deleted', async () => {
    const app = await buyPremium();
    await app.runtime.services.deleteAllData();
    const wasPremium = app.isPremium();

    app.billing.restorePurchase();
    await app.flushEvents();

    expect([wasPremium, app.isPremium()]).toEqual([false, true]);
  });
});
