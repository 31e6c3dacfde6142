import * as fc from 'fast-check';
import { createWeightChanges, getHourBucket, scoreUrgency } from '@/lib/urgency/score';
import { URGENCIES } from '@/lib/urgency/urgency';
import { applyWeightChanges, indexWeights } from '@/lib/urgency/weights';

function createFeatures(overrides = {}) {
  return {
    packageName: 'org.example.chat',
    category: 'msg',
    importance: 3,
    hourBucket: 'morning',
    isRinging: false,
    isCriticalApp: false,
    keywords: [],
    hasCriticalKeyword: false,
    ...overrides,
  };
}

function applyCorrection(weights, features, target) {
  const changes = createWeightChanges(features, indexWeights(weights), target);
  return applyWeightChanges(weights, changes, 1);
}

test.each([
  [{ importance: 2 }, 0.8, 'low'],
  [{ importance: 3 }, 1.2, 'normal'],
  [{ importance: 5, category: 'promo' }, 1, 'normal'],
  [{ importance: 4, category: 'missed_call' }, 2.1, 'normal'],
  [{ importance: 0, isCriticalApp: true }, 3, 'high'],
  [{ importance: 4, category: 'call', isRinging: true }, 3.6, 'high'],
  [{ importance: 5, isCriticalApp: true }, 5, 'critical'],
  [{ importance: 3, keywords: ['a', 'b'] }, 5.2, 'critical'],
  [{ importance: 0, hasCriticalKeyword: true }, 0, 'critical'],
])('%j scores %d, which is %s', (overrides, score, urgency) => {
  expect(scoreUrgency(createFeatures(overrides), new Map())).toMatchObject({ score, urgency });
});

test('hours fall into four buckets of six', () => {
  expect([0, 5, 6, 11, 12, 17, 18, 23].map(getHourBucket)).toEqual(
    ['night', 'morning', 'afternoon', 'evening'].flatMap((bucket) => [bucket, bucket]),
  );
});

test('a correction moves each weight of the event by half a point', () => {
  const features = createFeatures({ keywords: ['rota'] });

  const weights = applyCorrection([], features, 'critical');

  expect(scoreUrgency(features, indexWeights(weights)).parts).toEqual([
    { kind: 'category', points: 0.5 },
    { kind: 'importance', points: 2.7 },
    { kind: 'keyword', keyword: 'rota', points: 2.5 },
    { kind: 'hour', points: 0.5 },
  ]);
});

test('a correction to the current band changes no weight', () => {
  expect(applyCorrection([], createFeatures(), 'normal')).toEqual([]);
});

test('weights stop at -5', () => {
  const features = createFeatures({ isRinging: true });

  const weights = Array(30)
    .fill('low')
    .reduce((current, target) => applyCorrection(current, features, target), []);

  expect(weights.map(({ weight }) => weight)).toEqual([-5, -5, -5]);
});

test('no series of corrections takes a ringing call or a critical app below normal', () => {
  const featuresArbitrary = fc.record({
    category: fc.constantFrom('call', 'msg', 'promo', null),
    importance: fc.integer({ min: 0, max: 5 }),
    isRinging: fc.boolean(),
    isCriticalApp: fc.boolean(),
    keywords: fc.subarray(['rota', 'ward']),
  });
  const correctionsArbitrary = fc.array(
    fc.tuple(featuresArbitrary, fc.constantFrom(...URGENCIES, 'low', 'low')),
    { maxLength: 80, size: 'max' },
  );
  const protectedArbitrary = featuresArbitrary.filter(
    (item) => item.isRinging || item.isCriticalApp,
  );

  fc.assert(
    fc.property(correctionsArbitrary, protectedArbitrary, (corrections, overrides) => {
      const weights = corrections.reduce(
        (current, [fields, target]) => applyCorrection(current, createFeatures(fields), target),
        [],
      );

      expect(scoreUrgency(createFeatures(overrides), indexWeights(weights)).urgency).not.toBe(
        'low',
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});
