import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { BillingState } from '@/services/billing';

export function useBillingState(): BillingState {
  const { billing } = useRuntime().services;
  return useSyncExternalStore(billing.subscribe, billing.getSnapshot);
}
