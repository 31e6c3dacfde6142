import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenAppPicker } from '@/components/picker/useOpenAppPicker';
import { Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useTheme } from '@/hooks/useTheme';

const TAB_ICONS = {
  index: 'home',
  schedule: 'moon',
  activity: 'list',
  settings: 'settings',
} as const;
type TabName = keyof typeof TAB_ICONS;

const ADD_BUTTON_SIZE = 56;
const LABEL_MAX_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openAppPicker = useOpenAppPicker();
  if (useIsKeyboardVisible()) return null;

  function renderTab(name: TabName): ReactNode {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? colors.primary : colors.textSecondary;
    const icon = TAB_ICONS[name];
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  const addButtonSurface = {
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };
  return (
    <View style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {renderTab('index')}
        {renderTab('schedule')}
        <View style={styles.addButtonGap} />
        {renderTab('activity')}
        {renderTab('settings')}
      </View>
      <Touchable
        accessibilityLabel={t('common.tabs.addApp')}
        onPress={openAppPicker}
        style={[styles.addButton, addButtonSurface]}
      >
        <Icon name="add" size={30} color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    borderRadius: RADIUS.lg,
  },
  addButtonGap: { width: ADD_BUTTON_SIZE + SPACING.lg },
  addButton: {
    position: 'absolute',
    top: -SPACING.lg,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.full,
  },
});
