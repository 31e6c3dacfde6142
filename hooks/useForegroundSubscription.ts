import { useCallback } from 'react';
import type { Unsubscribe } from '@/ports/unsubscribe';
import { useRuntime } from './useRuntime';

type Subscribe = (listener: () => void) => Unsubscribe;

/**
 * Wraps `subscribe` so that a change in the background reaches its listener on the next resume.
 * Screens stay mounted in the background, where rendering them would delay alerts and use battery.
 */
export function useForegroundSubscription(subscribe: Subscribe): Subscribe {
  const { lifecycle } = useRuntime().ports;
  return useCallback(
    (listener) => {
      function notifyListener(): void {
        if (lifecycle.isForeground()) listener();
      }

      const unsubscribeFromSource = subscribe(notifyListener);
      const unsubscribeFromLifecycle = lifecycle.addChangeListener(notifyListener);
      return () => {
        unsubscribeFromSource();
        unsubscribeFromLifecycle();
      };
    },
    [lifecycle, subscribe],
  );
}
