const SEPARATOR = '|';

/** Weights are learned per package and category, so that a correction affects no other app. */
export function createFeatureKey(
  packageName: string,
  category: string | null,
  feature: string,
): string {
  return `${packageName}${SEPARATOR}${category ?? ''}${SEPARATOR}${feature}`;
}

export function getFeaturePackage(featureKey: string): string {
  return featureKey.slice(0, featureKey.indexOf(SEPARATOR));
}

export function isFeatureOfPackage(featureKey: string, packageName: string): boolean {
  return getFeaturePackage(featureKey) === packageName;
}
