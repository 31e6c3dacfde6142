import type { ReactElement } from 'react';
import { ConfigToggle } from '@/dev/panel/ConfigToggle';
import { Action, Group, Row, Toggle } from '@/dev/panel/controls';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

const FAILING_CHANNELS = [
  { channel: 'flash', label: 'Torch fails' },
  { channel: 'vibration', label: 'Motor fails' },
] as const;
const FAILING_CALLS = [
  { callName: 'storage.multiSet', label: 'Storage writes fail' },
  { callName: 'storage.multiGet', label: 'Storage reads fail' },
] as const;

function setIncluded<Item>(items: Item[], item: Item, isIncluded: boolean): Item[] {
  return isIncluded ? [...items, item] : items.filter((other) => other !== item);
}

export function FailuresTab({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { failingChannels, failingCalls, canListenerConnect } = phone.state.config;
  return (
    <>
      <Group title="The app’s process">
        <Row>
          <Action label="Close app" isDisabled={!phone.isForeground()} onPress={phone.closeApp} />
          <Action label="Kill process" onPress={phone.killProcess} />
          <Action label="Force stop" onPress={phone.forceStop} />
          <Action label="Stop service" onPress={phone.stopService} />
          <Action label="Unbind listener" onPress={phone.disconnectListener} />
          <Action label="Reboot" onPress={phone.reboot} />
        </Row>
        <Toggle
          label="Listener stays unbound"
          isOn={!canListenerConnect}
          onChange={(isOn) =>
            isOn ? phone.disconnectListener({ isRecoveryFailing: true }) : phone.connectListener()
          }
        />
        <ConfigToggle phone={phone} setting="canServiceStart" label="Service can start" />
        {FAILING_CALLS.map(({ callName, label }) => (
          <Toggle
            key={callName}
            label={label}
            isOn={failingCalls.includes(callName)}
            onChange={(isOn) =>
              phone.updateConfig({ failingCalls: setIncluded(failingCalls, callName, isOn) })
            }
          />
        ))}
      </Group>
      <Group title="Hardware">
        <ConfigToggle phone={phone} setting="hasTorch" label="Has a torch" />
        <ConfigToggle phone={phone} setting="hasVibrator" label="Has a motor" />
        <ConfigToggle
          phone={phone}
          setting="hasAmplitudeControl"
          label="Motor has variable strength"
        />
        <ConfigToggle phone={phone} setting="isCameraInUse" label="Camera in use" />
        <ConfigToggle phone={phone} setting="isTorchInUse" label="Torch already on" />
        {FAILING_CHANNELS.map(({ channel, label }) => (
          <Toggle
            key={channel}
            label={label}
            isOn={failingChannels.includes(channel)}
            onChange={(isOn) =>
              phone.updateConfig({ failingChannels: setIncluded(failingChannels, channel, isOn) })
            }
          />
        ))}
      </Group>
    </>
  );
}
