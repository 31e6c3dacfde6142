import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import type { Ear } from '@/lib/hearing/schema';

const NO_RESPONSE_ARROWS = { right: 'M-4 4L-12 12m0 -5v5h5', left: 'M5 5L12 12m0 -5v5h-5' };

/** A red O for the right ear and a blue X for the left, centred on the origin. */
export function EarMarker({ ear, hasArrow = false }: { ear: Ear; hasArrow?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <G
      stroke={colors[`${ear}Ear`]}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      {ear === 'right' ? (
        <Circle r={5.5} fill={colors.card} />
      ) : (
        <Path d="M-4.5 -4.5l9 9m0 -9l-9 9" />
      )}
      {hasArrow && <Path d={NO_RESPONSE_ARROWS[ear]} />}
    </G>
  );
}

export function EarLabel({ ear }: { ear: Ear }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Svg width={14} height={14} viewBox="-7 -7 14 14">
        <EarMarker ear={ear} />
      </Svg>
      <Text variant="secondary">{t(`hearing.ears.${ear}`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
