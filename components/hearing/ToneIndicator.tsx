import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, type IconName } from '@/components/ui';
import { MOTION_MS, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { CheckPhase } from './useListeningCheck';

const SIZES = { outerRing: 184, innerRing: 148, disc: 112 };

const PHASE_ICONS: Record<CheckPhase, IconName> = {
  waiting: 'ear',
  playing: 'volume-high',
  answering: 'ear',
  paused: 'pause',
  failed: 'alert',
  muted: 'volume-mute',
};

function Ring({
  size,
  opacity,
  isVisible,
}: {
  size: number;
  opacity: number;
  isVisible: boolean;
}): ReactNode {
  const { foreground } = useTheme().colors.tones.sound;
  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: MOTION_MS.normal };
    return {
      opacity: withTiming(isVisible ? opacity : 0, timing),
      transform: [{ scale: withTiming(isVisible ? 1 : SIZES.disc / size, timing) }],
    };
  });
  const shape = { width: size, height: size, backgroundColor: foreground };
  return <Animated.View style={[styles.circle, shape, animatedStyle]} />;
}

/** Lit for a whole presentation. Pulsing with the beeps would suggest a sound that is not heard. */
export function ToneIndicator({ phase }: { phase: CheckPhase }): ReactNode {
  const { tones } = useTheme().colors;
  const { foreground, background } =
    phase === 'failed' || phase === 'muted' ? tones.warning : tones.sound;
  const isPlaying = phase === 'playing';
  return (
    <View aria-hidden style={styles.indicator}>
      <Ring size={SIZES.outerRing} opacity={0.1} isVisible={isPlaying} />
      <Ring size={SIZES.innerRing} opacity={0.2} isVisible={isPlaying} />
      <View
        style={[
          styles.circle,
          styles.disc,
          { backgroundColor: isPlaying ? foreground : background },
        ]}
      >
        <Icon name={PHASE_ICONS[phase]} size={52} color={isPlaying ? background : foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: SIZES.outerRing,
    height: SIZES.outerRing,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', borderRadius: RADIUS.full },
  disc: { width: SIZES.disc, height: SIZES.disc, alignItems: 'center', justifyContent: 'center' },
});
