import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The shapes of assets/logo.svg, on the launcher icon's background. */
function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0.4 -0.4 30 30" aria-hidden>
      <Rect x={0.4} y={-0.4} width={30} height={30} rx={8.6} fill={colors.hero} />
      <Circle cx={10} cy={20} r={3.4} fill={colors.accent} />
      <Path
        d="M10 12.6a7.4 7.4 0 0 1 7.4 7.4M10 7a13 13 0 0 1 13 13"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Logo size={30} />
      <Text variant="heading" maxFontSizeMultiplier={1}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
