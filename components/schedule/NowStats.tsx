import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { countHeldAlerts } from '@/lib/schedule/heldApp';
import { getLocalTime } from '@/lib/schedule/localTime';
import { useHeldApps } from './useHeldApps';
import { useUpcomingFormat } from './useUpcomingFormat';

interface StatText {
  value: string;
  label: string;
}

interface StatProps extends StatText {
  href: Href;
  needsAttention?: boolean;
}

function Stat({ value, label, href, needsAttention = false }: StatProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t('schedule.now.statLabel', { value, label })}
      onPress={() => router.navigate(href)}
      style={[styles.stat, isLargeText && styles.wideStat]}
    >
      <View style={styles.valueLine}>
        <Text variant="sentenceStrong" color={colors.onHero}>
          {value}
        </Text>
        {needsAttention && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      </View>
      <Text variant="secondary" color={colors.onHeroSecondary}>
        {label}
      </Text>
    </Touchable>
  );
}

function useQuietStat(): StatText {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const { formatUpcomingDay } = useUpcomingFormat();
  const schedule = useAppSelector((state) => state.currentSchedule);
  const isQuiet = schedule.quietReason !== null;
  const changesAt = isQuiet ? schedule.quietEndsAt : schedule.quietStartsAt;
  if (changesAt === null) {
    return { value: t(isQuiet ? 'common.on' : 'common.off'), label: t('schedule.now.quietHours') };
  }
  const change = isQuiet ? 'quietEnds' : 'quietStarts';
  const day = formatUpcomingDay(changesAt);
  return {
    value: formatTime(changesAt),
    label: day === null ? t(`schedule.now.${change}`) : t(`schedule.now.${change}On`, { day }),
  };
}

export function NowStats(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const today = getLocalTime(useNow(), useTimeFormat().zone).date;
  const alertCount = useAppSelector(({ dailyCount }) =>
    dailyCount.date === today ? dailyCount.alertCount : 0,
  );
  const heldCount = countHeldAlerts(useHeldApps());
  const quietStat = useQuietStat();

  return (
    <View style={[styles.stats, !isLargeText && styles.row]}>
      <Stat
        value={String(alertCount)}
        label={t('schedule.now.alertsToday', { count: alertCount })}
        href="/activity"
      />
      <Stat
        value={String(heldCount)}
        label={t('schedule.now.held')}
        href="/missed"
        needsAttention={heldCount > 0}
      />
      <Stat {...quietStat} href="/schedule" />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { marginHorizontal: -SPACING.xs, marginVertical: -SPACING.xs },
  row: { flexDirection: 'row' },
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  wideStat: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
