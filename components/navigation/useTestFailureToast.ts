import { useEffect } from 'react';
import { showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';

/** Says why a Test button played nothing. A failure from before the mount is not repeated. */
export function useTestFailureToast(): void {
  const { store } = useRuntime();
  useEffect(() => {
    let shownFailure = store.getState().playback.testFailure;
    return store.subscribe(() => {
      const { testFailure } = store.getState().playback;
      if (testFailure === shownFailure) return;
      shownFailure = testFailure;
      if (testFailure) showToast({ tone: 'warning', message: testFailure.message });
    });
  }, [store]);
}
