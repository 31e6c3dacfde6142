import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Screen, Text } from '@/components/ui';
import { renderPresentationWav, SAMPLE_PRESENTATION } from '@/lib/hearing/calibration';
import { MedicalNotice } from './MedicalNotice';
import { PreviewButton } from './PreviewButton';
import { useAudioPreview } from './useAudioPreview';

const STEPS = [
  { name: 'room', icon: 'home' },
  { name: 'speaker', icon: 'phone-portrait' },
  { name: 'aids', icon: 'ear' },
  { name: 'volume', icon: 'volume-high' },
] as const;

export function CheckPreparation({ onBegin }: { onBegin(): void }): ReactNode {
  const { t } = useTranslation();
  const preview = useAudioPreview();
  const sampleButton = (
    <PreviewButton
      variant="filled"
      preview={preview}
      name={t('hearing.check.sample')}
      renderWav={() => renderPresentationWav(SAMPLE_PRESENTATION)}
    />
  );
  return (
    <Screen
      title={t('hearing.check.title')}
      footer={<Button label={t('hearing.check.begin')} onPress={onBegin} />}
    >
      <Text variant="title">{t('hearing.check.prepareTitle')}</Text>
      <Card>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="sound"
            title={t(`hearing.check.steps.${name}.title`)}
            subtitle={t(`hearing.check.steps.${name}.hint`)}
            actions={name === 'volume' && sampleButton}
          />
        ))}
      </Card>
      <MedicalNotice />
    </Screen>
  );
}
