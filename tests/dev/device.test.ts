import { createSimulatedPhone } from '@/dev/simulatedPhone';
import type { Channel } from '@/lib/patterns/channelPattern';
import type { AlertDevice, PlaybackRequest } from '@/ports/alertDevice';

const PACKAGE_NAME = 'org.example.chat';

function startPhone() {
  const phone = createSimulatedPhone();
  return { phone, device: phone.startProcess().device };
}

function buildRequest(requestId: string, channel: Channel): PlaybackRequest {
  const segments = [{ onMs: 200, offMs: 300, amplitude: 255 }];
  const toneKey = channel === 'sound' ? 'tone' : null;
  return { requestId, delayMs: 0, pattern: { channel, segments, durationMs: 1000, toneKey } };
}

function listOutcomes(device: AlertDevice) {
  return device
    .getPendingEvents()
    .flatMap((event) => (event.type === 'playbackFinished' ? [event.outcome] : []));
}

test('switches the torch on and off with the pattern', async () => {
  const { phone, device } = startPhone();
  const samples: boolean[] = [];
  device.startPlayback(buildRequest('a', 'flash'));

  for (let index = 0; index < 5; index += 1) {
    samples.push(phone.isTorchOn());
    await phone.advanceTime(250);
  }

  expect(samples).toEqual([true, false, true, false, false]);
});

test('reports one end for a replaced request and one for its replacement', async () => {
  const { phone, device } = startPhone();
  device.startPlayback(buildRequest('a', 'flash'));
  device.startPlayback(buildRequest('b', 'flash'));

  await phone.advanceTime(5000);

  expect(listOutcomes(device)).toEqual(['stopped', 'completed']);
});

test('fails a sound whose tone was not saved', () => {
  const { device } = startPhone();

  device.startPlayback(buildRequest('a', 'sound'));

  expect(listOutcomes(device)).toEqual(['failed']);
});

test('ends a flash when the camera is opened', () => {
  const { phone, device } = startPhone();
  device.startPlayback(buildRequest('a', 'flash'));

  phone.updateConfig({ isCameraInUse: true });

  expect(listOutcomes(device)).toEqual(['cameraInUse']);
});

test('switches the torch off when the process is killed', () => {
  const { phone, device } = startPhone();
  device.startPlayback(buildRequest('a', 'flash'));

  phone.killProcess();

  expect(phone.isTorchOn()).toBe(false);
});

test('keeps only the latest 1,000 playback records', () => {
  const { phone, device } = startPhone();

  for (let index = 0; index < 1500; index += 1) {
    device.startPlayback(buildRequest(`${index}`, 'flash'));
  }

  expect(phone.playbackHistory).toHaveLength(1000);
});

test('recomputes isBlockedByDnd for a replay', () => {
  const { phone, device } = startPhone();
  device.setAllowedPackages([PACKAGE_NAME]);
  phone.postNotification({ packageName: PACKAGE_NAME });
  phone.postNotification({ packageName: PACKAGE_NAME, isAllowedByDnd: true });
  phone.setDnd(true);

  device.replayNotifications();

  expect(device.getPendingEvents().at(-1)).toMatchObject({
    notifications: [{ isBlockedByDnd: true }, { isBlockedByDnd: false }],
  });
});

test.each([
  { isRecoveryFailing: false, expected: true },
  { isRecoveryFailing: true, expected: false },
])(
  'runChecks leaves isListenerConnected $expected when isRecoveryFailing is $isRecoveryFailing',
  async ({ isRecoveryFailing, expected }) => {
    const { phone, device } = startPhone();
    phone.disconnectListener({ isRecoveryFailing });

    const status = await device.runChecks();

    expect(status.isListenerConnected).toBe(expected);
  },
);
