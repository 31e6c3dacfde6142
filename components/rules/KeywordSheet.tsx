import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote, SegmentedControl, Sheet, Text } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppDispatch } from '@/hooks/useStore';
import { KEYWORD_KINDS, listKeywords, type KeywordKind } from '@/lib/notifications/keywords';
import type { AppRule } from '@/lib/routing/schema';
import { settingsActions } from '@/store/settings';
import { KeywordInput } from './KeywordInput';

interface KeywordSheetProps {
  appRule: AppRule;
  onClose(): void;
}

export function KeywordSheet({ appRule, onClose }: KeywordSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [kind, setKind] = useState<KeywordKind>('keywords');
  const draft = useRef('');

  function addKeyword(keyword: string): void {
    dispatch(settingsActions.keywordAdded({ appRuleId: appRule.id, kind, keyword }));
    onClose();
  }

  async function closeSheet(): Promise<void> {
    const canClose =
      draft.current.trim() === '' ||
      (await requestConfirmation({
        title: t('rules.keywords.discardTitle'),
        message: t('rules.keywords.discardMessage'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet title={t('rules.keywords.addLabel')} subtitle={appRule.label} onClose={closeSheet}>
      <SegmentedControl
        role="radio"
        accessibilityLabel={t('rules.keywords.kindLabel')}
        options={KEYWORD_KINDS.map((value) => ({
          value,
          label: t(`rules.keywords.kind.${value}`),
        }))}
        value={kind}
        onChange={(value) => setKind(value)}
      />
      {/* React Native maps aria-live for a View, and not for a Text. */}
      <View aria-live="polite">
        <Text>{t(`rules.keywords.effect.${kind}`)}</Text>
      </View>
      <KeywordInput
        label={t('rules.keywords.field')}
        existingKeywords={listKeywords(appRule)}
        onAdd={addKeyword}
        onDraftChange={(text) => {
          draft.current = text;
        }}
      />
      <Footnote message={t('rules.keywords.hint')} />
    </Sheet>
  );
}
