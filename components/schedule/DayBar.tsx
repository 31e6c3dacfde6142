import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { Interval } from '@/lib/schedule/interval';
import { MINUTES_PER_DAY } from '@/lib/schedule/weeklySpans';

const BAR_HEIGHT = 14;
const AXIS_LABEL_WIDTH = 56;

function toPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

/** The hour labels for the bars below it. The rows' own text is what TalkBack reads. */
export function DayAxis(): ReactNode {
  const { t } = useTranslation();
  const axis = useTimeFormat().uses24HourClock ? 'axis24Hour' : 'axis12Hour';
  const labels = t(`schedule.quietHours.${axis}`, { returnObjects: true });
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.axisLabel}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

interface DayBarProps {
  /** In minutes after midnight. */
  ranges: Interval[];
  /** The present minute, on today's bar only. */
  currentMinute: number | null;
}

export function DayBar({ ranges, currentMinute }: DayBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.track, { backgroundColor: colors.inset }]}>
        {ranges.map(({ start, end }) => (
          <View
            key={start}
            style={[
              styles.range,
              { left: toPercentage(start), width: toPercentage(end - start) },
              { backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      {currentMinute !== null && (
        <View
          style={[
            styles.marker,
            { left: toPercentage(currentMinute), backgroundColor: colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each label overflows a slot of no width, which centres it on its hour.
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  axisLabel: {
    width: AXIS_LABEL_WIDTH,
    marginHorizontal: -AXIS_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.full, overflow: 'hidden' },
  range: { position: 'absolute', height: BAR_HEIGHT, minWidth: 3, borderRadius: 4 },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    marginLeft: -1.5,
    borderRadius: RADIUS.full,
  },
});
