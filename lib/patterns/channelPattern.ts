import type { Segment } from './schema';

export const CHANNELS = ['flash', 'vibration', 'sound'] as const;
export type Channel = (typeof CHANNELS)[number];

/** What one channel plays: one cycle, repeated until `durationMs` has passed. */
export interface ChannelPattern {
  channel: Channel;
  /** The cycle. Amplitudes already include the intensity; flash and sound use 255. */
  segments: Segment[];
  durationMs: number;
  /** For sound, the saved WAV file that holds one cycle. Null for the other channels. */
  toneKey: string | null;
}
