import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useAppSelector } from '@/hooks/useStore';

/** Shown while a sideloaded install lacks notification access. */
export function RestrictedSettingsNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSettingsPage } = useDeviceSettings();
  const isRestricted = useAppSelector(
    ({ device }) => device.hasRestrictedSettings && !device.permissions.notificationAccess,
  );
  if (!isRestricted) return null;
  return (
    <Notice
      title={t('onboarding.restrictedSettings.title')}
      message={t('onboarding.restrictedSettings.body')}
      action={{
        label: t('onboarding.restrictedSettings.action'),
        onPress: () => openSettingsPage('appDetails'),
      }}
    />
  );
}
