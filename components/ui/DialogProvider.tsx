import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay, OverlayHost } from './Overlay';
import { Text } from './Text';

const DIALOG_PADDING = 20;

interface ConfirmationDialogProps extends ConfirmationRequest {
  onAnswer(isConfirmed: boolean): void;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Overlay
      accessibilityLabel={title}
      onClose={() => onAnswer(false)}
      style={styles.overlay}
      contentStyle={[styles.dialog, { backgroundColor: colors.card }]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color={colors.textSecondary}>{message}</Text>
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogProps, setDialogProps] = useState<ConfirmationDialogProps | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) =>
      new Promise((resolve) => {
        setDialogProps({
          ...request,
          onAnswer(isConfirmed) {
            setDialogProps(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );
  // The context is outside the host, so that the content of a sheet can ask for confirmation too.
  return (
    <ConfirmationContext value={requestConfirmation}>
      <OverlayHost>
        {children}
        {dialogProps && <ConfirmationDialog {...dialogProps} />}
      </OverlayHost>
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 400, borderRadius: RADIUS.xl },
  content: { gap: SPACING.sm, padding: DIALOG_PADDING, paddingBottom: SPACING.sm },
  buttons: { padding: DIALOG_PADDING, paddingTop: SPACING.md },
});
