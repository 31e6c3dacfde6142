import { DateTime } from 'luxon';
import { createClock } from '@/adapters/clock';

const mockGetTimeZone = jest.fn();
jest.mock('expo', () => ({
  requireNativeModule: () => ({ getTimeZone: () => mockGetTimeZone() }),
}));

test('follows a change of the native time zone', () => {
  const clock = createClock();
  mockGetTimeZone.mockReturnValue({ id: 'Europe/London', utcOffsetMinutes: 0 });
  clock.getTimeZone();

  mockGetTimeZone.mockReturnValue({ id: 'Asia/Tokyo', utcOffsetMinutes: 540 });

  expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});

test.each([345, 0, -210])('uses the native offset of %i minutes for an unknown zone', (offset) => {
  mockGetTimeZone.mockReturnValue({ id: 'Vendor/Unknown', utcOffsetMinutes: offset });

  const zone = createClock().getTimeZone();

  expect(DateTime.fromMillis(0, { zone }).offset).toBe(offset);
});

test('validates a zone only once', () => {
  const clock = createClock();
  mockGetTimeZone.mockReturnValue({ id: 'Africa/Nairobi', utcOffsetMinutes: 180 });
  clock.getTimeZone();
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat');

  clock.getTimeZone();

  expect(createFormat).not.toHaveBeenCalled();
  createFormat.mockRestore();
});

test('makes Luxon throw on an invalid time', () => {
  createClock();

  expect(() => DateTime.fromObject({ hour: 25 })).toThrow('Invalid DateTime');
});
