import * as fc from 'fast-check';
import { resolveSchedule } from '@/lib/schedule/resolveSchedule';
import { QUIET_HOURS_MODES, type TimeTrigger } from '@/lib/schedule/schema';
import type { ScheduleInput } from '@/lib/schedule/timeline';
import { createContext, createScheduleInput, EVERY_DAY } from '@/tests/support/scheduleFixtures';

const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Each week starts on a Wednesday, so a Sunday's clock change falls in its middle. */
const WEEKS = [
  ['America/New_York', 'clocks go forward', '2027-03-10'],
  ['America/New_York', 'clocks go back', '2027-11-03'],
  ['Australia/Lord_Howe', 'clocks go back half an hour', '2027-03-31'],
  ['Australia/Lord_Howe', 'clocks go forward half an hour', '2027-09-29'],
  ['America/Santiago', 'clocks go back across midnight', '2027-03-31'],
  ['Asia/Kathmandu', 'the offset is 5:45', '2027-03-10'],
] as const;

/** Reads the local clock from Intl for every minute, sharing no code with the implementation. */
function listMinutes(zone: string, startDate: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return Array.from({ length: WEEK_MINUTES }, (_, index) => {
    const time = Date.parse(startDate) + index * 60_000;
    const text = format.format(time);
    const weekday = WEEKDAY_NAMES.indexOf(text.slice(0, 3));
    return { time, weekday, minute: countMinutes(text.slice(-5)) };
  });
}
type Minute = ReturnType<typeof listMinutes>[number];

function countMinutes(clockTime: string) {
  const [hours, minutes] = clockTime.split(':');
  return Number(hours) * 60 + Number(minutes);
}

/** Local minutes since the span started, or null outside it. 24-hour spans on adjacent days merge. */
function getElapsedMinutes(span: TimeTrigger, { weekday, minute }: Minute) {
  const start = countMinutes(span.start);
  const end = countMinutes(span.end);
  const isOnDay = (daysAgo: number) => span.weekdays.includes((weekday + 14 - daysAgo) % 7);
  const isInFirstDay = isOnDay(0) && minute >= start && (end <= start || minute < end);
  const isInSecondDay = isOnDay(1) && end <= start && minute < end;
  if (!isInFirstDay && !isInSecondDay) return null;

  let daysAgo = isInFirstDay ? 0 : 1;
  if (start === end && span.weekdays.length === 7) return Infinity;
  while (start === end && isOnDay(daysAgo + 1)) daysAgo += 1;
  return daysAgo * DAY_MINUTES + minute - start;
}

/** More than one id only when triggers started at the same minute. */
function listExpectedContextIds({ contexts, calendarIntervals }: ScheduleInput, minute: Minute) {
  const events = calendarIntervals
    .filter(({ start, end }) => start <= minute.time && minute.time < end)
    .map(({ contextId, start }) => ({ id: contextId, elapsed: minute.time - start }));
  const triggers = contexts.flatMap(({ id, timeTriggers }) =>
    timeTriggers.flatMap((trigger) => {
      const elapsed = getElapsedMinutes(trigger, minute);
      return elapsed === null ? [] : [{ id, elapsed }];
    }),
  );
  const candidates = events.length > 0 ? events : triggers;
  if (candidates.length === 0) return ['default'];
  const leastElapsed = Math.min(...candidates.map(({ elapsed }) => elapsed));
  return candidates.filter(({ elapsed }) => elapsed === leastElapsed).map(({ id }) => id);
}

function getExpectedQuietReason(input: ScheduleInput, contextId: string, minute: Minute) {
  const mode = input.contexts.find(({ id }) => id === contextId)?.quietHoursMode;
  if (mode !== 'inherit') return mode === 'always' ? 'quietContext' : null;
  const isQuiet = input.quietHours.some(
    ({ weekday, enabled, start, end }) =>
      enabled && getElapsedMinutes({ weekdays: [weekday], start, end }, minute) !== null,
  );
  return isQuiet ? 'quietHours' : null;
}

/** Recomputes only at `nextBoundaryAt`, as the scheduler does, so a missed boundary shows too. */
function findMismatch(input: ScheduleInput, zone: string, minutes: Minute[]) {
  let schedule = resolveSchedule(input, minutes[0]!.time, zone);
  for (const minute of minutes) {
    if (minute.time >= (schedule.nextBoundaryAt ?? Infinity)) {
      schedule = resolveSchedule(input, minute.time, zone);
    }
    const { contextId, quietReason, quietEndsAt, quietStartsAt } = schedule;
    const isCorrect =
      listExpectedContextIds(input, minute).includes(contextId) &&
      quietReason === getExpectedQuietReason(input, contextId, minute) &&
      minute.time < ((quietReason ? quietEndsAt : quietStartsAt) ?? Infinity);
    if (!isCorrect) return { at: new Date(minute.time).toISOString(), schedule };
  }
  return null;
}

function createInputArbitrary(startTime: number) {
  // Most times are near the clock changes, and drawn from few values so that spans often touch.
  const clockTime = fc
    .oneof(
      { weight: 3, arbitrary: fc.constantFrom(0, 60, 90, 105, 120, 135, 150, 180, 1380, 1410) },
      { weight: 1, arbitrary: fc.nat(DAY_MINUTES - 1) },
    )
    .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
  const quietDay = fc.record({ enabled: fc.boolean(), start: clockTime, end: clockTime });
  const trigger = fc.record({
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    start: clockTime,
    end: clockTime,
  });
  const context = fc.record({ trigger, quietHoursMode: fc.constantFrom(...QUIET_HOURS_MODES) });
  const event = fc.tuple(fc.nat(2), fc.nat(WEEK_MINUTES), fc.integer({ min: 1, max: 2000 }));
  return fc
    .tuple(
      fc.array(quietDay, { minLength: 7, maxLength: 7 }),
      fc.array(context, { maxLength: 3 }),
      fc.array(event, { maxLength: 4 }),
    )
    .map(([days, contexts, events]) =>
      createScheduleInput({
        quietHours: days.map((day, weekday) => ({ ...day, weekday })),
        contexts: contexts.map(({ trigger, quietHoursMode }, index) =>
          createContext(`c${index}`, { timeTriggers: [trigger], quietHoursMode }),
        ),
        calendarIntervals: events
          .filter(([contextIndex]) => contextIndex < contexts.length)
          .map(([contextIndex, startMinute, durationMinutes]) => ({
            contextId: `c${contextIndex}`,
            start: startTime + startMinute * 60_000,
            end: startTime + (startMinute + durationMinutes) * 60_000,
          })),
      }),
    );
}

test.each(WEEKS)('agrees with the reference at every minute in %s, where %s', (zone, _, date) => {
  const minutes = listMinutes(zone, date);

  fc.assert(
    fc.property(createInputArbitrary(Date.parse(date)), (input) => {
      expect(findMismatch(input, zone, minutes)).toBeNull();
    }),
    { seed: 20270314, numRuns: 25 },
  );
});
