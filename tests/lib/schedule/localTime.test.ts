import { getLocalTime, getNextOccurrence } from '@/lib/schedule/localTime';

describe('getLocalTime', () => {
  test.each(['Asia/Kathmandu', 'UTC+5:45'])('reads the local clock in %s', (zone) => {
    expect(getLocalTime(Date.parse('2027-03-06T18:30Z'), zone)).toEqual({
      date: '2027-03-07',
      weekday: 0,
      hour: 0,
    });
  });

  test('names an unknown zone in its error', () => {
    expect(() => getLocalTime(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
  });
});

describe('getNextOccurrence', () => {
  test.each([
    ['today for a later time', '14:00', '2027-03-27T14:00+01:00'],
    ['tomorrow for the present time', '12:00', '2027-03-28T12:00+02:00'],
    ['the same local time across a clock change', '07:00', '2027-03-28T07:00+02:00'],
  ])('gives %s', (_, clockTime, expected) => {
    const time = Date.parse('2027-03-27T12:00+01:00');

    expect(getNextOccurrence(clockTime, time, 'Europe/Berlin')).toBe(Date.parse(expected));
  });
});
