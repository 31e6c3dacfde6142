import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSlice, Panel, ScreenList, SectionLabel, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { PatternKind } from '@/lib/patterns/usage';
import { describePatternBriefly } from './describePattern';
import { listCatalogEntries, type CatalogEntry } from './patternCatalog';
import { PatternThumbnail } from './PatternThumbnail';
import { TestButton } from './TestButton';

interface PatternRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  actions: ReactNode;
}

interface PatternListProps {
  kind: PatternKind;
  header: ReactNode;
  /** Shown in place of the user's own patterns while there are none. */
  emptyMessage?: string;
  renderRow(entry: CatalogEntry, rowProps: PatternRowProps): ReactNode;
}

/** The user's own patterns and the presets, each with a picture and a Test button. */
export function PatternList({
  kind,
  header,
  emptyMessage,
  renderRow,
}: PatternListProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const settings = useAppSelector((state) => state.settings);
  const entries = listCatalogEntries(t, kind, settings);
  const hasOwnPatterns = entries.some(({ isPreset }) => !isPreset);

  function renderItem({ item: entry, index }: { item: CatalogEntry; index: number }): ReactElement {
    const { id, name, pattern, isPreset } = entry;
    const isFirst = entries[index - 1]?.isPreset !== isPreset;
    const isLast = entries[index + 1]?.isPreset !== isPreset;
    return (
      <View>
        {isFirst && (
          <SectionLabel
            title={t(isPreset ? 'patterns.library.builtIn' : 'patterns.library.own')}
            style={styles.section}
          />
        )}
        <CardSlice isFirst={isFirst} isLast={isLast}>
          {renderRow(entry, {
            title: name,
            subtitle: describePatternBriefly(t, pattern),
            leading: !isLargeText && <PatternThumbnail pattern={pattern} testId={id} />,
            actions: <TestButton appearance="icon" name={name} pattern={pattern} testId={id} />,
          })}
        </CardSlice>
      </View>
    );
  }

  return (
    <ScreenList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          {!hasOwnPatterns && emptyMessage !== undefined && (
            <>
              <SectionLabel title={t('patterns.library.own')} style={styles.section} />
              <Panel>
                <Text variant="secondary">{emptyMessage}</Text>
              </Panel>
            </>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  section: { marginTop: SPACING.sm },
});
