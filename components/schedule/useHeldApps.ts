import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { HeldApp } from '@/lib/schedule/heldApp';

export function useHeldApps(): readonly HeldApp[] {
  const { heldApps } = useRuntime().services.scheduler;
  return useSyncExternalStore(heldApps.subscribe, heldApps.getSnapshot);
}
