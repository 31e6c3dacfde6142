import type { TFunction } from 'i18next';
import { listEarThresholds } from '@/lib/hearing/bestBand';
import { EARS, type Threshold } from '@/lib/hearing/schema';

/** The chart's text equivalent. */
export function describeAudiogram(t: TFunction, thresholds: Threshold[]): string {
  const sentences = EARS.flatMap((ear) => {
    const points = listEarThresholds(thresholds, ear).map(({ hz, dbHL }) => {
      const level =
        dbHL === 'noResponse'
          ? t('hearing.audiogram.noResponse')
          : t('hearing.audiogram.level', { value: dbHL });
      return t('hearing.audiogram.chartPoint', { level, hz });
    });
    if (points.length === 0) return [];
    return t('hearing.audiogram.chartEar', {
      ear: t(`hearing.ears.${ear}`),
      points: points.join(', '),
    });
  });
  return sentences.join(' ') || t('hearing.audiogram.chartEmpty');
}
