import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, ListRow, PillButton, Section, SuccessMark } from '@/components/ui';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Permission } from '@/lib/health/deviceStatus';
import { OPTIONAL_PERMISSIONS, REQUIRED_PERMISSIONS } from '@/lib/health/permissions';
import { PERMISSION_ICONS } from './permissionIcons';
import { RestrictedSettingsNotice } from './RestrictedSettingsNotice';

interface PermissionRowProps {
  permission: Permission;
  isRequired?: boolean;
  /** Replaces the reason while the permission is missing. */
  warning?: string;
}

function PermissionRow({ permission, isRequired = false, warning }: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useDeviceSettings();
  const isGranted = useAppSelector(({ device }) => device.permissions[permission]);
  const title = t(`onboarding.permissions.${permission}.title`);
  const showsWarning = !isGranted && warning !== undefined;
  const subtitle = showsWarning ? warning : t(`onboarding.permissions.${permission}.reason`);
  const status = t(isGranted ? 'onboarding.granted' : 'onboarding.missing');
  return (
    <ListRow
      icon={PERMISSION_ICONS[permission]}
      tone={showsWarning ? 'warning' : 'primary'}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, status, subtitle].join(', ')}
      trailing={isGranted && <SuccessMark label={status} />}
      actions={
        !isGranted && (
          <PillButton
            variant={isRequired ? 'primary' : 'outline'}
            label={t('onboarding.grant')}
            accessibilityLabel={t('onboarding.grantLabel', { permission: title })}
            onPress={() => void requestPermission(permission)}
          />
        )
      }
    />
  );
}

/** With `showsWarnings`, a missing optional permission says what happens without it. */
export function PermissionChecklist({ showsWarnings }: { showsWarnings: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('onboarding.required')}>
        <Card>
          {REQUIRED_PERMISSIONS.map((permission) => (
            <PermissionRow key={permission} permission={permission} isRequired />
          ))}
        </Card>
        <RestrictedSettingsNotice />
      </Section>
      <Section title={t('onboarding.optional')}>
        <Card>
          {OPTIONAL_PERMISSIONS.map((permission) => (
            <PermissionRow
              key={permission}
              permission={permission}
              warning={showsWarnings ? t(`onboarding.warnings.${permission}`) : undefined}
            />
          ))}
        </Card>
        <Footnote icon="lock-open-outline" message={t('onboarding.firstUnlock')} />
      </Section>
    </>
  );
}
