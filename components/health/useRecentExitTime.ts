import { useState } from 'react';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import type { ExitReason } from '@/lib/health/deviceStatus';
import { findRestrictiveManufacturer } from '@/lib/health/manufacturer';
import { DAY_MS } from '@/lib/schedule/interval';

// A manufacturer's battery saver can force-stop an app, which Android attributes to the user.
const FORCED_EXIT_REASONS: ExitReason[] = ['lowMemory', 'stoppedBySystem', 'stoppedByUser'];

/**
 * When a phone with a restrictive manufacturer killed the previous process. Null for other phones,
 * and for an exit before this boot or more than 24 hours ago.
 */
export function useRecentExitTime(): number | null {
  const { device } = useRuntime().ports;
  const now = useNow();
  const manufacturer = useAppSelector((state) =>
    findRestrictiveManufacturer(state.device.manufacturer),
  );
  const [{ bootedAt, lastExitAt, lastExitReason }] = useState(() => device.getProcessInfo());
  if (manufacturer === null || lastExitAt === null || lastExitReason === null) return null;
  const isRecent = lastExitAt > Math.max(bootedAt, now - DAY_MS);
  return isRecent && FORCED_EXIT_REASONS.includes(lastExitReason) ? lastExitAt : null;
}
