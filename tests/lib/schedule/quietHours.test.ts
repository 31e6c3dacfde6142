import { DAY_MS } from '@/lib/schedule/interval';
import { NO_OVERRIDES } from '@/lib/schedule/overrides';
import { resolveSchedule } from '@/lib/schedule/resolveSchedule';
import type { ScheduleInput } from '@/lib/schedule/timeline';
import {
  createContext,
  createQuietHours,
  createScheduleInput,
  createTrigger,
  EVERY_DAY,
  parseWeekTime,
} from '@/tests/support/scheduleFixtures';

const NIGHTLY = createQuietHours(createTrigger(EVERY_DAY, '22:00', '07:00'));
const MONDAY_NIGHT = { start: parseWeekTime('Mon 22:00'), end: parseWeekTime('Tue 07:00') };

function resolveAt(time: string, fields: Partial<ScheduleInput>) {
  const timestamp = time.includes('Z') ? Date.parse(time) : parseWeekTime(time);
  return resolveSchedule(createScheduleInput(fields), timestamp, 'Europe/Berlin');
}

describe('spans', () => {
  test('has no boundary without a schedule', () => {
    expect(resolveAt('Mon 12:00', {}).nextBoundaryAt).toBeNull();
  });

  test.each([
    ['Mon 21:59', null],
    ['Mon 22:00', 'quietHours'],
    ['Tue 06:59', 'quietHours'],
    ['Tue 07:00', null],
    ['Mon 03:00', null],
  ])('at %s, a Monday span from 22:00 to 07:00 gives %s', (time, expected) => {
    const quietHours = createQuietHours(createTrigger([1], '22:00', '07:00'));

    expect(resolveAt(time, { quietHours }).quietReason).toBe(expected);
  });

  test('lasts 24 hours when the start equals the end', () => {
    const quietHours = createQuietHours(createTrigger([1], '08:00', '08:00'));

    expect(resolveAt('Mon 09:00', { quietHours }).quietEndsAt).toBe(parseWeekTime('Tue 08:00'));
  });

  test('has no boundary between adjacent spans', () => {
    const quietHours = createQuietHours(
      createTrigger([1], '22:00', '00:00'),
      createTrigger([2], '00:00', '06:00'),
    );

    expect(resolveAt('Mon 23:00', { quietHours }).nextBoundaryAt).toBe(parseWeekTime('Tue 06:00'));
  });

  test('never ends when every day is quiet for 24 hours', () => {
    const quietHours = createQuietHours(createTrigger(EVERY_DAY, '00:00', '00:00'));

    expect(resolveAt('Mon 12:00', { quietHours })).toMatchObject({
      quietReason: 'quietHours',
      quietEndsAt: null,
      nextBoundaryAt: null,
    });
  });

  test('ends at the clock change when the change skips the end time', () => {
    const quietHours = createQuietHours(createTrigger([6], '22:00', '02:30'));

    const { quietEndsAt } = resolveAt('2027-03-27T22:00Z', { quietHours });

    expect(quietEndsAt).toBe(Date.parse('2027-03-28T03:00+02:00'));
  });

  test('finds next week when the clock change skips the whole span', () => {
    const quietHours = createQuietHours(createTrigger([0], '02:00', '02:30'));

    const { quietStartsAt } = resolveAt('2027-03-21T12:00Z', { quietHours });

    expect(quietStartsAt).toBe(Date.parse('2027-04-04T02:00+02:00'));
  });
});

describe('quietHoursMode', () => {
  const timeTriggers = [createTrigger([1], '20:00', '23:00')];

  test('"always" is quiet outside quiet hours and continues into them', () => {
    const contexts = [createContext('Sleep', { timeTriggers, quietHoursMode: 'always' })];

    expect(resolveAt('Mon 21:00', { quietHours: NIGHTLY, contexts })).toMatchObject({
      quietReason: 'quietContext',
      quietEndsAt: parseWeekTime('Tue 07:00'),
    });
  });

  test('"never" postpones quiet hours until the context ends', () => {
    const contexts = [createContext('Shift', { timeTriggers, quietHoursMode: 'never' })];

    expect(resolveAt('Mon 22:30', { quietHours: NIGHTLY, contexts })).toMatchObject({
      quietReason: null,
      quietStartsAt: parseWeekTime('Mon 23:00'),
    });
  });

  test('"never" does not lift "Quiet until"', () => {
    const contexts = [createContext('Shift', { timeTriggers, quietHoursMode: 'never' })];
    const overrides = { ...NO_OVERRIDES, quietUntil: parseWeekTime('Mon 22:00') };

    expect(resolveAt('Mon 21:00', { contexts, overrides }).quietReason).toBe('quietUntil');
  });
});

describe('quietUntil', () => {
  const overrides = { ...NO_OVERRIDES, quietUntil: parseWeekTime('Wed 14:00') };

  test('is dropped at its time', () => {
    expect(resolveAt('Wed 14:00', { overrides }).overrides.quietUntil).toBeNull();
  });

  test('is dropped when the clock is set back by days', () => {
    expect(resolveAt('Mon 12:00', { overrides }).quietReason).toBeNull();
  });
});

describe('skippedSpan', () => {
  const overrides = { ...NO_OVERRIDES, skippedSpan: MONDAY_NIGHT };

  test('lifts its span and leaves the next one', () => {
    expect(resolveAt('Mon 23:00', { quietHours: NIGHTLY, overrides })).toMatchObject({
      quietReason: null,
      quietStartsAt: parseWeekTime('Tue 22:00'),
    });
  });

  test('follows its span when an edit extends the span', () => {
    const quietHours = createQuietHours(createTrigger([1], '21:00', '09:00'));

    expect(resolveAt('Mon 12:00', { quietHours, overrides }).overrides.skippedSpan).toEqual({
      start: parseWeekTime('Mon 21:00'),
      end: parseWeekTime('Tue 09:00'),
    });
  });

  test('is dropped when its span is switched off', () => {
    expect(resolveAt('Mon 12:00', { overrides }).overrides.skippedSpan).toBeNull();
  });

  test('keeps its length inside an endless span', () => {
    const quietHours = createQuietHours(createTrigger(EVERY_DAY, '00:00', '00:00'));
    const skippedSpan = { start: MONDAY_NIGHT.start, end: MONDAY_NIGHT.start + DAY_MS };

    const schedule = resolveAt('Tue 12:00', {
      quietHours,
      overrides: { ...NO_OVERRIDES, skippedSpan },
    });

    expect(schedule.quietStartsAt).toBe(skippedSpan.end);
  });
});
