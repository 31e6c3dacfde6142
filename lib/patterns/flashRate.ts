import type { BlinkTiming } from './schema';

/** Faster flashing can trigger photosensitive epilepsy (WCAG 2.3.1). */
const MAX_SAFE_FLASHES_PER_SECOND = 3;

export function getFlashesPerSecond({ onMs, offMs }: BlinkTiming): number {
  return 1000 / (onMs + offMs);
}

export function exceedsSafeFlashRate(timing: BlinkTiming): boolean {
  return getFlashesPerSecond(timing) > MAX_SAFE_FLASHES_PER_SECOND;
}
