import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an AppIcon. */
  leading?: ReactNode;
  badge?: ReactNode;
  value?: string;
  /** Must not be interactive. */
  trailing?: ReactNode;
  /** With 1, the title is also truncated to keep the badge on its line. */
  titleLineCount?: number;
  isDestructive?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  value,
  trailing,
  titleLineCount,
  isDestructive = false,
}: RowContentProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const isSingleLine = titleLineCount === 1 && !isLargeText;
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={isLargeText ? styles.wideTexts : styles.texts}>
          <View style={[styles.titleLine, isSingleLine && styles.singleLine]}>
            <Text
              variant="bodyStrong"
              color={isDestructive ? colors.tones.danger.foreground : colors.text}
              numberOfLines={titleLineCount}
              style={styles.title}
            >
              {title}
            </Text>
            {badge}
          </View>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {value ? (
          <Text variant="secondary" style={!isLargeText && styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingBody: { flexWrap: 'wrap' },
  texts: { flex: 1 },
  // An icon still fits beside the texts; anything wider moves below them.
  wideTexts: { flexGrow: 1, flexShrink: 1, flexBasis: '80%' },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  singleLine: { flexWrap: 'nowrap' },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: { maxWidth: '50%', textAlign: 'right' },
});
