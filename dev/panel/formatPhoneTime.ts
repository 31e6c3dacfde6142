import { DateTime } from 'luxon';
import type { PhoneState } from '@/dev/phone/phoneState';

/** `format` is a Luxon format string, applied in the phone's time zone. */
export function formatPhoneTime(state: PhoneState, format: string, time = state.time): string {
  return DateTime.fromMillis(time, { zone: state.timeZone, locale: 'en-GB' }).toFormat(format);
}
