import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSlice, ListRow, Screen, ScreenList, Sheet, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import licenseGroups from './licenses.json';

const PACKAGES = licenseGroups
  .flatMap(({ packages, ...license }) => packages.map((entry) => ({ ...entry, ...license })))
  .sort((left, right) => (left.name < right.name ? -1 : 1));
type LicensedPackage = (typeof PACKAGES)[number];

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  return (
    <Screen title={t('settings.licenses.title')} isScrollable={false}>
      <ScreenList
        data={PACKAGES}
        keyExtractor={({ name, license }) => `${name} ${license}`}
        ListHeaderComponent={
          <Text variant="secondary" style={styles.intro}>
            {t('settings.licenses.intro')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === PACKAGES.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenPackage(item)}
            />
          </CardSlice>
        )}
      />
      {openPackage && (
        <Sheet
          title={openPackage.name}
          subtitle={openPackage.license}
          onClose={() => setOpenPackage(null)}
        >
          {openPackage.copyright !== '' && <Text variant="label">{openPackage.copyright}</Text>}
          <Text variant="secondary">{openPackage.terms}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: SPACING.md, marginHorizontal: SPACING.xs },
});
