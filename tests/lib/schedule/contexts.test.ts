import { matchCalendarEvents } from '@/lib/schedule/calendarIntervals';
import { NO_OVERRIDES } from '@/lib/schedule/overrides';
import { resolveSchedule } from '@/lib/schedule/resolveSchedule';
import type { ScheduleInput } from '@/lib/schedule/timeline';
import {
  createContext,
  createQuietHours,
  createScheduleInput,
  createTrigger,
  parseWeekTime,
} from '@/tests/support/scheduleFixtures';

const WORK = createContext('Work', { timeTriggers: [createTrigger([1], '09:00', '17:00')] });
const LUNCH = createContext('Lunch', { timeTriggers: [createTrigger([1], '12:00', '13:00')] });
const GYM = createContext('Gym', { calendarKeywords: ['Training'] });

function resolveAt(time: string, fields: Partial<ScheduleInput>) {
  return resolveSchedule(createScheduleInput(fields), parseWeekTime(time), 'Europe/Berlin');
}

function createGymInterval(start: string, end: string) {
  return { contextId: 'gym', start: parseWeekTime(start), end: parseWeekTime(end) };
}

function createOverrides(contextId: string, selectedAt: string, until: string | null = null) {
  const manualOverride = {
    contextId,
    selectedAt: parseWeekTime(selectedAt),
    manualOverrideUntil: until === null ? null : parseWeekTime(until),
  };
  return { ...NO_OVERRIDES, manualOverride };
}

describe('triggers', () => {
  test.each([
    ['Mon 08:59', 'default'],
    ['Mon 09:00', 'work'],
    ['Mon 12:30', 'lunch'],
    ['Mon 13:00', 'work'],
    ['Mon 17:00', 'default'],
  ])('at %s, the latest start among overlapping triggers gives %s', (time, expected) => {
    expect(resolveAt(time, { contexts: [WORK, LUNCH] }).contextId).toBe(expected);
  });

  test('the shorter trigger wins when two start together', () => {
    const early = createContext('Early', { timeTriggers: [createTrigger([1], '09:00', '10:00')] });

    expect(resolveAt('Mon 09:30', { contexts: [WORK, early] }).contextId).toBe('early');
  });

  test('adjacent triggers of one context count as one start', () => {
    const timeTriggers = [
      createTrigger([1], '09:00', '12:30'),
      createTrigger([1], '12:30', '17:00'),
    ];

    const { contextId } = resolveAt('Mon 12:45', { contexts: [{ ...WORK, timeTriggers }, LUNCH] });

    expect(contextId).toBe('lunch');
  });

  test('overlapping triggers of one context each count as a start', () => {
    const timeTriggers = [...WORK.timeTriggers, createTrigger([1], '12:30', '14:00')];

    const { contextId } = resolveAt('Mon 12:45', { contexts: [{ ...WORK, timeTriggers }, LUNCH] });

    expect(contextId).toBe('work');
  });

  test('a calendar event beats a time trigger that started later', () => {
    const calendarIntervals = [createGymInterval('Mon 08:00', 'Mon 10:00')];

    expect(resolveAt('Mon 09:30', { contexts: [WORK, GYM], calendarIntervals })).toMatchObject({
      contextId: 'gym',
      contextCause: 'calendar',
      contextEndsAt: parseWeekTime('Mon 10:00'),
    });
  });

  test('a calendar interval of a deleted context is ignored', () => {
    const calendarIntervals = [createGymInterval('Mon 08:00', 'Mon 10:00')];

    expect(resolveAt('Mon 09:30', { calendarIntervals }).contextId).toBe('default');
  });
});

describe('manual override', () => {
  test('beats a calendar event until that event ends', () => {
    const schedule = resolveAt('Mon 09:30', {
      contexts: [WORK, GYM],
      calendarIntervals: [createGymInterval('Mon 08:00', 'Mon 10:00')],
      overrides: createOverrides('default', 'Mon 09:30'),
    });

    expect(schedule).toMatchObject({
      contextId: 'default',
      contextCause: 'manual',
      overrides: { manualOverride: { manualOverrideUntil: parseWeekTime('Mon 10:00') } },
    });
  });

  test('is not ended by the boundary at which it was selected', () => {
    const overrides = createOverrides('gym', 'Mon 09:00');

    const { contextEndsAt } = resolveAt('Mon 09:00', { contexts: [WORK, GYM], overrides });

    expect(contextEndsAt).toBe(parseWeekTime('Mon 17:00'));
  });

  test('has no end when only quiet hours have a boundary ahead', () => {
    const schedule = resolveAt('Sun 12:00', {
      contexts: [GYM],
      quietHours: createQuietHours(createTrigger([1], '22:00', '07:00')),
      overrides: createOverrides('gym', 'Mon 09:00'),
    });

    expect(schedule).toMatchObject({ contextId: 'gym', contextEndsAt: null });
  });

  test('is dropped once its stored end has passed', () => {
    const overrides = createOverrides('gym', 'Mon 10:00', 'Mon 17:00');

    const schedule = resolveAt('Wed 12:00', { contexts: [WORK, GYM], overrides });

    expect(schedule.overrides.manualOverride).toBeNull();
  });

  test('is ended by an event that started after the selection and was read late', () => {
    const schedule = resolveAt('Mon 11:03', {
      contexts: [WORK, GYM],
      calendarIntervals: [createGymInterval('Mon 11:00', 'Mon 12:00')],
      overrides: createOverrides('default', 'Mon 10:00', 'Mon 17:00'),
    });

    expect(schedule.contextCause).toBe('calendar');
  });

  test('outlasts the past boundaries of a trigger that was added later', () => {
    const overrides = createOverrides('gym', 'Mon 08:00');

    expect(resolveAt('Mon 20:00', { contexts: [WORK, GYM], overrides }).contextId).toBe('gym');
  });

  test('is dropped when its context is deleted', () => {
    const overrides = createOverrides('gym', 'Mon 10:00');

    expect(resolveAt('Mon 11:00', { overrides }).overrides.manualOverride).toBeNull();
  });
});

describe('matchCalendarEvents', () => {
  test('matches anywhere in the title, whatever the case and accents, and keeps no title', () => {
    const events = [{ title: 'KraftTRAÍNING', start: 1, end: 2 }];

    expect(matchCalendarEvents(events, [WORK, GYM])).toEqual([
      { contextId: 'gym', start: 1, end: 2 },
    ]);
  });

  test('leaves out an event without a duration', () => {
    expect(matchCalendarEvents([{ title: 'Training', start: 1, end: 1 }], [GYM])).toEqual([]);
  });
});
