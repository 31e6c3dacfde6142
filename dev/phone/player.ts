import { CHANNELS, type Channel, type ChannelPattern } from '@/lib/patterns/channelPattern';
import type { PlaybackRequest } from '@/ports/alertDevice';
import type { CancelTimer } from '@/ports/clock';
import type { PlaybackOutcome } from '@/ports/deviceEvent';
import { createEmitter, type Emitter } from './emitter';
import { appendToHistory } from './history';
import type { PhoneState } from './phoneState';
import type { PhoneSystem } from './phoneSystem';

export interface PlaybackRecord extends PlaybackRequest {
  channel: Channel;
  requestedAt: number;
  /** Null during the request's delay, and for a request that was skipped. */
  startedAt: number | null;
  endedAt: number | null;
  outcome: PlaybackOutcome | null;
}

interface ActivePlayback {
  record: PlaybackRecord;
  startedAtMonotonic: number;
  cancelTimer: CancelTimer;
}

export interface Player {
  /** The latest requests, oldest first. */
  history: PlaybackRecord[];
  requested: Emitter<PlaybackRequest>;
  startPlayback(request: PlaybackRequest): void;
  stopPlayback(requestId: string): void;
  endAllPlayback(outcome: PlaybackOutcome): void;
  /** Ends each pattern whose hardware has become unavailable. */
  endBlockedPlayback(): void;
  getPlayback(channel: Channel): PlaybackRecord | null;
  /** The channel's output at this instant, from 0 to 255. */
  getAmplitude(channel: Channel): number;
}

function findBlockingOutcome(
  { config, tones }: PhoneState,
  { channel, toneKey }: ChannelPattern,
): PlaybackOutcome | null {
  if (channel === 'flash') {
    if (!config.hasTorch) return 'noHardware';
    if (config.isCameraInUse) return 'cameraInUse';
    if (config.isTorchInUse) return 'torchInUse';
  } else if (channel === 'vibration') {
    if (!config.hasVibrator) return 'noHardware';
    if (config.isDndBlockingAlarms) return 'muted';
  } else {
    if (config.isAlarmVolumeMuted || config.isDndBlockingAlarms) return 'muted';
    if (toneKey === null || !tones.has(toneKey)) return 'failed';
  }
  return config.failingChannels.includes(channel) ? 'failed' : null;
}

function getAmplitudeAt({ segments }: ChannelPattern, elapsedMs: number): number {
  const cycleMs = segments.reduce((sum, { onMs, offMs }) => sum + onMs + offMs, 0);
  let offsetMs = elapsedMs % cycleMs;
  for (const { onMs, offMs, amplitude } of segments) {
    if (offsetMs < onMs + offMs) return offsetMs < onMs ? amplitude : 0;
    offsetMs -= onMs + offMs;
  }
  return 0;
}

export function createPlayer({ state, clock, processes, changed }: PhoneSystem): Player {
  const history: PlaybackRecord[] = [];
  const requested = createEmitter<PlaybackRequest>();
  const activePlaybacks = new Map<Channel, ActivePlayback>();

  function endPlayback(channel: Channel, outcome: PlaybackOutcome): void {
    const playback = activePlaybacks.get(channel);
    if (!playback) return;
    activePlaybacks.delete(channel);
    playback.cancelTimer();
    playback.record.endedAt = state.time;
    playback.record.outcome = outcome;
    if (processes.getProcess()) {
      const { requestId } = playback.record;
      processes.queueEvent({ type: 'playbackFinished', requestId, channel, outcome });
    }
    changed.emit();
  }

  function beginPattern(playback: ActivePlayback): void {
    const { channel, pattern } = playback.record;
    const blockingOutcome = findBlockingOutcome(state, pattern);
    if (blockingOutcome) {
      endPlayback(channel, blockingOutcome);
      return;
    }
    playback.record.startedAt = state.time;
    playback.startedAtMonotonic = state.monotonicTime;
    playback.cancelTimer = clock.startTimer(
      () => endPlayback(channel, 'completed'),
      pattern.durationMs,
    );
    changed.emit();
  }

  function endAllPlayback(outcome: PlaybackOutcome): void {
    for (const channel of CHANNELS) endPlayback(channel, outcome);
  }

  function getPlayback(channel: Channel): PlaybackRecord | null {
    const record = activePlaybacks.get(channel)?.record;
    return record && record.startedAt !== null ? record : null;
  }

  processes.exited.addListener(() => endAllPlayback('serviceStopped'));

  return {
    history,
    requested,
    endAllPlayback,
    getPlayback,

    startPlayback(request) {
      requested.emit(request);
      const { channel } = request.pattern;
      endPlayback(channel, 'stopped');
      const playback: ActivePlayback = {
        record: {
          ...request,
          channel,
          requestedAt: state.time,
          startedAt: null,
          endedAt: null,
          outcome: null,
        },
        startedAtMonotonic: 0,
        cancelTimer: () => undefined,
      };
      activePlaybacks.set(channel, playback);
      appendToHistory(history, playback.record);
      if (request.delayMs === 0) beginPattern(playback);
      else playback.cancelTimer = clock.startTimer(() => beginPattern(playback), request.delayMs);
    },

    stopPlayback(requestId) {
      for (const [channel, { record }] of activePlaybacks) {
        if (record.requestId === requestId) endPlayback(channel, 'stopped');
      }
    },

    endBlockedPlayback() {
      for (const channel of CHANNELS) {
        const record = getPlayback(channel);
        const outcome = record && findBlockingOutcome(state, record.pattern);
        if (outcome) endPlayback(channel, outcome);
      }
    },

    getAmplitude(channel) {
      const playback = activePlaybacks.get(channel);
      if (!playback || playback.record.startedAt === null) return 0;
      const elapsedMs = state.monotonicTime - playback.startedAtMonotonic;
      return getAmplitudeAt(playback.record.pattern, elapsedMs);
    },
  };
}
