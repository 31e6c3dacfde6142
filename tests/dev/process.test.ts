import { createPhoneState } from '@/dev/phone/phoneState';
import { createSimulatedPhone } from '@/dev/simulatedPhone';

const TASK_DURATION_MS = 100;
const PACKAGE_NAME = 'org.example.chat';

/** Each headless task acknowledges the queued events, then lasts TASK_DURATION_MS. */
async function startIdlePhone() {
  const onTaskStart = jest.fn();
  const phone = createSimulatedPhone(createPhoneState(), ({ clock, device }) => ({
    runHeadlessTask() {
      const events = device.getPendingEvents();
      events.forEach(({ id }) => device.acknowledgeEvent(id));
      onTaskStart(events.map(({ type }) => type));
      return new Promise((resolve) => clock.startTimer(resolve, TASK_DURATION_MS));
    },
  }));
  const ports = phone.startProcess();
  ports.device.setAllowedPackages([PACKAGE_NAME]);
  await phone.advanceTime(1000);
  onTaskStart.mockClear();
  return { phone, onTaskStart, ...ports };
}

test('delivers no event from inside a device call', async () => {
  const { device } = await startIdlePhone();
  const listener = jest.fn();
  device.addEventsQueuedListener(listener);

  device.replayNotifications();

  expect(listener).not.toHaveBeenCalled();
});

test('starts a second task only after the first, for an event queued during it', async () => {
  const { phone, onTaskStart } = await startIdlePhone();
  phone.pressStop();
  await phone.advanceTime(1);
  phone.setDnd(true);

  await phone.advanceTime(TASK_DURATION_MS - 2);
  expect(onTaskStart.mock.calls).toEqual([[['stopRequested']]]);

  await phone.advanceTime(1);
  expect(onTaskStart.mock.calls).toEqual([[['stopRequested']], [['dndChanged']]]);
});

test('does not wake JavaScript for a package outside the allowlist', async () => {
  const { phone } = await startIdlePhone();
  const expected = phone.getWakeupCount();

  phone.postNotification({ packageName: 'org.example.other' });
  await phone.advanceTime(1000);

  expect(phone.getWakeupCount()).toBe(expected);
});

test('starts a killed process for its alarm', async () => {
  const { phone, clock, device } = await startIdlePhone();
  device.setAlarm(clock.getTime() + 5000);
  phone.killProcess();

  await phone.advanceTime(5000);

  expect(phone.isProcessAlive()).toBe(true);
});

test('hands a post to a killed process as a replay', async () => {
  const { phone, onTaskStart } = await startIdlePhone();
  phone.killProcess();

  phone.postNotification({ packageName: PACKAGE_NAME });
  await phone.advanceTime(0);

  expect(onTaskStart.mock.calls).toEqual([[['listenerConnected', 'notificationsReplayed']]]);
});

test('starts nothing after a force stop', async () => {
  const { phone, clock, device } = await startIdlePhone();
  device.setAlarm(clock.getTime() + 5000);
  phone.forceStop();

  phone.postNotification({ packageName: PACKAGE_NAME });
  phone.reboot();
  await phone.advanceTime(5000);

  expect(phone.isProcessAlive()).toBe(false);
});

test('never runs the timer of a killed process', async () => {
  const { phone, clock } = await startIdlePhone();
  const callback = jest.fn();
  phone.openApp();
  clock.startTimer(callback, 100);

  phone.killProcess();
  phone.openApp();
  await phone.advanceTime(1000);

  expect(callback).not.toHaveBeenCalled();
});

test('ignores a command from a killed process', async () => {
  const { phone, device } = await startIdlePhone();
  phone.killProcess();

  device.setAllowedPackages([]);

  expect([...phone.state.allowedPackages]).toEqual([PACKAGE_NAME]);
});

test('clears the alarm and counts the boot at a reboot', async () => {
  const { phone, clock, device } = await startIdlePhone();
  device.setAlarm(clock.getTime() + 5000);

  phone.reboot();

  expect(phone.state).toMatchObject({ alarmAt: null, processInfo: { bootCount: 2 } });
});

test('reports the tap that started the app to a listener added later', async () => {
  const { phone, notifier } = await startIdlePhone();
  const listener = jest.fn();
  await notifier.postNotice({ kind: 'outage', title: 'Title', body: 'Body' });
  phone.killProcess();

  phone.tapNotice('outage');
  phone.startProcess().notifier.addOpenListener(listener);
  await phone.advanceTime(0);

  expect(listener.mock.calls).toEqual([['outage']]);
});
