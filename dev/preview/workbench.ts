const MIN_WORKBENCH_WIDTH = 900;
const PANEL_ELEMENT_ID = 'simulator-panel';

/** A wide top-level page shows the phone and the panel. Any other page is the phone's screen. */
export function isWorkbenchPage(): boolean {
  return window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH;
}

/**
 * The app runs in an iframe, so that its window has a phone's dimensions and its dialogs stay
 * inside the frame. It renders the panel into this page from there.
 */
export function showWorkbench(): void {
  const screen = document.createElement('iframe');
  screen.className = 'workbench-phone';
  screen.title = 'Phone';
  screen.src = window.location.href;

  const panel = document.createElement('div');
  panel.className = 'workbench-panel';
  panel.id = PANEL_ELEMENT_ID;

  const workbench = document.createElement('div');
  workbench.className = 'workbench';
  workbench.append(screen, panel);
  document.getElementById('root')?.replaceChildren(workbench);
}

/** Null when the app fills the page. */
export function findWorkbenchPanel(): HTMLElement | null {
  return window.parent.document.getElementById(PANEL_ELEMENT_ID);
}

/** Mirrors the phone's route in the address bar, so that a reload returns to it. */
export function syncWorkbenchUrl(): void {
  const { href } = window.location;
  if (window.parent.location.href !== href) window.parent.history.replaceState(null, '', href);
}
