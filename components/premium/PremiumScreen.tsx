import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, Screen } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { FREE_APP_RULE_LIMIT, PREMIUM_FEATURES } from '@/store/allowance';
import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { PremiumActions } from './PremiumActions';
import { OfferHero, OwnedHero } from './PremiumHero';

export function PremiumScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { billing } = useRuntime().services;
  const isPremium = useAppSelector((state) => state.entitlement.premium);
  const params = useLocalSearchParams();
  const feature = PREMIUM_FEATURES.find((name) => name === params.feature);

  useEffect(() => {
    billing.clearOutcome();
    billing.loadPrice();
  }, [billing]);

  // With large text, two stacked buttons in the footer would cover much of a small screen.
  const actions = <PremiumActions isPremium={isPremium} feature={feature} />;
  return (
    <Screen title={t('premium.title')} footer={!isLargeText && actions}>
      {isPremium ? <OwnedHero /> : <OfferHero feature={feature} />}
      <BillingNotice isPremium={isPremium} />
      {isLargeText && actions}
      <BenefitList isUnlocked={isPremium} />
      {!isPremium && <Footnote message={t('premium.alwaysFree', { limit: FREE_APP_RULE_LIMIT })} />}
    </Screen>
  );
}
