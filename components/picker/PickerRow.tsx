import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon, Badge, CardSlice, Icon, ListRow } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { PickerApp } from './pickerItems';
import type { ChooseApp } from './useChooseApp';

interface PickerRowProps {
  app: PickerApp;
  isFirst: boolean;
  isLast: boolean;
  isLocked: boolean;
  onChoose: ChooseApp;
}

export const PickerRow = memo(function PickerRow({
  app,
  isFirst,
  isLast,
  isLocked,
  onChoose,
}: PickerRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getSubtitle(): string | undefined {
    if (app.packageName === PHONE_CALLS_PACKAGE) return t('home.picker.phoneCallsSubtitle');
    if (app.rulePackage === PHONE_CALLS_PACKAGE) return t('home.picker.dialerSubtitle');
    return app.isLabelAmbiguous ? app.packageName : undefined;
  }

  function renderStatus(): ReactNode {
    if (app.hasRule)
      return <Badge tone="success" icon="checkmark" label={t('home.picker.added')} />;
    if (isLocked) {
      return <Icon name="lock-closed" size={18} accessibilityLabel={t('common.premium')} />;
    }
    return <Icon name="add-circle-outline" size={24} color={colors.primary} />;
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<AppIcon packageName={app.packageName} size={40} />}
        title={app.label}
        titleLineCount={2}
        subtitle={getSubtitle()}
        trailing={renderStatus()}
        onPress={() => onChoose(app)}
      />
    </CardSlice>
  );
});
