import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeywordInput } from '@/components/rules/KeywordInput';
import {
  Badge,
  Card,
  CardContent,
  ChipGroup,
  ListRow,
  RemovableChip,
  Section,
  Text,
} from '@/components/ui';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { PermissionNotice } from './PermissionNotice';

interface CalendarKeywordsSectionProps {
  keywords: string[];
  onChange(keywords: string[]): void;
  onDraftChange(text: string): void;
}

export function CalendarKeywordsSection({
  keywords,
  onChange,
  onDraftChange,
}: CalendarKeywordsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openPremium } = usePremiumGate('calendarTrigger');
  const hasKeywords = keywords.length > 0;

  return (
    <Section title={t('schedule.editor.calendarTitle')}>
      <Card>
        {(hasKeywords || !isLocked) && (
          <CardContent>
            <Text variant="secondary">{t('schedule.editor.keywordHint')}</Text>
            {hasKeywords && (
              <ChipGroup>
                {keywords.map((keyword) => (
                  <RemovableChip
                    key={keyword}
                    icon="calendar"
                    label={keyword}
                    onRemove={() => onChange(keywords.filter((other) => other !== keyword))}
                  />
                ))}
              </ChipGroup>
            )}
            {!isLocked && (
              <KeywordInput
                label={t('schedule.editor.keywordLabel')}
                existingKeywords={keywords}
                onDraftChange={onDraftChange}
                onAdd={(keyword) => onChange([...keywords, keyword])}
              />
            )}
          </CardContent>
        )}
        {isLocked && (
          <ListRow
            icon="add"
            title={t('schedule.editor.calendarLocked')}
            subtitle={t('schedule.editor.calendarLockedHint')}
            badge={<Badge icon="lock-closed" label={t('common.premium')} />}
            onPress={openPremium}
          />
        )}
      </Card>
      {hasKeywords && <PermissionNotice permission="calendar" />}
    </Section>
  );
}
