import type { UnknownAction } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, PillButton, type IconName } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import type { CorrectionFix } from '@/lib/urgency/correctionPreview';
import { settingsActions } from '@/store/settings';

interface DirectFixesProps {
  fixes: CorrectionFix[];
  appRule: AppRule;
  routingRule: RoutingRule;
}

interface SettingsChange {
  icon: IconName;
  label: string;
  appliedLabel: string;
  action: UnknownAction;
  undoAction: UnknownAction;
}

/** A fix applies at once, so that the preview shows its effect, and can be undone in place. */
export function DirectFixes({ fixes, appRule, routingRule }: DirectFixesProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [appliedChanges, setAppliedChanges] = useState<SettingsChange[]>([]);

  function buildChange(fix: CorrectionFix): SettingsChange {
    const { appRuleChanged, routingRuleChanged } = settingsActions;
    if (fix.kind === 'markCritical') {
      const id = fix.appRuleId;
      return {
        icon: 'shield-checkmark',
        label: t('activity.correction.fixes.markCritical.label'),
        appliedLabel: t('activity.correction.fixes.markCritical.done', { app: appRule.label }),
        action: appRuleChanged({ id, changes: { isCritical: true } }),
        undoAction: appRuleChanged({ id, changes: { isCritical: false } }),
      };
    }
    const id = fix.routingRuleId;
    const urgency = t(`alerts.urgency.${fix.minUrgency}`);
    return {
      icon: 'arrow-down',
      label: t('activity.correction.fixes.lowerMinimum.label', { urgency }),
      appliedLabel: t('activity.correction.fixes.lowerMinimum.done', { urgency }),
      action: routingRuleChanged({ id, changes: { minUrgency: fix.minUrgency } }),
      undoAction: routingRuleChanged({ id, changes: { minUrgency: routingRule.minUrgency } }),
    };
  }

  function handleApply(change: SettingsChange): void {
    dispatch(change.action);
    setAppliedChanges([...appliedChanges, change]);
  }

  function handleUndo(change: SettingsChange): void {
    dispatch(change.undoAction);
    setAppliedChanges(appliedChanges.filter((other) => other !== change));
  }

  return (
    <>
      {appliedChanges.map((change) => (
        <Card key={change.label}>
          <ListRow
            icon={change.icon}
            title={change.appliedLabel}
            actions={<PillButton label={t('common.undo')} onPress={() => handleUndo(change)} />}
          />
        </Card>
      ))}
      {fixes.map(buildChange).map((change) => (
        <Button
          key={change.label}
          variant="secondary"
          icon={change.icon}
          label={change.label}
          onPress={() => handleApply(change)}
        />
      ))}
    </>
  );
}
