import type { Unsubscribe } from './unsubscribe';

export interface AppLifecycle {
  isForeground(): boolean;
  addChangeListener(listener: (isForeground: boolean) => void): Unsubscribe;
}
