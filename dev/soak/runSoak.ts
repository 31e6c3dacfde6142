import { createSeededRandom } from '@/dev/seededRandom';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/schedule/interval';
import { SOAK_ACTIONS, SOAK_SETTINGS, type SoakContext } from './actions';
import { createLedger, type SoakReport } from './ledger';

/** Half of the actions follow each other within seconds, so that faults hit alerts in progress. */
const MAX_PAUSES_MS = [50, 3000, 2 * MINUTE_MS, 20 * MINUTE_MS];

export async function runSoak(seed: number, dayCount: number): Promise<SoakReport> {
  const app = await startSimulatedApp({ settings: SOAK_SETTINGS });
  const random = createSeededRandom(seed);
  const scheduledActions: { dueAt: number; callback: () => void }[] = [];
  let elapsedMs = 0;
  let isStorageFailing = false;

  const ledger = createLedger(app, () => isStorageFailing);
  const context: SoakContext = {
    app,
    ledger,
    random,
    scheduleAction(delayMs, callback) {
      scheduledActions.push({ dueAt: elapsedMs + delayMs, callback });
      scheduledActions.sort((first, second) => first.dueAt - second.dueAt);
    },
    setStorageFault(isFaulty) {
      isStorageFailing = isFaulty;
      app.phone.updateConfig({ failingCalls: isFaulty ? ['storage.multiSet'] : [] });
    },
  };

  async function advanceTo(targetMs: number): Promise<void> {
    await app.advanceTime(targetMs - elapsedMs);
    elapsedMs = targetMs;
  }

  async function runScheduledActions(durationMs: number): Promise<void> {
    const deadline = elapsedMs + durationMs;
    for (
      let next = scheduledActions[0];
      next && next.dueAt <= deadline;
      next = scheduledActions[0]
    ) {
      scheduledActions.shift();
      await advanceTo(next.dueAt);
      next.callback();
    }
    await advanceTo(deadline);
  }

  for (let day = 1; day <= dayCount; day++) {
    while (elapsedMs < day * DAY_MS) {
      await random.pickItem(SOAK_ACTIONS)(context);
      await runScheduledActions(random.getInteger(1, random.pickItem(MAX_PAUSES_MS)));
    }
    // A dead process cannot read its log.
    if (!app.phone.isProcessAlive()) await app.restartProcess();
    await ledger.collectRecords();
  }
  await runScheduledActions(DAY_MS + HOUR_MS);
  await ledger.collectRecords();
  return ledger.createReport();
}

export function listViolations(report: SoakReport): string[] {
  const unsummarizedCount = report.heldCount - report.summarizedCount;
  return [
    ...report.missedCriticalKeys.map((key) => `The critical event ${key} never played`),
    ...report.repeatedKeys.map((key) => `The event ${key} played twice`),
    ...report.unexpectedErrors.map((message) => `The log has the error "${message}"`),
    ...(unsummarizedCount > 0 ? [`${unsummarizedCount} held alerts reached no summary`] : []),
    ...(report.isTorchOn ? ['The torch is still on'] : []),
  ];
}
