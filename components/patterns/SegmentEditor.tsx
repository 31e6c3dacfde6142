import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardContent, Chip, ChipGroup, IconButton, SliderRow, Text } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { VIBRATION_LIMITS, type Segment } from '@/lib/patterns/schema';

interface SegmentEditorProps {
  segments: Segment[];
  selectedIndex: number;
  onChange(segments: Segment[], selectedIndex: number): void;
  trackField(name: string): (isValid: boolean) => void;
}

/** The list of segments, and the values of the selected one. */
export function SegmentEditor({
  segments,
  selectedIndex,
  onChange,
  trackField,
}: SegmentEditorProps): ReactNode {
  const { t } = useTranslation();
  const hasAmplitudeControl = useAppSelector((state) => state.device.hasAmplitudeControl);
  const segment = segments[selectedIndex];
  if (!segment) return null;

  const { min, max } = VIBRATION_LIMITS.segmentCount;
  const number = selectedIndex + 1;
  const before = segments.slice(0, selectedIndex);
  const after = segments.slice(selectedIndex + 1);
  const fields: (keyof Segment)[] = hasAmplitudeControl
    ? ['onMs', 'offMs', 'amplitude']
    : ['onMs', 'offMs'];

  return (
    <Card>
      <CardContent>
        <ChipGroup>
          {segments.map((_, index) => (
            <Chip
              key={index}
              role="radio"
              label={String(index + 1)}
              accessibilityLabel={t('patterns.vibration.segment', { number: index + 1 })}
              isSelected={index === selectedIndex}
              onPress={() => onChange(segments, index)}
            />
          ))}
          {segments.length < max && (
            <Chip
              icon="add"
              label={t('patterns.vibration.add')}
              onPress={() => onChange([...before, segment, segment, ...after], selectedIndex + 1)}
            />
          )}
        </ChipGroup>
        {segments.length === max && (
          <Text variant="secondary">{t('patterns.vibration.limit', { max })}</Text>
        )}
      </CardContent>
      <View style={styles.heading}>
        <Text variant="subheading" style={styles.headingText}>
          {t('patterns.vibration.segmentPosition', { number, total: segments.length })}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="danger"
          accessibilityLabel={t('patterns.vibration.remove', { number })}
          isDisabled={segments.length === min}
          onPress={() =>
            onChange([...before, ...after], Math.min(selectedIndex, segments.length - 2))
          }
        />
      </View>
      {fields.map((field) => (
        <SliderRow
          // A new key drops the text that was typed for another segment.
          key={`${field}-${selectedIndex}-${segments.length}`}
          label={t(`patterns.vibration.${field}`)}
          unit={field === 'amplitude' ? '' : t('patterns.units.ms')}
          step={field === 'amplitude' ? 1 : 10}
          value={segment[field]}
          range={VIBRATION_LIMITS[field]}
          onChange={(value) =>
            onChange([...before, { ...segment, [field]: value }, ...after], selectedIndex)
          }
          onValidityChange={trackField(field)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZES.rowPadding,
    paddingRight: SPACING.xs,
  },
  headingText: { flex: 1 },
});
