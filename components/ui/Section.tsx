import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '@/constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  title: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ title, action, style }: SectionLabelProps): ReactNode {
  return (
    <View style={[styles.label, action ? styles.labelWithAction : null, style]}>
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function Section({
  children,
  ...labelProps
}: SectionLabelProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionLabel {...labelProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface CollapsibleSectionProps {
  title: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function CollapsibleSection({
  title,
  isInitiallyExpanded = false,
  children,
}: CollapsibleSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="section" role={undefined} style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(MOTION_MS.normal)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
  labelWithAction: { paddingTop: SPACING.sm },
  title: { flexShrink: 1, marginLeft: SPACING.xs },
  content: { gap: SPACING.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
    paddingRight: SIZES.rowPadding,
    borderRadius: RADIUS.md,
  },
});
