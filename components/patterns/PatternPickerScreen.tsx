import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ChoiceRow, goBack, IconButton, Screen } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { PATTERN_CHANNELS, PATTERN_ID_FIELDS, type PatternKind } from '@/lib/patterns/usage';
import { settingsActions } from '@/store/settings';
import { ChannelNotices } from './ChannelNotices';
import { HardwareNotice } from './HardwareNotice';
import { MissingScreen } from './MissingScreen';
import { getPatternName } from './patternCatalog';
import { PatternList } from './PatternList';
import { useStopTestOnLeave } from './usePatternTest';
import { useRouteRoutingRule } from './useRouteRoutingRule';

function PatternPickerScreen({ kind }: { kind: PatternKind }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const labeledRule = useRouteRoutingRule();
  useStopTestOnLeave();
  if (!labeledRule) return <MissingScreen subject="routingRule" />;

  const { routingRule, appLabel } = labeledRule;
  const selectedId = routingRule[PATTERN_ID_FIELDS[kind]];
  const selectedName = getPatternName(t, { kind, id: selectedId }, settings);

  function choosePattern(patternId: string): void {
    const changes = { [PATTERN_ID_FIELDS[kind]]: patternId };
    dispatch(settingsActions.routingRuleChanged({ id: routingRule.id, changes }));
  }

  function openEditor(patternId: string): void {
    router.navigate(`/patterns/${kind}/${patternId}?routingRuleId=${routingRule.id}`);
  }

  return (
    <Screen
      title={t(`patterns.picker.title.${kind}`, { app: appLabel })}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="add"
          accessibilityLabel={t('patterns.library.create')}
          onPress={() => openEditor('new')}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('patterns.picker.edit')}
            accessibilityLabel={t('patterns.picker.editNamed', { name: selectedName })}
            onPress={() => openEditor(selectedId)}
          />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      }
    >
      <PatternList
        kind={kind}
        header={
          <>
            <HardwareNotice kind={kind} />
            <ChannelNotices {...labeledRule} channel={PATTERN_CHANNELS[kind]} />
          </>
        }
        renderRow={({ id }, rowProps) => (
          <ChoiceRow
            {...rowProps}
            isSelected={id === selectedId}
            onPress={() => choosePattern(id)}
          />
        )}
      />
    </Screen>
  );
}

export function BlinkPickerScreen(): ReactNode {
  return <PatternPickerScreen kind="blink" />;
}

export function VibrationPickerScreen(): ReactNode {
  return <PatternPickerScreen kind="vibration" />;
}
