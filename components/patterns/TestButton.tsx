import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, PillButton } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { useHasHardware } from './useHasHardware';
import { usePlayingTest } from './usePatternTest';

interface TestButtonProps {
  testId: string;
  pattern: ChannelPattern;
  /** What is tested, for the accessibility label. */
  name: string;
  appearance: 'icon' | 'pill' | 'button';
  isDisabled?: boolean;
  /** The test starts only if this resolves to true. */
  confirmStart?(): Promise<boolean>;
}

/** Plays one channel's pattern, and is a Stop button while it plays. */
export function TestButton({
  testId,
  pattern,
  name,
  appearance,
  isDisabled = false,
  confirmStart,
}: TestButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime().services;
  const hasHardware = useHasHardware(pattern.channel);
  const isPlaying = usePlayingTest(testId) !== null;

  async function toggleTest(): Promise<void> {
    if (isPlaying) playback.stopTest();
    else if (!confirmStart || (await confirmStart())) playback.playTest(testId, [pattern]);
  }

  const buttonProps = {
    icon: isPlaying ? 'stop' : 'play',
    accessibilityLabel: t(isPlaying ? 'patterns.test.stop' : 'patterns.test.start', { name }),
    isDisabled: !isPlaying && (isDisabled || !hasHardware),
    onPress: toggleTest,
  } as const;
  const label = t(isPlaying ? 'common.stop' : 'common.test');

  if (appearance === 'icon') return <IconButton {...buttonProps} tone={pattern.channel} />;
  if (appearance === 'pill') return <PillButton {...buttonProps} label={label} />;
  return <Button {...buttonProps} label={label} variant="secondary" />;
}
