import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text variant="secondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'message'> {
  onRetry(): void;
}

export function ErrorState({ onRetry, ...texts }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), onPress: onRetry };
  return <EmptyState {...texts} icon="alert-circle" tone="danger" action={action} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  texts: { gap: 6, width: '100%', maxWidth: 320 },
  centered: { textAlign: 'center' },
  action: { minWidth: 180, maxWidth: '100%', marginTop: SPACING.xs },
});
