import { FixedOffsetZone, IANAZone, Settings } from 'luxon';
import { alertDeviceModule } from '@/modules/alert-device';
import type { Clock } from '@/ports/clock';

export function createClock(): Clock {
  Settings.throwOnInvalid = true;

  return {
    getTime: () => Date.now(),
    getMonotonicTime: () => alertDeviceModule.getElapsedRealtime(),

    getTimeZone() {
      const { id, utcOffsetMinutes } = alertDeviceModule.getTimeZone();
      // `create` caches each zone with its validity, whereas `isValidZone` calls Intl every time.
      return IANAZone.create(id).isValid ? id : FixedOffsetZone.instance(utcOffsetMinutes).name;
    },

    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
