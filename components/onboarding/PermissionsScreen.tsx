import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Text } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { PermissionChecklist } from './PermissionChecklist';

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen title={t('onboarding.permissionsTitle')}>
      <Text color={colors.textSecondary}>{t('onboarding.privacy')}</Text>
      <PermissionChecklist showsWarnings />
    </Screen>
  );
}
