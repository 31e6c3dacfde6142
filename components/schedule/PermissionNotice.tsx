import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useAppSelector } from '@/hooks/useStore';

/** A warning with its fix while `permission` is missing, and nothing once it is granted. */
export function PermissionNotice({
  permission,
}: {
  permission: 'exactAlarms' | 'calendar';
}): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useDeviceSettings();
  const isGranted = useAppSelector((state) => state.device.permissions[permission]);
  if (isGranted) return null;
  return (
    <Notice
      tone="warning"
      title={t(`schedule.permission.${permission}.title`)}
      message={t(`schedule.permission.${permission}.message`)}
      action={{
        label: t(`schedule.permission.${permission}.action`),
        onPress: () => void requestPermission(permission),
      }}
    />
  );
}
