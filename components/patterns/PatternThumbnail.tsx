import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { PulseTrack } from './PulseTrack';
import { usePlayingTest } from './usePatternTest';

/** A short pattern takes only part of the width, so that it also looks short. */
const MIN_AXIS_MS = 1500;

interface PatternThumbnailProps {
  pattern: ChannelPattern;
  testId: string;
}

export function PatternThumbnail({ pattern, testId }: PatternThumbnailProps): ReactNode {
  const { background } = useTheme().colors.tones[pattern.channel];
  const test = usePlayingTest(testId);
  const axisMs = Math.max(MIN_AXIS_MS, pattern.durationMs);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <PulseTrack pattern={pattern} axisMs={axisMs} height={16} test={test} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 64,
    height: SIZES.iconTile,
    paddingHorizontal: 6,
    borderRadius: RADIUS.md,
  },
});
