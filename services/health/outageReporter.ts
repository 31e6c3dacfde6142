import {
  acknowledgeOutage,
  isWarningDue,
  MIN_LOGGED_OUTAGE_MS,
  recordWarning,
  restartGracePeriod,
  trackProblem,
} from '@/lib/health/outage';
import type { Restart } from '@/lib/health/restart';
import type { HealthProblem, Outage } from '@/lib/health/schema';
import { findHealthProblem } from '@/lib/health/status';
import { WARNING_PATTERNS } from '@/lib/patterns/noticePatterns';
import type { Playback } from '@/services/playback/playback';
import type { ServiceDependencies } from '@/services/service';
import { outageChanged } from '@/store/health';
import { describeInterval } from './describeInterval';

export interface OutageReporter {
  /** Opens, escalates or closes the outage to match `state.device`, and warns when that is due. */
  updateOutage(): void;
  stopRepeats(): void;
  /** Logs the restart and the interval in which Beckon was not running. */
  reportRestart(restart: Restart): void;
}

export function createOutageReporter(
  { ports, store, t, tasks, log }: ServiceDependencies,
  playback: Playback,
): OutageReporter {
  const { clock, notifier } = ports;

  function postOutageNotice(problem: HealthProblem): void {
    tasks.trackPromise(
      notifier.postNotice({
        kind: 'outage',
        title: t(`health.problems.${problem}.title`),
        body: t(`health.problems.${problem}.notice`),
      }),
    );
  }

  function warnUser(outage: Outage, problem: HealthProblem): void {
    const hasCriticalRule = store.getState().settings.appRules.some((rule) => rule.isCritical);
    store.dispatch(outageChanged(recordWarning(outage, clock.getTime(), hasCriticalRule)));
    postOutageNotice(problem);
    if (outage.warningCount === 0) {
      log.append({ type: 'error', message: t(`health.problems.${problem}.started`) });
    }
    playback.playNotice('warning', WARNING_PATTERNS);
  }

  function closeOutage({ cause, startedAt, warningCount }: Outage): void {
    const now = clock.getTime();
    store.dispatch(outageChanged(null));
    if (warningCount > 0) tasks.trackPromise(notifier.dismissNotice('outage'));
    if (warningCount === 0 && now - startedAt < MIN_LOGGED_OUTAGE_MS) return;
    const interval = describeInterval(t, ports, startedAt, now);
    log.append({ type: 'error', message: t(`health.problems.${cause}.ended`, { interval }) });
  }

  function logDowntime({ stoppedAt, isStopTimeEstimated }: Restart): void {
    const now = clock.getTime();
    if (now - stoppedAt < MIN_LOGGED_OUTAGE_MS) return;
    const key = isStopTimeEstimated ? 'health.log.estimatedDowntime' : 'health.log.downtime';
    const interval = describeInterval(t, ports, stoppedAt, now);
    log.append({ type: 'error', message: t(key, { interval }) });
  }

  return {
    updateOutage() {
      const { device, health } = store.getState();
      const problem = findHealthProblem(device);
      if (problem === null) {
        if (health.outage) closeOutage(health.outage);
        return;
      }
      const now = clock.getTime();
      const outage = trackProblem(health.outage, problem, now);
      if (isWarningDue(outage, now)) warnUser(outage, problem);
      else if (outage !== health.outage) store.dispatch(outageChanged(outage));
    },

    stopRepeats() {
      const { outage } = store.getState().health;
      if (outage) store.dispatch(outageChanged(acknowledgeOutage(outage)));
    },

    reportRestart(restart) {
      logDowntime(restart);
      log.append({ type: 'restart', message: t(`health.log.restart.${restart.reason}`) });

      const { device, health } = store.getState();
      if (!health.outage) return;
      if (restart.reason === 'reboot') {
        store.dispatch(outageChanged(restartGracePeriod(health.outage, clock.getTime())));
      }
      // A reboot or a force stop removes the notice of an outage that is still going on.
      const problem = findHealthProblem(device);
      if (problem !== null && health.outage.warningCount > 0) postOutageNotice(problem);
    },
  };
}
