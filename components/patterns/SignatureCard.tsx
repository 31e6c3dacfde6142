import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Footnote, Panel, PillButton, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/hooks/useRuntime';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import type { CancelTimer } from '@/ports/clock';
import { PatternTimeline } from './PatternTimeline';
import { usePlayingTest } from './usePatternTest';

const TEST_DELAY_MS = 10000;

function TestStatus({ startsAt }: { startsAt: number }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime().ports;
  const [remainingMs, setRemainingMs] = useState(() => startsAt - clock.getMonotonicTime());

  useEffect(() => {
    let cancelTimer: CancelTimer | undefined;
    function updateCountdown(): void {
      const currentRemainingMs = startsAt - clock.getMonotonicTime();
      setRemainingMs(currentRemainingMs);
      if (currentRemainingMs <= 0) return;
      cancelTimer = clock.startTimer(updateCountdown, currentRemainingMs % 1000 || 1000);
    }
    updateCountdown();
    return () => cancelTimer?.();
  }, [clock, startsAt]);

  return (
    <Text variant="secondary" role="timer" style={styles.status}>
      {remainingMs > 0
        ? t('patterns.test.countdown', { count: Math.ceil(remainingMs / 1000) })
        : t('patterns.test.playing')}
    </Text>
  );
}

interface SignatureCardProps {
  testId: string;
  patterns: ChannelPattern[];
}

export function SignatureCard({ testId, patterns }: SignatureCardProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime().services;
  const test = usePlayingTest(testId);

  if (patterns.length === 0) {
    return (
      <Panel>
        <Footnote icon="notifications-off-outline" message={t('patterns.signature.empty')} />
      </Panel>
    );
  }
  return (
    <Panel style={styles.panel}>
      <PatternTimeline patterns={patterns} testId={testId} />
      <Button
        icon={test ? 'stop' : 'play'}
        label={t(test ? 'patterns.test.stopSignature' : 'patterns.test.signature')}
        onPress={() => (test ? playback.stopTest() : playback.playTest(testId, patterns))}
      />
      <View style={styles.secondLine}>
        {test ? (
          <TestStatus startsAt={test.startsAt} />
        ) : (
          <PillButton
            variant="text"
            icon="timer-outline"
            label={t('patterns.test.delayed')}
            onPress={() => playback.playTest(testId, patterns, TEST_DELAY_MS)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  secondLine: { minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  status: { textAlign: 'center' },
});
