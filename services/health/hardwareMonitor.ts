import { WARNING_INTERVAL_MS } from '@/lib/health/outage';
import type { Channel } from '@/lib/patterns/channelPattern';
import type { PlaybackOutcome } from '@/ports/deviceEvent';
import type { ServiceDependencies } from '@/services/service';
import { hardwareStateChanged, type HardwareState } from '@/store/health';

type HardwareFlag = keyof HardwareState;

const FLAG_BY_CHANNEL: Partial<Record<Channel, HardwareFlag>> = {
  flash: 'torchOk',
  vibration: 'vibratorOk',
};

/** A flash whose torch would not switch off ends as `completed`, just after its `torchError`. */
const MIN_RECOVERY_DELAY_MS = 250;

export interface HardwareMonitor {
  recordOutcome(channel: Channel, outcome: PlaybackOutcome): void;
  recordTorchError(): void;
}

/** Tells the user at once that the torch or the vibrator failed, and tracks its recovery. */
export function createHardwareMonitor({
  ports: { clock, notifier },
  store,
  t,
  tasks,
  log,
}: ServiceDependencies): HardwareMonitor {
  let notifiedAt = -Infinity;
  let torchErrorAt = -Infinity;

  function updateNotice(): void {
    const { torchOk, vibratorOk } = store.getState().health;
    if (torchOk && vibratorOk) {
      tasks.trackPromise(notifier.dismissNotice('hardwareFailure'));
      return;
    }
    const failedPart = torchOk ? 'vibrator' : vibratorOk ? 'torch' : 'both';
    notifiedAt = clock.getMonotonicTime();
    tasks.trackPromise(
      notifier.postNotice({
        kind: 'hardwareFailure',
        title: t(`health.hardwareNotice.${failedPart}`),
        body: t('health.hardwareNotice.body'),
      }),
    );
  }

  function recordFailure(flag: HardwareFlag): void {
    const isNewFailure = store.getState().health[flag];
    if (isNewFailure) store.dispatch(hardwareStateChanged({ [flag]: false }));
    if (isNewFailure || clock.getMonotonicTime() - notifiedAt >= WARNING_INTERVAL_MS) {
      updateNotice();
    }
  }

  function recordSuccess(flag: HardwareFlag): void {
    if (store.getState().health[flag]) return;
    if (clock.getMonotonicTime() - torchErrorAt < MIN_RECOVERY_DELAY_MS) return;
    store.dispatch(hardwareStateChanged({ [flag]: true }));
    updateNotice();
  }

  return {
    recordOutcome(channel, outcome) {
      const flag = FLAG_BY_CHANNEL[channel];
      if (!flag) return;
      if (outcome === 'failed') recordFailure(flag);
      if (outcome === 'completed') recordSuccess(flag);
    },

    recordTorchError() {
      torchErrorAt = clock.getMonotonicTime();
      log.append({ type: 'error', message: t('health.log.torchError') });
      recordFailure('torchOk');
    },
  };
}
