import type { Unsubscribe } from '@/ports/unsubscribe';

export interface Emitter<Value = void> {
  addListener(listener: (value: Value) => void): Unsubscribe;
  hasListeners(): boolean;
  emit(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    hasListeners: () => listeners.size > 0,
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
