import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '@/constants/colors';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTheme } from '@/hooks/useTheme';
import { PillButton } from './Button';
import { Icon } from './Icon';
import { getToneIcon, type Action } from './Notice';
import { Text } from './Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

interface ToastContent {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function showToast(content: ToastContent): void {
  const isLongLived =
    content.action !== undefined || content.tone === 'warning' || content.tone === 'danger';
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: isLongLived ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

function ToastCard({ message, tone = 'success', action }: ToastContent): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.raised,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <View style={[styles.toast, surface]}>
      <Icon name={getToneIcon(tone)} size={22} color={colors.tones[tone].foreground} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <PillButton
          variant="secondary"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where TalkBack could still reach it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
  success: () => null,
};

export function ToastHost(): ReactNode {
  const bottomOffset = useBottomInset() + BOTTOM_OFFSET;
  const duration = useIsMotionReduced() ? 0 : MOTION_MS.normal;
  return (
    <Toast
      animationConfig={{ type: 'timing', duration }}
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.button,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SIZES.rowPadding,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  message: { flex: 1 },
});
