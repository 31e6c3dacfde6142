import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS, RADIUS, SPACING } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
  footer?: ReactNode;
  /** Pass false when `children` is a ScreenList, which scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      dragOffset.set(withTiming(0, { duration: MOTION_MS.normal }));
    });

  return (
    <Overlay accessibilityLabel={title} onClose={onClose} style={styles.overlay}>
      <Animated.View entering={SlideInDown.duration(MOTION_MS.normal)} style={styles.shrinkable}>
        <Animated.View
          style={[styles.sheet, { backgroundColor: colors.background, paddingBottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.header}>
                {leading}
                <View style={styles.titles}>
                  <Text
                    variant="subheading"
                    role="heading"
                    maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                  >
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="secondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.body, footer ? styles.bodyAboveFooter : null]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xl },
  shrinkable: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: RADIUS.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  bodyAboveFooter: { paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
