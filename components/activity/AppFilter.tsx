import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon, CardSlice, Chip, ChoiceRow, ScreenList, Sheet } from '@/components/ui';
import { SIZES } from '@/constants/layout';
import type { LoggedApp } from '@/lib/activity/filterEntries';

interface AppFilterProps {
  apps: LoggedApp[];
  selectedPackage: string | null;
  onChange(packageName: string | null): void;
}

export function AppFilter({ apps, selectedPackage, onChange }: AppFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedApp = apps.find(({ packageName }) => packageName === selectedPackage);
  const chipLabel = selectedApp?.label ?? selectedPackage ?? t('activity.appFilter.all');

  function handleSelect(packageName: string | null): void {
    setIsOpen(false);
    onChange(packageName);
  }

  return (
    <>
      <Chip
        label={chipLabel}
        accessibilityLabel={t('activity.appFilter.label', { app: chipLabel })}
        trailingIcon="chevron-down"
        isSelected={selectedPackage !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('activity.appFilter.title')}
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <ScreenList
            role="radiogroup"
            accessibilityLabel={t('activity.appFilter.title')}
            data={apps}
            keyExtractor={({ packageName }) => packageName}
            ListHeaderComponent={
              <CardSlice isFirst isLast={false}>
                <ChoiceRow
                  icon="apps"
                  title={t('activity.appFilter.all')}
                  isSelected={selectedPackage === null}
                  onPress={() => handleSelect(null)}
                />
              </CardSlice>
            }
            renderItem={({ item: { packageName, label }, index }) => (
              <CardSlice isFirst={false} isLast={index === apps.length - 1}>
                <ChoiceRow
                  leading={<AppIcon packageName={packageName} size={SIZES.iconTile} />}
                  title={label}
                  titleLineCount={2}
                  isSelected={packageName === selectedPackage}
                  onPress={() => handleSelect(packageName)}
                />
              </CardSlice>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
