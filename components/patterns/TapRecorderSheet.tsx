import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Button, ButtonRow, Icon, Panel, Sheet, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { buildVibrationPattern } from '@/lib/patterns/channelBuilders';
import { VIBRATION_LIMITS, type Segment } from '@/lib/patterns/schema';
import { convertTapsToSegments, type Tap } from '@/lib/patterns/tapRecording';
import { describePattern } from './describePattern';
import { PatternTimeline } from './PatternTimeline';

// It uses the responder system because Pressable stretches every press to at least 130 ms.
function TapPad({ isFull, onTap }: { isFull: boolean; onTap(tap: Tap): void }): ReactNode {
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

interface TapRecorderSheetProps {
  onRecord(segments: Segment[]): void;
  onClose(): void;
}

export function TapRecorderSheet({ onRecord, onClose }: TapRecorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const [taps, setTaps] = useState<Tap[]>([]);
  const segments = convertTapsToSegments(taps);
  const pattern = buildVibrationPattern({ segments, intensity: 1 });
  const isEmpty = taps.length === 0;

  return (
    <Sheet
      title={t('patterns.recorder.title')}
      subtitle={t('patterns.recorder.subtitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('patterns.recorder.restart')}
            isDisabled={isEmpty}
            onPress={() => setTaps([])}
          />
          <Button
            label={t('patterns.recorder.use')}
            isDisabled={isEmpty}
            onPress={() => onRecord(segments)}
          />
        </ButtonRow>
      }
    >
      <Panel>
        <PatternTimeline patterns={[pattern]} testId="tapRecorder" />
        <Text variant="secondary">
          {isEmpty ? t('patterns.recorder.empty') : describePattern(t, pattern)}
        </Text>
      </Panel>
      <TapPad
        isFull={taps.length >= VIBRATION_LIMITS.segmentCount.max}
        onTap={(tap) => setTaps((previous) => [...previous, tap])}
      />
    </Sheet>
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
