import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon, Badge, CardSlice, ChannelIcon, Icon, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { formatList } from '@/lib/format/text';
import { formatRelativeTime } from '@/lib/format/time';
import { listEnabledChannels } from '@/lib/patterns/signature';
import { hasChannelOn } from '@/lib/routing/decideAction';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import type { AppRule, RoutingRule } from '@/lib/routing/schema';
import { selectEffectiveRoutingRule } from '@/store/ruleSelectors';

const CHANNEL_ICON_SIZE = 28;

/** The setting that most changes how the app alerts, or null when it has none. */
function describeBehavior(t: TFunction, appRule: AppRule, routingRule: RoutingRule): string | null {
  if (!hasChannelOn(routingRule)) return t('home.status.allChannelsOff');
  if (routingRule.minUrgency === 'critical') return t('home.status.onlyCritical');
  if (routingRule.minUrgency === 'high') return t('home.status.onlyUrgent');
  if (appRule.packageName === PHONE_CALLS_PACKAGE && appRule.repeatsWhileRinging) {
    return t('home.status.untilAnswered');
  }
  return routingRule.reminder ? t('home.status.repeats') : null;
}

interface RuleRowProps {
  appRule: AppRule;
  now: number;
  zone: string;
  isFirst: boolean;
  isLast: boolean;
}

export const RuleRow = memo(function RuleRow({
  appRule,
  now,
  zone,
  isFirst,
  isLast,
}: RuleRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const routingRule = useAppSelector((state) =>
    selectEffectiveRoutingRule(state, appRule.id, state.currentSchedule.contextId),
  );
  const lastAlertAt = useAppSelector((state) => state.appActivity[appRule.id]?.lastAlertAt ?? null);
  if (!routingRule) return null;

  const channels = listEnabledChannels(routingRule);
  const status =
    describeBehavior(t, appRule, routingRule) ??
    (lastAlertAt === null
      ? t('home.status.noAlerts')
      : formatRelativeTime(t, lastAlertAt, now, zone));
  const accessibilityLabel = [
    appRule.label,
    appRule.isCritical && t('common.critical'),
    status,
    formatList(
      t,
      channels.map((channel) => t(`common.channels.${channel}`)),
    ),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<AppIcon packageName={appRule.packageName} />}
        title={appRule.label}
        titleLineCount={2}
        badge={appRule.isCritical && <Badge isFilled label={t('common.critical')} />}
        subtitle={status}
        trailing={
          <View style={styles.channels}>
            {channels.map((channel) => (
              <ChannelIcon key={channel} channel={channel} size={CHANNEL_ICON_SIZE} />
            ))}
            {channels.length === 0 && (
              <Icon name="notifications-off" color={colors.tones.warning.foreground} />
            )}
          </View>
        }
        accessibilityLabel={accessibilityLabel}
        onPress={() => router.navigate(`/apps/${appRule.id}`)}
      />
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', gap: SPACING.xs },
});
