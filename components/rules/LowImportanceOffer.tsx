import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, showToast } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import { useChangeRoutingRule } from './useRuleChanges';

const MIN_SILENCED_COUNT = 3;

interface LowImportanceOfferProps {
  appRule: AppRule;
  routingRule: RoutingRule;
}

/** Some apps post everything on a low-importance channel, so the default minimum hides it all. */
export function LowImportanceOffer({ appRule, routingRule }: LowImportanceOfferProps): ReactNode {
  const { t } = useTranslation();
  const changeRule = useChangeRoutingRule(routingRule.id);
  const total = useAppSelector((state) => state.appActivity[appRule.id]?.lowImportanceCount ?? 0);
  if (total < MIN_SILENCED_COUNT || routingRule.minUrgency !== 'normal') return null;

  function lowerMinimum(): void {
    changeRule({ minUrgency: 'low' });
    showToast({ message: t('rules.lowImportance.done') });
  }

  return (
    <Notice
      tone="warning"
      title={t('rules.lowImportance.title')}
      message={t('rules.lowImportance.message', { app: appRule.label, total })}
      action={{ label: t('rules.lowImportance.action'), onPress: lowerMinimum }}
    />
  );
}
