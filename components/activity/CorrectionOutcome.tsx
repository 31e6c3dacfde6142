import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, showToast } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import type { CorrectionFix, CorrectionPreview } from '@/lib/urgency/correctionPreview';
import type { Urgency } from '@/lib/urgency/urgency';
import { settingsActions } from '@/store/settings';

interface FixButtonProps {
  fix: CorrectionFix;
  appRule: AppRule;
  routingRule: RoutingRule;
}

function FixButton({ fix, appRule, routingRule }: FixButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const minUrgency = fix.kind === 'lowerMinimum' ? fix.minUrgency : routingRule.minUrgency;
  const values = { app: appRule.label, urgency: t(`alerts.urgency.${minUrgency}`) };

  function setFixApplied(isApplied: boolean): void {
    if (fix.kind === 'markCritical') {
      const changes = { isCritical: isApplied };
      dispatch(settingsActions.appRuleChanged({ id: fix.appRuleId, changes }));
    } else {
      const changes = { minUrgency: isApplied ? fix.minUrgency : routingRule.minUrgency };
      dispatch(settingsActions.routingRuleChanged({ id: fix.routingRuleId, changes }));
    }
  }

  function handlePress(): void {
    setFixApplied(true);
    showToast({
      message: t(`activity.correction.fixes.${fix.kind}.done`, values),
      action: { label: t('common.undo'), onPress: () => setFixApplied(false) },
    });
  }

  return (
    <Button
      variant="secondary"
      icon={fix.kind === 'markCritical' ? 'shield-checkmark' : 'arrow-down'}
      label={t(`activity.correction.fixes.${fix.kind}.label`, values)}
      onPress={handlePress}
    />
  );
}

function describeOutcome(t: TFunction, preview: CorrectionPreview): string {
  const { reason } = preview.decision;
  const values = { urgency: t(`alerts.urgency.${preview.urgency}`) };
  if (reason === 'belowMinUrgency' || reason === 'muteKeyword' || reason === 'allChannelsOff') {
    return t(`activity.correction.preview.${reason}`, values);
  }
  const outcome = preview.passesQuietHours ? 'passesQuietHours' : 'fired';
  return t(`activity.correction.preview.${outcome}`, values);
}

interface CorrectionOutcomeProps extends Omit<FixButtonProps, 'fix'> {
  target: Urgency;
  preview: CorrectionPreview;
}

/** What a similar notification will do once the correction is saved, and the direct fixes. */
export function CorrectionOutcome({
  target,
  preview,
  ...rules
}: CorrectionOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { shortfall, fixes } = preview;
  const urgency = t(`alerts.urgency.${target}`);
  const sentences = [describeOutcome(t, preview)];
  if (shortfall) sentences.push(t(`activity.correction.shortfall.${shortfall}`, { urgency }));
  return (
    <>
      <Notice
        tone={shortfall || fixes.length > 0 ? 'warning' : 'success'}
        message={sentences.join(' ')}
      />
      {fixes.map((fix) => (
        <FixButton key={fix.kind} fix={fix} {...rules} />
      ))}
    </>
  );
}
