import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, PillButton, Text, type IconName } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { scheduleActions } from '@/store/schedule';
import { QuietUntilSheet } from './QuietUntilSheet';
import { useUpcomingFormat } from './useUpcomingFormat';

function StatusLine({ icon, message }: { icon: IconName; message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.statusLine}>
      <Icon isInline name={icon} size={18} color={colors.onHeroSecondary} />
      <Text variant="secondary" color={colors.onHero} style={styles.statusText}>
        {message}
      </Text>
    </View>
  );
}

/** Says why alerts are being held, and offers "Quiet until" and "Skip quiet hours" or their undo. */
export function QuietControls(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheduler } = useRuntime().services;
  const { formatUpcomingTime } = useUpcomingFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { quietReason, quietSpan, overrides } = useAppSelector((state) => state.currentSchedule);
  const isDndHolding = useAppSelector(
    (state) => state.device.isDndOn && state.settings.respectsDnd,
  );
  const { quietUntil, skippedSpan } = overrides;
  const holdReason = quietReason ?? (isDndHolding ? 'doNotDisturb' : null);

  return (
    <>
      {holdReason && (
        <StatusLine
          icon={holdReason === 'doNotDisturb' ? 'remove-circle' : 'moon'}
          message={t(`schedule.now.holding.${holdReason}`, {
            time: quietUntil === null ? '' : formatUpcomingTime(quietUntil),
          })}
        />
      )}
      {skippedSpan && (
        <StatusLine
          icon="play-skip-forward"
          message={t('schedule.now.skipped', { time: formatUpcomingTime(skippedSpan.end) })}
        />
      )}
      <View style={styles.buttons}>
        {quietUntil === null ? (
          <PillButton
            variant="heroOutline"
            icon="moon-outline"
            label={t('schedule.now.quietUntil')}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <PillButton
            variant="heroOutline"
            icon="sunny-outline"
            label={t('schedule.now.endQuiet')}
            onPress={() => dispatch(scheduleActions.quietUntilEnded())}
          />
        )}
        {skippedSpan && (
          <PillButton
            variant="heroOutline"
            label={t('schedule.now.undoSkip')}
            onPress={() => dispatch(scheduleActions.quietHoursSkipUndone())}
          />
        )}
        {!skippedSpan && quietSpan && (
          <PillButton
            variant="heroOutline"
            label={t('schedule.now.skip')}
            onPress={scheduler.skipQuietHours}
          />
        )}
      </View>
      {isSheetOpen && <QuietUntilSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', gap: SPACING.sm },
  statusText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
});
