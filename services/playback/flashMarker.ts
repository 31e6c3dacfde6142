import { z } from 'zod';
import type { ServiceDependencies } from '@/services/service';
import type { Alert } from './alert';

const KEY_PREFIX = 'playback/';
const MARKER_NAME = 'flashMarker';

const markerSchema = z.object({
  appPackage: z.string().optional(),
  appLabel: z.string().optional(),
});

/**
 * A force stop runs no `finally` step, so nothing can log it at the time. A marker that is still
 * stored at the next start shows that the process died during a flash.
 */
export interface FlashMarker {
  load(): Promise<void>;
  reportInterruptedFlash(): void;
  setFlashingAlert(alert: Alert | null): void;
}

export function createFlashMarker({ records, log, t }: ServiceDependencies): FlashMarker {
  let storedMarker: z.infer<typeof markerSchema> | undefined;
  let flashingAlert: Alert | null = null;

  return {
    async load() {
      storedMarker = (await records.readRecords(KEY_PREFIX, markerSchema)).get(MARKER_NAME);
    },

    reportInterruptedFlash() {
      if (!storedMarker) return;
      log.append({ ...storedMarker, type: 'error', message: t('alerts.flashInterrupted') });
      records.removeRecord(KEY_PREFIX + MARKER_NAME);
    },

    setFlashingAlert(alert) {
      if (alert === flashingAlert) return;
      flashingAlert = alert;
      const rule = alert?.app?.rule;
      const marker = { appPackage: rule?.packageName, appLabel: rule?.label };
      if (alert) records.writeRecord(KEY_PREFIX + MARKER_NAME, marker);
      else records.removeRecord(KEY_PREFIX + MARKER_NAME);
    },
  };
}
