import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardContent,
  Chip,
  ChipGroup,
  RemovableChip,
  showToast,
  Text,
  type IconName,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import type { KeywordKind } from '@/lib/notifications/keywords';
import type { AppRule } from '@/lib/routing/schema';
import { settingsActions } from '@/store/settings';
import { KeywordSheet } from './KeywordSheet';

const COLLAPSED_COUNT_PER_KIND = 6;
const DISPLAY_ORDER: KeywordKind[] = ['criticalKeywords', 'keywords', 'muteKeywords'];
const KIND_ICONS: Record<KeywordKind, IconName> = {
  criticalKeywords: 'shield-checkmark',
  keywords: 'arrow-up',
  muteKeywords: 'notifications-off',
};

export function KeywordList({ appRule }: { appRule: AppRule }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAdding, setIsAdding] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const total = DISPLAY_ORDER.reduce((sum, kind) => sum + appRule[kind].length, 0);
  // Collapsed, each kind shows its newest keywords, so that one just added is visible.
  const visibleKeywords = DISPLAY_ORDER.flatMap((kind) =>
    appRule[kind]
      .slice(isExpanded ? 0 : -COLLAPSED_COUNT_PER_KIND)
      .map((keyword) => ({ kind, keyword })),
  );

  function removeKeyword(kind: KeywordKind, keyword: string): void {
    const address = { appRuleId: appRule.id, kind, keyword };
    dispatch(settingsActions.keywordRemoved(address));
    showToast({
      message: t('rules.keywords.removed', { keyword }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(settingsActions.keywordAdded(address)),
      },
    });
  }

  return (
    <CardContent>
      {total === 0 && <Text variant="secondary">{t('rules.keywords.empty')}</Text>}
      <ChipGroup>
        {visibleKeywords.map(({ kind, keyword }) => (
          <RemovableChip
            key={`${kind}/${keyword}`}
            label={keyword}
            icon={KIND_ICONS[kind]}
            isSelected={kind === 'criticalKeywords'}
            accessibilityLabel={t('rules.keywords.remove', {
              keyword,
              kind: t(`rules.keywords.kind.${kind}`),
            })}
            onRemove={() => removeKeyword(kind, keyword)}
          />
        ))}
        {visibleKeywords.length < total && (
          <Chip
            label={t('rules.keywords.showAll', { total })}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          icon="add"
          label={t('rules.keywords.add')}
          accessibilityLabel={t('rules.keywords.addLabel')}
          onPress={() => setIsAdding(true)}
        />
      </ChipGroup>
      {isAdding && <KeywordSheet appRule={appRule} onClose={() => setIsAdding(false)} />}
    </CardContent>
  );
}
