import type { Unsubscribe } from '@/ports/unsubscribe';

/** State outside Redux, in the shape that `useSyncExternalStore` reads. */
export interface SnapshotSource<T> {
  subscribe(listener: () => void): Unsubscribe;
  getSnapshot(): T;
}

interface SnapshotPublisher<T> extends SnapshotSource<T> {
  publishChange(): void;
}

/** Calls `buildSnapshot` only when a snapshot is read after a change. */
export function createSnapshotPublisher<T>(buildSnapshot: () => T): SnapshotPublisher<T> {
  const listeners = new Set<() => void>();
  let snapshot: T | undefined;

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getSnapshot: () => (snapshot ??= buildSnapshot()),
    publishChange() {
      snapshot = undefined;
      listeners.forEach((listener) => listener());
    },
  };
}
