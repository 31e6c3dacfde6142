import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/ui';

export function MedicalNotice(): ReactNode {
  const { t } = useTranslation();
  return <Footnote message={t('hearing.medicalNotice')} />;
}
