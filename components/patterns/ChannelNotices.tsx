import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import type { Channel } from '@/lib/patterns/channelPattern';
import { CHANNEL_SWITCHES } from '@/lib/patterns/signature';
import { settingsActions } from '@/store/settings';
import type { RoutingRuleChanges } from '@/store/settings/ruleReducers';
import { useHasHardware } from './useHasHardware';
import type { LabeledRoutingRule } from './useRouteRoutingRule';

/** Says why a choice in a channel's picker would have no effect, with the fix. */
export function ChannelNotices({
  channel,
  routingRule,
  appLabel,
}: LabeledRoutingRule & { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasHardware = useHasHardware(channel);
  const switchField = CHANNEL_SWITCHES[channel];

  function changeRule(changes: RoutingRuleChanges): void {
    dispatch(settingsActions.routingRuleChanged({ id: routingRule.id, changes }));
  }

  return (
    <>
      {hasHardware && !routingRule[switchField] && (
        <Notice
          message={t('patterns.picker.channelOff', {
            channel: t(`common.channels.${channel}`),
            app: appLabel,
          })}
          action={{
            label: t('patterns.picker.turnOn'),
            onPress: () => changeRule({ [switchField]: true }),
          }}
        />
      )}
      {channel !== 'flash' && routingRule.followsBlinkRhythm && (
        <Notice
          icon="link"
          message={t('patterns.picker.followsBlink')}
          action={{
            label: t('patterns.picker.stopFollowing'),
            onPress: () => changeRule({ followsBlinkRhythm: false }),
          }}
        />
      )}
    </>
  );
}
