import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** Buttons of equal width side by side, or stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
