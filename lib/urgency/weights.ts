import { WEIGHT_RANGE, type ClassifierWeight, type Correction } from './schema';

export type WeightChange = Correction['weightChanges'][number];

export function roundToHundredths(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * 100) / 100 + 0;
}

export function clampWeight(weight: number): number {
  return roundToHundredths(Math.min(WEIGHT_RANGE.max, Math.max(WEIGHT_RANGE.min, weight)));
}

export function indexWeights(weights: readonly ClassifierWeight[]): Map<string, number> {
  return new Map(weights.map(({ featureKey, weight }) => [featureKey, weight]));
}

/** Adds the changes, or subtracts them with `sign` -1. A weight back at its default is dropped. */
export function applyWeightChanges(
  weights: readonly ClassifierWeight[],
  changes: readonly WeightChange[],
  sign: 1 | -1,
): ClassifierWeight[] {
  const weightsByKey = new Map(weights.map((record) => [record.featureKey, record]));
  for (const { featureKey, defaultWeight, change } of changes) {
    const weight = clampWeight(
      (weightsByKey.get(featureKey)?.weight ?? defaultWeight) + sign * change,
    );
    if (weight === defaultWeight) weightsByKey.delete(featureKey);
    else weightsByKey.set(featureKey, { featureKey, weight });
  }
  return [...weightsByKey.values()];
}
