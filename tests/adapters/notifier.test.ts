import * as Notifications from 'expo-notifications';
import { createNotifier } from '@/adapters/notifier';

let mockLastResponse: Notifications.NotificationResponse | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const notifications = jest.mocked(Notifications);

function createResponse(identifier: string, date = 1000) {
  return { notification: { date, request: { identifier } } } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLastResponse = null;
});

test('shows a notice while a screen is open', async () => {
  createNotifier();
  const handler = notifications.setNotificationHandler.mock.lastCall![0]!;

  const behaviour = await handler.handleNotification(createResponse('outage').notification);

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('lets only the error channel bypass Do Not Disturb', async () => {
  await createNotifier().createChannels({ summary: 'Missed alerts', error: 'Problems' });

  const bypassingChannelIds = notifications.setNotificationChannelAsync.mock.calls
    .filter(([, channel]) => channel.bypassDnd)
    .map(([channelId]) => channelId);
  expect(bypassingChannelIds).toEqual(['error']);
});

test('posts a failure on the error channel, with its kind as the identifier', async () => {
  await createNotifier().postNotice({ kind: 'hardwareFailure', title: 'Title', body: 'Body' });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'hardwareFailure',
    content: { title: 'Title', body: 'Body' },
    trigger: { channelId: 'error' },
  });
});

test('reports the tap that started the app once, although it also arrives as an event', () => {
  const listener = jest.fn();
  mockLastResponse = createResponse('summary');

  createNotifier().addOpenListener(listener);
  emitResponse(createResponse('summary'));

  expect(listener.mock.calls).toEqual([['summary']]);
});

test('does not report a handled tap to a later listener', () => {
  const laterListener = jest.fn();
  mockLastResponse = createResponse('summary');
  createNotifier().addOpenListener(jest.fn());

  createNotifier().addOpenListener(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('reports a tap on each of two notices of one kind', () => {
  const listener = jest.fn();
  createNotifier().addOpenListener(listener);

  emitResponse(createResponse('outage', 1000));
  emitResponse(createResponse('outage', 2000));

  expect(listener.mock.calls).toEqual([['outage'], ['outage']]);
});
