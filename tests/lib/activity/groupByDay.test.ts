import { groupByDay } from '@/lib/activity/groupByDay';
import type { LogEntry } from '@/lib/activity/schema';

function countEntriesPerDay(isoTimes: string[], zone: string) {
  const entries = isoTimes.map((isoTime): LogEntry => ({
    id: isoTime,
    at: Date.parse(isoTime),
    type: 'error',
    message: '',
  }));
  return groupByDay(entries, zone).map((group) => group.entries.length);
}

test('starts a new group at local midnight', () => {
  const isoTimes = ['2026-03-05T09:00+09:00', '2026-03-05T00:00+09:00', '2026-03-04T23:59+09:00'];

  expect(countEntriesPerDay(isoTimes, 'Asia/Tokyo')).toEqual([2, 1]);
});

test('keeps a 25-hour day in one group', () => {
  const isoTimes = ['2026-10-25T23:30+00:00', '2026-10-25T00:10+01:00'];

  expect(countEntriesPerDay(isoTimes, 'Europe/London')).toEqual([2]);
});

test('keeps the order of entries after the clock was set back', () => {
  const isoTimes = ['2026-03-04T10:00Z', '2026-03-05T10:00Z', '2026-03-04T09:00Z'];

  expect(countEntriesPerDay(isoTimes, 'UTC')).toEqual([1, 1, 1]);
});
