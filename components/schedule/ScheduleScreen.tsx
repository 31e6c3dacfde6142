import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, TabScreen } from '@/components/ui';
import { ContextsSection } from './ContextsSection';
import { QuietHoursSection } from './QuietHoursSection';

const SECTIONS = ['quietHours', 'contexts'] as const;
type ScheduleSection = (typeof SECTIONS)[number];

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<ScheduleSection>('quietHours');

  return (
    <TabScreen title={t('schedule.title')}>
      <SegmentedControl<ScheduleSection>
        accessibilityLabel={t('schedule.sectionsLabel')}
        options={SECTIONS.map((value) => ({ value, label: t(`schedule.${value}.title`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'quietHours' ? <QuietHoursSection /> : <ContextsSection />}
    </TabScreen>
  );
}
