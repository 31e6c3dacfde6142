import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Switch, Text, Touchable } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatWeekday, getClockTime } from '@/lib/format/time';
import { getLocalTime, parseClockTime } from '@/lib/schedule/localTime';
import type { QuietHours } from '@/lib/schedule/schema';
import { getContinuedEnd, listQuietMinutes } from '@/lib/schedule/weekLayout';
import { settingsActions } from '@/store/settings';
import { DayAxis, DayBar } from './DayBar';
import { QuietDaySheet } from './QuietDaySheet';
import { useSpanFormat } from './useSpanFormat';

const DAY_NAME_WIDTH = 50;
const SWITCH_COLUMN_WIDTH = SIZES.touchTarget + SIZES.rowPadding;

interface QuietDayRowProps {
  day: QuietHours;
  /** The day's times in words. */
  span: string;
  bar: ReactNode;
  onPress(): void;
}

function QuietDayRow({ day, span, bar, onPress }: QuietDayRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const dayName = formatWeekday(day.weekday, 'long');
  const shownName = isLargeText ? dayName : formatWeekday(day.weekday, 'short');

  function setEnabled(enabled: boolean): void {
    dispatch(settingsActions.quietHoursChanged({ weekdays: [day.weekday], changes: { enabled } }));
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('schedule.quietHours.dayLabel', { day: shownName, span })}
        accessibilityHint={t('schedule.quietHours.dayHint')}
        onPress={onPress}
        style={[styles.day, !isLargeText && styles.inlineDay]}
      >
        <Text variant="bodyStrong" style={!isLargeText && styles.dayName}>
          {shownName}
        </Text>
        <View style={[styles.details, !isLargeText && styles.inlineDetails]}>
          {bar}
          <Text variant="secondary">{span}</Text>
        </View>
      </Touchable>
      <View style={styles.switchColumn}>
        <Switch
          isOn={day.enabled}
          onChange={setEnabled}
          accessibilityLabel={t('schedule.quietHours.daySwitch', { day: dayName })}
        />
      </View>
    </View>
  );
}

export function QuietWeek(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { weekdays, zone, formatClockTime } = useTimeFormat();
  const { formatSpan } = useSpanFormat();
  const now = useNow();
  const quietHours = useAppSelector((state) => state.settings.quietHours);
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const editedDay = quietHours.find(({ weekday }) => weekday === editedWeekday);
  const days = weekdays.flatMap((weekday) => quietHours[weekday] ?? []);
  const isWeekOff = days.every(({ enabled }) => !enabled);
  const currentWeekday = getLocalTime(now, zone).weekday;
  const currentMinute = parseClockTime(getClockTime(now, zone));

  function describeDay(day: QuietHours): string {
    if (day.enabled) return formatSpan(day);
    if (isWeekOff && day.weekday === weekdays[0]) return t('schedule.quietHours.offPrompt');
    const continuedEnd = getContinuedEnd(quietHours, day.weekday);
    if (continuedEnd === null) return t('common.off');
    return t('schedule.quietHours.offAfter', { time: formatClockTime(continuedEnd) });
  }

  return (
    <>
      <Card>
        <View>
          <View style={[styles.axis, !isLargeText && styles.inlineAxis]}>
            <DayAxis />
          </View>
          {days.map((day, index) => (
            <View key={day.weekday}>
              {index > 0 && <Divider />}
              <QuietDayRow
                day={day}
                span={describeDay(day)}
                bar={
                  <DayBar
                    ranges={listQuietMinutes(quietHours, day.weekday)}
                    currentMinute={day.weekday === currentWeekday ? currentMinute : null}
                  />
                }
                onPress={() => setEditedWeekday(day.weekday)}
              />
            </View>
          ))}
        </View>
      </Card>
      {editedDay && <QuietDaySheet day={editedDay} onClose={() => setEditedWeekday(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  axis: {
    paddingTop: 10,
    paddingLeft: SPACING.xl,
    paddingRight: SWITCH_COLUMN_WIDTH + SPACING.md,
  },
  inlineAxis: { paddingLeft: SIZES.rowPadding + DAY_NAME_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center' },
  day: {
    flex: 1,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingTop: 10,
    paddingBottom: 6,
  },
  inlineDay: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIZES.rowPadding },
  dayName: { width: DAY_NAME_WIDTH },
  details: { gap: 3 },
  inlineDetails: { flex: 1 },
  switchColumn: { width: SWITCH_COLUMN_WIDTH },
});
