import type { TFunction } from 'i18next';
import { findHealthProblem } from '@/lib/health/status';
import type { NativeTexts, ServiceStatus } from '@/ports/alertDevice';
import { observeStore } from '@/services/observeStore';
import type { ServiceDependencies } from '@/services/service';
import type { RootState } from '@/store';

export interface ServiceNotification {
  startService(): void;
  /** Keeps the notification's text and its Stop button in step with the store. */
  observeState(): void;
}

function buildNativeTexts(t: TFunction): NativeTexts {
  return {
    serviceChannelName: t('health.channels.service'),
    serviceStartingTitle: t('health.service.starting'),
    stopLabel: t('health.service.stop'),
    stalledChannelName: t('health.channels.stalled'),
    stalledTitle: t('health.stalled.title'),
    stalledBody: t('health.stalled.body'),
    probeChannelName: t('health.channels.probe'),
    probeTitle: t('health.selfTest.probeTitle'),
  };
}

function buildServiceStatus(t: TFunction, state: RootState): ServiceStatus {
  const { appLabels, reminderLabels } = state.playback;
  if (appLabels.length > 0) {
    const title = t('health.service.alerting', { apps: appLabels.join(', ') });
    return { title, body: t('health.service.stopHint'), canStop: true };
  }
  const canStop = reminderLabels.length > 0;
  const problem = findHealthProblem(state.device);
  // The notification is not showing while the service is stopped, so that state needs no text.
  if (problem !== null && problem !== 'serviceStopped') {
    const title = t(`health.problems.${problem}.title`);
    return { title, body: t(`health.problems.${problem}.notice`), canStop };
  }
  if (canStop) {
    const title = t('health.service.reminding', { apps: reminderLabels.join(', ') });
    return { title, body: t('health.service.stopHint'), canStop };
  }
  const { appRules, contexts } = state.settings;
  const { contextId, quietReason } = state.currentSchedule;
  const contextName = contexts.find(({ id }) => id === contextId)?.name ?? '';
  return {
    title: t('health.service.watching', { count: appRules.length }),
    body: t(quietReason === null ? 'health.service.context' : 'health.service.quiet', {
      contextName,
    }),
    canStop,
  };
}

export function createServiceNotification({
  ports: { device },
  store,
  t,
  tasks,
}: ServiceDependencies): ServiceNotification {
  let sentStatusJson: string | null = null;
  let isUpdateQueued = false;

  function sendStatus(): void {
    isUpdateQueued = false;
    const state = store.getState();
    if (!state.installation.hasCompletedOnboarding) return;
    const status = buildServiceStatus(t, state);
    const statusJson = JSON.stringify(status);
    if (statusJson === sentStatusJson) return;
    device.setServiceStatus(status);
    sentStatusJson = statusJson;
  }

  // The store changes while an alert is being started. The microtask runs after its play call.
  function queueUpdate(): void {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    tasks.trackPromise(Promise.resolve().then(sendStatus));
  }

  return {
    startService() {
      sentStatusJson = null;
      device.setNativeTexts(buildNativeTexts(t));
      device.startService();
      queueUpdate();
    },

    observeState() {
      observeStore(
        store,
        (state) => [
          state.playback,
          findHealthProblem(state.device),
          state.settings.appRules.length,
          state.settings.contexts,
          state.currentSchedule,
        ],
        queueUpdate,
      );
    },
  };
}
