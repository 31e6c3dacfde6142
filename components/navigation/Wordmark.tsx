import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-30 -30 160 160" aria-hidden>
      <Rect x={-30} y={-30} width={160} height={160} rx={46} fill={colors.hero} />
      <Circle cx={15} cy={85} r={15} fill={colors.accent} />
      <Path
        d="M15 53.5A31.5 31.5 0 0 1 46.5 85M15 29.5A55.5 55.5 0 0 1 70.5 85M15 5.5A79.5 79.5 0 0 1 94.5 85"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={11}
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
