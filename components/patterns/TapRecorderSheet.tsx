import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Panel, Sheet, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRuntime } from '@/hooks/useRuntime';
import { buildVibrationPattern } from '@/lib/patterns/channelBuilders';
import { VIBRATION_LIMITS, type Segment } from '@/lib/patterns/schema';
import { convertTapsToSegments, type Tap } from '@/lib/patterns/tapRecording';
import { describePattern } from './describePattern';
import { PatternTimeline } from './PatternTimeline';
import { TapPad } from './TapPad';
import { TestButton } from './TestButton';

const TEST_ID = 'tapRecorder';

interface TapRecorderSheetProps {
  onRecord(segments: Segment[]): void;
  onClose(): void;
}

export function TapRecorderSheet({ onRecord, onClose }: TapRecorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime().services;
  const requestConfirmation = useConfirmation();
  const [taps, setTaps] = useState<Tap[]>([]);
  const segments = convertTapsToSegments(taps);
  const pattern = buildVibrationPattern({ segments, intensity: 1 });
  const isEmpty = taps.length === 0;
  useEffect(() => () => playback.stopTest(), [playback, taps]);

  async function closeSheet(): Promise<void> {
    const canClose =
      isEmpty ||
      (await requestConfirmation({
        title: t('patterns.recorder.discardTitle'),
        message: t('patterns.recorder.discardMessage'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={t('patterns.recorder.title')}
      subtitle={t('patterns.recorder.subtitle')}
      onClose={closeSheet}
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
        <PatternTimeline patterns={[pattern]} testId={TEST_ID} />
        <View style={styles.summary}>
          <Text variant="secondary" style={styles.summaryText}>
            {isEmpty ? t('patterns.recorder.empty') : describePattern(t, pattern)}
          </Text>
          <TestButton
            appearance="pill"
            testId={TEST_ID}
            name={t('patterns.recorder.name')}
            pattern={pattern}
            isDisabled={isEmpty}
          />
        </View>
      </Panel>
      <TapPad
        isFull={taps.length >= VIBRATION_LIMITS.segmentCount.max}
        onTap={(tap) => setTaps((previous) => [...previous, tap])}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1 },
});
