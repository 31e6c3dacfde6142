import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, goBack, Screen, showToast, Text, TextField } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { validateContext, type ContextProblems } from '@/lib/schedule/contextDraft';
import type { Context } from '@/lib/schedule/schema';
import {
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_NAME_LENGTH,
} from '@/lib/settings/fieldSchemas';
import { settingsActions } from '@/store/settings';
import { CalendarKeywordsSection } from './CalendarKeywordsSection';
import { ColourPicker } from './ColourPicker';
import { DeleteContextRow } from './DeleteContextRow';
import { QuietModeSection } from './QuietModeSection';
import { TimeTriggersSection } from './TimeTriggersSection';

interface ContextEditorProps {
  initialContext: Context;
  isNew: boolean;
}

export function ContextEditor({ initialContext, isNew }: ContextEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const contexts = useAppSelector((state) => state.settings.contexts);
  const [draft, setDraft] = useState(initialContext);
  const [typedKeyword, setTypedKeyword] = useState('');
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(
    typedKeyword.trim() !== '' || JSON.stringify(draft) !== JSON.stringify(initialContext),
  );
  const validation = validateContext(draft, contexts, typedKeyword);
  const problems = hasTriedSaving && 'problems' in validation ? validation.problems : null;

  function changeDraft(changes: Partial<Context>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  }

  function closeEditor(): void {
    allowLeaving();
    goBack();
  }

  function describeProblems({ name, keyword }: ContextProblems): string {
    if (name) return t('schedule.editor.fixName');
    if (!keyword) return t('schedule.editor.fixDays');
    const limits = { maxLength: MAX_KEYWORD_LENGTH, maxCount: MAX_KEYWORD_COUNT };
    return t(`rules.keywords.problem.${keyword}`, limits);
  }

  function saveContext(): void {
    if ('problems' in validation) {
      setHasTriedSaving(true);
      // The field at fault may be scrolled out of view.
      showToast({ message: describeProblems(validation.problems), tone: 'danger' });
      return;
    }
    dispatch(settingsActions.contextSaved(validation.context));
    showToast({ message: t('schedule.editor.saved', { name: validation.context.name }) });
    closeEditor();
  }

  return (
    <Screen
      title={t(isNew ? 'schedule.editor.newTitle' : 'schedule.editor.editTitle')}
      footer={<Button label={t('common.save')} onPress={saveContext} />}
    >
      {draft.isDefault ? (
        <>
          <Text variant="title">{draft.name}</Text>
          <Text variant="secondary">{t('schedule.editor.defaultNote')}</Text>
        </>
      ) : (
        <TextField
          label={t('schedule.editor.name')}
          hint={isNew ? t('schedule.editor.nameHint') : undefined}
          value={draft.name}
          onChangeText={(name) => changeDraft({ name })}
          autoCapitalize="sentences"
          returnKeyType="done"
          error={
            problems?.name &&
            t(`schedule.editor.nameProblems.${problems.name}`, { maxLength: MAX_NAME_LENGTH })
          }
        />
      )}
      <ColourPicker value={draft.colour} onChange={(colour) => changeDraft({ colour })} />
      {!draft.isDefault && (
        <>
          <TimeTriggersSection
            triggers={draft.timeTriggers}
            invalidIndexes={problems?.emptyTriggerIndexes ?? []}
            onChange={(timeTriggers) => changeDraft({ timeTriggers })}
          />
          <CalendarKeywordsSection
            keywords={draft.calendarKeywords}
            onDraftChange={setTypedKeyword}
            onChange={(calendarKeywords) => changeDraft({ calendarKeywords })}
          />
        </>
      )}
      <QuietModeSection
        value={draft.quietHoursMode}
        onChange={(quietHoursMode) => changeDraft({ quietHoursMode })}
      />
      <Footnote message={t('schedule.editor.routingNote')} />
      {!isNew && !draft.isDefault && (
        <DeleteContextRow context={initialContext} onDeleted={closeEditor} />
      )}
    </Screen>
  );
}
