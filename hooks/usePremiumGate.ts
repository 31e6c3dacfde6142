import { router } from 'expo-router';
import { useCallback } from 'react';
import { selectAllowance, type PremiumFeature } from '@/store/allowance';
import { useAppSelector } from './useStore';

interface PremiumGate {
  isLocked: boolean;
  /** Runs `action` if the user may add the feature, and otherwise opens the premium screen. */
  runIfAllowed(action: () => void): void;
}

export function usePremiumGate(feature: PremiumFeature): PremiumGate {
  const isLocked = useAppSelector((state) => !selectAllowance(state).canAdd[feature]);
  const runIfAllowed = useCallback(
    (action: () => void) => {
      if (isLocked) router.navigate(`/premium?feature=${feature}`);
      else action();
    },
    [feature, isLocked],
  );
  return { isLocked, runIfAllowed };
}
