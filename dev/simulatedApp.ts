import type { UnknownAction } from '@reduxjs/toolkit';
import type { LogEntry } from '@/lib/activity/schema';
import type { Settings } from '@/lib/settings/schema';
import type { Ports } from '@/ports';
import { createRuntime, type Runtime } from '@/services/createRuntime';
import type { RootState } from '@/store';
import { entitlementVerified } from '@/store/entitlement';
import { onboardingCompleted } from '@/store/installation';
import { settingsActions } from '@/store/settings';
import type { NotificationFields } from './phone/notification';
import {
  createPhoneState,
  DEFAULT_START_TIME,
  FRESH_INSTALL_PERMISSIONS,
  parseTime,
  type PhoneOptions,
  type PhoneState,
} from './phone/phoneState';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';

/** Plain data, so that it can be passed to a browser page. */
export interface SimulatedAppOptions extends PhoneOptions {
  settings?: Settings;
  isPremium?: boolean;
  isOnboarded?: boolean;
  isForeground?: boolean;
  /** Written straight to the log, oldest first. */
  logEntries?: Omit<LogEntry, 'id'>[];
  /** Posted through the real runtime before `startsAt`, oldest first. */
  pastPosts?: { at: number; notification: NotificationFields }[];
  /** Dispatched last. */
  actions?: UnknownAction[];
}

export const FRESH_INSTALL: SimulatedAppOptions = {
  isOnboarded: false,
  isPremium: false,
  permissions: FRESH_INSTALL_PERMISSIONS,
};

export interface SimulatedApp {
  phone: SimulatedPhone;
  /** The runtime of the latest process. Read it again after a restart. */
  readonly runtime: Runtime;
  getState(): RootState;
  advanceTime(durationMs: number): Promise<void>;
  /** Delivers the queued events and lets promises settle. No time passes. */
  flushEvents(): Promise<void>;
  /** Posts, settles and returns the notification's key. */
  postNotification(fields: NotificationFields): Promise<string>;
  /** Kills the process and starts a new one on the same phone. */
  restartProcess(): Promise<void>;
  /** Loads the activity log, newest first. */
  readLog(): Promise<readonly LogEntry[]>;
}

/** Starts the real runtime on a phone in `state`. `portOverrides` replace fakes in each process. */
export function createSimulatedApp(
  state: PhoneState,
  portOverrides: Partial<Ports> = {},
): SimulatedApp {
  let runtime: Runtime;
  const phone = createSimulatedPhone(state, (ports) => {
    runtime = createRuntime({ ...ports, ...portOverrides });
    void runtime.start();
    return runtime;
  });
  const flushEvents = (): Promise<void> => phone.advanceTime(0);
  phone.startProcess();

  return {
    phone,
    get runtime() {
      return runtime;
    },
    getState: () => runtime.store.getState(),
    advanceTime: phone.advanceTime,
    flushEvents,
    async postNotification(fields) {
      const key = phone.postNotification(fields);
      await flushEvents();
      return key;
    },
    async restartProcess() {
      const wasForeground = phone.isForeground();
      phone.killProcess();
      phone.startProcess();
      if (wasForeground) phone.openApp();
      await flushEvents();
    },
    async readLog() {
      const { log } = runtime.services;
      await log.loadEntries();
      return log.getSnapshot().entries;
    },
  };
}

function appendLogEntries({ phone, runtime }: SimulatedApp, entries: Omit<LogEntry, 'id'>[]): void {
  const currentTime = phone.state.time;
  for (const { at, ...entry } of entries) {
    // The log takes an entry's time from the clock.
    phone.state.time = at;
    runtime.services.log.append(entry);
  }
  phone.state.time = currentTime;
}

/**
 * Installs the app on a new phone. By default it is onboarded and premium, with every permission,
 * all hardware and no screen open.
 */
export async function startSimulatedApp(
  options: SimulatedAppOptions = {},
  portOverrides: Partial<Ports> = {},
): Promise<SimulatedApp> {
  const { isPremium = true, isOnboarded = true, pastPosts = [] } = options;
  // These apply after the set-up, which has to be able to write.
  const { failingCalls = [], callDelaysMs = {}, ...config } = options.config ?? {};
  const startTime = parseTime(options.startsAt ?? DEFAULT_START_TIME);
  const state = createPhoneState({
    ...options,
    startsAt: pastPosts[0]?.at ?? startTime,
    config: { purchaseState: isPremium ? 'owned' : 'none', ...config },
  });
  const app = createSimulatedApp(state, portOverrides);
  await app.flushEvents();

  const { dispatch } = app.runtime.store;
  appendLogEntries(app, options.logEntries ?? []);
  if (isPremium) dispatch(entitlementVerified({ premium: true, verifiedAt: state.time }));
  if (options.settings) dispatch(settingsActions.settingsImported(options.settings));
  if (isOnboarded) dispatch(onboardingCompleted());

  for (const { at, notification } of pastPosts) {
    await app.advanceTime(at - state.time);
    const key = await app.postNotification(notification);
    await app.advanceTime(1000);
    app.phone.removeNotification(key, { isByUser: true });
  }
  await app.advanceTime(startTime - state.time);

  options.actions?.forEach((action) => dispatch(action));
  if (options.isForeground) app.phone.openApp();
  await app.flushEvents();
  app.phone.updateConfig({ failingCalls, callDelaysMs });
  return app;
}
