import type { PhoneConfig } from '@/dev/phone/phoneConfig';
import type { Scene } from '@/dev/screenshots/scene';
import { PREMIUM_FEATURES } from '@/store/allowance';

function createFreeScene(
  name: string,
  config: Partial<PhoneConfig> = {},
  buttonName?: string,
): Scene {
  return {
    name,
    route: '/premium',
    options: { isPremium: false, config },
    steps: async ({ page }) => {
      if (buttonName) await page.getByRole('button', { name: buttonName }).click();
    },
  };
}

export const scenes: Scene[] = [
  createFreeScene('offer'),
  ...PREMIUM_FEATURES.map((feature) => ({
    ...createFreeScene(`prompt-${feature}`),
    route: `/premium?feature=${feature}`,
  })),
  createFreeScene('price-loading', { callDelaysMs: { 'billing.getProduct': 20_000 } }),
  createFreeScene('price-failed', { isStoreReachable: false }),
  createFreeScene('buying', { callDelaysMs: { 'billing.purchase': 20_000 } }, 'Buy premium'),
  createFreeScene('cancelled', { purchaseOutcome: 'cancelled' }, 'Buy premium'),
  createFreeScene('failed', { purchaseOutcome: 'error' }, 'Buy premium'),
  createFreeScene('pending', { purchaseOutcome: 'pending' }, 'Buy premium'),
  createFreeScene('owned', {}, 'Buy premium'),
  createFreeScene('restored', { purchaseState: 'owned' }, 'Restore'),
  createFreeScene('nothing-to-restore', {}, 'Restore'),
  createFreeScene('restore-failed', { isStoreReachable: false }, 'Restore'),
];
