import { useSyncExternalStore } from 'react';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

/** Reads a value after each change of the phone. `readValue` must return a stable identity. */
export function usePhoneValue<Value>(phone: SimulatedPhone, readValue: () => Value): Value {
  return useSyncExternalStore(phone.addChangeListener, readValue);
}
