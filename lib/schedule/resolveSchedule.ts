import type { Overrides } from './overrides';
import { buildTimeline, type ContextCause, type QuietReason, type ScheduleInput } from './timeline';

/** Times are epoch milliseconds, and null where no such change is ahead. */
export interface CurrentSchedule {
  contextId: string;
  contextCause: ContextCause;
  contextEndsAt: number | null;
  /** Why alerts are held now, Do Not Disturb aside. */
  quietReason: QuietReason | null;
  /** The start of the next quiet period. Null during one. */
  quietStartsAt: number | null;
  /** The end of the current or else the next quiet period, whatever its reasons. */
  quietEndsAt: number | null;
  /** The current or else the next span of quiet hours. An endless one has a null `end`. */
  quietSpan: { start: number; end: number | null } | null;
  /** The overrides that still apply. */
  overrides: Overrides;
  /** Until then, this result holds for the same input and zone. */
  nextBoundaryAt: number | null;
}

export function resolveSchedule(input: ScheduleInput, time: number, zone: string): CurrentSchedule {
  const { states, quietSpans, overrides, horizon } = buildTimeline(input, time, zone);
  const [{ contextId, contextCause, quietReason }, nextState] = states;
  const [quietSpan] = quietSpans;

  const contextEnd = states.find(
    (state) =>
      state.contextId !== contextId ||
      (contextCause === 'manual' && state.contextCause !== 'manual'),
  );
  const quietStart = states.find((state) => state.quietReason !== null);
  const quietEnd =
    quietStart &&
    states.find((state) => state.start > quietStart.start && state.quietReason === null);

  return {
    contextId,
    contextCause,
    contextEndsAt: contextEnd?.start ?? null,
    quietReason,
    quietStartsAt: quietReason === null && quietStart ? quietStart.start : null,
    quietEndsAt: quietEnd?.start ?? null,
    quietSpan: quietSpan
      ? { start: quietSpan.start, end: quietSpan.end < horizon ? quietSpan.end : null }
      : null,
    overrides,
    nextBoundaryAt: nextState?.start ?? null,
  };
}
