import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useRuntime } from '@/hooks/useRuntime';
import type { BillingState } from '@/services/billing';
import { useBillingState } from './useBillingState';

interface NoticeOptions {
  tone: Tone;
  icon?: IconName;
  retryMethod?: 'buyPremium' | 'restorePurchase' | 'loadPrice';
}

const NOTICES = {
  paymentPending: { tone: 'warning', icon: 'time' },
  purchaseCancelled: { tone: 'primary' },
  purchaseFailed: { tone: 'danger', retryMethod: 'buyPremium' },
  restored: { tone: 'success' },
  nothingToRestore: { tone: 'primary' },
  restoreFailed: { tone: 'danger', retryMethod: 'restorePurchase' },
  priceFailed: { tone: 'warning', retryMethod: 'loadPrice' },
} satisfies Record<string, NoticeOptions>;

function chooseNotice(state: BillingState, isPremium: boolean): keyof typeof NOTICES | null {
  const { activeOperation, lastOutcome, isPaymentPending, price } = state;
  const restoreStatus = lastOutcome?.operation === 'restore' ? lastOutcome.status : null;
  const purchaseStatus = lastOutcome?.operation === 'purchase' ? lastOutcome.status : null;

  if (activeOperation !== null) return null;
  if (restoreStatus === 'error') return 'restoreFailed';
  if (isPremium) return restoreStatus === 'owned' ? 'restored' : null;
  if (isPaymentPending) return 'paymentPending';
  if (restoreStatus === 'not_owned') return 'nothingToRestore';
  if (purchaseStatus === 'cancelled') return 'purchaseCancelled';
  if (purchaseStatus === 'error' || purchaseStatus === 'not_owned') return 'purchaseFailed';
  return price.status === 'failed' ? 'priceFailed' : null;
}

export function BillingNotice({ isPremium }: { isPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useRuntime().services;
  const noticeName = chooseNotice(useBillingState(), isPremium);
  if (noticeName === null) return null;

  const { tone, icon, retryMethod }: NoticeOptions = NOTICES[noticeName];
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={t(`premium.notices.${noticeName}.title`)}
      message={t(`premium.notices.${noticeName}.message`)}
      action={retryMethod && { label: t('common.tryAgain'), onPress: billing[retryMethod] }}
    />
  );
}
