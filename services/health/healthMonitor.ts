import { GRACE_PERIOD_MS } from '@/lib/health/outage';
import { detectRestart } from '@/lib/health/restart';
import { CHECK_INTERVAL_MS } from '@/lib/health/status';
import type { DeviceEvent } from '@/ports/deviceEvent';
import { isAlarmEvent } from '@/services/alarm';
import { observeStore } from '@/services/observeStore';
import type { Playback } from '@/services/playback/playback';
import type { Service, ServiceDependencies } from '@/services/service';
import { deviceStatusRead } from '@/store/device';
import { componentsChecked, monitorStarted } from '@/store/health';
import { createHardwareMonitor } from './hardwareMonitor';
import { createOutageReporter } from './outageReporter';
import { createSelfTest, type SelfTestResult } from './selfTest';
import { createServiceNotification } from './serviceNotification';

export interface HealthMonitor extends Service {
  /** Confirms the three components and starts the recovery of those that are down. */
  runChecks(): Promise<void>;
  runSelfTest(): Promise<SelfTestResult>;
}

/** Until onboarding is complete, it arms no alarm and reports nothing. */
export function createHealthMonitor(
  dependencies: ServiceDependencies,
  playback: Playback,
): HealthMonitor {
  const { ports, store, t, tasks, alarm, log } = dependencies;
  const { clock, device, lifecycle, notifier } = ports;
  const outages = createOutageReporter(dependencies, playback);
  const hardware = createHardwareMonitor(dependencies);
  const selfTest = createSelfTest(dependencies, playback);
  const serviceNotification = createServiceNotification(dependencies);
  let nextCheckAt = 0;
  let serviceRestartedAt = -Infinity;

  function isMonitoring(): boolean {
    return store.getState().installation.hasCompletedOnboarding;
  }

  function armAlarm(): void {
    const nextWarningAt = store.getState().health.outage?.nextWarningAt ?? Infinity;
    alarm.setDeadline('health', Math.min(nextCheckAt, nextWarningAt));
  }

  function evaluateStatus(): void {
    if (!isMonitoring()) return;
    store.dispatch(componentsChecked({ device: store.getState().device, at: clock.getTime() }));
    try {
      outages.updateOutage();
    } finally {
      armAlarm();
    }
  }

  async function runChecks(): Promise<void> {
    // The known status is evaluated first, so that a native check that fails or hangs can neither
    // hide an outage nor end the chain of alarms.
    nextCheckAt = clock.getTime() + CHECK_INTERVAL_MS;
    evaluateStatus();
    store.dispatch(deviceStatusRead(await device.runChecks()));
    evaluateStatus();
  }

  function startChecks(): void {
    tasks.trackPromise(runChecks());
  }

  function handleForeground(): void {
    startChecks();
    outages.stopRepeats();
    armAlarm();
  }

  function startMonitoring(): void {
    if (!isMonitoring()) return;
    const process = device.getProcessInfo();
    const restart = detectRestart(store.getState().health, process);
    store.dispatch(monitorStarted({ bootCount: process.bootCount }));
    serviceNotification.startService();
    store.dispatch(deviceStatusRead(device.getStatus()));
    if (restart) outages.reportRestart(restart);
    if (lifecycle.isForeground()) handleForeground();
    else startChecks();
  }

  function createNoticeChannels(): void {
    tasks.trackPromise(
      notifier.createChannels({
        summary: t('health.channels.summary'),
        error: t('health.channels.error'),
      }),
    );
  }

  function handleServiceStopped(): void {
    log.append({ type: 'error', message: t('health.log.serviceStopped') });
    // A check restarts the service. One that stops again at once waits for the next alarm.
    if (clock.getMonotonicTime() - serviceRestartedAt < GRACE_PERIOD_MS) {
      evaluateStatus();
      return;
    }
    serviceRestartedAt = clock.getMonotonicTime();
    startChecks();
  }

  function handleEvent(event: DeviceEvent): void {
    if (!isMonitoring()) return;
    switch (event.type) {
      case 'listenerConnected':
      case 'listenerDisconnected':
        return startChecks();
      case 'serviceConfirmed':
        return evaluateStatus();
      case 'serviceStopped':
        return handleServiceStopped();
      case 'playbackFinished':
        return hardware.recordOutcome(event.channel, event.outcome);
      case 'torchError':
        return hardware.recordTorchError();
      case 'probeReceived':
        return selfTest.handleProbe();
      default:
        if (isAlarmEvent(event)) startChecks();
    }
  }

  return {
    runChecks,
    runSelfTest: selfTest.runSelfTest,
    handleEvent,

    start() {
      createNoticeChannels();
      observeStore(store, (state) => [state.device.permissions.dndAccess], createNoticeChannels);
      observeStore(store, (state) => [state.installation.hasCompletedOnboarding], startMonitoring);
      lifecycle.addChangeListener((isForeground) => {
        if (isForeground && isMonitoring()) handleForeground();
      });
      serviceNotification.observeState();
      startMonitoring();
    },
  };
}
