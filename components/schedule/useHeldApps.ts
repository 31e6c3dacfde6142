import { useSyncExternalStore } from 'react';
import { useForegroundSubscription } from '@/hooks/useForegroundSubscription';
import { useRuntime } from '@/hooks/useRuntime';
import type { HeldApp } from '@/lib/schedule/heldApp';

export function useHeldApps(): readonly HeldApp[] {
  const { heldApps } = useRuntime().services.scheduler;
  return useSyncExternalStore(useForegroundSubscription(heldApps.subscribe), heldApps.getSnapshot);
}
