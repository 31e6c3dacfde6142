import { useCallback, useSyncExternalStore } from 'react';
import type { Ports } from '@/ports';
import { useRuntime } from './useRuntime';

/** Reads a phone setting, and reads it again when the user returns from the system's settings. */
export function useSystemSetting<Value extends string | number | boolean>(
  readSetting: (ports: Ports) => Value,
): Value {
  const { ports } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => ports.lifecycle.addChangeListener(listener),
    [ports],
  );
  return useSyncExternalStore(subscribe, () => readSetting(ports));
}
