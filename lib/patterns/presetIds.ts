export const DEFAULT_BLINK_PATTERN_ID = 'blink-double';
export const DEFAULT_VIBRATION_PATTERN_ID = 'vibration-double';
export const STRONGEST_BLINK_PATTERN_ID = 'blink-wake';
export const STRONGEST_VIBRATION_PATTERN_ID = 'vibration-wake';
export const DEFAULT_TONE_ID = 'tone-default';
