import { useEffect, useReducer } from 'react';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

const CLOCK_INTERVAL_MS = 500;

/** Renders the caller again whenever the phone's mutable state or its clock has changed. */
export function usePhoneUpdates(phone: SimulatedPhone): void {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const removeListener = phone.addChangeListener(renderAgain);
    const interval = setInterval(renderAgain, CLOCK_INTERVAL_MS);
    return () => {
      removeListener();
      clearInterval(interval);
    };
  }, [phone]);
}
