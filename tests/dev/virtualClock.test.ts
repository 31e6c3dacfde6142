import { createSimulatedPhone } from '@/dev/simulatedPhone';
import { createPhoneState } from '@/dev/phone/phoneState';

function startOpenApp() {
  const phone = createSimulatedPhone();
  const ports = phone.startProcess();
  phone.openApp();
  return { phone, ...ports };
}

afterEach(() => jest.useRealTimers());

test('runs timers in the order of their deadlines', async () => {
  const { phone, clock } = startOpenApp();
  const order: string[] = [];
  clock.startTimer(() => order.push('second'), 200);
  clock.startTimer(() => order.push('first'), 100);

  await phone.advanceTime(200);

  expect(order).toEqual(['first', 'second']);
});

test('runs a timer that a promise started during the same advance', async () => {
  const { phone, clock } = startOpenApp();
  const callback = jest.fn();
  clock.startTimer(() => Promise.resolve().then(() => clock.startTimer(callback, 100)), 100);

  await phone.advanceTime(200);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("advances under Jest's fake timers", async () => {
  jest.useFakeTimers();
  const { phone, clock } = startOpenApp();
  const callback = jest.fn();
  clock.startTimer(callback, 100);

  await phone.advanceTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('freezes a timer while no screen is open and no headless task runs', async () => {
  const { phone, clock } = startOpenApp();
  const callback = jest.fn();
  await phone.advanceTime(0);
  phone.closeApp();
  clock.startTimer(callback, 100);

  await phone.advanceTime(60000);

  expect(callback).not.toHaveBeenCalled();
});

test('runs a frozen timer late when the app is opened', async () => {
  const { phone, clock } = startOpenApp();
  const startTime = clock.getTime();
  const runTimes: number[] = [];
  phone.closeApp();
  clock.startTimer(() => runTimes.push(clock.getTime() - startTime), 100);
  await phone.advanceTime(60000);

  phone.openApp();
  await phone.advanceTime(0);

  expect(runTimes).toEqual([60000]);
});

test('runs a timer during a headless task', async () => {
  const callback = jest.fn();
  const phone = createSimulatedPhone(createPhoneState(), ({ clock }) => ({
    runHeadlessTask: () =>
      new Promise<void>((resolve) => clock.startTimer(resolve, 300)).then(callback),
  }));
  phone.startProcess();

  await phone.advanceTime(300);

  expect(callback).toHaveBeenCalled();
});

test('leaves the monotonic time unchanged when the wall clock is set', () => {
  const { phone, clock } = startOpenApp();
  const expected = clock.getMonotonicTime();

  phone.setTime('2020-01-01T00:00:00Z');

  expect(clock.getMonotonicTime()).toBe(expected);
});

test('fires the alarm when the wall clock is set past it', async () => {
  const { phone, clock, device } = startOpenApp();
  device.setAlarm(clock.getTime() + 3600000);

  phone.setTime(clock.getTime() + 7200000);
  await phone.advanceTime(0);

  expect(device.getPendingEvents().at(-1)?.type).toBe('alarmFired');
});

test('rejects instead of hanging when a timer keeps restarting with no delay', async () => {
  const { phone, clock } = startOpenApp();
  const restartTimer = () => clock.startTimer(restartTimer, 0);
  restartTimer();

  await expect(phone.advanceTime(1)).rejects.toThrow('timers ran at');
});
