import type { i18n } from 'i18next';
import { cacheTranslations } from '@/locales/cacheTranslations';
import { createI18n } from '@/locales/createI18n';
import type { Ports } from '@/ports';
import { allDataDeleted, createStore, type AppStore } from '@/store';
import { deviceStatusRead } from '@/store/device';
import { saltCreated } from '@/store/installation';
import { startupStatusChanged } from '@/store/startup';
import { createAlarm } from './alarm';
import { createAlertEngine, type AlertEngine } from './alerts/alertEngine';
import { createBackup } from './backup';
import { createBilling } from './billing';
import { createCorrections, type Corrections } from './corrections';
import { createEventDispatcher } from './eventDispatcher';
import { createHealthMonitor } from './health/healthMonitor';
import { createPlayback, type Playback } from './playback/playback';
import { createScheduler } from './schedule/scheduler';
import type { Service, ServiceDependencies } from './service';
import type { ActivityLog } from './storage/activityLog';
import { createStorage } from './storage/createStorage';
import { NewerFormatError } from './storage/rowFormat';
import { createTaskTracker } from './taskTracker';
import { createToneLibrary } from './toneLibrary';

export interface Services {
  log: ActivityLog;
  playback: Playback;
  alerts: AlertEngine;
  corrections: Corrections;
  tones: ReturnType<typeof createToneLibrary>;
  scheduler: ReturnType<typeof createScheduler>;
  health: ReturnType<typeof createHealthMonitor>;
  billing: ReturnType<typeof createBilling>;
  backup: ReturnType<typeof createBackup>;
  deleteAllData(): Promise<void>;
}

export interface Runtime {
  store: AppStore;
  i18n: i18n;
  ports: Ports;
  services: Services;
  /** Restores the stored state and starts the services. After a failure, it tries again. */
  start(): Promise<void>;
  /** Handles the queued events, and resolves when no write or short timer is pending. */
  runHeadlessTask(): Promise<void>;
}

export function createRuntime(ports: Ports): Runtime {
  const i18n = createI18n();
  const t = cacheTranslations(i18n.t);
  const store = createStore(ports.device.getStatus());
  const tasks = createTaskTracker(ports.clock, logUnexpectedError);
  const alarm = createAlarm(ports.device);
  const { records, log, service: storage } = createStorage({ ports, store, t, tasks });
  const dependencies: ServiceDependencies = { ports, store, t, tasks, alarm, records, log };

  const tones = createToneLibrary(dependencies);
  const playback = createPlayback(dependencies, tones);
  const scheduler = createScheduler(dependencies, playback);
  const alerts = createAlertEngine(dependencies, playback, scheduler);
  const health = createHealthMonitor(dependencies, playback);
  const billing = createBilling(dependencies);
  const allServices: Service[] = [
    storage,
    log,
    tones,
    playback,
    alerts,
    scheduler,
    health,
    billing,
  ];
  const events = createEventDispatcher(dependencies, allServices, logUnexpectedError);
  let startup: Promise<void> | null = null;

  // An error's message can quote the notification that caused it, so only its name is logged.
  function logUnexpectedError(error: unknown): void {
    const errorName = error instanceof Error ? error.name : typeof error;
    log.append({ type: 'error', message: t('alerts.unexpectedError', { errorName }) });
  }

  function ensureSalt(): void {
    if (store.getState().installation.salt !== '') return;
    store.dispatch(saltCreated(ports.device.createSalt()));
  }

  async function loadAndStartServices(): Promise<void> {
    try {
      await storage.load?.();
      await Promise.all(
        allServices.filter((service) => service !== storage).map((service) => service.load?.()),
      );
    } catch (error) {
      // Events stay unacknowledged, so Kotlin plays the fallback and reports that alerts stopped.
      startup = null;
      store.dispatch(
        startupStatusChanged(error instanceof NewerFormatError ? 'outdated' : 'failed'),
      );
      return;
    }
    ports.lifecycle.addChangeListener((isForeground) => {
      if (isForeground) store.dispatch(deviceStatusRead(ports.device.getStatus()));
    });
    events.callServices((service) => service.start?.());
    ensureSalt();
    store.dispatch(startupStatusChanged('ready'));
    events.startDispatching();
  }

  function startOnce(): Promise<void> {
    startup ??= loadAndStartServices();
    return startup;
  }

  async function runHeadlessTask(): Promise<void> {
    await startOnce();
    if (store.getState().startup !== 'ready') return;
    events.dispatchPendingEvents();
    await tasks.waitUntilIdle();
  }

  async function deleteAllData(): Promise<void> {
    // These can fail, and then nothing that alerts depend on has been deleted yet.
    await ports.settingsFiles.deleteFiles();
    await ports.purchaseTokens.deleteToken();
    await records.clear();
    ports.device.clearData();
    alarm.reset();
    store.dispatch(allDataDeleted());
    events.callServices((service) => service.reset?.());
    ensureSalt();
    // Last, because the services can post a notice until they are reset.
    tasks.trackPromise(ports.notifier.dismissAllNotices());
  }

  const services: Services = {
    log,
    playback,
    alerts,
    tones,
    scheduler,
    health,
    billing,
    corrections: createCorrections(dependencies),
    backup: createBackup(dependencies),
    deleteAllData,
  };
  return { store, i18n, ports, services, start: startOnce, runHeadlessTask };
}
