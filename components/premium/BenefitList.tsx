import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, SuccessMark, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { PremiumFeature } from '@/store/allowance';

export const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  appRule: 'apps',
  context: 'layers',
  calendarTrigger: 'calendar',
  audiogram: 'ear',
};

const BENEFITS: { feature: PremiumFeature; tone?: Tone }[] = [
  { feature: 'appRule' },
  { feature: 'context' },
  { feature: 'calendarTrigger' },
  { feature: 'audiogram', tone: 'sound' },
];

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('premium.benefitsTitle')}>
      <Card>
        {BENEFITS.map(({ feature, tone }) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            tone={tone}
            title={t(`premium.benefits.${feature}.title`)}
            subtitle={t(`premium.benefits.${feature}.subtitle`)}
            trailing={isUnlocked && <SuccessMark label={t('premium.owned.unlocked')} />}
          />
        ))}
      </Card>
    </Section>
  );
}
