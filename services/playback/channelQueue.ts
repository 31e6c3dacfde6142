import { nanoid } from '@reduxjs/toolkit';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import type { CancelTimer } from '@/ports/clock';
import type { PlaybackOutcome } from '@/ports/deviceEvent';
import type { ServiceDependencies } from '@/services/service';
import { PRIORITY, type Alert } from './alert';
import { createWaitingList, type Entry } from './waitingList';

/** The pause that keeps two patterns apart. */
const GAP_MS = 400;
/** With the gaps on both sides, a pattern this long delays a ringing alert by 5 s. */
const MAX_SHARED_DURATION_MS = 5000 - 2 * GAP_MS;
const MIN_REPETITION_MS = 100;
const OVERDUE_GRACE_MS = 3000;

interface ActiveRequest {
  entry: Entry;
  requestId: string;
  endsAt: number;
}

/** The queue of one channel. It plays one pattern at a time. */
export interface ChannelQueue {
  addAlert(alert: Alert, pattern: ChannelPattern): void;
  removeAlerts(predicate: (alert: Alert) => boolean): void;
  /** Returns the request's alert, or null for a request that is no longer the active one. */
  finishRequest(requestId: string, outcome: PlaybackOutcome): Alert | null;
  /** Drops the active request if the player never reported its end. */
  expireOverdueRequest(): void;
  /** The monotonic time at which to call `expireOverdueRequest`, while others wait their turn. */
  getExpiryTime(): number | null;
  getPlayingAlert(): Alert | null;
  listAlerts(): Alert[];
}

export function isChannelUnavailable(outcome: PlaybackOutcome): boolean {
  return outcome !== 'completed' && outcome !== 'stopped' && outcome !== 'serviceStopped';
}

export function createChannelQueue(
  { ports: { device, clock }, tasks }: ServiceDependencies,
  onTimerElapsed: () => void,
): ChannelQueue {
  const requestIdPrefix = nanoid(8);
  const waiting = createWaitingList();
  /** Repeating entries, the next to play first. One stays here while it plays. */
  let repeating: Entry[] = [];
  let isRepetitionNext = false;
  let active: ActiveRequest | null = null;
  let availableAt = 0;
  let cancelGapTimer: CancelTimer | null = null;
  let requestCount = 0;

  function getDurationMs(entry: Entry, now: number): number {
    const { priority, repeatsUntil = Infinity } = entry.alert;
    const isChannelShared =
      repeating.some((other) => other !== entry) ||
      (repeating.includes(entry) && waiting.getTopPriority() > priority);
    const sharedLimitMs = isChannelShared ? MAX_SHARED_DURATION_MS : Infinity;
    return Math.floor(Math.min(entry.pattern.durationMs, sharedLimitMs, repeatsUntil - now));
  }

  function startEntry(entry: Entry): void {
    const now = clock.getMonotonicTime();
    const durationMs = getDurationMs(entry, now);
    const { delayMs = 0 } = entry.alert;
    const isRepetition = repeating.includes(entry);
    if (isRepetition) repeating = [...repeating.filter((other) => other !== entry), entry];
    isRepetitionNext = !isRepetition;
    requestCount += 1;
    const requestId = `${requestIdPrefix}-${requestCount}`;
    active = { entry, requestId, endsAt: now + delayMs + durationMs };
    device.startPlayback({ requestId, delayMs, pattern: { ...entry.pattern, durationMs } });
  }

  function startNextEntry(): void {
    cancelGapTimer?.();
    cancelGapTimer = null;
    if (active) return;
    const now = clock.getMonotonicTime();
    repeating = repeating.filter(
      ({ alert }) => (alert.repeatsUntil ?? 0) - now >= MIN_REPETITION_MS,
    );
    if (repeating.length === 0 && waiting.isEmpty()) return;
    if (now < availableAt) {
      cancelGapTimer = tasks.startTimer(() => {
        availableAt = 0;
        startNextEntry();
        onTimerElapsed();
      }, availableAt - now);
      return;
    }
    const entry = isRepetitionNext
      ? (repeating[0] ?? waiting.takeFirst())
      : (waiting.takeFirst() ?? repeating[0]);
    if (entry) startEntry(entry);
  }

  function stopRequest({ requestId }: ActiveRequest): void {
    active = null;
    device.stopPlayback(requestId);
  }

  function startGap({ alert }: Entry): void {
    if (alert.priority !== PRIORITY.test) availableAt = clock.getMonotonicTime() + GAP_MS;
  }

  function preemptRequest(request: ActiveRequest): void {
    stopRequest(request);
    const { entry } = request;
    if (repeating.includes(entry) || entry.alert.priority === PRIORITY.test) return;
    waiting.requeueOnce(entry);
  }

  /** Makes room for a new repeating entry, which does not pre-empt its equals. */
  function limitRequest(request: ActiveRequest, waitingEntry: Entry): void {
    if (request.endsAt - clock.getMonotonicTime() <= MAX_SHARED_DURATION_MS) return;
    tasks.startTimer(() => {
      if (active !== request || !repeating.includes(waitingEntry)) return;
      stopRequest(request);
      startGap(request.entry);
      startNextEntry();
      onTimerElapsed();
    }, MAX_SHARED_DURATION_MS);
  }

  function expireOverdueRequest(): void {
    if (!active || clock.getMonotonicTime() < active.endsAt + OVERDUE_GRACE_MS) return;
    stopRequest(active);
    startNextEntry();
  }

  return {
    expireOverdueRequest,

    addAlert(alert, pattern) {
      expireOverdueRequest();
      const entry: Entry = { alert, pattern, wasPreempted: false };
      const isRepeating = alert.repeatsUntil !== undefined;
      if (isRepeating) repeating.unshift(entry);
      if (active && alert.priority > active.entry.alert.priority) {
        preemptRequest(active);
        startEntry(entry);
        return;
      }
      if (isRepeating) {
        isRepetitionNext = waiting.getTopPriority() <= alert.priority;
        if (active?.entry.alert.priority === alert.priority) limitRequest(active, entry);
      } else {
        waiting.add(entry);
      }
      startNextEntry();
    },

    removeAlerts(predicate) {
      waiting.remove(predicate);
      repeating = repeating.filter(({ alert }) => !predicate(alert));
      if (active && predicate(active.entry.alert)) {
        startGap(active.entry);
        stopRequest(active);
      }
      startNextEntry();
    },

    finishRequest(requestId, outcome) {
      if (active?.requestId !== requestId) return null;
      const { entry } = active;
      active = null;
      if (isChannelUnavailable(outcome)) repeating = repeating.filter((other) => other !== entry);
      else startGap(entry);
      startNextEntry();
      return entry.alert;
    },

    getExpiryTime: () =>
      active && (repeating.length > 0 || !waiting.isEmpty())
        ? active.endsAt + OVERDUE_GRACE_MS
        : null,

    getPlayingAlert: () => active?.entry.alert ?? null,

    listAlerts() {
      const entries = [...(active ? [active.entry] : []), ...repeating, ...waiting.listEntries()];
      return entries.map(({ alert }) => alert);
    },
  };
}
