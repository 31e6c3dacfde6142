import { FRESH_INSTALL, type SimulatedAppOptions } from '@/dev/simulatedApp';

/** A fresh install at the real time, in the browser's time zone. */
export function buildBrowserFreshInstall(): SimulatedAppOptions {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { ...FRESH_INSTALL, startsAt: Date.now(), timeZone };
}
