import { readField, type NumericField } from './numericField';
import { VIBRATION_LIMITS, type Segment, type VibrationRhythm } from './schema';

export const SEGMENT_FIELD_NAMES = ['onMs', 'offMs', 'amplitude'] as const;

export const SEGMENT_FIELDS: Record<keyof Segment, NumericField> = {
  onMs: { range: VIBRATION_LIMITS.onMs, step: 10, unit: 'milliseconds' },
  offMs: { range: VIBRATION_LIMITS.offMs, step: 10, unit: 'milliseconds' },
  amplitude: { range: VIBRATION_LIMITS.amplitude, step: 1, unit: 'none' },
};

/** The editor stops at 10% so that nobody saves an alert that cannot be felt. */
export const INTENSITY_FIELD: NumericField = {
  range: { min: 10, max: 100 },
  step: 5,
  unit: 'percent',
};

/** Each field's text as typed. */
export type SegmentForm = Record<keyof Segment, string>;

export interface VibrationForm {
  segments: SegmentForm[];
  intensity: string;
}

export function createSegmentForm({ onMs, offMs, amplitude }: Segment): SegmentForm {
  return { onMs: String(onMs), offMs: String(offMs), amplitude: String(amplitude) };
}

export function getIntensityPercent({ intensity }: VibrationRhythm): number {
  return Math.round(intensity * 100);
}

export function createVibrationForm(rhythm: VibrationRhythm): VibrationForm {
  return {
    segments: rhythm.segments.map(createSegmentForm),
    intensity: String(getIntensityPercent(rhythm)),
  };
}

export function readSegmentForm(form: SegmentForm): { segment: Segment; isValid: boolean } {
  return {
    segment: {
      onMs: readField(form.onMs, SEGMENT_FIELDS.onMs).value,
      offMs: readField(form.offMs, SEGMENT_FIELDS.offMs).value,
      amplitude: readField(form.amplitude, SEGMENT_FIELDS.amplitude).value,
    },
    isValid: SEGMENT_FIELD_NAMES.every(
      (name) => readField(form[name], SEGMENT_FIELDS[name]).isValid,
    ),
  };
}

export function readVibrationForm(form: VibrationForm): {
  rhythm: VibrationRhythm;
  isValid: boolean;
} {
  const readings = form.segments.map(readSegmentForm);
  const intensity = readField(form.intensity, INTENSITY_FIELD);
  return {
    rhythm: { segments: readings.map(({ segment }) => segment), intensity: intensity.value / 100 },
    isValid: intensity.isValid && readings.every(({ isValid }) => isValid),
  };
}
