import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, ListRow, Screen, Section } from '@/components/ui';

const SECTIONS = [
  {
    name: 'unsaved',
    facts: [
      { name: 'messages', icon: 'chatbubble' },
      { name: 'calendar', icon: 'calendar' },
    ],
  },
  {
    name: 'saved',
    facts: [
      { name: 'settings', icon: 'options' },
      { name: 'activity', icon: 'list' },
      { name: 'appNames', icon: 'apps' },
    ],
  },
  {
    name: 'shared',
    facts: [
      { name: 'exports', icon: 'share-social' },
      { name: 'purchase', icon: 'card' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <Banner
        tone="success"
        icon="shield-checkmark"
        title={t('settings.privacy.bannerTitle')}
        message={t('settings.privacy.bannerMessage')}
      />
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`settings.privacy.sections.${section.name}`)}>
          <Card>
            {section.facts.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`settings.privacy.facts.${name}.title`)}
                subtitle={t(`settings.privacy.facts.${name}.subtitle`)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
