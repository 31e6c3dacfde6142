import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { Action } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuItem extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

/** The three-dot button of a screen header, and its menu. */
export function OverflowMenu({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderItem({ label, icon, isDestructive, onPress }: MenuItem): ReactNode {
    const color = isDestructive ? colors.tones.danger.foreground : colors.text;
    return (
      <Touchable
        key={label}
        role="menuitem"
        onPress={() => {
          setIsOpen(false);
          onPress();
        }}
        style={styles.item}
      >
        <Icon name={icon} color={color} />
        <Text variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        accessibilityLabel={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Overlay
          accessibilityLabel={t('common.moreOptions')}
          onClose={() => setIsOpen(false)}
          style={styles.overlay}
          contentStyle={[styles.menu, { backgroundColor: colors.card }]}
        >
          <View role="menu">{items.map(renderItem)}</View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: SPACING.sm },
  menu: {
    minWidth: 220,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
