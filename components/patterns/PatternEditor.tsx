import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  goBack,
  Panel,
  Screen,
  showToast,
  Text,
  TextField,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ChannelPattern } from '@/lib/patterns/channelPattern';
import { createUniqueName, findNameProblem, normalizeName } from '@/lib/patterns/patternName';
import { listAppsUsingPattern, PATTERN_ID_FIELDS } from '@/lib/patterns/usage';
import { MAX_NAME_LENGTH } from '@/lib/settings/fieldSchemas';
import { settingsActions } from '@/store/settings';
import { describeApps } from './describePattern';
import { HardwareNotice } from './HardwareNotice';
import { getPatternName } from './patternCatalog';
import { PatternMenu } from './PatternMenu';
import { PatternTimeline } from './PatternTimeline';
import { TestButton } from './TestButton';
import type { PatternSource } from './usePatternSource';
import { useStopTestOnLeave } from './usePatternTest';

const TEST_ID = 'patternEditor';

interface PatternEditorProps {
  source: PatternSource;
  pattern: ChannelPattern;
  summary: string;
  selectedIndex?: number;
  hasChanges: boolean;
  areFieldsValid: boolean;
  createSaveAction(id: string, name: string): UnknownAction;
  /** Asked before a test and before a save. */
  confirmPattern?(): Promise<boolean>;
  children: ReactNode;
}

/** What the blink and vibration editors share: name, timeline, Test, Save, Duplicate and Delete. */
export function PatternEditor({
  source,
  pattern,
  summary,
  selectedIndex,
  hasChanges,
  areFieldsValid,
  createSaveAction,
  confirmPattern,
  children,
}: PatternEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { routingRuleId } = useLocalSearchParams<{ routingRuleId?: string }>();
  const { kind, origin, initialName, existingNames, settings } = source;
  const [name, setName] = useState(initialName);
  const hasSaved = useRef(false);
  const { allowLeaving } = useUnsavedChangesGuard(
    hasChanges || !areFieldsValid || name !== initialName,
  );
  useStopTestOnLeave();

  const appLabels = useMemo(() => listAppsUsingPattern(source.settings, source), [source]);
  const apps = describeApps(t, appLabels);
  const nameProblem = findNameProblem(
    name,
    existingNames.filter((other) => other !== initialName),
  );
  const canSave = areFieldsValid && nameProblem === null;

  function closeEditor(message: string): void {
    showToast({ message });
    allowLeaving();
    goBack();
  }

  async function savePattern(id: string, savedName: string): Promise<void> {
    if (confirmPattern && !(await confirmPattern())) return;
    // A second tap can arrive while the screen is closing.
    if (hasSaved.current) return;
    hasSaved.current = true;
    dispatch(createSaveAction(id, savedName));
    if (routingRuleId !== undefined) {
      const changes = { [PATTERN_ID_FIELDS[kind]]: id };
      dispatch(settingsActions.routingRuleChanged({ id: routingRuleId, changes }));
    }
    closeEditor(t('patterns.editor.saved', { name: savedName }));
  }

  function duplicatePattern(): void {
    if (canSave) void savePattern(nanoid(), createUniqueName(normalizeName(name), existingNames));
    else showToast({ message: t('patterns.editor.fixFirst'), tone: 'warning' });
  }

  function deletePattern(): void {
    dispatch(settingsActions.patternDeleted({ kind, id: source.id }));
    closeEditor(t('patterns.editor.deleted', { name: initialName }));
  }

  function describeConsequence(): string | undefined {
    if (origin === 'preset') {
      return t('patterns.editor.presetHint', { name: getPatternName(t, source, settings) });
    }
    return origin === 'own' && apps ? t('patterns.editor.usedBy', { apps }) : undefined;
  }

  return (
    <Screen
      title={t(`patterns.editor.title.${kind}`)}
      headerAction={
        origin === 'own' && (
          <PatternMenu
            source={source}
            apps={apps}
            onDuplicate={duplicatePattern}
            onDelete={deletePattern}
          />
        )
      }
      footer={
        <ButtonRow>
          <TestButton
            appearance="button"
            testId={TEST_ID}
            name={t('patterns.editor.thisPattern')}
            pattern={pattern}
            isDisabled={!areFieldsValid}
            confirmStart={confirmPattern}
          />
          <Button
            label={t(origin === 'preset' ? 'patterns.editor.saveCopy' : 'common.save')}
            isDisabled={!canSave}
            onPress={() =>
              savePattern(origin === 'own' ? source.id : nanoid(), normalizeName(name))
            }
          />
        </ButtonRow>
      }
    >
      <TextField
        variant="subheading"
        label={t('patterns.editor.name')}
        value={name}
        onChangeText={setName}
        returnKeyType="done"
        hint={describeConsequence()}
        error={
          nameProblem && t(`patterns.editor.nameProblems.${nameProblem}`, { max: MAX_NAME_LENGTH })
        }
      />
      <HardwareNotice kind={kind} />
      <Panel>
        <PatternTimeline patterns={[pattern]} testId={TEST_ID} selectedIndex={selectedIndex} />
        <Text variant="secondary">{summary}</Text>
      </Panel>
      {children}
    </Screen>
  );
}
