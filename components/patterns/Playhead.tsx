import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { PlayingTest } from '@/store/playback';

/**
 * The playhead shows a deaf user what is sounding now, so it also moves with "Remove animations"
 * on. Reanimated's default would put it at the end of the pattern at once.
 */
const REDUCE_MOTION = ReduceMotion.Never;

interface PlayheadProps {
  test: PlayingTest;
  /** The time that the parent's full width stands for. */
  axisMs: number;
}

export function Playhead({ test, axisMs }: PlayheadProps): ReactNode {
  const { colors } = useTheme();
  const { clock } = useRuntime().ports;
  const positionMs = useSharedValue(0);
  const trackWidth = useSharedValue(0);
  // Animating `left` would run layout on every frame.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: trackWidth.get() * Math.min(1, positionMs.get() / axisMs) }],
  }));

  useEffect(() => {
    const elapsedMs = clock.getMonotonicTime() - test.startsAt;
    const startMs = Math.max(0, elapsedMs);
    const movement = withTiming(test.durationMs, {
      duration: Math.max(0, test.durationMs - startMs),
      easing: Easing.linear,
      reduceMotion: REDUCE_MOTION,
    });
    positionMs.set(startMs);
    positionMs.set(withDelay(Math.max(0, -elapsedMs), movement, REDUCE_MOTION));
  }, [clock, positionMs, test]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
    >
      <Animated.View
        testID="playhead"
        style={[styles.playhead, { backgroundColor: colors.text }, positionStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: -5, bottom: -5, left: -1, width: 2 },
});
