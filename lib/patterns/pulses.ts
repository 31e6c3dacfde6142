import type { ChannelPattern } from './channelPattern';

/** One flash, buzz or beep. */
interface Pulse {
  startMs: number;
  durationMs: number;
  amplitude: number;
}

/** The pattern's cycle, repeated and cut off at its duration as the player does. */
export function listPulses({ segments, durationMs }: ChannelPattern): Pulse[] {
  const pulses: Pulse[] = [];
  let startMs = 0;
  while (startMs < durationMs) {
    const segment = segments[pulses.length % segments.length];
    if (!segment) break;
    const pulseDurationMs = Math.min(segment.onMs, durationMs - startMs);
    pulses.push({ startMs, durationMs: pulseDurationMs, amplitude: segment.amplitude });
    startMs += segment.onMs + segment.offMs;
  }
  return pulses;
}

export function getLongestDuration(patterns: ChannelPattern[]): number {
  return Math.max(0, ...patterns.map(({ durationMs }) => durationMs));
}

const TICK_INTERVALS_MS = [100, 200, 250, 500, 1000, 1500, 2000, 2500, 5000, 10000, 15000, 20000];
const LARGEST_TICK_INTERVAL_MS = 30000;
const MAX_INTERVAL_COUNT = 4;

/** Round times from 0 to the first one at or after `durationMs`. */
export function listAxisTicks(durationMs: number): number[] {
  const intervalMs =
    TICK_INTERVALS_MS.find((candidate) => candidate * MAX_INTERVAL_COUNT >= durationMs) ??
    LARGEST_TICK_INTERVAL_MS;
  const intervalCount = Math.max(1, Math.ceil(durationMs / intervalMs));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * intervalMs);
}
