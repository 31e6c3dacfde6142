import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { PATTERN_CHANNELS, type PatternKind } from '@/lib/patterns/usage';
import { useHasHardware } from './useHasHardware';

export function HardwareNotice({ kind }: { kind: PatternKind }): ReactNode {
  const { t } = useTranslation();
  const channel = PATTERN_CHANNELS[kind];
  if (useHasHardware(channel)) return null;
  const reason = t(`patterns.signature.noHardware.${channel}`);
  return <Notice tone="warning" message={t('patterns.editor.cannotTest', { reason })} />;
}
