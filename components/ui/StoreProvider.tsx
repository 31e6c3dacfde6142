import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useForegroundSubscription } from '@/hooks/useForegroundSubscription';
import { useRuntime } from '@/hooks/useRuntime';

/** Provides the runtime's store. No screen's selector runs for a dispatch in the background. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useRuntime();
  const subscribe = useForegroundSubscription(store.subscribe);
  const foregroundStore = useMemo(() => ({ ...store, subscribe }), [store, subscribe]);
  return <Provider store={foregroundStore}>{children}</Provider>;
}
