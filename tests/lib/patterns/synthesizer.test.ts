import { BAND_FREQUENCIES_HZ } from '@/lib/hearing/bands';
import { renderPresentationWav } from '@/lib/hearing/calibration';
import { TEST_FREQUENCIES_HZ } from '@/lib/hearing/schema';
import { renderAlertWav } from '@/lib/patterns/synthesizer';
import { formatToneKey, parseToneKey } from '@/lib/patterns/toneKey';

const ALERT_FREQUENCIES_HZ = Object.values(BAND_FREQUENCIES_HZ);

interface Audio {
  sampleRateHz: number;
  samples: number[];
}

function decodeWav(bytes: Uint8Array): Audio {
  const buffer = Buffer.from(bytes);
  const length = buffer.readUInt32LE(40) / 2;
  const samples = Array.from({ length }, (_, index) => buffer.readInt16LE(44 + index * 2));
  return { sampleRateHz: buffer.readUInt32LE(24), samples };
}

function renderAlert(frequencyHz: number) {
  return decodeWav(renderAlertWav({ frequencyHz, onMs: 300, offMs: 200 }));
}

/** The amplitude of one frequency between 50 and 250 ms, where a beep is steady. */
function measureAmplitude({ sampleRateHz, samples }: Audio, frequencyHz: number) {
  const window = samples.slice(sampleRateHz * 0.05, sampleRateHz * 0.25);
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const real = window.reduce((sum, sample, index) => sum + sample * Math.cos(phaseStep * index), 0);
  const imaginary = window.reduce(
    (sum, sample, index) => sum + sample * Math.sin(phaseStep * index),
    0,
  );
  return (2 * Math.hypot(real, imaginary)) / window.length;
}

/** Counts upward zero crossings between 50 and 250 ms. */
function measureFundamental({ sampleRateHz, samples }: Audio) {
  const window = samples.slice(sampleRateHz * 0.05, sampleRateHz * 0.25);
  const crossings = window.flatMap((sample, index) =>
    sample <= 0 && (window[index + 1] ?? 0) > 0 ? [index] : [],
  );
  return ((crossings.length - 1) * sampleRateHz) / (crossings.at(-1)! - crossings[0]!);
}

function measurePeak(samples: number[]) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

test.each(ALERT_FREQUENCIES_HZ)('the %d Hz alert has its fundamental within 1%%', (hz) => {
  expect(Math.abs(measureFundamental(renderAlert(hz)) / hz - 1)).toBeLessThan(0.01);
});

test.each(ALERT_FREQUENCIES_HZ)('the %d Hz alert is loud and does not clip', (hz) => {
  const peak = measurePeak(renderAlert(hz).samples) / 32767;

  expect(peak).toBeGreaterThan(0.7);
  expect(peak).toBeLessThan(0.95);
});

test.each(ALERT_FREQUENCIES_HZ)('the %d Hz alert has a third harmonic and no second', (hz) => {
  const audio = renderAlert(hz);
  const fundamental = measureAmplitude(audio, hz);

  expect(measureAmplitude(audio, 3 * hz) / fundamental).toBeCloseTo(1 / 3);
  expect(measureAmplitude(audio, 2 * hz) / fundamental).toBeCloseTo(0);
});

test.each(TEST_FREQUENCIES_HZ)(
  'the %d Hz calibration tone has its fundamental within 1%%',
  (hz) => {
    const audio = decodeWav(renderPresentationWav({ hz, levelDb: 5 }));

    expect(Math.abs(measureFundamental(audio) / hz - 1)).toBeLessThan(0.01);
  },
);

test.each(TEST_FREQUENCIES_HZ)('the loudest %d Hz calibration tone does not clip', (hz) => {
  const { samples } = decodeWav(renderPresentationWav({ hz, levelDb: 80 }));

  expect(measurePeak(samples) / 32767).toBeLessThan(0.95);
});

test.each(TEST_FREQUENCIES_HZ)('%d Hz calibration levels span 75 dB within 1.5 dB', (hz) => {
  const measureLevel = (levelDb: number) =>
    20 * Math.log10(measureAmplitude(decodeWav(renderPresentationWav({ hz, levelDb })), hz));

  expect(Math.abs(measureLevel(80) - measureLevel(5) - 75)).toBeLessThan(1.5);
});

test('a beep ramps at both ends', () => {
  const { samples } = renderAlert(4000);
  const edgeSamples = [...samples.slice(0, 48), ...samples.slice(14400 - 48, 14400)];

  expect(measurePeak(edgeSamples)).toBeLessThan(0.03 * measurePeak(samples));
});

test('an alert file holds one beep and its silent gap', () => {
  const { samples, sampleRateHz } = renderAlert(1000);

  expect(samples).toHaveLength(sampleRateHz * 0.5);
  expect(measurePeak(samples.slice(sampleRateHz * 0.3))).toBe(0);
});

test('each further cycle repeats the first', () => {
  const { samples } = decodeWav(renderAlertWav({ frequencyHz: 500, onMs: 50, offMs: 50 }, 2));

  expect(samples.slice(4800)).toEqual(samples.slice(0, 4800));
});

test('the header declares mono 16-bit PCM and the file length', () => {
  const buffer = Buffer.from(renderAlertWav({ frequencyHz: 500, onMs: 50, offMs: 50 }));

  expect({
    tags: [
      buffer.toString('ascii', 0, 4),
      buffer.toString('ascii', 8, 16),
      buffer.toString('ascii', 36, 40),
    ],
    riffLength: buffer.readUInt32LE(4),
    format: buffer.readUInt16LE(20),
    channelCount: buffer.readUInt16LE(22),
    bitsPerSample: buffer.readUInt16LE(34),
  }).toEqual({
    tags: ['RIFF', 'WAVEfmt ', 'data'],
    riffLength: buffer.length - 8,
    format: 1,
    channelCount: 1,
    bitsPerSample: 16,
  });
});

test('rejects a frequency whose period is not a whole number of samples', () => {
  expect(() => renderAlert(440)).toThrow('frequencyHz 440 must divide 48000');
});

test('a tone key parses to the cycle that it was formatted from', () => {
  const cycle = { frequencyHz: 2000, onMs: 120, offMs: 80 };

  expect(parseToneKey(formatToneKey(cycle))).toEqual(cycle);
});

test('rejects a tone key of another synthesiser version', () => {
  expect(() => parseToneKey('v0-500-100-100')).toThrow('v0-500-100-100');
});
