import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DISABLED_OPACITY, MOTION_MS, RADIUS, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 46;
const TRACK_HEIGHT = 28;
const THUMB_SIZE = 22;
const THUMB_MARGIN = (TRACK_HEIGHT - THUMB_SIZE) / 2;

/** The drawing alone, for a control that has the switch role itself. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => {
    const timing = { duration: MOTION_MS.fast };
    return {
      transform: [
        { translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, timing) },
        { scale: withTiming(isOn ? 1 : 0.72, timing) },
      ],
    };
  });
  const thumbColor = isOn ? colors.onPrimary : colors.textSecondary;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.border }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function Switch({ isOn, onChange, accessibilityLabel, isDisabled }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: THUMB_MARGIN,
    borderRadius: RADIUS.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});
