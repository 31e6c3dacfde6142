import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ChannelIcon, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { hasRequiredPermissions } from '@/lib/health/permissions';
import { CHANNELS } from '@/lib/patterns/channelPattern';
import { onboardingCompleted } from '@/store/installation';
import { PermissionChecklist } from './PermissionChecklist';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const canContinue = useAppSelector(({ device }) => hasRequiredPermissions(device.permissions));
  return (
    <Screen
      footer={
        <Button
          label={t('onboarding.continue')}
          isDisabled={!canContinue}
          onPress={() => dispatch(onboardingCompleted())}
        />
      }
    >
      <View style={styles.channels}>
        {CHANNELS.map((channel) => (
          <ChannelIcon key={channel} channel={channel} />
        ))}
      </View>
      <Text variant="title">{t('onboarding.title')}</Text>
      <Text color={colors.textSecondary}>{t('onboarding.privacy')}</Text>
      <PermissionChecklist showsWarnings={canContinue} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', gap: SPACING.sm },
});
