import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChooseApp } from '@/components/picker/useChooseApp';
import { AppIcon, Card, ChannelIcon, IconTile, ListRow, Text } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/layout';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';

export function NoApps({ onAddApp }: { onAddApp(): void }): ReactNode {
  const { t } = useTranslation();
  const chooseApp = useChooseApp('navigate');
  const phoneCalls = { packageName: PHONE_CALLS_PACKAGE, label: t('common.phoneCalls') };
  return (
    <Card>
      <View style={styles.intro}>
        <View style={styles.channels}>
          {CHANNELS.map((channel) => (
            <ChannelIcon key={channel} channel={channel} />
          ))}
        </View>
        <Text variant="subheading" role="heading" style={styles.centered}>
          {t('home.empty.title')}
        </Text>
        <Text variant="secondary" style={styles.centered}>
          {t('home.empty.message')}
        </Text>
      </View>
      <ListRow
        leading={<AppIcon packageName={PHONE_CALLS_PACKAGE} />}
        title={phoneCalls.label}
        subtitle={t('home.picker.phoneCallsSubtitle')}
        onPress={() => chooseApp(phoneCalls)}
      />
      <ListRow
        leading={<IconTile icon="apps" size={SIZES.appIcon} />}
        title={t('home.empty.otherApp')}
        subtitle={t('home.empty.otherAppSubtitle')}
        onPress={onAddApp}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingVertical: 20 },
  channels: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  centered: { textAlign: 'center' },
});
