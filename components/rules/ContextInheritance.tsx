import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppDispatch } from '@/hooks/useStore';
import type { RoutingRule } from '@/lib/routing/schema';
import type { Context } from '@/lib/schedule/schema';
import { settingsActions } from '@/store/settings';

interface InheritanceProps {
  routingRule: RoutingRule;
  context: Context;
}

export function InheritanceNotice({ routingRule, context }: InheritanceProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runIfAllowed } = usePremiumGate('context');

  function customizeRule(): void {
    const address = { appRuleId: routingRule.appRuleId, contextId: context.id };
    dispatch(settingsActions.routingRuleCustomized({ ...address, id: nanoid() }));
  }

  return (
    <Notice
      icon="git-branch"
      message={t('rules.contexts.inherits', { name: context.name })}
      action={{ label: t('rules.contexts.customize'), onPress: () => runIfAllowed(customizeRule) }}
    />
  );
}

export function RevertRow({ routingRule, context }: InheritanceProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function revertRule(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rules.contexts.revertTitle'),
      message: t('rules.contexts.revertMessage', { name: context.name }),
      confirmLabel: t('rules.contexts.revertConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(settingsActions.routingRuleReverted(routingRule.id));
  }

  return (
    <ListRow
      icon="arrow-undo"
      title={t('rules.contexts.revert')}
      hasChevron={false}
      onPress={revertRule}
    />
  );
}
