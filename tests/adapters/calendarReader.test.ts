import * as Calendar from 'expo-calendar';
import { PermissionsAndroid } from 'react-native';
import { createCalendarReader } from '@/adapters/calendarReader';
import type { Clock } from '@/ports/clock';

jest.mock('expo-calendar', () => ({
  listEvents: jest.fn(),
  EventStatus: { CANCELED: 'canceled' },
}));

const STANDUP = {
  title: 'Daily standup',
  startDate: '2027-03-01T09:00:00.000Z',
  endDate: '2027-03-01T09:15:00.000Z',
  allDay: false,
  status: 'confirmed',
};
const STANDUP_START = Date.parse(STANDUP.startDate);
const STANDUP_END = Date.parse(STANDUP.endDate);

function createReader({ event = {}, zone = 'UTC', isGranted = true }) {
  const storedEvent = { ...STANDUP, ...event } as Calendar.ExpoCalendarEvent;
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest
    .mocked(Calendar.listEvents)
    .mockImplementation(async (_calendars, start, end) =>
      new Date(storedEvent.startDate) <= end && new Date(storedEvent.endDate) >= start
        ? [storedEvent]
        : [],
    );
  return createCalendarReader({ getTimeZone: () => zone } as Clock);
}

test('lists an event at the instant that it starts', async () => {
  expect(await createReader({}).currentEvents(STANDUP_START)).toEqual([
    { title: 'Daily standup', start: STANDUP_START, end: STANDUP_END },
  ]);
});

test('leaves out an event at the instant that it ends', async () => {
  expect(await createReader({}).currentEvents(STANDUP_END)).toEqual([]);
});

test('returns nothing without the calendar permission', async () => {
  expect(await createReader({ isGranted: false }).currentEvents(STANDUP_START)).toEqual([]);
});

test('leaves out a cancelled event', async () => {
  const reader = createReader({ event: { status: 'canceled' } });

  expect(await reader.currentEvents(STANDUP_START)).toEqual([]);
});

test('reads an untitled event with an empty title', async () => {
  const reader = createReader({ event: { title: null } });

  expect(await reader.currentEvents(STANDUP_START)).toMatchObject([{ title: '' }]);
});

test.each(['arab', 'arabext', 'beng', 'deva', 'mlym', 'mymr', 'olck', 'thai', 'tibt'])(
  'reads dates that are written in %s digits',
  async (numberingSystem) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    const localizeDigits = (text: string) => text.replace(/\d/g, (digit) => format(Number(digit)));
    const endDate = '2027-03-01T18:46:59.000Z';
    const reader = createReader({});
    jest.mocked(Calendar.listEvents).mockResolvedValue([
      {
        ...STANDUP,
        startDate: localizeDigits(STANDUP.startDate),
        endDate: localizeDigits(endDate),
      } as Calendar.ExpoCalendarEvent,
    ]);

    expect(await reader.currentEvents(STANDUP_START)).toMatchObject([
      { start: STANDUP_START, end: Date.parse(endDate) },
    ]);
  },
);

test.each([
  ['Pacific/Auckland', '2027-03-14T00:00+13:00', '2027-03-15T00:00+13:00'],
  ['America/New_York', '2027-03-14T00:00-05:00', '2027-03-15T00:00-04:00'],
])('reads an all-day event as the local day in %s', async (zone, localStart, localEnd) => {
  const event = { allDay: true, startDate: '2027-03-14T00:00Z', endDate: '2027-03-15T00:00Z' };

  expect(await createReader({ event, zone }).currentEvents(Date.parse(localStart))).toMatchObject([
    { start: Date.parse(localStart), end: Date.parse(localEnd) },
  ]);
});
