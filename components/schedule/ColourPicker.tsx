import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { CONTEXT_TONES } from '@/constants/colors';
import { RADIUS, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { CONTEXT_COLOURS, type ContextColour } from '@/lib/schedule/schema';

interface ColourPickerProps {
  value: ContextColour;
  onChange(colour: ContextColour): void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.picker}>
      <Text variant="label">{t('schedule.editor.colour')}</Text>
      <View role="radiogroup" accessibilityLabel={t('schedule.editor.colour')} style={styles.row}>
        {CONTEXT_COLOURS.map((colour) => {
          const { foreground } = colors.tones[CONTEXT_TONES[colour]];
          const isSelected = colour === value;
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={t(`schedule.editor.colours.${colour}`)}
              onPress={() => onChange(colour)}
              style={[styles.ring, { borderColor: isSelected ? foreground : colors.background }]}
            >
              <View style={[styles.swatch, { backgroundColor: foreground }]}>
                {isSelected && <Icon name="checkmark" size={20} color={colors.background} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
