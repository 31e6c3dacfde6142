import type { SimulatedApp, SimulatedAppOptions } from '@/dev/simulatedApp';

export interface PreviewSetup {
  options: SimulatedAppOptions;
  /** When false, time passes only through `advanceTime`. */
  isClockRunning: boolean;
}

export interface PreviewApp extends SimulatedApp {
  /** Resolves once the phone's state would survive a reload. */
  saveState(): Promise<void>;
}

/** How browser automation configures and drives the preview. */
export interface PreviewWindow extends Window {
  previewSetup?: PreviewSetup;
  previewApp?: PreviewApp;
}
