import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import type { Appearance } from '@/lib/settings/schema';

const WIDTH = 64;
const HEIGHT = 88;

function HomeSketch({ colors }: { colors: Colors }): ReactNode {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect x={7} y={8} width={22} height={4} rx={2} fill={colors.text} />
      <Rect x={7} y={17} width={50} height={20} rx={5} fill={colors.hero} />
      {CHANNELS.map((channel, index) => (
        <G key={channel} transform={`translate(7 ${43 + index * 13})`}>
          <Rect width={9} height={9} rx={3} fill={colors.tones[channel].foreground} />
          <Rect x={13} y={2.5} width={37} height={4} rx={2} fill={colors.border} />
        </G>
      ))}
    </Svg>
  );
}

/** Home in miniature. For the system appearance, its left half is light and its right half dark. */
export function ThemeThumbnail({ appearance }: { appearance: Appearance }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { borderColor: colors.border }]}>
      <HomeSketch colors={appearance === 'light' ? LIGHT_COLORS : DARK_COLORS} />
      {appearance === 'system' && (
        <View style={styles.leftHalf}>
          <View style={styles.fullWidth}>
            <HomeSketch colors={LIGHT_COLORS} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  leftHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
  fullWidth: { width: WIDTH },
});
