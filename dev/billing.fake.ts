import type { BillingGateway, EntitlementResult } from '@/ports/billingGateway';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import type { PhoneConfig } from './phone/phoneConfig';
import type { PhoneSystem } from './phone/phoneSystem';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

const OWNED: EntitlementResult = { status: 'owned', purchaseToken: FAKE_PURCHASE_TOKEN };

function getEntitlement({ isStoreReachable, purchaseState }: PhoneConfig): EntitlementResult {
  if (!isStoreReachable) return { status: 'error' };
  if (purchaseState === 'owned') return OWNED;
  return { status: 'not_owned', isPending: purchaseState === 'pending' };
}

function completePurchase(config: PhoneConfig): EntitlementResult {
  const { isStoreReachable, purchaseState, purchaseOutcome } = config;
  if (!isStoreReachable || purchaseState === 'owned') return getEntitlement(config);
  if (purchaseOutcome === 'cancelled' || purchaseOutcome === 'error') {
    return { status: purchaseOutcome };
  }
  config.purchaseState = purchaseOutcome;
  return getEntitlement(config);
}

/** The store confirms a payment outside any `purchase` call. */
export function completePendingPurchase({ state, processes, changed }: PhoneSystem): void {
  state.config.purchaseState = 'owned';
  processes.getProcess()?.purchaseCompleted.emit(OWNED);
  changed.emit();
}

export function createFakeBilling(system: PhoneSystem, process: AppProcess): BillingGateway {
  const { config } = system.state;
  return {
    ...bindAsyncCalls(system, process, 'billing', {
      getProduct: async () => ({
        ...getEntitlement(config),
        price: config.isStoreReachable ? config.price : null,
      }),
      purchase: async () => completePurchase(config),
      restore: async () => getEntitlement(config),
    }),
    addPurchaseListener: process.purchaseCompleted.addListener,
  };
}
