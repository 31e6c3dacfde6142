import type { NotificationEvent } from '@/lib/activity/schema';
import type { AppRule } from '@/lib/routing/schema';
import { createCorrectionPreview, type CorrectionPreview } from '@/lib/urgency/correctionPreview';
import type { Urgency } from '@/lib/urgency/urgency';
import { selectAppRulesByPackage, selectEffectiveRoutingRule } from '@/store/ruleSelectors';
import { settingsActions } from '@/store/settings';
import type { ServiceDependencies } from './service';

export interface Corrections {
  /** Null once the event's app has no rule. */
  previewCorrection(event: NotificationEvent, urgency: Urgency): CorrectionPreview | null;
  correctUrgency(event: NotificationEvent, urgency: Urgency): void;
  /** Undoes the event's latest correction. */
  undoCorrection(eventId: string): void;
  resetLearning(appRule: AppRule): void;
}

export function createCorrections({ ports, store, t, log }: ServiceDependencies): Corrections {
  function logClassification(packageName: string, message: string): void {
    const appLabel = selectAppRulesByPackage(store.getState()).get(packageName)?.label;
    log.append({ type: 'classification', appPackage: packageName, appLabel, message });
  }

  function previewCorrection(event: NotificationEvent, target: Urgency): CorrectionPreview | null {
    const state = store.getState();
    const appRule = selectAppRulesByPackage(state).get(event.packageName);
    const routingRule = appRule && selectEffectiveRoutingRule(state, appRule.id, event.contextId);
    if (!appRule || !routingRule) return null;
    const weights = state.settings.classifierWeights;
    return createCorrectionPreview({ event, target, appRule, routingRule, weights });
  }

  return {
    previewCorrection,

    correctUrgency(event, urgency) {
      const preview = previewCorrection(event, urgency);
      if (!preview) return;
      store.dispatch(
        settingsActions.urgencyCorrected({
          eventId: event.id,
          packageName: event.packageName,
          from: event.urgency,
          to: urgency,
          at: ports.clock.getTime(),
          weightChanges: preview.weightChanges,
        }),
      );
      const from = t(`alerts.urgency.${event.urgency}`);
      const to = t(`alerts.urgency.${urgency}`);
      logClassification(event.packageName, t('alerts.correction.made', { from, to }));
    },

    undoCorrection(eventId) {
      const correction = store.getState().corrections.findLast((item) => item.eventId === eventId);
      if (!correction) return;
      store.dispatch(settingsActions.correctionUndone(correction));
      const to = t(`alerts.urgency.${correction.to}`);
      logClassification(correction.packageName, t('alerts.correction.undone', { to }));
    },

    resetLearning({ packageName }) {
      store.dispatch(settingsActions.learningReset({ packageName }));
      logClassification(packageName, t('alerts.correction.reset'));
    },
  };
}
