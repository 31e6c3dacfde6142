import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceRow, Footnote, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { QUIET_HOURS_MODES, type Context } from '@/lib/schedule/schema';

interface QuietModeSectionProps {
  value: Context['quietHoursMode'];
  onChange(mode: Context['quietHoursMode']): void;
}

export function QuietModeSection({ value, onChange }: QuietModeSectionProps): ReactNode {
  const { t } = useTranslation();
  const respectsDnd = useAppSelector((state) => state.settings.respectsDnd);
  return (
    <Section title={t('schedule.editor.quietTitle')}>
      <Card role="radiogroup" accessibilityLabel={t('schedule.editor.quietTitle')}>
        {QUIET_HOURS_MODES.map((mode) => (
          <ChoiceRow
            key={mode}
            title={t(`schedule.editor.quietModes.${mode}.title`)}
            subtitle={t(`schedule.editor.quietModes.${mode}.subtitle`)}
            isSelected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </Card>
      {value === 'never' && respectsDnd && (
        <Footnote icon="remove-circle-outline" message={t('schedule.editor.dndNote')} />
      )}
    </Section>
  );
}
