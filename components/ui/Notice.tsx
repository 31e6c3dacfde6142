import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Button, PillButton } from './Button';
import { Panel } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function getToneIcon(tone: Tone): IconName {
  if (tone === 'success') return 'checkmark-circle';
  if (tone === 'warning') return 'warning';
  return tone === 'danger' ? 'alert-circle' : 'information-circle';
}

/** A tinted message in the flow of a screen, with its fix. */
export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colors.tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <Icon isInline name={icon ?? getToneIcon(tone)} color={foreground} />
      <View style={styles.noticeBody}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="secondary" color={colors.text}>
          {message}
        </Text>
        {action && <PillButton {...action} variant="primary" style={styles.noticeAction} />}
      </View>
    </View>
  );
}

/** The large form of a notice, which leads a screen. */
export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: NoticeProps & { title: string }): ReactNode {
  const { foreground } = useTheme().colors.tones[tone];
  return (
    <Panel tone={tone} aria-live="polite">
      <Icon name={icon ?? getToneIcon(tone)} size={36} color={foreground} />
      <View style={styles.bannerTexts}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
      {action && <Button {...action} />}
    </Panel>
  );
}

/** Small print under a card. */
export function Footnote({
  message,
  icon = 'information-circle-outline',
}: Pick<NoticeProps, 'message' | 'icon'>): ReactNode {
  return (
    <View style={styles.footnote}>
      <Icon isInline name={icon} size={18} />
      <Text variant="secondary" style={styles.footnoteText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SIZES.rowPadding, borderRadius: RADIUS.lg },
  noticeBody: { flex: 1, gap: 2 },
  noticeAction: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  bannerTexts: { gap: 6 },
  footnote: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  footnoteText: { flex: 1 },
});
