import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The bar at the top of a screen, below the status bar. */
export function HeaderBar({ style, children }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <View style={[styles.bar, surface, { paddingTop: top }]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.header },
});
