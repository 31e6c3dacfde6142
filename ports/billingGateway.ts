import type { Unsubscribe } from './unsubscribe';

export type EntitlementResult =
  | { status: 'owned'; purchaseToken: string }
  | { status: 'not_owned'; isPending: boolean }
  | { status: 'cancelled' }
  | { status: 'error' };

/** `price` is formatted by the store, and null when the product could not be read. */
export type ProductResult = EntitlementResult & { price: string | null };

/** No call rejects: a failure is the `error` result. An owned purchase has been acknowledged. */
export interface BillingGateway {
  getProduct(): Promise<ProductResult>;
  purchase(): Promise<EntitlementResult>;
  restore(): Promise<EntitlementResult>;
  /** Reports a purchase that completes outside a `purchase` call, such as a pending payment. */
  addPurchaseListener(listener: (result: EntitlementResult) => void): Unsubscribe;
}
