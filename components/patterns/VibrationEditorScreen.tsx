import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, PillButton, Section, SliderRow } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { buildVibrationPattern } from '@/lib/patterns/channelBuilders';
import { getVibrationRhythm } from '@/lib/patterns/lookup';
import type { Segment } from '@/lib/patterns/schema';
import { settingsActions } from '@/store/settings';
import { describePattern } from './describePattern';
import { MissingScreen } from './MissingScreen';
import { PatternEditor } from './PatternEditor';
import { SegmentEditor } from './SegmentEditor';
import { TapRecorderSheet } from './TapRecorderSheet';
import { useInvalidFields } from './useInvalidFields';
import { usePatternSource, type PatternSource } from './usePatternSource';

/** It stops at 10% so that nobody saves an alert that cannot be felt. */
const INTENSITY_RANGE_PERCENT = { min: 10, max: 100 };

function VibrationEditor({ source }: { source: PatternSource }): ReactNode {
  const { t } = useTranslation();
  const hasAmplitudeControl = useAppSelector((state) => state.device.hasAmplitudeControl);
  const initialRhythm = getVibrationRhythm(source.id, source.settings);
  const [segments, setSegments] = useState(initialRhythm.segments);
  const [intensity, setIntensity] = useState(initialRhythm.intensity);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isRecording, setIsRecording] = useState(false);
  const { isValid, trackField } = useInvalidFields();
  const pattern = buildVibrationPattern({ segments, intensity });

  function changeSegments(nextSegments: Segment[], nextIndex: number): void {
    setSegments(nextSegments);
    setSelectedIndex(nextIndex);
  }

  function applyRecording(recordedSegments: Segment[]): void {
    changeSegments(recordedSegments, 0);
    setIsRecording(false);
  }

  return (
    <PatternEditor
      source={source}
      pattern={pattern}
      summary={describePattern(t, pattern)}
      selectedIndex={selectedIndex}
      hasChanges={segments !== initialRhythm.segments || intensity !== initialRhythm.intensity}
      areFieldsValid={isValid}
      createSaveAction={(id, name) =>
        settingsActions.vibrationPatternSaved({ id, name, segments, intensity })
      }
    >
      <Section
        title={t('patterns.vibration.rhythm')}
        action={
          <PillButton
            icon="finger-print"
            label={t('patterns.vibration.record')}
            onPress={() => setIsRecording(true)}
          />
        }
      >
        <SegmentEditor
          // A new key drops any text that was typed for the segments that a recording replaces.
          key={String(isRecording)}
          segments={segments}
          selectedIndex={selectedIndex}
          onChange={changeSegments}
          trackField={trackField}
        />
      </Section>
      {hasAmplitudeControl ? (
        <Section title={t('patterns.vibration.wholePattern')}>
          <Card>
            <SliderRow
              label={t('patterns.vibration.intensity')}
              unit="%"
              value={Math.round(intensity * 100)}
              range={INTENSITY_RANGE_PERCENT}
              step={5}
              onChange={(percent) => setIntensity(percent / 100)}
              onValidityChange={trackField('intensity')}
            />
          </Card>
        </Section>
      ) : (
        <Notice
          title={t('patterns.vibration.fixedStrengthTitle')}
          message={t('patterns.vibration.fixedStrengthMessage')}
        />
      )}
      {isRecording && (
        <TapRecorderSheet onRecord={applyRecording} onClose={() => setIsRecording(false)} />
      )}
    </PatternEditor>
  );
}

export function VibrationEditorScreen(): ReactNode {
  const source = usePatternSource('vibration');
  return source ? <VibrationEditor source={source} /> : <MissingScreen subject="pattern" />;
}
