import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { useRuntime } from './useRuntime';

/** Epoch milliseconds, updated at the start of each minute while the app is in the foreground. */
export function useNow(): number {
  const { clock, lifecycle } = useRuntime().ports;
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function scheduleUpdate(): void {
      cancelTimer?.();
      if (!lifecycle.isForeground()) return;
      cancelTimer = clock.startTimer(updateNow, MINUTE_MS - (clock.getTime() % MINUTE_MS));
    }

    function updateNow(): void {
      setNow(clock.getTime());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = lifecycle.addChangeListener(updateNow);
    return () => {
      cancelTimer?.();
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return now;
}
