import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  goBack,
  Panel,
  Screen,
  Section,
  showToast,
  SliderRow,
} from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { getTone } from '@/lib/patterns/lookup';
import { TONE_LIMITS, type ToneOptions } from '@/lib/patterns/schema';
import { buildTonePattern, createTone } from '@/lib/patterns/tone';
import { settingsActions } from '@/store/settings';
import { AlarmVolumeNotice } from './AlarmVolumeNotice';
import { BandChoices } from './BandChoices';
import { ChannelNotices } from './ChannelNotices';
import { MissingScreen } from './MissingScreen';
import { PatternTimeline } from './PatternTimeline';
import { TestButton } from './TestButton';
import { useInvalidFields } from './useInvalidFields';
import { useStopTestOnLeave } from './usePatternTest';
import { useRouteRoutingRule, type LabeledRoutingRule } from './useRouteRoutingRule';

const TEST_ID = 'tonePicker';

function TonePicker({ routingRule, appLabel }: LabeledRoutingRule): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  // Only the edits are held, because the hearing screen can retune the stored tone meanwhile.
  const [edits, setEdits] = useState<Partial<ToneOptions>>({});
  const storedTone = getTone(routingRule.toneId, settings);
  const tone = createTone({ ...storedTone, ...edits });
  const pattern = buildTonePattern(tone, settings.hearingProfile);
  const { isValid, trackField } = useInvalidFields();
  const { allowLeaving } = useUnsavedChangesGuard(
    !isValid || tone.id !== createTone(storedTone).id,
  );
  useStopTestOnLeave();

  function editTone(changes: Partial<ToneOptions>): void {
    setEdits((previous) => ({ ...previous, ...changes }));
  }

  function switchSoundOn(): void {
    dispatch(
      settingsActions.routingRuleChanged({ id: routingRule.id, changes: { soundOn: true } }),
    );
  }

  function saveTone(): void {
    dispatch(settingsActions.toneChosen({ routingRuleId: routingRule.id, options: tone }));
    showToast(
      routingRule.soundOn
        ? { message: t('patterns.tone.saved') }
        : {
            message: t('patterns.tone.savedWhileOff', { app: appLabel }),
            action: { label: t('patterns.picker.turnOn'), onPress: switchSoundOn },
          },
    );
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t('patterns.tone.title', { app: appLabel })}
      footer={
        <ButtonRow>
          <TestButton
            appearance="button"
            testId={TEST_ID}
            name={t('patterns.tone.name')}
            pattern={pattern}
            isDisabled={!isValid}
          />
          <Button label={t('common.save')} isDisabled={!isValid} onPress={saveTone} />
        </ButtonRow>
      }
    >
      <AlarmVolumeNotice />
      <ChannelNotices channel="sound" routingRule={routingRule} appLabel={appLabel} />
      <BandChoices tone={tone} onChange={editTone} />
      <Section title={t('patterns.tone.beeps')}>
        <Panel>
          <PatternTimeline patterns={[pattern]} testId={TEST_ID} />
        </Panel>
        <Card>
          <SliderRow
            label={t('patterns.tone.beepMs')}
            unit={t('patterns.units.ms')}
            value={tone.beepMs}
            range={TONE_LIMITS.beepMs}
            step={50}
            onChange={(beepMs) => editTone({ beepMs })}
            onValidityChange={trackField('beepMs')}
          />
          <SliderRow
            label={t('patterns.tone.beepCount')}
            value={tone.beeps}
            range={TONE_LIMITS.beeps}
            onChange={(beeps) => editTone({ beeps })}
            onValidityChange={trackField('beeps')}
          />
        </Card>
      </Section>
    </Screen>
  );
}

export function TonePickerScreen(): ReactNode {
  const labeledRule = useRouteRoutingRule();
  return labeledRule ? <TonePicker {...labeledRule} /> : <MissingScreen subject="routingRule" />;
}
