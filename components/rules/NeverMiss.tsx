import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, PillButton, showToast, SuccessMark } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { isNeverMissApplied } from '@/lib/routing/neverMiss';
import type { AppRule } from '@/lib/routing/schema';
import { selectRoutingRuleIndex } from '@/store/ruleSelectors';
import { settingsActions } from '@/store/settings';

function useNeverMiss(appRule: AppRule): { isApplied: boolean; applyPreset(): void } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasTorch = useAppSelector((state) => state.device.hasTorch);
  const rulesByContext = useAppSelector((state) => selectRoutingRuleIndex(state).get(appRule.id));
  const routingRules = [...(rulesByContext?.values() ?? [])];

  function restoreRules(): void {
    const { id, isCritical, repeatsWhileRinging } = appRule;
    dispatch(settingsActions.appRuleChanged({ id, changes: { isCritical, repeatsWhileRinging } }));
    for (const rule of routingRules) {
      dispatch(settingsActions.routingRuleChanged({ id: rule.id, changes: rule }));
    }
  }

  return {
    isApplied: isNeverMissApplied(appRule, routingRules, hasTorch),
    applyPreset() {
      dispatch(settingsActions.neverMissApplied({ appRuleId: appRule.id, hasTorch }));
      showToast({
        message: t(
          routingRules.length > 1 ? 'rules.neverMiss.doneEverywhere' : 'rules.neverMiss.done',
        ),
        action: { label: t('common.undo'), onPress: restoreRules },
      });
    },
  };
}

export function NeverMissOffer({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const { applyPreset } = useNeverMiss(appRule);
  return (
    <Notice
      icon="shield-checkmark"
      title={t('rules.neverMiss.offerTitle')}
      message={t('rules.neverMiss.offerMessage')}
      action={{ label: t('rules.neverMiss.title'), onPress: applyPreset }}
    />
  );
}

export function NeverMissRow({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const { isApplied, applyPreset } = useNeverMiss(appRule);
  return (
    <ListRow
      icon="alarm"
      title={t('rules.neverMiss.title')}
      subtitle={t('rules.neverMiss.summary')}
      trailing={isApplied && <SuccessMark label={t('common.on')} />}
      actions={
        !isApplied && (
          <PillButton
            label={t('rules.neverMiss.apply')}
            accessibilityLabel={t('rules.neverMiss.applyLabel')}
            onPress={applyPreset}
          />
        )
      }
    />
  );
}
