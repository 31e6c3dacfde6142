import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, SearchField, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import type { LogFilter, LoggedApp } from '@/lib/activity/filterEntries';
import { LOG_ENTRY_TYPES } from '@/lib/activity/schema';
import { AppFilter } from './AppFilter';

interface ActivityHeaderProps {
  hasEntries: boolean;
  apps: LoggedApp[];
  filter: LogFilter;
  onChange(filter: LogFilter): void;
}

export function ActivityHeader({
  hasEntries,
  apps,
  filter,
  onChange,
}: ActivityHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text variant="title">{t('activity.title')}</Text>
        {apps.length > 0 && (
          <AppFilter
            apps={apps}
            selectedPackage={filter.appPackage}
            onChange={(appPackage) => onChange({ ...filter, appPackage })}
          />
        )}
      </View>
      {hasEntries && (
        <>
          <SearchField
            label={t('activity.search')}
            value={filter.query}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
          <View role="radiogroup" aria-label={t('activity.typeFilter')}>
            <ChipGroup isScrollable>
              {[null, ...LOG_ENTRY_TYPES].map((type) => (
                <Chip
                  key={type}
                  role="radio"
                  label={t(`activity.filters.${type ?? 'all'}`)}
                  isSelected={filter.type === type}
                  onPress={() => onChange({ ...filter, type })}
                />
              ))}
            </ChipGroup>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
