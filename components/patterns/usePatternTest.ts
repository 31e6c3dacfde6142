import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/lib/patterns/channelPattern';
import type { PlayingTest } from '@/store/playback';

/** The id for testing one channel of the signature that `testId` tests. */
export function getChannelTestId(testId: string, channel: Channel): string {
  return `${testId}/${channel}`;
}

export function usePlayingTest(testId: string): PlayingTest | null {
  return useAppSelector(({ playback: { test } }) => (test?.testId === testId ? test : null));
}

/** For a screen with Test buttons: says why a test did not play, and stops it on leaving. */
export function useTestSupervision(): void {
  const { store, services } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      let shownFailure = store.getState().playback.testFailure;
      const unsubscribe = store.subscribe(() => {
        const { testFailure } = store.getState().playback;
        if (testFailure === null || testFailure === shownFailure) return;
        shownFailure = testFailure;
        showToast({ message: testFailure.message, tone: 'danger' });
      });
      return () => {
        unsubscribe();
        services.playback.stopTest();
      };
    }, [store, services]),
  );
}
