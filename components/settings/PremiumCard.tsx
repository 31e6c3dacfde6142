import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';

export function PremiumCard(): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isPremium = useAppSelector((state) => state.entitlement.premium);
  const tier = isPremium ? 'owned' : 'free';
  return (
    <Touchable
      onPress={() => router.navigate('/premium')}
      style={[styles.card, { backgroundColor: colors.hero }]}
    >
      {!isLargeText && (
        <IconTile tone="hero" icon={isPremium ? 'heart' : 'sparkles'} size={SIZES.appIcon} />
      )}
      <View style={styles.texts}>
        <Text variant="subheading" color={colors.onHero}>
          {t(`settings.premium.${tier}Title`)}
        </Text>
        <Text variant="secondary" color={colors.onHeroSecondary}>
          {t(`settings.premium.${tier}Subtitle`)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.onHero} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1 },
});
