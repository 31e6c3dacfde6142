import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { IconTile, Panel, Text, type IconName } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { FREE_APP_RULE_LIMIT, type PremiumFeature } from '@/store/allowance';
import { FEATURE_ICONS } from './BenefitList';
import { useBillingState } from './useBillingState';

const RINGS_SIZE = 150;
const RING_RADII = [44, 78, 112];
const RING_WIDTH = 14;

/** The logo's arcs, centred on the panel's top right corner. */
function Rings(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={RINGS_SIZE} height={RINGS_SIZE} style={styles.rings}>
      <Circle cx={RINGS_SIZE} cy={0} r={24} fill={colors.accent} />
      {RING_RADII.map((radius, index) => (
        <Circle
          key={radius}
          cx={RINGS_SIZE}
          cy={0}
          r={radius}
          fill="none"
          stroke={colors.onHero}
          strokeOpacity={0.16 / (index + 1)}
          strokeWidth={RING_WIDTH}
        />
      ))}
    </Svg>
  );
}

interface HeroProps {
  icon: IconName;
  lead: string;
  title: string;
  children: ReactNode;
}

function Hero({ icon, lead, title, children }: HeroProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <Panel tone="hero" style={styles.panel}>
      <Rings />
      <IconTile tone="hero" icon={icon} size={SIZES.appIcon} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="secondary" color={colors.onHeroSecondary}>
          {lead}
        </Text>
        <Text variant={isLargeText ? 'subheading' : 'title'} role="heading" color={colors.onHero}>
          {title}
        </Text>
      </View>
      <View style={[styles.terms, { borderColor: colors.heroDivider }]}>{children}</View>
    </Panel>
  );
}

export function OfferHero({ feature }: { feature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { price } = useBillingState();
  const offerName = feature ?? 'general';
  return (
    <Hero
      icon={feature ? FEATURE_ICONS[feature] : 'sparkles'}
      lead={t(`premium.offer.${offerName}.lead`, { limit: FREE_APP_RULE_LIMIT })}
      title={t(`premium.offer.${offerName}.title`)}
    >
      <Text variant={price.status === 'ready' ? 'heading' : 'label'} color={colors.onHero}>
        {price.status === 'ready' ? price.text : t(`premium.price.${price.status}`)}
      </Text>
      <Text variant="secondary" color={colors.onHeroSecondary}>
        {t('premium.price.terms')}
      </Text>
    </Hero>
  );
}

export function OwnedHero(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Hero icon="heart" lead={t('premium.owned.lead')} title={t('premium.owned.title')}>
      <Text variant="secondary" color={colors.onHeroSecondary}>
        {t('premium.owned.terms')}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  rings: { position: 'absolute', top: 0, right: 0 },
  texts: { gap: SPACING.xs },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    // The price is taller than its loading text, and must not move the page when it arrives.
    minHeight: 42,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
