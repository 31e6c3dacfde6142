import { DEFAULT_PHONE_CONFIG } from '@/dev/phone/phoneConfig';
import type { PhoneState } from '@/dev/phone/phoneState';
import { buildBrowserFreshInstall } from '@/dev/sample/browserFreshInstall';
import {
  createSimulatedApp,
  startSimulatedApp,
  type SimulatedApp,
  type SimulatedAppOptions,
} from '@/dev/simulatedApp';
import type { Ports } from '@/ports';
import { createBrowserPorts } from './browserPorts';
import { hasSimulatorPanel, syncWorkbenchUrl } from './pageLayout';
import { APP_STARTED_EVENT, type PreviewApp, type PreviewWindow } from './previewWindow';
import { readSavedPhone, writeSavedPhone } from './savedPhone';
import { connectSpeaker } from './speaker';

const TICK_INTERVAL_MS = 40;

const previewWindow: PreviewWindow = window;

function restoreApp(state: PhoneState, absenceMs: number, ports: Partial<Ports>): SimulatedApp {
  return createSimulatedApp(
    {
      ...state,
      // A state saved by an earlier version of the simulator can lack a setting.
      config: { ...DEFAULT_PHONE_CONFIG, ...state.config },
      time: state.time + absenceMs,
      monotonicTime: state.monotonicTime + absenceMs,
    },
    ports,
  );
}

async function loadApp(isClockRunning: boolean): Promise<SimulatedApp> {
  const setup = previewWindow.previewSetup;
  const ports = hasSimulatorPanel() ? createBrowserPorts() : {};
  const saved = await readSavedPhone();
  if (saved && 'state' in saved) {
    const absenceMs = isClockRunning ? Math.max(0, Date.now() - saved.savedAt) : 0;
    return restoreApp(saved.state, absenceMs, ports);
  }
  return startSimulatedApp(saved?.options ?? setup?.options ?? buildBrowserFreshInstall(), ports);
}

function startTicking(app: PreviewApp, isClockRunning: boolean): void {
  let previousTickTime = Date.now();
  let hasUnsavedChanges = true;
  app.phone.addChangeListener(() => {
    hasUnsavedChanges = true;
  });

  setInterval(() => {
    const elapsedMs = Math.max(0, Date.now() - previousTickTime);
    previousTickTime += elapsedMs;
    void app.advanceTime(isClockRunning ? elapsedMs : 0);
    syncWorkbenchUrl();
    if (hasUnsavedChanges) void app.saveState();
    hasUnsavedChanges = false;
  }, TICK_INTERVAL_MS);
}

/** Restores the saved phone or installs on a new one, opens the app and lets real time pass. */
export async function startPreviewApp(): Promise<PreviewApp> {
  const isClockRunning = previewWindow.previewSetup?.isClockRunning ?? true;
  const simulatedApp = await loadApp(isClockRunning);
  let isReplaced = false;
  const app = Object.assign(simulatedApp, {
    async saveState(): Promise<void> {
      if (isReplaced) return;
      await writeSavedPhone({ state: simulatedApp.phone.state, savedAt: Date.now() });
    },
    async replacePhone(options: SimulatedAppOptions): Promise<void> {
      isReplaced = true;
      await writeSavedPhone({ options });
      window.parent.location.assign('/');
    },
  });
  if (hasSimulatorPanel()) connectSpeaker(app.phone);
  app.phone.openApp();
  await app.flushEvents();
  startTicking(app, isClockRunning);
  previewWindow.previewApp = app;
  window.parent.dispatchEvent(new CustomEvent(APP_STARTED_EVENT, { detail: app }));
  return app;
}
