import type { PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '@/lib/settings/schema';
import { isFeatureOfPackage } from '@/lib/urgency/featureKey';
import type { Correction } from '@/lib/urgency/schema';
import { applyWeightChanges } from '@/lib/urgency/weights';

export function removeLearnedWeights(settings: Settings, packageName: string): void {
  settings.classifierWeights = settings.classifierWeights.filter(
    ({ featureKey }) => !isFeatureOfPackage(featureKey, packageName),
  );
}

export const learningReducers = {
  urgencyCorrected(settings: Settings, { payload }: PayloadAction<Correction>): void {
    const { classifierWeights } = settings;
    settings.classifierWeights = applyWeightChanges(classifierWeights, payload.weightChanges, 1);
  },

  correctionUndone(settings: Settings, { payload }: PayloadAction<Correction>): void {
    const { classifierWeights } = settings;
    settings.classifierWeights = applyWeightChanges(classifierWeights, payload.weightChanges, -1);
  },

  learningReset(settings: Settings, { payload }: PayloadAction<{ packageName: string }>): void {
    removeLearnedWeights(settings, payload.packageName);
  },
};
