import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Footnote, Notice, Panel, Section, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { findRestrictiveManufacturer } from '@/lib/health/manufacturer';

interface ManufacturerSectionProps {
  /** When the phone last closed Beckon, or null if it has not done so recently. */
  exitTime: number | null;
}

export function ManufacturerSection({ exitTime }: ManufacturerSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openSettingsPage } = useDeviceSettings();
  const { formatTime } = useTimeFormat();
  const manufacturer = useAppSelector(({ device }) =>
    findRestrictiveManufacturer(device.manufacturer),
  );
  if (manufacturer === null) return null;

  const name = t(`health.manufacturer.${manufacturer}.name`);
  const steps = t(`health.manufacturer.${manufacturer}.steps`, { returnObjects: true });
  return (
    <Section title={t('health.manufacturer.title', { name })}>
      <Panel tone="plain">
        {exitTime === null ? (
          <Text variant="secondary">{t('health.manufacturer.intro')}</Text>
        ) : (
          <Notice
            tone="warning"
            title={t('health.manufacturer.closed', { time: formatTime(exitTime) })}
            message={t('health.manufacturer.intro')}
          />
        )}
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Badge label={String(index + 1)} />
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
        <Button
          variant="outline"
          icon="open-outline"
          label={t('health.manufacturer.action')}
          onPress={() => openSettingsPage('appDetails')}
        />
      </Panel>
      <Footnote message={t('health.manufacturer.footnote')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepText: { flex: 1 },
});
