import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChannelIcon, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { formatQuantity } from '@/lib/format/text';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { getLongestDuration, listAxisTicks } from '@/lib/patterns/pulses';
import { describePattern } from './describePattern';
import { PulseTrack } from './PulseTrack';
import { getChannelTestId, usePlayingTest } from './usePatternTest';

const ICON_SIZE = 28;
const TRACK_HEIGHT = 24;
const EMPTY_AXIS_MS = 1000;

interface LaneProps {
  pattern: ChannelPattern;
  axisMs: number;
  testId: string;
  selectedIndex?: number;
}

function Lane({ testId, ...trackProps }: LaneProps): ReactNode {
  const { channel } = trackProps.pattern;
  const signatureTest = usePlayingTest(testId);
  const channelTest = usePlayingTest(getChannelTestId(testId, channel));
  return (
    <View style={styles.lane}>
      <ChannelIcon channel={channel} size={ICON_SIZE} />
      <PulseTrack {...trackProps} height={TRACK_HEIGHT} test={signatureTest ?? channelTest} />
    </View>
  );
}

function TimeAxis({ ticks }: { ticks: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.axis}>
      {ticks.map((tickMs, index) => {
        const isLast = index === ticks.length - 1;
        return (
          <Text
            key={tickMs}
            variant="caption"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={[styles.tick, index === 0 && styles.firstTick, isLast && styles.lastTick]}
          >
            {formatQuantity(tickMs / 1000, isLast ? t('patterns.units.s') : '')}
          </Text>
        );
      })}
    </View>
  );
}

interface PatternTimelineProps extends Pick<LaneProps, 'testId' | 'selectedIndex'> {
  patterns: ChannelPattern[];
}

/** Patterns on one time axis, with a playhead while the test `testId` plays. */
export function PatternTimeline({ patterns, ...laneProps }: PatternTimelineProps): ReactNode {
  const { t } = useTranslation();
  const ticks = listAxisTicks(getLongestDuration(patterns) || EMPTY_AXIS_MS);
  const description = patterns.map((pattern) => describePattern(t, pattern)).join(', ');
  return (
    <View accessible role="img" accessibilityLabel={description} style={styles.timeline}>
      {patterns.map((pattern) => (
        <Lane {...laneProps} key={pattern.channel} pattern={pattern} axisMs={Math.max(...ticks)} />
      ))}
      <TimeAxis ticks={ticks} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6 },
  lane: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  axis: { flexDirection: 'row', marginLeft: ICON_SIZE + SPACING.md },
  // The outer labels get half a cell each, which centres the others under their times.
  tick: { flex: 2, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
});
