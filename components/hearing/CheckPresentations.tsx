import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, PillButton, Screen, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { Calibration } from '@/lib/hearing/calibration';
import { TEST_FREQUENCIES_HZ } from '@/lib/hearing/schema';
import { ToneIndicator } from './ToneIndicator';
import { useListeningCheck } from './useListeningCheck';

function CheckProgress({ finishedCount }: { finishedCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = TEST_FREQUENCIES_HZ.length;
  const label = t('hearing.check.progress', { number: finishedCount + 1, total });
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={finishedCount}
      style={styles.progress}
    >
      <View style={styles.steps}>
        {TEST_FREQUENCIES_HZ.map((hz, index) => (
          <View
            key={hz}
            style={[
              styles.step,
              {
                backgroundColor:
                  index <= finishedCount ? colors.tones.sound.foreground : colors.inset,
              },
              index === finishedCount && styles.currentStep,
            ]}
          />
        ))}
      </View>
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function CheckPresentations({
  onFinish,
}: {
  onFinish(calibration: Calibration): void;
}): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { calibration, phase, submitAnswer, undoAnswer, replayTone } = useListeningCheck(onFinish);
  const hasAnswers = calibration.presentationCount > 0;
  useUnsavedChangesGuard(hasAnswers);
  const canAnswer = phase === 'playing' || phase === 'answering';
  const isInterrupted = !canAnswer && phase !== 'waiting';
  const answerProps = { isDisabled: !canAnswer, style: !isLargeText && styles.answer };

  return (
    <Screen
      title={t('hearing.check.title')}
      footer={
        isInterrupted ? (
          <Button
            icon="play"
            label={t('hearing.check.resume')}
            onPress={replayTone}
            style={answerProps.style}
          />
        ) : (
          <ButtonRow>
            <Button
              {...answerProps}
              variant="secondary"
              icon="close"
              label={t('hearing.check.notHeard')}
              onPress={() => submitAnswer(false)}
            />
            <Button
              {...answerProps}
              icon="checkmark"
              label={t('hearing.check.heard')}
              onPress={() => submitAnswer(true)}
            />
          </ButtonRow>
        )
      }
    >
      <CheckProgress finishedCount={calibration.results.length} />
      <View style={styles.status}>
        <ToneIndicator phase={phase} />
        {/* TalkBack stays silent around a tone, since its speech would mask it. */}
        <View accessible aria-live={isInterrupted ? 'polite' : 'off'} style={styles.texts}>
          <Text variant="heading" style={styles.centered}>
            {t(`hearing.check.phases.${phase}.title`)}
          </Text>
          <Text variant="secondary" style={styles.centered}>
            {t(`hearing.check.phases.${phase}.hint`)}
          </Text>
        </View>
      </View>
      {!isInterrupted && (
        <View style={styles.controls}>
          <PillButton
            icon="arrow-undo"
            label={t('hearing.check.undo')}
            isDisabled={!hasAnswers}
            onPress={undoAnswer}
          />
          <PillButton icon="refresh" label={t('hearing.check.replay')} onPress={replayTone} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 6, borderRadius: RADIUS.full },
  currentStep: { opacity: 0.45 },
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  texts: { gap: SPACING.xs },
  centered: { textAlign: 'center' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.lg },
  answer: { minHeight: 88, borderRadius: RADIUS.xl },
});
