import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppIcon,
  Button,
  Footnote,
  Notice,
  SegmentedControl,
  Sheet,
  showToast,
  Text,
} from '@/components/ui';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import type { NotificationEvent } from '@/lib/activity/schema';
import { URGENCIES, type Urgency } from '@/lib/urgency/urgency';
import { selectAppRulesByPackage, selectEffectiveRoutingRule } from '@/store/ruleSelectors';
import { CorrectionOutcome } from './CorrectionOutcome';
import { DirectFixes } from './DirectFixes';
import { ScoreBreakdown } from './ScoreBreakdown';

interface CorrectionSheetProps {
  event: NotificationEvent;
  appLabel: string;
  onClose(): void;
}

function useSubtitle(event: NotificationEvent, app: string): string {
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormat();
  const time = formatRecentTime(event.receivedAt);
  const context = useAppSelector(({ settings }) =>
    settings.contexts.find(({ id }) => id === event.contextId),
  );
  if (!context || context.isDefault) return t('activity.score.subtitle', { app, time });
  return t('activity.score.subtitleInContext', { app, time, contextName: context.name });
}

export function CorrectionSheet({ event, appLabel, onClose }: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { corrections } = useRuntime().services;
  const subtitle = useSubtitle(event, appLabel);
  const [target, setTarget] = useState<Urgency | null>(null);
  const appRule = useAppSelector((state) => selectAppRulesByPackage(state).get(event.packageName));
  const routingRule = useAppSelector(
    (state) => appRule && selectEffectiveRoutingRule(state, appRule.id, event.contextId),
  );
  const savedCorrection = useAppSelector((state) =>
    state.corrections.findLast(({ eventId }) => eventId === event.id),
  );
  const preview = target && corrections.previewCorrection(event, target);
  const canSave =
    preview !== null && (target !== event.urgency || preview.weightChanges.length > 0);

  function handleUndo(): void {
    corrections.undoCorrection(event.id);
    showToast({ message: t('activity.correction.undone') });
  }

  function handleSave(): void {
    if (target === null) return;
    corrections.correctUrgency(event, target);
    onClose();
    showToast({
      message: t('activity.correction.saved'),
      action: { label: t('common.undo'), onPress: handleUndo },
    });
  }

  function renderGuidance(): ReactNode {
    if (target && preview) return <CorrectionOutcome target={target} preview={preview} />;
    if (!savedCorrection) return <Text variant="secondary">{t('activity.correction.hint')}</Text>;
    const urgency = t(`alerts.urgency.${savedCorrection.to}`);
    return (
      <Notice
        message={t('activity.correction.previous', { urgency })}
        action={{ label: t('activity.correction.undo'), onPress: handleUndo }}
      />
    );
  }

  return (
    <Sheet
      title={t('activity.score.title', { urgency: t(`alerts.urgency.${event.urgency}`) })}
      subtitle={subtitle}
      leading={<AppIcon packageName={event.packageName} />}
      onClose={onClose}
      footer={
        appRule && (
          <Button
            label={t('activity.correction.save')}
            isDisabled={!canSave}
            onPress={handleSave}
          />
        )
      }
    >
      <ScoreBreakdown event={event} />
      {appRule && routingRule ? (
        <>
          <Text variant="bodyStrong">{t('activity.correction.question')}</Text>
          <SegmentedControl<Urgency>
            role="radio"
            accessibilityLabel={t('activity.correction.question')}
            options={URGENCIES.map((value) => ({ value, label: t(`alerts.urgency.${value}`) }))}
            value={target ?? savedCorrection?.to ?? event.urgency}
            onChange={setTarget}
          />
          {renderGuidance()}
          <DirectFixes fixes={preview?.fixes ?? []} appRule={appRule} routingRule={routingRule} />
        </>
      ) : (
        <Footnote message={t('activity.correction.ruleDeleted')} />
      )}
    </Sheet>
  );
}
