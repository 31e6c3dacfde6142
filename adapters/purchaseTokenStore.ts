import * as SecureStore from 'expo-secure-store';
import type { PurchaseTokenStore } from '@/ports/purchaseTokenStore';

const TOKEN_KEY = 'purchaseToken';

export const purchaseTokenStore: PurchaseTokenStore = {
  saveToken: (purchaseToken) => SecureStore.setItemAsync(TOKEN_KEY, purchaseToken),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
