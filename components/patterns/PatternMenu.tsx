import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { DEFAULT_PATTERN_IDS } from '@/lib/patterns/usage';
import { getPatternName } from './patternCatalog';
import type { PatternSource } from './usePatternSource';

interface PatternMenuProps {
  source: PatternSource;
  /** The apps that use the pattern, in words. Empty if there are none. */
  apps: string;
  onDuplicate(): void;
  /** Called after the user has confirmed. */
  onDelete(): void;
}

export function PatternMenu({ source, apps, onDuplicate, onDelete }: PatternMenuProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { kind, initialName, settings } = source;

  async function confirmDeletion(): Promise<void> {
    const replacement = getPatternName(t, { kind, id: DEFAULT_PATTERN_IDS[kind] }, settings);
    const isConfirmed = await requestConfirmation({
      title: t('patterns.editor.deleteTitle', { name: initialName }),
      message: apps
        ? t('patterns.editor.deleteUsed', { apps, replacement })
        : t('patterns.editor.deleteUnused'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <OverflowMenu
      items={[
        { label: t('patterns.editor.duplicate'), icon: 'copy-outline', onPress: onDuplicate },
        {
          label: t('patterns.editor.delete'),
          icon: 'trash-outline',
          onPress: confirmDeletion,
          isDestructive: true,
        },
      ]}
    />
  );
}
