/** The secure store, which holds the purchase token and nothing else. */
export interface PurchaseTokenStore {
  saveToken(purchaseToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}
