import { listWeekdays } from '@/lib/format/time';
import { groupWeekdays, listQuietMinutes } from '@/lib/schedule/weekLayout';
import { createQuietHours, createTrigger } from '@/tests/support/scheduleFixtures';

describe('listQuietMinutes', () => {
  const quietHours = createQuietHours(createTrigger([6], '22:00', '07:00'));

  test('cuts an overnight span at midnight', () => {
    expect(listQuietMinutes(quietHours, 6)).toEqual([{ start: 1320, end: 1440 }]);
  });

  test("continues Saturday's span on a Sunday that is switched off", () => {
    expect(listQuietMinutes(quietHours, 0)).toEqual([{ start: 0, end: 420 }]);
  });

  test('continues nothing from a span that ends at midnight', () => {
    expect(listQuietMinutes(createQuietHours(createTrigger([6], '22:00', '00:00')), 0)).toEqual([]);
  });
});

describe('groupWeekdays', () => {
  test('joins Saturday and Sunday in a week that starts on Monday', () => {
    expect(groupWeekdays([0, 3, 6], listWeekdays(1))).toEqual([[3], [6, 0]]);
  });

  test('separates Saturday and Sunday in a week that starts on Sunday', () => {
    expect(groupWeekdays([0, 6], listWeekdays(0))).toEqual([[0], [6]]);
  });
});
