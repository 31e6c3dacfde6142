import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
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
      onPress={() => router.push('/premium')}
      style={[styles.card, { backgroundColor: colors.hero }]}
    >
      {!isLargeText && (
        <View style={[styles.iconTile, { backgroundColor: colors.onHero }]}>
          <Icon name={isPremium ? 'heart' : 'sparkles'} size={24} color={colors.hero} />
        </View>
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
  iconTile: {
    width: SIZES.appIcon,
    height: SIZES.appIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
