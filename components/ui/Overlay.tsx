import { NavigationContext } from 'expo-router/react-navigation';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/layout';

/** The ids of the open overlays, bottom to top, and their setter. */
const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

/** Draws overlays above `children`, and hides `children` from TalkBack while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlayStack = useState<string[]>([]);
  const isCovered = overlayStack[0].length > 0;
  return (
    <OverlayStackContext value={overlayStack}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  accessibilityLabel: string;
  onClose(): void;
  /** Positions the content within the safe area. */
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer over a dimmed screen. Android's Back and a tap on the backdrop close it. */
export function Overlay({
  accessibilityLabel,
  onClose,
  style,
  contentStyle,
  children,
}: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const [overlayIds, setOverlayIds] = use(OverlayStackContext);
  const isCovered = overlayIds.includes(id) && overlayIds.at(-1) !== id;

  // A portal outlives its screen's focus, so it would cover a screen that a notice tap opens.
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        entering={FadeIn.duration(MOTION_MS.fast)}
        exiting={FadeOut.duration(MOTION_MS.fast)}
        style={styles.fill}
      >
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={style}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </Modal>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexShrink: 1, elevation: 0, shadowOpacity: 0 },
});
