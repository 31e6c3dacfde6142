import type { TFunction } from 'i18next';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Card, Notice, SliderRow } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { buildFlashPattern, getBlinkDuration } from '@/lib/patterns/channelBuilders';
import { exceedsSafeFlashRate, getFlashesPerSecond } from '@/lib/patterns/flashRate';
import { getBlinkTiming } from '@/lib/patterns/lookup';
import { BLINK_LIMITS, type BlinkTiming } from '@/lib/patterns/schema';
import { settingsActions } from '@/store/settings';
import { describeDuration } from './describePattern';
import { MissingScreen } from './MissingScreen';
import { PatternEditor } from './PatternEditor';
import { useInvalidFields } from './useInvalidFields';
import { usePatternSource, type PatternSource } from './usePatternSource';

const MAX_DURATION_RANGE_SECONDS = {
  min: BLINK_LIMITS.maxDurationMs.min / 1000,
  max: BLINK_LIMITS.maxDurationMs.max / 1000,
};

function summarizeTiming(t: TFunction, timing: BlinkTiming): string {
  const lasts = t('patterns.blink.lasts', {
    duration: describeDuration(t, getBlinkDuration(timing)),
  });
  // Rounded up, so that a rate just over the safe limit does not read as the limit itself.
  const count = Math.ceil(getFlashesPerSecond(timing) * 10) / 10;
  const summary = timing.repeat === 1 ? lasts : t('patterns.blink.rate', { lasts, count });
  const lastFlashEndMs = timing.repeat * (timing.onMs + timing.offMs) - timing.offMs;
  return timing.maxDurationMs < lastFlashEndMs
    ? t('patterns.blink.cutShort', { summary })
    : summary;
}

function BlinkEditor({ source }: { source: PatternSource }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const initialTiming = getBlinkTiming(source.id, source.settings);
  const [timing, setTiming] = useState(initialTiming);
  const { isValid, trackField } = useInvalidFields();
  const isFastRateConfirmed = useRef(false);
  const isFast = exceedsSafeFlashRate(timing);

  function changeTiming(changes: Partial<BlinkTiming>): void {
    setTiming((previous) => ({ ...previous, ...changes }));
  }

  async function confirmFlashRate(): Promise<boolean> {
    if (!isFast || isFastRateConfirmed.current) return true;
    isFastRateConfirmed.current = await requestConfirmation({
      title: t('patterns.blink.fastTitle'),
      message: t('patterns.blink.fastMessage'),
      confirmLabel: t('patterns.blink.fastConfirm'),
      isDestructive: true,
    });
    return isFastRateConfirmed.current;
  }

  return (
    <PatternEditor
      source={source}
      pattern={buildFlashPattern(timing)}
      summary={summarizeTiming(t, timing)}
      hasChanges={!shallowEqual(timing, initialTiming)}
      areFieldsValid={isValid}
      confirmPattern={confirmFlashRate}
      createSaveAction={(id, name) => settingsActions.blinkPatternSaved({ ...timing, id, name })}
    >
      <Card>
        {(['onMs', 'offMs'] as const).map((field) => (
          <SliderRow
            key={field}
            label={t(`patterns.blink.${field}`)}
            unit={t('patterns.units.ms')}
            value={timing[field]}
            range={BLINK_LIMITS[field]}
            step={10}
            onChange={(value) => changeTiming({ [field]: value })}
            onValidityChange={trackField(field)}
          />
        ))}
        <SliderRow
          label={t('patterns.blink.repeat')}
          unit={t('patterns.units.times')}
          value={timing.repeat}
          range={BLINK_LIMITS.repeat}
          onChange={(repeat) => changeTiming({ repeat })}
          onValidityChange={trackField('repeat')}
        />
        <SliderRow
          label={t('patterns.blink.maxDuration')}
          unit={t('patterns.units.s')}
          value={timing.maxDurationMs / 1000}
          range={MAX_DURATION_RANGE_SECONDS}
          step={0.5}
          onChange={(seconds) => changeTiming({ maxDurationMs: Math.round(seconds * 1000) })}
          onValidityChange={trackField('maxDurationMs')}
        />
      </Card>
      {isFast && (
        <Notice
          tone="warning"
          title={t('patterns.blink.fastTitle')}
          message={t('patterns.blink.fastMessage')}
        />
      )}
    </PatternEditor>
  );
}

export function BlinkEditorScreen(): ReactNode {
  const source = usePatternSource('blink');
  return source ? <BlinkEditor source={source} /> : <MissingScreen subject="pattern" />;
}
