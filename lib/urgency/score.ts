import { normalizeText } from '@/lib/notifications/normalizeText';
import { createFeatureKey } from './featureKey';
import { HOUR_BUCKETS, type HourBucket, type ScorePart } from './schema';
import { isLessUrgent, type Urgency } from './urgency';
import { clampWeight, roundToHundredths, type WeightChange } from './weights';

const CATEGORY_WEIGHTS: Partial<Record<string, number>> = {
  call: 2,
  alarm: 2,
  missed_call: 0.5,
  promo: -1,
  recommendation: -1,
};
const IMPORTANCE_WEIGHT = 0.4;
const KEYWORD_WEIGHT = 2;
const CRITICAL_APP_POINTS = 3;
const CORRECTION_STEP = 0.5;
export const MIN_SCORES = { normal: 1, high: 3, critical: 5 } as const;

export interface UrgencyFeatures {
  packageName: string;
  category: string | null;
  importance: number;
  hourBucket: HourBucket;
  isRinging: boolean;
  isCriticalApp: boolean;
  /** The matched keywords of the kind that raises urgency. */
  keywords: string[];
  hasCriticalKeyword: boolean;
}

export interface UrgencyScore {
  urgency: Urgency;
  score: number;
  parts: ScorePart[];
}

type Weights = ReadonlyMap<string, number>;

/** A part of the score whose weight is learned. */
interface Term {
  part: Omit<ScorePart, 'points'>;
  featureKey: string;
  defaultWeight: number;
  multiplier: number;
}

export function getHourBucket(hour: number): HourBucket {
  return HOUR_BUCKETS[Math.floor(hour / 6)] ?? 'night';
}

function listTerms(features: UrgencyFeatures): Term[] {
  const { packageName, category, importance, hourBucket, keywords } = features;
  function createTerm(part: Term['part'], name: string, defaultWeight: number): Term {
    const featureKey = createFeatureKey(packageName, category, name);
    const multiplier = part.kind === 'importance' ? importance : 1;
    return { part, featureKey, defaultWeight, multiplier };
  }
  return [
    createTerm({ kind: 'category' }, 'category', CATEGORY_WEIGHTS[category ?? ''] ?? 0),
    createTerm({ kind: 'importance' }, 'importance', IMPORTANCE_WEIGHT),
    ...keywords.map((keyword) =>
      createTerm({ kind: 'keyword', keyword }, `keyword:${normalizeText(keyword)}`, KEYWORD_WEIGHT),
    ),
    createTerm({ kind: 'hour' }, `hour:${hourBucket}`, 0),
  ];
}

function getWeight(term: Term, weights: Weights): number {
  return weights.get(term.featureKey) ?? term.defaultWeight;
}

export function sumPoints(parts: ScorePart[]): number {
  return roundToHundredths(parts.reduce((sum, { points }) => sum + points, 0));
}

function getUrgencyOfScore(score: number): Urgency {
  if (score >= MIN_SCORES.critical) return 'critical';
  if (score >= MIN_SCORES.high) return 'high';
  return score >= MIN_SCORES.normal ? 'normal' : 'low';
}

/** Corrections to an app's ordinary posts must not silence the ones that the user relies on. */
function hasScoreFloor(features: UrgencyFeatures, parts: ScorePart[]): boolean {
  const keywordPoints = sumPoints(parts.filter(({ kind }) => kind === 'keyword'));
  return features.isRinging || features.isCriticalApp || keywordPoints > 0;
}

export function scoreUrgency(features: UrgencyFeatures, weights: Weights): UrgencyScore {
  const parts: ScorePart[] = listTerms(features).map((term) => ({
    ...term.part,
    points: roundToHundredths(getWeight(term, weights) * term.multiplier),
  }));
  if (features.isCriticalApp) parts.push({ kind: 'criticalApp', points: CRITICAL_APP_POINTS });
  const shortfall = roundToHundredths(MIN_SCORES.normal - sumPoints(parts));
  if (shortfall > 0 && hasScoreFloor(features, parts)) {
    parts.push({ kind: 'floor', points: shortfall });
  }
  const score = sumPoints(parts);
  const urgency = features.hasCriticalKeyword ? 'critical' : getUrgencyOfScore(score);
  return { urgency, score, parts };
}

/** One step for each of the event's weights toward `target`; none if it already scores there. */
export function createWeightChanges(
  features: UrgencyFeatures,
  weights: Weights,
  target: Urgency,
): WeightChange[] {
  const { urgency } = scoreUrgency(features, weights);
  if (urgency === target) return [];
  const step = isLessUrgent(urgency, target) ? CORRECTION_STEP : -CORRECTION_STEP;
  return listTerms(features).map((term) => {
    const weight = getWeight(term, weights);
    const change = roundToHundredths(clampWeight(weight + step) - weight);
    return { featureKey: term.featureKey, defaultWeight: term.defaultWeight, change };
  });
}
