import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInstalledApps } from '@/components/picker/useInstalledApps';
import {
  AppIcon,
  Badge,
  Button,
  Card,
  CardSlice,
  ChoiceRow,
  goBack,
  IconButton,
  ListRow,
  Screen,
  ScreenList,
  Section,
  SectionLabel,
  showToast,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { ParsedBackup } from '@/lib/backup/parseBackup';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule } from '@/lib/routing/schema';
import { FastBlinkNotice, OmissionNotice } from './ImportNotices';
import { SettingsSummary } from './SettingsSummary';
import { useConfirmImport } from './useConfirmImport';
import { useImportPlan } from './useImportPlan';

interface ImportPreviewProps {
  fileName: string;
  backup: ParsedBackup;
  onChooseAnother(): void;
}

export function ImportPreview({
  fileName,
  backup: { settings: imported, exportedAt },
  onChooseAnother,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { backup } = useRuntime().services;
  const now = useNow();
  const { formatDate } = useTimeFormat();
  const installedApps = useInstalledApps();
  const confirmImport = useConfirmImport();
  const { plan, chosenAppRuleIds, choiceLimit, toggleAppRule } = useImportPlan(imported);
  const [isImporting, setIsImporting] = useState(false);
  const { appRules } = imported;

  async function handleImport(): Promise<void> {
    if (!(await confirmImport(plan.settings))) return;
    setIsImporting(true);
    await backup.importSettings(imported, chosenAppRuleIds);
    const isUnsaved = backup.writeFailure.getSnapshot();
    showToast({
      message: t(isUnsaved ? 'backup.import.doneUnsaved' : 'backup.import.done'),
      tone: isUnsaved ? 'warning' : 'success',
    });
    goBack();
  }

  function isMissing({ packageName }: AppRule): boolean {
    if (installedApps.status !== 'ready' || packageName === PHONE_CALLS_PACKAGE) return false;
    return !installedApps.apps.some((app) => app.packageName === packageName);
  }

  function renderAppRow(rule: AppRule): ReactNode {
    const rowProps = {
      title: rule.label,
      titleLineCount: 2,
      subtitle: isMissing(rule) ? t('backup.import.notInstalled') : undefined,
      leading: <AppIcon packageName={rule.packageName} />,
      badge: rule.isCritical && <Badge label={t('common.critical')} isFilled />,
    };
    if (choiceLimit === null) return <ListRow {...rowProps} />;
    const isChosen = chosenAppRuleIds.has(rule.id);
    return (
      <ChoiceRow
        {...rowProps}
        role="checkbox"
        isSelected={isChosen}
        isDisabled={!isChosen && chosenAppRuleIds.size >= choiceLimit}
        onPress={() => toggleAppRule(rule.id)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Card>
        <ListRow
          icon="document-text"
          title={fileName}
          titleLineCount={2}
          subtitle={
            exportedAt === null
              ? undefined
              : t('backup.import.exportedAt', { date: formatDate(exportedAt, now) })
          }
        />
      </Card>
      <FastBlinkNotice patterns={imported.blinkPatterns} />
      <OmissionNotice
        omitted={plan.omitted}
        excessAppCount={choiceLimit === null ? 0 : appRules.length - choiceLimit}
      />
      {choiceLimit === null && (
        <Section title={t('backup.import.contentsTitle')}>
          <SettingsSummary settings={plan.settings} />
        </Section>
      )}
      {appRules.length > 0 && (
        <SectionLabel
          title={
            choiceLimit === null
              ? t('backup.import.appsTitle')
              : t('backup.import.chooseAppsTitle', { limit: choiceLimit })
          }
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('backup.import.title')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="folder-open-outline"
          accessibilityLabel={t('backup.import.chooseAnother')}
          onPress={onChooseAnother}
        />
      }
      footer={
        <Button
          label={
            choiceLimit === null
              ? t('backup.import.action')
              : t('backup.import.actionWithCount', { count: chosenAppRuleIds.size })
          }
          isBusy={isImporting}
          isDisabled={choiceLimit !== null && chosenAppRuleIds.size === 0}
          onPress={handleImport}
        />
      }
    >
      <ScreenList
        tabIndex={0}
        data={appRules}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListFooterComponent={
          choiceLimit === null ? null : (
            <Section title={t('backup.import.contentsTitle')} style={styles.footerLabel}>
              <SettingsSummary settings={plan.settings} />
            </Section>
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === appRules.length - 1}>
            {renderAppRow(item)}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footerLabel: { marginTop: SPACING.md },
});
