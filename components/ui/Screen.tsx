import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from './goBack';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { StopBar } from './StopBar';
import { Text } from './Text';

interface BodyProps {
  /** Pass false when `children` holds a ScreenList, which scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

function Body({ isScrollable = true, children }: BodyProps): ReactNode {
  if (!isScrollable) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, styles.spacedContent]}
    >
      {children}
    </ScrollView>
  );
}

/** A virtualised list with a screen's gutters. */
export function ScreenList<Item>(
  listProps: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={12}
      windowSize={5}
      {...listProps}
      contentContainerStyle={[styles.content, listProps.contentContainerStyle]}
    />
  );
}

interface ScreenProps extends BodyProps {
  /** Without it the screen has no header. */
  title?: string;
  headerAction?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ title, headerAction, footer, ...bodyProps }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const insets = { paddingTop: title === undefined ? top : 0, paddingBottom: useBottomInset() };
  return (
    <View style={[styles.fill, insets, { backgroundColor: colors.background }]}>
      {title !== undefined && (
        <HeaderBar style={styles.header}>
          <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={goBack} />
          <Text
            variant="subheading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {headerAction}
        </HeaderBar>
      )}
      <Body {...bodyProps} />
      <StopBar style={!footer && styles.lastStopBar} />
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** The body of a tab. The tab layout draws the header and the tab bar. */
export function TabScreen({
  title,
  children,
  isScrollable,
}: BodyProps & { title?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Body isScrollable={isScrollable}>
        {title !== undefined && <Text variant="title">{title}</Text>}
        {children}
      </Body>
      <StopBar style={styles.tabStopBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, paddingBottom: SPACING.xxl },
  spacedContent: { gap: SPACING.md },
  header: { paddingHorizontal: SPACING.xs },
  title: { flex: 1, marginRight: SPACING.md },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  lastStopBar: { marginBottom: SPACING.lg },
  tabStopBar: { marginBottom: SPACING.xl },
});
