import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelIcon, Icon, ListRow, Switch } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/lib/patterns/channelPattern';
import { buildChannelPattern, CHANNEL_SWITCHES } from '@/lib/patterns/signature';
import type { RoutingRule } from '@/lib/routing/schema';
import { settingsActions } from '@/store/settings';
import { describeChannelChoice } from './describeSignature';
import { TestButton } from './TestButton';
import { useHasHardware } from './useHasHardware';
import { getChannelTestId } from './usePatternTest';

const PICKER_ROUTES = { flash: 'blink', vibration: 'vibration', sound: 'tone' } as const;

interface ChannelRowProps {
  channel: Channel;
  routingRule: RoutingRule;
  isReadOnly: boolean;
}

export function ChannelRow({ channel, routingRule, isReadOnly }: ChannelRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const hasHardware = useHasHardware(channel);
  const isOn = routingRule[CHANNEL_SWITCHES[channel]];
  const title = t(`common.channels.${channel}`);

  function describeState(): string {
    if (channel !== 'sound' && !hasHardware) return t(`patterns.signature.noHardware.${channel}`);
    return isOn ? describeChannelChoice(t, channel, routingRule, settings) : t('common.off');
  }

  function switchChannel(isSwitchedOn: boolean): void {
    const changes = { [CHANNEL_SWITCHES[channel]]: isSwitchedOn };
    dispatch(settingsActions.routingRuleChanged({ id: routingRule.id, changes }));
  }

  function openPicker(): void {
    router.navigate(`/signature/${routingRule.id}/${PICKER_ROUTES[channel]}`);
  }

  const canChoose = hasHardware && !isReadOnly;
  return (
    <ListRow
      leading={<ChannelIcon channel={channel} />}
      title={title}
      badge={canChoose && <Icon name="chevron-forward" size={14} />}
      subtitle={describeState()}
      accessibilityHint={t('patterns.signature.choose')}
      onPress={canChoose ? openPicker : undefined}
      actions={
        <>
          {isOn && hasHardware && (
            <TestButton
              appearance="pill"
              name={title}
              testId={getChannelTestId(routingRule.id, channel)}
              pattern={buildChannelPattern(channel, routingRule, settings)}
            />
          )}
          <Switch
            isOn={isOn}
            onChange={switchChannel}
            accessibilityLabel={title}
            // Imported settings can have a channel on that this phone lacks; it can be turned off.
            isDisabled={isReadOnly || (!hasHardware && !isOn)}
          />
        </>
      }
    />
  );
}
