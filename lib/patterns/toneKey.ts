/** One beep and the silence after it: the content of a saved WAV file. */
export interface ToneCycle {
  frequencyHz: number;
  onMs: number;
  offMs: number;
}

/** Saved files outlive an app update, so a change to the synthesiser's output needs a new prefix. */
const TONE_KEY_PREFIX = 'v1';

export function formatToneKey({ frequencyHz, onMs, offMs }: ToneCycle): string {
  return `${TONE_KEY_PREFIX}-${frequencyHz}-${onMs}-${offMs}`;
}

export function parseToneKey(toneKey: string): ToneCycle {
  const [prefix, frequencyHz, onMs, offMs] = toneKey.split('-');
  if (prefix !== TONE_KEY_PREFIX || offMs === undefined) {
    throw new RangeError(`toneKey "${toneKey}" is not ${TONE_KEY_PREFIX}-frequencyHz-onMs-offMs`);
  }
  return { frequencyHz: Number(frequencyHz), onMs: Number(onMs), offMs: Number(offMs) };
}
