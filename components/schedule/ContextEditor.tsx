import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceRow,
  Footnote,
  goBack,
  Screen,
  Section,
  showToast,
  Text,
  TextField,
} from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { validateContext } from '@/lib/schedule/contextDraft';
import { QUIET_HOURS_MODES, type Context } from '@/lib/schedule/schema';
import { MAX_NAME_LENGTH } from '@/lib/settings/fieldSchemas';
import { settingsActions } from '@/store/settings';
import { CalendarKeywordsSection } from './CalendarKeywordsSection';
import { ColourPicker } from './ColourPicker';
import { DeleteContextRow } from './DeleteContextRow';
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
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(
    JSON.stringify(draft) !== JSON.stringify(initialContext),
  );
  const validation = validateContext(draft, contexts);
  const problems = hasTriedSaving && 'problems' in validation ? validation.problems : null;

  function changeDraft(changes: Partial<Context>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  }

  function closeEditor(): void {
    allowLeaving();
    goBack();
  }

  function saveContext(): void {
    if ('problems' in validation) {
      setHasTriedSaving(true);
      // The field at fault may be scrolled out of view.
      const hint = validation.problems.name ? 'fixName' : 'fixDays';
      showToast({ message: t(`schedule.editor.${hint}`), tone: 'danger' });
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
          hint={t('schedule.editor.nameHint')}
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
            onChange={(calendarKeywords) => changeDraft({ calendarKeywords })}
          />
        </>
      )}
      <Section title={t('schedule.editor.quietTitle')}>
        <Card role="radiogroup" accessibilityLabel={t('schedule.editor.quietTitle')}>
          {QUIET_HOURS_MODES.map((mode) => (
            <ChoiceRow
              key={mode}
              title={t(`schedule.editor.quietModes.${mode}.title`)}
              subtitle={t(`schedule.editor.quietModes.${mode}.subtitle`)}
              isSelected={draft.quietHoursMode === mode}
              onPress={() => changeDraft({ quietHoursMode: mode })}
            />
          ))}
        </Card>
      </Section>
      <Footnote message={t('schedule.editor.routingNote')} />
      {!isNew && !draft.isDefault && (
        <DeleteContextRow context={initialContext} onDeleted={closeEditor} />
      )}
    </Screen>
  );
}
