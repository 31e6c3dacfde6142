import {
  createHearingProfile,
  findBestBand,
  findBetterEar,
  findSpeakerBand,
} from '@/lib/hearing/bestBand';
import type { HearingProfile } from '@/lib/hearing/schema';
import { createThresholds } from '@/tests/support/createThresholds';

type Levels = Parameters<typeof createThresholds>[1];

function createAudiogram(right: Levels, left: Levels = []) {
  return [...createThresholds('right', right), ...createThresholds('left', left)];
}

function createProfile(levels: Levels, source: HearingProfile['source'] = 'audiogram') {
  const thresholds = createAudiogram(levels);
  return createHearingProfile({ id: 'id', source, thresholds, createdAt: 0 });
}

test('the better ear is judged without 250 and 8000 Hz', () => {
  const thresholds = createAudiogram([0, 40, 40, 40, 40, 0], [90, 35, 35, 35, 35, 90]);

  expect(findBetterEar(thresholds)).toBe('left');
});

test('no response counts against an ear', () => {
  const thresholds = createAudiogram([30, 30, 'noResponse', 'noResponse'], [60, 60, 60, 60]);

  expect(findBetterEar(thresholds)).toBe('left');
});

test('at equal means, the ear with the lower threshold is better', () => {
  const thresholds = createAudiogram([40, 40, 40, 40, 40], [40, 20, 40, 40, 60]);

  expect(findBetterEar(thresholds)).toBe('left');
});

test('the best band comes from the better ear only', () => {
  const thresholds = createAudiogram([40, 40, 40, 30, 40], [5, 70, 70, 70, 70]);

  expect(findBestBand(thresholds)).toBe('midHigh');
});

test.each([
  [[20, 20, 20, 20, 20], 'mid'],
  [[20, 20, 25, 20, 20], 'midHigh'],
  [[20, 20, 25, 25, 20], 'midLow'],
  [[20, 25, 25, 25, 20], 'high'],
  [[20, 25, 25, 25, 25], 'low'],
])('the levels %j give the band %s', (levels, expected) => {
  expect(findBestBand(createAudiogram(levels))).toBe(expected);
});

test('8000 Hz is never the best band', () => {
  expect(findBestBand(createAudiogram([60, 55, 50, 45, 40, 0]))).toBe('high');
});

test('residual hearing at 250 Hz in one ear gives the low band', () => {
  expect(findBestBand(createAudiogram(['noResponse', 'noResponse'], [95]))).toBe('low');
});

test('blanks and no response give no band', () => {
  expect(findBestBand(createAudiogram(['noResponse', null, 'noResponse']))).toBeNull();
});

test('a band that wins by 10 dB on the speaker is offered', () => {
  expect(findSpeakerBand(createProfile([20, 40, 40, 35, 60]))).toBe('midHigh');
});

test('a band that wins by 9 dB on the speaker is not offered', () => {
  expect(findSpeakerBand(createProfile([20, 40, 40, 36, 60]))).toBeNull();
});

test('a calibration gets no speaker band', () => {
  expect(findSpeakerBand(createProfile([20, 25, 25, 25, 25], 'calibration'))).toBeNull();
});
