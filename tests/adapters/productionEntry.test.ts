import { AppRegistry } from 'react-native';
import { buildSettings } from '@/dev/buildSettings';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { createSimulatedPhone } from '@/dev/simulatedPhone';

const PACKAGE_NAME = 'org.example.chat';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => undefined),
}));
// Only Metro implements require.context.
jest.mock('@/routeContext', () => ({}));

async function createPhoneWithRule() {
  const { phone } = await startSimulatedApp({
    settings: buildSettings({ apps: [{ packageName: PACKAGE_NAME }] }),
  });
  phone.killProcess();
  return createSimulatedPhone(phone.state);
}

test("the production entry's headless task plays an alert with no screen rendered", async () => {
  const phone = await createPhoneWithRule();
  const { device, storage, clock } = phone.startProcess();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('@/modules/alert-device', () => ({
    HEADLESS_TASK_NAME: 'BeckonEvents',
    alertDeviceModule: {
      ...device,
      addListener: () => ({ remove: jest.fn() }),
      getElapsedRealtime: clock.getMonotonicTime,
      getTimeZone: () => ({ id: 'Europe/Berlin', utcOffsetMinutes: 60 }),
    },
  }));
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  await phone.advanceTime(0);
  phone.postNotification({ packageName: PACKAGE_NAME });

  jest.requireActual('@/index');
  const [taskName, getTask] = registerTask.mock.lastCall!;
  await getTask()({});

  expect([taskName, phone.getPlayingChannels()]).toEqual(['BeckonEvents', ['vibration']]);
});
