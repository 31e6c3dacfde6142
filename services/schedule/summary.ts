import { SUMMARY_PATTERNS } from '@/lib/patterns/noticePatterns';
import type { HeldApp } from '@/lib/schedule/heldApp';
import { MINUTE_MS } from '@/lib/schedule/interval';
import {
  createPendingSummary,
  updatePendingSummary,
  type PendingSummary,
} from '@/lib/schedule/pendingSummary';
import type { CurrentSchedule } from '@/lib/schedule/resolveSchedule';
import type { Notice } from '@/ports/notifier';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';
import { scheduleActions } from '@/store/schedule';
import type { HeldAlerts } from './heldAlerts';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface Summary {
  /** Plans a summary if an alert awaits one and none is planned. */
  planSummary(): void;
  /** Posts the planned summary if it is due, and otherwise sets its deadline. */
  updateSummary(): void;
  cancelSummary(): void;
}

export function createSummary(
  { ports, store, tasks, alarm, log, t }: ServiceDependencies,
  playback: Playback,
  heldAlerts: HeldAlerts,
  getCurrentSchedule: () => CurrentSchedule,
): Summary {
  let isPosting = false;
  let hasLoggedFailure = false;

  function listUnsummarizedApps(): HeldApp[] {
    return heldAlerts.apps.getSnapshot().filter(({ unsummarizedCount }) => unsummarizedCount > 0);
  }

  function savePendingSummary(summary: PendingSummary | null): void {
    if (summary === store.getState().schedule.pendingSummary) return;
    store.dispatch(scheduleActions.pendingSummaryChanged(summary));
  }

  function buildNotice(apps: HeldApp[]): Notice {
    const heldCount = apps.reduce((total, app) => total + app.unsummarizedCount, 0);
    const title = t('schedule.summary.title', { count: heldCount });
    const body = apps
      .map(({ label, unsummarizedCount }) =>
        t('schedule.summary.appCount', { label, heldCount: unsummarizedCount }),
      )
      .join(', ');
    return { kind: 'summary', title, body, heldCount };
  }

  function handlePostFailure(): void {
    if (!hasLoggedFailure) log.append({ type: 'error', message: t('schedule.log.summaryFailed') });
    hasLoggedFailure = true;
    alarm.setDeadline('summary', ports.clock.getTime() + RETRY_DELAY_MS);
  }

  async function postSummary(apps: HeldApp[]): Promise<void> {
    isPosting = true;
    try {
      await ports.notifier.postNotice(buildNotice(apps));
    } catch {
      handlePostFailure();
      return;
    } finally {
      isPosting = false;
    }
    hasLoggedFailure = false;
    heldAlerts.markSummarized(apps);
    savePendingSummary(null);
    // Alerts that were held while the notice was being posted start the next summary.
    planSummary();
    updateSummary();
    if (!store.getState().device.isDndOn) playback.playNotice('summary', SUMMARY_PATTERNS);
  }

  function planSummary(): void {
    if (store.getState().schedule.pendingSummary || listUnsummarizedApps().length === 0) return;
    savePendingSummary(createPendingSummary(ports.clock.getTime()));
  }

  function cancelSummary(): void {
    savePendingSummary(null);
    alarm.setDeadline('summary', null);
  }

  function updateSummary(): void {
    if (isPosting) return;
    const { schedule, settings, device } = store.getState();
    if (!schedule.pendingSummary) return cancelSummary();

    const time = ports.clock.getTime();
    const { quietReason, quietEndsAt } = getCurrentSchedule();
    const isDndHolding = device.isDndOn && settings.respectsDnd;
    const holdingState = { quietReason, quietEndsAt, isDndHolding };
    const summary = updatePendingSummary(schedule.pendingSummary, holdingState, time);
    savePendingSummary(summary);
    if (summary.dueAt > time) return alarm.setDeadline('summary', summary.dueAt);

    const apps = listUnsummarizedApps();
    if (apps.length === 0) return cancelSummary();
    alarm.setDeadline('summary', null);
    tasks.trackPromise(postSummary(apps));
  }

  return { planSummary, updateSummary, cancelSummary };
}
