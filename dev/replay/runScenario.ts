import { hashKey, listActiveKeyHashes, listEvents } from '@/dev/observeAlerts';
import { startSimulatedApp, type SimulatedApp } from '@/dev/simulatedApp';
import type { NotificationEvent } from '@/lib/activity/schema';
import type { Scenario, ScenarioStep } from './scenario';
import { getContextId, toAppOptions, toNotificationFields } from './scenarioInput';

const FINAL_WAIT_MS = 5000;

type ReplayedDecision = Pick<
  NotificationEvent,
  'action' | 'urgency' | 'matchedKeywords' | 'channels'
> & { key?: string; context?: string };

interface PlaybackSample {
  flashKey: string | null;
  activeKeys: string[];
}

export interface ScenarioResult {
  decisions: ReplayedDecision[];
  summaries: { postedAt: string; heldCount: number }[];
  samples: PlaybackSample[];
}

interface ScenarioRun {
  app: SimulatedApp;
  scenario: Scenario;
  keysByHash: Map<string, string>;
  samples: PlaybackSample[];
}

function samplePlayback({ app, keysByHash }: ScenarioRun): PlaybackSample {
  const flashKeyHash = app.runtime.services.playback.getPlayingAlert('flash')?.app?.keyHash;
  const isTorchHeld = app.phone.getPlayback('flash') !== null;
  return {
    flashKey: (isTorchHeld && flashKeyHash ? keysByHash.get(flashKeyHash) : null) ?? null,
    activeKeys: listActiveKeyHashes(app)
      .flatMap((keyHash) => keysByHash.get(keyHash) ?? [])
      .sort(),
  };
}

function isBeforeConnectStep({ steps }: Scenario, step: ScenarioStep): boolean {
  return steps.slice(steps.indexOf(step)).some(({ type }) => type === 'connectListener');
}

async function runStep(run: ScenarioRun, step: ScenarioStep): Promise<void> {
  const { app, scenario } = run;
  const { phone } = app;
  const { scheduler, corrections } = app.runtime.services;
  switch (step.type) {
    case 'postNotification': {
      const fields = toNotificationFields(step.notification, Date.parse(scenario.startsAt));
      const key = phone.postNotification(fields);
      run.keysByHash.set(hashKey(app, key), key);
      return;
    }
    case 'removeNotification':
      return phone.removeNotification(step.key, { isByUser: step.isByUser });
    case 'setDnd':
      return phone.setDnd(step.isEnabled);
    case 'setTimeZone':
      return phone.setTimeZone(step.timeZone);
    case 'selectContext':
      return scheduler.selectContext(getContextId(scenario.settings, step.name));
    case 'correctUrgency': {
      const event = (await listEvents(app))[step.decisionIndex];
      if (!event) throw new Error(`No decision has decisionIndex ${step.decisionIndex}`);
      return corrections.correctUrgency(event, step.urgency);
    }
    case 'disconnectListener':
      return phone.disconnectListener({ isRecoveryFailing: true });
    case 'connectListener':
      return phone.connectListener();
    case 'restartProcess':
      if (!isBeforeConnectStep(scenario, step)) phone.updateConfig({ canListenerConnect: true });
      return app.restartProcess();
    case 'samplePlayback':
      run.samples.push(samplePlayback(run));
      return;
    case 'advanceClock':
      return;
  }
}

async function listDecisions({ app, keysByHash }: ScenarioRun): Promise<ReplayedDecision[]> {
  const { contexts } = app.getState().settings;
  return (await listEvents(app)).map((event) => ({
    key: keysByHash.get(event.keyHash),
    action: event.action,
    urgency: event.urgency,
    context: contexts.find(({ id }) => id === event.contextId)?.name,
    matchedKeywords: event.matchedKeywords,
    channels: event.channels,
  }));
}

/** Runs the scenario through the real runtime, with the fakes and a virtual clock. */
export async function runScenario(scenario: Scenario): Promise<ScenarioResult> {
  const app = await startSimulatedApp(toAppOptions(scenario));
  const run: ScenarioRun = { app, scenario, keysByHash: new Map(), samples: [] };
  let offsetMs = 0;
  for (const step of [...scenario.steps].sort(
    (first, second) => first.offsetMs - second.offsetMs,
  )) {
    await app.advanceTime(step.offsetMs - offsetMs);
    offsetMs = step.offsetMs;
    await runStep(run, step);
  }
  await app.advanceTime(FINAL_WAIT_MS);
  const summaries = app.phone.noticeHistory.flatMap((notice) =>
    notice.kind === 'summary'
      ? [{ postedAt: new Date(notice.postedAt).toISOString(), heldCount: notice.heldCount }]
      : [],
  );
  return { decisions: await listDecisions(run), summaries, samples: run.samples };
}
