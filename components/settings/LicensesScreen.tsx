import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSlice, ListRow, Screen, ScreenList, Sheet, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { listLicensedPackages, type LicensedPackage } from './licensedPackages';

const PACKAGES = listLicensedPackages();

interface PackageRowProps {
  licensedPackage: LicensedPackage;
  index: number;
  onOpen(licensedPackage: LicensedPackage): void;
}

const PackageRow = memo(function PackageRow({
  licensedPackage,
  index,
  onOpen,
}: PackageRowProps): ReactNode {
  return (
    <CardSlice isFirst={index === 0} isLast={index === PACKAGES.length - 1}>
      <ListRow
        title={licensedPackage.name}
        subtitle={licensedPackage.license}
        onPress={() => onOpen(licensedPackage)}
      />
    </CardSlice>
  );
});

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
          <PackageRow licensedPackage={item} index={index} onOpen={setOpenPackage} />
        )}
      />
      {openPackage && (
        <Sheet
          title={openPackage.name}
          subtitle={openPackage.license}
          onClose={() => setOpenPackage(null)}
        >
          {openPackage.copyright !== '' && <Text variant="label">{openPackage.copyright}</Text>}
          <Text variant="secondary">{openPackage.terms ?? t('settings.licenses.sdkTerms')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: SPACING.md, marginHorizontal: SPACING.xs },
});
