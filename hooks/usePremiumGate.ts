import { router } from 'expo-router';
import { useCallback } from 'react';
import { selectAllowance, type PremiumFeature } from '@/store/allowance';
import { useAppSelector } from './useStore';

interface PremiumGate {
  isLocked: boolean;
  openPremium(): void;
  /** Runs `action` if the user may add the feature, and otherwise opens the premium screen. */
  runIfAllowed(action: () => void): void;
}

export function usePremiumGate(feature: PremiumFeature): PremiumGate {
  const isLocked = useAppSelector((state) => !selectAllowance(state).canAdd[feature]);
  const openPremium = useCallback(() => router.navigate(`/premium?feature=${feature}`), [feature]);
  const runIfAllowed = useCallback(
    (action: () => void) => {
      if (isLocked) openPremium();
      else action();
    },
    [isLocked, openPremium],
  );
  return { isLocked, openPremium, runIfAllowed };
}
