import type { Channel, ChannelPattern } from '@/lib/patterns/channelPattern';
import type { AppRule } from '@/lib/routing/schema';

export const PRIORITY = { test: 0, normal: 1, ringing: 2, critical: 3 } as const;

/** One thing to play: an app's alert, one of Beckon's own patterns, or a test. */
export interface Alert {
  /** A source has at most one waiting entry per channel. For an app, its rule's id. */
  sourceId: string;
  priority: number;
  patterns: ChannelPattern[];
  /** A native wait before the patterns start. */
  delayMs?: number;
  /** The monotonic time until which the patterns repeat. Absent for a one-shot alert. */
  repeatsUntil?: number;
  app?: {
    rule: AppRule;
    keyHash: string;
    isRinging: boolean;
    /** The pattern for a channel that the user left off, used when no other can play. */
    buildSubstitute(channel: Channel): ChannelPattern;
  };
}
