import { HEALTH_PROBLEMS, type HealthProblem, type Outage } from './schema';

/** The time that a listener or service gets to recover before the user is warned. */
export const GRACE_PERIOD_MS = 60_000;
export const WARNING_INTERVAL_MS = 15 * 60_000;
const MAX_REPEAT_COUNT = 4;
/** The listener and the service take a moment to come up at every start, which is no outage. */
export const MIN_LOGGED_OUTAGE_MS = 10_000;

/** Opens an outage for `problem`, or updates the open one. */
export function trackProblem(outage: Outage | null, problem: HealthProblem, now: number): Outage {
  if (outage === null) {
    const delayMs = problem === 'accessRevoked' ? 0 : GRACE_PERIOD_MS;
    return { cause: problem, startedAt: now, warningCount: 0, nextWarningAt: now + delayMs };
  }
  if (HEALTH_PROBLEMS.indexOf(problem) < HEALTH_PROBLEMS.indexOf(outage.cause)) {
    const escalated = trackProblem(null, problem, now);
    const isInGracePeriod = outage.warningCount === 0 && problem !== 'accessRevoked';
    return isInGracePeriod
      ? { ...outage, cause: problem }
      : { ...outage, cause: problem, nextWarningAt: escalated.nextWarningAt };
  }
  // Setting the clock back must not postpone the warning.
  const maxDelayMs = outage.warningCount === 0 ? GRACE_PERIOD_MS : WARNING_INTERVAL_MS;
  if (outage.nextWarningAt !== null && outage.nextWarningAt > now + maxDelayMs) {
    return { ...outage, nextWarningAt: now + maxDelayMs };
  }
  return outage;
}

export function isWarningDue({ nextWarningAt }: Outage, now: number): boolean {
  return nextWarningAt !== null && nextWarningAt <= now;
}

export function recordWarning(outage: Outage, now: number, hasCriticalRule: boolean): Outage {
  const willRepeat = hasCriticalRule && outage.warningCount < MAX_REPEAT_COUNT;
  return {
    ...outage,
    warningCount: outage.warningCount + 1,
    nextWarningAt: willRepeat ? now + WARNING_INTERVAL_MS : null,
  };
}

/** Opening the app ends the repeats. A first warning that is still to come stays due. */
export function acknowledgeOutage(outage: Outage): Outage {
  return outage.warningCount === 0 ? outage : { ...outage, nextWarningAt: null };
}

/** A shutdown stops the listener and the service, so they get a new grace period after the boot. */
export function restartGracePeriod(outage: Outage, now: number): Outage {
  return outage.warningCount === 0 ? { ...outage, nextWarningAt: now + GRACE_PERIOD_MS } : outage;
}
