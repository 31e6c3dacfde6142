import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = SPACING.xs;
/** At large text, this many options wrap to stay in view. More than that scroll. */
const MAX_WRAPPED_OPTION_COUNT = 4;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
  accessibilityLabel: string;
  /** `tab` switches what the screen shows; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  role = 'tab',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isLargeText } = useTheme();
  const isWrapped = isLargeText && options.length <= MAX_WRAPPED_OPTION_COUNT;
  const scrollView = useRef<ScrollView>(null);
  const [trackWidth, setTrackWidth] = useState(0);
  const [centers, setCenters] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = value === null ? undefined : centers[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollView.current?.scrollTo({ x: selectedCenter - trackWidth / 2, animated: false });
  }, [selectedCenter, trackWidth]);

  const selectedStyle = { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` };
  const segments = (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[styles.segments, isWrapped && styles.wrappedSegments]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenters((previousCenters) => ({
                ...previousCenters,
                [option.value]: layout.x + layout.width / 2,
              }))
            }
            style={[
              styles.segment,
              isWrapped && styles.wrappedSegment,
              isSelected && selectedStyle,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? colors.text : colors.textSecondary}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  if (isWrapped) {
    return <View style={[styles.wrappedTrack, { backgroundColor: colors.inset }]}>{segments}</View>;
  }
  return (
    <View
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {segments}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.full, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', padding: TRACK_PADDING },
  wrappedTrack: { borderRadius: RADIUS.xl },
  wrappedSegments: { flexWrap: 'wrap' },
  wrappedSegment: { minWidth: '40%', maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: 260,
    minHeight: SIZES.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
