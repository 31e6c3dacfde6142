import { CHANNELS, type Channel, type ChannelPattern } from '@/lib/patterns/channelPattern';
import type { DeviceEvent } from '@/ports/deviceEvent';
import { isAlarmEvent } from '@/services/alarm';
import { describeChannels } from '@/services/alerts/describeEvent';
import type { Service, ServiceDependencies } from '@/services/service';
import {
  playbackActivityChanged,
  testSkipped,
  type PlaybackActivity,
  type PlayingTest,
} from '@/store/playback';
import { PRIORITY, type Alert } from './alert';
import { createChannelQueue, isChannelUnavailable, type ChannelQueue } from './channelQueue';
import { createFlashMarker } from './flashMarker';

type NoticeKind = 'summary' | 'warning' | 'selfTest';
type FinishedEvent = Extract<DeviceEvent, { type: 'playbackFinished' }>;

const TEST_SOURCE_ID = 'beckon/test';
/** Sound that the user left off is never turned on. */
const SUBSTITUTE_CHANNELS: Channel[] = ['flash', 'vibration'];

export interface Playback extends Service {
  playAlert(alert: Alert): void;
  playNotice(kind: NoticeKind, patterns: ChannelPattern[]): void;
  /** Replaces the previous test. Any other alert pre-empts it. */
  playTest(testId: string, patterns: ChannelPattern[], delayMs?: number): void;
  stopTest(): void;
  removeAlerts(predicate: (alert: Alert) => boolean): void;
  /** The alerts that are playing, queued or ringing. */
  listAlerts(): Alert[];
  listKeyAlerts(keyHash: string): Alert[];
  getPlayingAlert(channel: Channel): Alert | null;
  /** Calls `listener` whenever an alert may have started, ended or been dropped. */
  addChangeListener(listener: () => void): void;
}

function isTest({ sourceId }: Alert): boolean {
  return sourceId === TEST_SOURCE_ID;
}

function isSameActivity(first: PlaybackActivity, second: PlaybackActivity): boolean {
  return (
    first.isActive === second.isActive &&
    first.test === second.test &&
    first.appLabels.join('\n') === second.appLabels.join('\n')
  );
}

export function createPlayback(
  dependencies: ServiceDependencies,
  tones: { saveMissingTones(patterns: ChannelPattern[]): void },
): Playback {
  const { ports, store, t, log, alarm } = dependencies;
  const flashMarker = createFlashMarker(dependencies);
  const queues: Record<Channel, ChannelQueue> = {
    flash: createChannelQueue(dependencies, publishState),
    vibration: createChannelQueue(dependencies, publishState),
    sound: createChannelQueue(dependencies, publishState),
  };
  const allQueues = Object.values(queues);
  const unavailableChannelsByAlert = new WeakMap<Alert, Set<Channel>>();
  const changeListeners: (() => void)[] = [];
  let latestTest: PlayingTest | null = null;

  function listAlerts(): Alert[] {
    return [...new Set(allQueues.flatMap((queue) => queue.listAlerts()))];
  }

  function updateExpiryDeadline(): void {
    const expiryTime = Math.min(...allQueues.map((queue) => queue.getExpiryTime() ?? Infinity));
    const remainingMs = expiryTime - ports.clock.getMonotonicTime();
    alarm.setDeadline(
      'playback',
      expiryTime === Infinity ? null : Math.ceil(ports.clock.getTime() + remainingMs),
    );
  }

  function publishState(): void {
    flashMarker.setFlashingAlert(queues.flash.getPlayingAlert());
    updateExpiryDeadline();
    for (const listener of changeListeners) listener();
    const alerts = listAlerts();
    const activity: PlaybackActivity = {
      isActive: alerts.length > 0,
      appLabels: [...new Set(alerts.flatMap(({ app }) => (app ? [app.rule.label] : [])))],
      test: alerts.some(isTest) ? latestTest : null,
    };
    if (isSameActivity(activity, store.getState().playback)) return;
    store.dispatch(playbackActivityChanged(activity));
  }

  function playAlert(alert: Alert): void {
    for (const pattern of alert.patterns) queues[pattern.channel].addAlert(alert, pattern);
    publishState();
  }

  function removeAlerts(predicate: (alert: Alert) => boolean): void {
    for (const queue of allQueues) queue.removeAlerts(predicate);
    publishState();
  }

  function logError({ app }: Alert, message: string): void {
    const rule = app?.rule;
    log.append({ type: 'error', appPackage: rule?.packageName, appLabel: rule?.label, message });
  }

  function substituteUnavailableChannel(alert: Alert, channel: Channel): void {
    const unavailableChannels = unavailableChannelsByAlert.get(alert) ?? new Set<Channel>();
    unavailableChannelsByAlert.set(alert, unavailableChannels.add(channel));
    const isOwnChannel = alert.patterns.some((pattern) => pattern.channel === channel);
    const canPlay = alert.patterns.some((pattern) => !unavailableChannels.has(pattern.channel));
    if (!alert.app || !isOwnChannel || canPlay) return;
    const { hasTorch, hasVibrator } = store.getState().device;
    const substitutes = SUBSTITUTE_CHANNELS.filter(
      (other) => !unavailableChannels.has(other) && (other === 'flash' ? hasTorch : hasVibrator),
    );
    if (substitutes.length === 0) return;
    for (const other of substitutes)
      queues[other].addAlert(alert, alert.app.buildSubstitute(other));
    logError(alert, t('alerts.substituted', { played: describeChannels(t, substitutes) }));
  }

  function handleFinishedRequest({ requestId, channel, outcome }: FinishedEvent): void {
    const alert = queues[channel].finishRequest(requestId, outcome);
    if (alert && outcome !== 'completed' && outcome !== 'stopped') {
      const message = t(`alerts.skipped.${outcome}`, { channel: t(`alerts.channel.${channel}`) });
      logError(alert, message);
      if (isTest(alert)) store.dispatch(testSkipped(message));
      if (isChannelUnavailable(outcome)) substituteUnavailableChannel(alert, channel);
    }
    publishState();
  }

  return {
    playAlert,
    removeAlerts,
    listAlerts,
    load: flashMarker.load,
    start: flashMarker.reportInterruptedFlash,
    reset: () => removeAlerts(() => true),
    addChangeListener: (listener) => changeListeners.push(listener),
    listKeyAlerts: (keyHash) => listAlerts().filter(({ app }) => app?.keyHash === keyHash),
    stopTest: () => removeAlerts(isTest),
    getPlayingAlert: (channel) => queues[channel].getPlayingAlert(),

    playNotice(kind, patterns) {
      const priority = kind === 'warning' ? PRIORITY.critical : PRIORITY.normal;
      playAlert({ sourceId: `beckon/${kind}`, priority, patterns });
    },

    playTest(testId, patterns, delayMs = 0) {
      tones.saveMissingTones(patterns);
      for (const queue of allQueues) queue.removeAlerts(isTest);
      latestTest = {
        testId,
        startsAt: ports.clock.getMonotonicTime() + delayMs,
        durationMs: Math.max(0, ...patterns.map(({ durationMs }) => durationMs)),
      };
      playAlert({ sourceId: TEST_SOURCE_ID, priority: PRIORITY.test, patterns, delayMs });
    },

    handleEvent(event) {
      if (event.type === 'playbackFinished') handleFinishedRequest(event);
      if (!isAlarmEvent(event)) return;
      for (const channel of CHANNELS) queues[channel].expireOverdueRequest();
      publishState();
    },
  };
}
