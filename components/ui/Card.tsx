import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import type { Tone } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

/** A bordered group of rows, with a divider between each child and the next. */
export function Card({ children, style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Pads free content inside a Card like a row. */
export function CardContent({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.content, style]} />;
}

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive slices draw one Card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.firstSlice,
        isLast && styles.lastSlice,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

interface PanelProps extends ViewProps {
  tone?: Tone | 'plain' | 'subtle' | 'hero';
}

/** A padded surface for free content, such as a chart or a summary. */
export function Panel({ tone = 'subtle', style, ...viewProps }: PanelProps): ReactNode {
  const { colors } = useTheme();
  if (tone === 'plain' || tone === 'subtle') {
    const backgroundColor = tone === 'plain' ? colors.card : colors.subtle;
    const surface = { backgroundColor, borderColor: colors.border };
    return <View {...viewProps} style={[styles.card, styles.content, surface, style]} />;
  }
  const backgroundColor = tone === 'hero' ? colors.hero : colors.tones[tone].background;
  return <View {...viewProps} style={[styles.filledPanel, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
  content: { padding: SIZES.rowPadding, gap: SPACING.md },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  filledPanel: { padding: 18, gap: SPACING.md, borderRadius: 20 },
});
