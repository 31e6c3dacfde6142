import { useEffect, useSyncExternalStore } from 'react';
import { useForegroundSubscription } from '@/hooks/useForegroundSubscription';
import { useRuntime } from '@/hooks/useRuntime';
import type { LogSnapshot } from '@/services/storage/activityLog';

/** The log stays out of start-up: its entries are read when a screen first needs them. */
export function useActivityLog(): LogSnapshot & { reloadEntries(): void } {
  const { log } = useRuntime().services;
  const snapshot = useSyncExternalStore(useForegroundSubscription(log.subscribe), log.getSnapshot);

  useEffect(() => {
    void log.loadEntries();
  }, [log]);

  return { ...snapshot, reloadEntries: () => void log.loadEntries() };
}
