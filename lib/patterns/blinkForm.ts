import { formatFieldValue, readField, type NumericField } from './numericField';
import { BLINK_LIMITS, type BlinkTiming } from './schema';

/** Faster flashing can trigger photosensitive epilepsy (WCAG 2.3.1). */
export const MAX_SAFE_FLASHES_PER_SECOND = 3;

export const BLINK_FIELD_NAMES = ['onMs', 'offMs', 'repeat', 'maxDurationMs'] as const;

export const BLINK_FIELDS: Record<keyof BlinkTiming, NumericField> = {
  onMs: { range: BLINK_LIMITS.onMs, step: 10, unit: 'milliseconds' },
  offMs: { range: BLINK_LIMITS.offMs, step: 10, unit: 'milliseconds' },
  repeat: { range: BLINK_LIMITS.repeat, step: 1, unit: 'times' },
  maxDurationMs: { range: BLINK_LIMITS.maxDurationMs, step: 500, unit: 'seconds' },
};

/** Each field's text as typed. */
export type BlinkForm = Record<keyof BlinkTiming, string>;

export function createBlinkForm(timing: BlinkTiming): BlinkForm {
  return {
    onMs: formatFieldValue(timing.onMs, BLINK_FIELDS.onMs),
    offMs: formatFieldValue(timing.offMs, BLINK_FIELDS.offMs),
    repeat: formatFieldValue(timing.repeat, BLINK_FIELDS.repeat),
    maxDurationMs: formatFieldValue(timing.maxDurationMs, BLINK_FIELDS.maxDurationMs),
  };
}

export function readBlinkForm(form: BlinkForm): { timing: BlinkTiming; isValid: boolean } {
  return {
    timing: {
      onMs: readField(form.onMs, BLINK_FIELDS.onMs).value,
      offMs: readField(form.offMs, BLINK_FIELDS.offMs).value,
      repeat: readField(form.repeat, BLINK_FIELDS.repeat).value,
      maxDurationMs: readField(form.maxDurationMs, BLINK_FIELDS.maxDurationMs).value,
    },
    isValid: BLINK_FIELD_NAMES.every((name) => readField(form[name], BLINK_FIELDS[name]).isValid),
  };
}

export function getFlashesPerSecond({ onMs, offMs }: BlinkTiming): number {
  return 1000 / (onMs + offMs);
}

export function exceedsSafeFlashRate(timing: BlinkTiming): boolean {
  return getFlashesPerSecond(timing) > MAX_SAFE_FLASHES_PER_SECOND;
}
