import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { VIBRATION_LIMITS } from '@/lib/patterns/schema';
import type { Tap } from '@/lib/patterns/tapRecording';

// It uses the responder system because Pressable stretches every press to at least 130 ms.
export function TapPad({ isFull, onTap }: { isFull: boolean; onTap(tap: Tap): void }): ReactNode {
  const { t } = useTranslation();
  const { foreground, background } = useTheme().colors.tones.vibration;
  const [pressedAt, setPressedAt] = useState<number | null>(null);
  const isPressed = pressedAt !== null;
  const contentColor = isPressed ? background : foreground;

  function handleGrant({ nativeEvent }: GestureResponderEvent): boolean {
    setPressedAt(nativeEvent.timestamp);
    // True keeps the sheet's scroll view from taking over a long press.
    return true;
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    if (pressedAt !== null) onTap({ pressedAt, releasedAt: nativeEvent.timestamp });
    setPressedAt(null);
  }

  return (
    <View
      accessible
      role="button"
      aria-disabled={isFull}
      onStartShouldSetResponder={() => !isFull}
      onResponderGrant={handleGrant}
      onResponderRelease={handleRelease}
      onResponderTerminate={handleRelease}
      style={[styles.pad, { backgroundColor: isPressed ? foreground : background }]}
    >
      <Icon name={isFull ? 'checkmark-circle' : 'finger-print'} size={48} color={contentColor} />
      <Text variant="subheading" color={contentColor} selectable={false}>
        {isFull
          ? t('patterns.recorder.full', { max: VIBRATION_LIMITS.segmentCount.max })
          : t('patterns.recorder.pad')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 180,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
  },
});
