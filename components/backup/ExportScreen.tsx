import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Footnote, Notice, Screen, Section, showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { SettingsSummary } from './SettingsSummary';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { backup } = useRuntime().services;
  const settings = useAppSelector((state) => state.settings);
  const [isExporting, setIsExporting] = useState(false);

  async function handleExport(): Promise<void> {
    setIsExporting(true);
    await backup
      .exportSettings()
      .catch(() => showToast({ message: t('backup.export.failed'), tone: 'danger' }));
    setIsExporting(false);
  }

  return (
    <Screen
      title={t('backup.export.title')}
      footer={
        <Button
          icon="share-social"
          label={t('backup.export.action')}
          isBusy={isExporting}
          onPress={handleExport}
        />
      }
    >
      <Banner
        icon="document-text"
        title={t('backup.export.heading')}
        message={t('backup.export.message')}
      />
      {settings.hearingProfile && (
        <Notice
          tone="warning"
          icon="ear"
          title={t('backup.export.hearingTitle')}
          message={t('backup.export.hearingMessage')}
        />
      )}
      <Section title={t('backup.export.contentsTitle')}>
        <SettingsSummary settings={settings} />
        <Footnote message={t('backup.export.excluded')} />
      </Section>
    </Screen>
  );
}
