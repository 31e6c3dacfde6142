import { alertDeviceModule } from '@/modules/alert-device';
import type { BillingGateway } from '@/ports/billingGateway';

const ERROR_RESULT = { status: 'error' } as const;

export const billingGateway: BillingGateway = {
  getProduct: () => alertDeviceModule.getProduct().catch(() => ({ ...ERROR_RESULT, price: null })),
  purchase: () => alertDeviceModule.purchase().catch(() => ERROR_RESULT),
  restore: () => alertDeviceModule.restore().catch(() => ERROR_RESULT),

  addPurchaseListener(listener) {
    const subscription = alertDeviceModule.addListener('onPurchaseUpdated', listener);
    return () => subscription.remove();
  },
};
