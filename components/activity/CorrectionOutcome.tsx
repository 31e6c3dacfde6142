import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { CorrectionPreview } from '@/lib/urgency/correctionPreview';
import type { Urgency } from '@/lib/urgency/urgency';

function describeOutcome(t: TFunction, preview: CorrectionPreview): string {
  const { reason } = preview.decision;
  const values = { urgency: t(`alerts.urgency.${preview.urgency}`) };
  if (reason === 'belowMinUrgency' || reason === 'muteKeyword' || reason === 'allChannelsOff') {
    return t(`activity.correction.preview.${reason}`, values);
  }
  const outcome = preview.passesQuietHours ? 'passesQuietHours' : 'fired';
  return t(`activity.correction.preview.${outcome}`, values);
}

interface CorrectionOutcomeProps {
  target: Urgency;
  preview: CorrectionPreview;
}

/** What a similar notification will do once the correction is saved. */
export function CorrectionOutcome({ target, preview }: CorrectionOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { shortfall, fixes } = preview;
  const urgency = t(`alerts.urgency.${target}`);
  const sentences = [describeOutcome(t, preview)];
  if (shortfall) sentences.push(t(`activity.correction.shortfall.${shortfall}`, { urgency }));
  const tone = shortfall || fixes.length > 0 ? 'warning' : 'success';
  return <Notice tone={tone} message={sentences.join(' ')} />;
}
