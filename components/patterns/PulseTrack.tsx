import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { listPulses } from '@/lib/patterns/pulses';
import { MAX_AMPLITUDE } from '@/lib/patterns/schema';
import type { PlayingTest } from '@/store/playback';
import { Playhead } from './Playhead';

const MIN_PULSE_PERCENT = 0.5;
const MIN_PULSE_HEIGHT = 5;
const UNSELECTED_OPACITY = 0.4;

interface PulseTrackProps {
  pattern: ChannelPattern;
  /** The time that the full width stands for. */
  axisMs: number;
  height: number;
  /** The test that is playing this pattern. */
  test: PlayingTest | null;
  /** The other pulses are dimmed. */
  selectedIndex?: number;
}

/** One channel's pulses: width is time, height is amplitude. */
export function PulseTrack({
  pattern,
  axisMs,
  height,
  test,
  selectedIndex,
}: PulseTrackProps): ReactNode {
  const { colors } = useTheme();
  const { foreground } = colors.tones[pattern.channel];
  return (
    <View style={styles.track}>
      <Svg width="100%" height={height}>
        <Line
          x1="0"
          x2="100%"
          y1={height / 2}
          y2={height / 2}
          stroke={colors.border}
          strokeWidth={1.5}
        />
        {listPulses(pattern).map(({ startMs, durationMs, amplitude }, index) => {
          const pulseHeight = Math.max(MIN_PULSE_HEIGHT, (height * amplitude) / MAX_AMPLITUDE);
          const isDimmed = selectedIndex !== undefined && selectedIndex !== index;
          return (
            <Rect
              key={startMs}
              x={`${(100 * startMs) / axisMs}%`}
              y={(height - pulseHeight) / 2}
              width={`${Math.max(MIN_PULSE_PERCENT, (100 * durationMs) / axisMs)}%`}
              height={pulseHeight}
              rx={height / 6}
              fill={foreground}
              fillOpacity={isDimmed ? UNSELECTED_OPACITY : 1}
            />
          );
        })}
      </Svg>
      {test && <Playhead test={test} axisMs={axisMs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
});
