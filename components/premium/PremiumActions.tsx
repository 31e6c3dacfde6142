import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, goBack } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import type { PremiumFeature } from '@/store/allowance';
import { useBillingState } from './useBillingState';

function ContinueButton({ feature }: { feature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation();
  if (feature === 'appRule') {
    return <Button label={t('premium.addApp')} onPress={() => router.dismissTo('/apps/add')} />;
  }
  return <Button label={t(feature ? 'premium.continue' : 'common.done')} onPress={goBack} />;
}

interface PremiumActionsProps {
  isPremium: boolean;
  feature?: PremiumFeature;
}

export function PremiumActions({ isPremium, feature }: PremiumActionsProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useRuntime().services;
  const { activeOperation, isPaymentPending } = useBillingState();
  return (
    <ButtonRow>
      <Button
        label={t('premium.restore')}
        variant="secondary"
        isBusy={activeOperation === 'restore'}
        isDisabled={activeOperation === 'purchase'}
        onPress={billing.restorePurchase}
      />
      {isPremium ? (
        <ContinueButton feature={feature} />
      ) : (
        <Button
          label={t('premium.buy')}
          isBusy={activeOperation === 'purchase'}
          isDisabled={activeOperation === 'restore' || isPaymentPending}
          onPress={billing.buyPremium}
        />
      )}
    </ButtonRow>
  );
}
