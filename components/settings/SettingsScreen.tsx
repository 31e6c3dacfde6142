import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicalNotice } from '@/components/hearing/MedicalNotice';
import { Card, ListRow, Section, TabScreen } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { PERMISSIONS } from '@/lib/health/deviceStatus';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { PremiumCard } from './PremiumCard';
import { StorageWarning } from './StorageWarning';

function AlertsSection(): ReactNode {
  const { t } = useTranslation();
  const hearingSource = useAppSelector(({ settings }) => settings.hearingProfile?.source);
  const patternCount = useAppSelector(
    ({ settings }) => settings.blinkPatterns.length + settings.vibrationPatterns.length,
  );
  return (
    <Section title={t('settings.sections.alerts')}>
      <Card>
        <ListRow
          icon="pulse"
          tone="vibration"
          title={t('settings.patterns.title')}
          subtitle={
            patternCount > 0
              ? t('settings.patterns.ownCount', { patternCount })
              : t('settings.patterns.presetsOnly')
          }
          onPress={() => router.navigate('/patterns')}
        />
        <ListRow
          icon="ear"
          tone="sound"
          title={t('settings.hearing.title')}
          subtitle={t(`settings.hearing.${hearingSource ?? 'none'}`)}
          onPress={() => router.navigate('/hearing')}
        />
      </Card>
    </Section>
  );
}

function PhoneSection(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { formatRelativeTime } = useTimeFormat();
  const appearance = useAppSelector(({ settings }) => settings.appearance);
  const lastCheckedAt = useAppSelector(({ health }) => health.lastCheckedAt);
  const grantedCount = useAppSelector(
    ({ device }) => PERMISSIONS.filter((permission) => device.permissions[permission]).length,
  );
  const totalCount = PERMISSIONS.length;
  return (
    <Section title={t('settings.sections.phone')}>
      <Card>
        <ListRow
          icon="key"
          title={t('settings.permissions.title')}
          subtitle={
            grantedCount === totalCount
              ? t('settings.permissions.allGranted')
              : t('settings.permissions.someGranted', { grantedCount, totalCount })
          }
          onPress={() => router.navigate('/permissions')}
        />
        <ListRow
          icon="speedometer"
          title={t('settings.health.title')}
          subtitle={
            lastCheckedAt === null
              ? t('settings.health.unchecked')
              : t('settings.health.lastChecked', { time: formatRelativeTime(lastCheckedAt, now) })
          }
          onPress={() => router.navigate('/health')}
        />
        <ListRow
          icon="contrast"
          title={t('settings.appearance.title')}
          subtitle={t(`settings.appearance.options.${appearance}.title`)}
          onPress={() => router.navigate('/settings/appearance')}
        />
      </Card>
    </Section>
  );
}

function DataSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.data')}>
      <Card>
        <ListRow
          icon="lock-closed"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.subtitle')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon="share-social"
          title={t('backup.export.title')}
          subtitle={t('backup.export.subtitle')}
          onPress={() => router.navigate('/settings/export')}
        />
        <ListRow
          icon="download"
          title={t('backup.import.title')}
          subtitle={t('backup.import.subtitle')}
          onPress={() => router.navigate('/settings/import')}
        />
        <DeleteAllDataRow />
      </Card>
    </Section>
  );
}

function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().ports;
  return (
    <Section title={t('settings.sections.about')}>
      <Card>
        <ListRow icon="information-circle" title={t('settings.version')} value={appVersion} />
        <ListRow
          icon="code-slash"
          title={t('settings.licenses.title')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </Card>
      <MedicalNotice />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('settings.title')}>
      <StorageWarning />
      <PremiumCard />
      <AlertsSection />
      <PhoneSection />
      <DataSection />
      <AboutSection />
    </TabScreen>
  );
}
