import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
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

/** For a screen with Test buttons, since no other screen could stop its test. */
export function useStopTestOnLeave(): void {
  const { playback } = useRuntime().services;
  useFocusEffect(useCallback(() => () => playback.stopTest(), [playback]));
}
