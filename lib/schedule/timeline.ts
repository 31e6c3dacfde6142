import type { CalendarInterval } from './calendarIntervals';
import {
  containsTime,
  DAY_MS,
  listBoundariesAfter,
  mergeIntervals,
  MINUTE_MS,
  type Interval,
} from './interval';
import {
  updateManualOverride,
  updateQuietUntil,
  updateSkippedSpan,
  type ManualOverride,
  type Overrides,
} from './overrides';
import { DEFAULT_CONTEXT_ID, type Context, type QuietHours, type QuietHoursMode } from './schema';
import { listOccurrences, listOffsetPeriods, type OffsetPeriod } from './weeklySpans';

/** A weekly span that has an end is shorter than a week, so this reaches its start. */
const LOOKBACK_MS = 8 * DAY_MS;
/** Reaches a weekly span's second occurrence, for when the first is skipped. */
const LOOKAHEAD_MS = 15 * DAY_MS;

/** In order of priority. */
const CONTEXT_CAUSES = ['manual', 'calendar', 'time', 'default'] as const;
export type ContextCause = (typeof CONTEXT_CAUSES)[number];
export type QuietReason = 'quietHours' | 'quietUntil' | 'quietContext';

export interface ScheduleInput {
  quietHours: readonly QuietHours[];
  contexts: readonly Context[];
  calendarIntervals: readonly CalendarInterval[];
  overrides: Overrides;
}

/** What applies from `start` until the start of the next state. */
export interface TimelineState {
  start: number;
  contextId: string;
  contextCause: ContextCause;
  quietReason: QuietReason | null;
}

export interface Timeline {
  /** The present state, then one for each boundary before `horizon`. */
  states: [TimelineState, ...TimelineState[]];
  /** The merged spans of quiet hours that have not ended, the skipped one included. */
  quietSpans: Interval[];
  /** The input's overrides, brought up to date. */
  overrides: Overrides;
  horizon: number;
}

interface Activation extends Interval {
  context: Context;
  cause: ContextCause;
  /** Among activations of one cause, the greatest wins. */
  startOrder: number;
}

function compareActivations(first: Activation, second: Activation): number {
  return (
    CONTEXT_CAUSES.indexOf(first.cause) - CONTEXT_CAUSES.indexOf(second.cause) ||
    second.startOrder - first.startOrder ||
    first.end - second.end
  );
}

function listTriggerActivations(input: ScheduleInput, periods: OffsetPeriod[]): Activation[] {
  return input.contexts.flatMap((context) => [
    ...listOccurrences(context.timeTriggers, periods).map(
      ({ start, end, localStart }): Activation => ({
        start,
        end,
        context,
        cause: 'time',
        startOrder: localStart,
      }),
    ),
    ...input.calendarIntervals
      .filter(({ contextId }) => contextId === context.id)
      .map(({ start, end }): Activation => ({
        start,
        end,
        context,
        cause: 'calendar',
        startOrder: start,
      })),
  ]);
}

function listQuietSpans(quietHours: readonly QuietHours[], periods: OffsetPeriod[]): Interval[] {
  const spans = quietHours
    .filter(({ enabled }) => enabled)
    .map(({ weekday, start, end }) => ({ weekdays: [weekday], start, end }));
  return mergeIntervals(listOccurrences(spans, periods));
}

/** A calendar event can be read after it has started, so its boundaries count from the selection. */
function findOverrideBoundary(
  { selectedAt }: ManualOverride,
  triggers: Activation[],
  { start: time, end: horizon }: Interval,
): number | null {
  const calendarTriggers = triggers.filter(({ cause }) => cause === 'calendar');
  const boundary = Math.min(
    listBoundariesAfter(calendarTriggers, selectedAt)[0] ?? Infinity,
    listBoundariesAfter(triggers, time)[0] ?? Infinity,
  );
  return boundary < horizon ? boundary : null;
}

function getQuietReason(
  time: number,
  mode: QuietHoursMode | undefined,
  quietSpans: Interval[],
  { quietUntil, skippedSpan }: Overrides,
): QuietReason | null {
  if (quietUntil !== null && time < quietUntil) return 'quietUntil';
  if (mode === 'always') return 'quietContext';
  if (mode === 'never') return null;
  if (skippedSpan && containsTime(skippedSpan, time)) return null;
  return quietSpans.some((span) => containsTime(span, time)) ? 'quietHours' : null;
}

function listStates(
  { start: time, end: horizon }: Interval,
  activations: Activation[],
  defaultContext: Context | undefined,
  quietSpans: Interval[],
  overrides: Overrides,
): Timeline['states'] {
  // Sorted with the earliest start last, so that the sweep can pop each one as it begins.
  const upcoming = [...activations].sort((first, second) => first.start - second.start).reverse();
  let active: Activation[] = [];

  function advanceTo(start: number): TimelineState {
    for (let next = upcoming.at(-1); next && next.start <= start; next = upcoming.at(-1)) {
      active.push(next);
      upcoming.pop();
    }
    active = active.filter(({ end }) => end > start).sort(compareActivations);
    const context = active[0]?.context ?? defaultContext;
    return {
      start,
      contextId: context?.id ?? DEFAULT_CONTEXT_ID,
      contextCause: active[0]?.cause ?? 'default',
      quietReason: getQuietReason(start, context?.quietHoursMode, quietSpans, overrides),
    };
  }

  const intervals: Interval[] = [...activations, ...quietSpans];
  if (overrides.skippedSpan) intervals.push(overrides.skippedSpan);
  if (overrides.quietUntil !== null) intervals.push({ start: time, end: overrides.quietUntil });
  const boundaries = listBoundariesAfter(intervals, time).filter((boundary) => boundary < horizon);
  return [advanceTo(time), ...boundaries.map(advanceTo)];
}

/** Works out every change of context and of quiet in the two weeks from `time`. */
export function buildTimeline(input: ScheduleInput, time: number, zone: string): Timeline {
  const minuteStart = time - (time % MINUTE_MS);
  const horizon = minuteStart + LOOKAHEAD_MS;
  const range = { start: time, end: horizon };
  const periods = listOffsetPeriods({ start: minuteStart - LOOKBACK_MS, end: horizon }, zone);
  const activations = listTriggerActivations(input, periods);
  const quietSpans = listQuietSpans(input.quietHours, periods).filter(({ end }) => end > time);

  const storedOverride = input.overrides.manualOverride;
  const manualContext = input.contexts.find(({ id }) => id === storedOverride?.contextId);
  let manualOverride: ManualOverride | null = null;
  if (storedOverride && manualContext) {
    const boundary = findOverrideBoundary(storedOverride, activations, range);
    manualOverride = updateManualOverride(storedOverride, boundary, time);
  }
  if (manualOverride && manualContext) {
    const end = manualOverride.manualOverrideUntil ?? horizon;
    activations.push({ start: time, end, context: manualContext, cause: 'manual', startOrder: 0 });
  }

  const overrides: Overrides = {
    manualOverride,
    quietUntil: updateQuietUntil(input.overrides.quietUntil, time),
    skippedSpan: updateSkippedSpan(input.overrides.skippedSpan, quietSpans, time, horizon),
  };
  const defaultContext = input.contexts.find(({ id }) => id === DEFAULT_CONTEXT_ID);
  const states = listStates(range, activations, defaultContext, quietSpans, overrides);
  return { states, quietSpans, overrides, horizon };
}
