import type { EntitlementResult } from '@/ports/billingGateway';
import { entitlementVerified } from '@/store/entitlement';
import type { Service, ServiceDependencies } from './service';
import { createSnapshotPublisher, type SnapshotSource } from './storage/snapshotSource';

export const BILLING_TIMEOUT_MS = 30_000;

export type BillingOperation = 'purchase' | 'restore';

export interface BillingState {
  price: { status: 'loading' | 'failed' } | { status: 'ready'; text: string };
  /** The operation that the user is waiting for. */
  activeOperation: BillingOperation | null;
  lastOutcome: { operation: BillingOperation; status: EntitlementResult['status'] } | null;
  /** The store is waiting for a payment, such as cash at a shop. */
  isPaymentPending: boolean;
}

export interface Billing extends Service, SnapshotSource<BillingState> {
  loadPrice(): void;
  buyPremium(): void;
  restorePurchase(): void;
  clearOutcome(): void;
}

const INITIAL_STATE: BillingState = {
  price: { status: 'loading' },
  activeOperation: null,
  lastOutcome: null,
  isPaymentPending: false,
};

// Store calls and their timeouts bypass the task tracker: they run only with a screen open, and a
// payment sheet that stays open for minutes must not keep a headless task and its wake lock alive.
export function createBilling({ ports, store, tasks }: ServiceDependencies): Billing {
  const { billing: gateway, clock, lifecycle, purchaseTokens } = ports;
  const { subscribe, getSnapshot, publishChange } = createSnapshotPublisher(
    (): BillingState => state,
  );
  let state = INITIAL_STATE;
  let grantCount = 0;
  let latestOperationId = 0;

  function updateState(changes: Partial<BillingState>): void {
    state = { ...state, ...changes };
    publishChange();
  }

  function applyResult(result: EntitlementResult): void {
    if (result.status === 'owned') {
      grantCount += 1;
      store.dispatch(entitlementVerified({ premium: true, verifiedAt: clock.getTime() }));
      tasks.trackPromise(purchaseTokens.saveToken(result.purchaseToken));
      updateState({ isPaymentPending: false });
    } else if (result.status === 'not_owned') {
      if (store.getState().entitlement.premium) {
        store.dispatch(entitlementVerified({ premium: false, verifiedAt: clock.getTime() }));
        tasks.trackPromise(purchaseTokens.deleteToken());
      }
      updateState({ isPaymentPending: result.isPending });
    }
  }

  async function requestEntitlement<Result extends EntitlementResult>(
    request: () => Promise<Result>,
  ): Promise<Result> {
    const initialGrantCount = grantCount;
    const result = await request();
    // A query that started before a purchase completed can answer `not_owned` after it.
    const isStale = result.status === 'not_owned' && grantCount !== initialGrantCount;
    if (!isStale) applyResult(result);
    return result;
  }

  async function runOperation(operation: BillingOperation): Promise<void> {
    if (state.activeOperation !== null) return;
    const operationId = ++latestOperationId;

    function finishOperation(status: EntitlementResult['status']): void {
      if (operationId !== latestOperationId) return;
      updateState({ activeOperation: null, lastOutcome: { operation, status } });
    }

    updateState({ activeOperation: operation, lastOutcome: null });
    const cancelTimeout = clock.startTimer(() => finishOperation('error'), BILLING_TIMEOUT_MS);
    const result = await requestEntitlement(() => gateway[operation]());
    cancelTimeout();
    finishOperation(result.status);
  }

  function handlePriceFailure(): void {
    if (state.price.status === 'loading') updateState({ price: { status: 'failed' } });
  }

  async function loadPrice(): Promise<void> {
    if (state.price.status === 'failed') updateState({ price: { status: 'loading' } });
    const cancelTimeout = clock.startTimer(handlePriceFailure, BILLING_TIMEOUT_MS);
    const { price } = await requestEntitlement(() => gateway.getProduct());
    cancelTimeout();
    if (price === null) handlePriceFailure();
    else updateState({ price: { status: 'ready', text: price } });
  }

  function verifyEntitlement(isForeground: boolean): void {
    if (!isForeground || state.activeOperation !== null) return;
    void requestEntitlement(() => gateway.restore());
  }

  return {
    subscribe,
    getSnapshot,
    loadPrice: () => void loadPrice(),
    buyPremium: () => void runOperation('purchase'),
    restorePurchase: () => void runOperation('restore'),
    clearOutcome: () => updateState({ lastOutcome: null }),

    start() {
      gateway.addPurchaseListener(applyResult);
      lifecycle.addChangeListener(verifyEntitlement);
      verifyEntitlement(lifecycle.isForeground());
    },

    reset() {
      latestOperationId += 1;
      updateState({ ...INITIAL_STATE, price: state.price });
    },
  };
}
