import type { SimulatedApp, SimulatedAppOptions } from '@/dev/simulatedApp';

/** Dispatched on the workbench's window, with the `PreviewApp` as its detail. */
export const APP_STARTED_EVENT = 'previewappstarted';

export interface PreviewSetup {
  options: SimulatedAppOptions;
  /** When false, time passes only through `advanceTime`. */
  isClockRunning: boolean;
}

export interface PreviewApp extends SimulatedApp {
  /** Resolves once the phone's state would survive a reload. */
  saveState(): Promise<void>;
  /** Discards the phone, and reloads the page with a new one. */
  replacePhone(options: SimulatedAppOptions): Promise<void>;
}

/** How browser automation configures and drives the preview. */
export interface PreviewWindow extends Window {
  previewSetup?: PreviewSetup;
  previewApp?: PreviewApp;
}
