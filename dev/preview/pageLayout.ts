import type { PreviewWindow } from './previewWindow';

const wideWindowQuery = window.matchMedia('(min-width: 900px)');

export function isInsideWorkbench(): boolean {
  return window.parent !== window;
}

/** A wide top-level page shows the phone and the panel. Any other page is the phone's screen. */
export function isWorkbenchPage(): boolean {
  return !isInsideWorkbench() && wideWindowQuery.matches;
}

/** The page chooses its layout when it loads, so a resize to the other layout reloads it. */
export function reloadOnLayoutChange(): void {
  wideWindowQuery.addEventListener('change', () => window.location.reload());
}

/** Automation that shows only the phone's screen gets no panel, and drives the fakes directly. */
export function hasSimulatorPanel(): boolean {
  return isInsideWorkbench() || !(window as PreviewWindow).previewSetup;
}

/** Mirrors the phone's route in the address bar, so that a reload returns to it. */
export function syncWorkbenchUrl(): void {
  const { href } = window.location;
  if (window.parent.location.href !== href) window.parent.history.replaceState(null, '', href);
}
