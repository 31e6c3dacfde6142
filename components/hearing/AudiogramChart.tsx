import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Panel, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { BAND_FREQUENCIES_HZ } from '@/lib/hearing/bands';
import { findBestBand, listEarThresholds } from '@/lib/hearing/bestBand';
import {
  EARS,
  TEST_FREQUENCIES_HZ,
  THRESHOLD_RANGE,
  type Ear,
  type Threshold,
} from '@/lib/hearing/schema';
import { describeAudiogram } from './describeAudiogram';
import { EarLabel, EarMarker } from './EarMarker';

const VIEW_BOX = { width: 300, height: 236 };
const PLOT = { left: 32, top: 26, height: 190, firstX: 52, octaveWidth: 45 };
const GRID_LEVELS_DB = [-10, 0, 20, 40, 60, 80, 100, 120];
const HIGHLIGHT_WIDTH = 34;

function getX(hz: number): number {
  return PLOT.firstX + Math.log2(hz / TEST_FREQUENCIES_HZ[0]) * PLOT.octaveWidth;
}

/** By clinical convention the quietest level is at the top, and no response is at the bottom. */
function getY(dbHL: Threshold['dbHL']): number {
  const { min, max } = THRESHOLD_RANGE;
  const level = dbHL === 'noResponse' ? max : dbHL;
  return PLOT.top + ((level - min) / (max - min)) * PLOT.height;
}

/** The line is not drawn to or across a frequency with no response. */
function buildLinePath(points: Threshold[]): string {
  const commands = points.map(({ hz, dbHL }, index) => {
    if (dbHL === 'noResponse') return '';
    const isConnected = typeof points[index - 1]?.dbHL === 'number';
    return `${isConnected ? 'L' : 'M'}${getX(hz)} ${getY(dbHL)}`;
  });
  return commands.join('');
}

function EarSeries({ ear, thresholds }: { ear: Ear; thresholds: Threshold[] }): ReactNode {
  const { colors } = useTheme();
  const points = listEarThresholds(thresholds, ear);
  return (
    <G>
      <Path d={buildLinePath(points)} stroke={colors[`${ear}Ear`]} strokeWidth={1.8} fill="none" />
      {points.map(({ hz, dbHL }) => (
        <G key={hz} transform={`translate(${getX(hz)} ${getY(dbHL)})`}>
          <EarMarker ear={ear} hasArrow={dbHL === 'noResponse'} />
        </G>
      ))}
    </G>
  );
}

// The chart renders on each keystroke of audiogram entry, and most of its SVG nodes are here.
const Grid = memo(function Grid(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labelProps = {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 12,
    fill: colors.textSecondary,
  };
  return (
    <G>
      {TEST_FREQUENCIES_HZ.map((hz) => (
        <SvgText {...labelProps} key={hz} x={getX(hz)} y={12} textAnchor="middle">
          {hz < 1000 ? String(hz) : t('hearing.audiogram.kilohertz', { value: hz / 1000 })}
        </SvgText>
      ))}
      {GRID_LEVELS_DB.map((level) => (
        <G key={level}>
          <Line
            x1={PLOT.left}
            x2={VIEW_BOX.width}
            y1={getY(level)}
            y2={getY(level)}
            stroke={colors.border}
          />
          <SvgText {...labelProps} x={PLOT.left - 7} y={getY(level) + 4} textAnchor="end">
            {String(level)}
          </SvgText>
        </G>
      ))}
    </G>
  );
});

export function AudiogramChart({ thresholds }: { thresholds: Threshold[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bestBand = findBestBand(thresholds);
  const hasNoResponse = thresholds.some(({ dbHL }) => dbHL === 'noResponse');
  return (
    <Panel
      tone="plain"
      accessible
      role="img"
      accessibilityLabel={describeAudiogram(t, thresholds)}
      style={styles.panel}
    >
      <View style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          {bestBand && (
            <Rect
              x={getX(BAND_FREQUENCIES_HZ[bestBand]) - HIGHLIGHT_WIDTH / 2}
              y={PLOT.top - 7}
              width={HIGHLIGHT_WIDTH}
              height={PLOT.height + 14}
              rx={8}
              fill={colors.tones.sound.background}
            />
          )}
          <Grid />
          {EARS.map((ear) => (
            <EarSeries key={ear} ear={ear} thresholds={thresholds} />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        <Text variant="secondary">{t('hearing.audiogram.axes')}</Text>
        {EARS.map((ear) => (
          <EarLabel key={ear} ear={ear} />
        ))}
        {hasNoResponse && (
          <Text variant="secondary" style={styles.centered}>
            {t('hearing.audiogram.noResponseLegend')}
          </Text>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 0 },
  chart: { width: '100%', maxWidth: 420, aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  centered: { textAlign: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
