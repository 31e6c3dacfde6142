import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceRow, Footnote, Screen } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { APPEARANCES } from '@/lib/settings/schema';
import { settingsActions } from '@/store/settings';
import { ThemeThumbnail } from './ThemeThumbnail';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenAppearance = useAppSelector(({ settings }) => settings.appearance);
  return (
    <Screen title={t('settings.appearance.title')}>
      <Card role="radiogroup" accessibilityLabel={t('settings.appearance.title')}>
        {APPEARANCES.map((appearance) => (
          <ChoiceRow
            key={appearance}
            leading={<ThemeThumbnail appearance={appearance} />}
            title={t(`settings.appearance.options.${appearance}.title`)}
            subtitle={t(`settings.appearance.options.${appearance}.subtitle`)}
            isSelected={appearance === chosenAppearance}
            onPress={() => dispatch(settingsActions.appearanceChosen(appearance))}
          />
        ))}
      </Card>
      <Footnote message={t('settings.appearance.textSize')} />
    </Screen>
  );
}
