import { useState, type ReactElement } from 'react';
import { Action, Choice, Group, Item, Row, TextInput, toOptions } from '@/dev/panel/controls';
import { postBurst, postGroup } from '@/dev/panel/postSequences';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import {
  ANSWERED_CALL,
  buildMessage,
  INCOMING_CALL,
  MISSED_CALL,
} from '@/dev/sample/notifications';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

const MAX_LISTED_COUNT = 6;
const IMPORTANCE_OPTIONS = toOptions<string>({ 2: 'Silent', 3: 'Default', 4: 'High' });

function MessageComposer({ phone }: { phone: SimulatedPhone }): ReactElement {
  const [packageName, setPackageName] = useState(SAMPLE_APPS.messages.packageName);
  const [importance, setImportance] = useState('4');
  const [text, setText] = useState('Are you free tonight?');
  const message = { ...buildMessage(packageName, text), importance: Number(importance) };
  const appOptions = phone.state.config.installedApps.map((app) => ({
    value: app.packageName,
    label: app.label,
  }));

  return (
    <Group title="Messages" hint="Beckon ignores an app until you add it.">
      <Row>
        <Choice label="App" value={packageName} options={appOptions} onChange={setPackageName} />
        <Choice
          label="Importance"
          value={importance}
          options={IMPORTANCE_OPTIONS}
          onChange={setImportance}
        />
      </Row>
      <TextInput label="Text" value={text} onChange={setText} />
      <Row>
        <Action label="Post message" isPrimary onPress={() => phone.postNotification(message)} />
        <Action label="Post burst" onPress={() => postBurst(phone, message)} />
        <Action label="Post group" onPress={() => postGroup(phone, message)} />
      </Row>
    </Group>
  );
}

function CallControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const call = phone.state.showingNotifications.get(INCOMING_CALL.key);

  function endCall(): void {
    phone.removeNotification(INCOMING_CALL.key);
    if (call?.callType === 'incoming') phone.postNotification(MISSED_CALL);
  }

  return (
    <Group title="Phone call" hint="Hanging up before you answer leaves a missed call.">
      <Row>
        <Action
          label="Ring"
          isPrimary
          isDisabled={call !== undefined}
          onPress={() => phone.postNotification(INCOMING_CALL)}
        />
        <Action
          label="Answer"
          isDisabled={call?.callType !== 'incoming'}
          onPress={() => phone.postNotification(ANSWERED_CALL)}
        />
        <Action label="Hang up" isDisabled={call === undefined} onPress={endCall} />
      </Row>
    </Group>
  );
}

function ShowingNotifications({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { showingNotifications, config } = phone.state;
  const latest = [...showingNotifications.values()].slice(-MAX_LISTED_COUNT).reverse();
  return (
    <Group title="Other apps’ notifications" hint={latest.length === 0 ? 'None.' : undefined}>
      {latest.map(({ key, packageName, text, isOngoing }) => {
        const app = config.installedApps.find((candidate) => candidate.packageName === packageName);
        return (
          <Item key={key} title={app?.label ?? packageName} detail={text} iconUri={app?.iconUri}>
            <Action
              label="Dismiss"
              isDisabled={isOngoing}
              onPress={() => phone.removeNotification(key, { isByUser: true })}
            />
          </Item>
        );
      })}
    </Group>
  );
}

export function NotificationsTab({ phone }: { phone: SimulatedPhone }): ReactElement {
  return (
    <>
      <MessageComposer phone={phone} />
      <div className="panel-stack">
        <CallControls phone={phone} />
        <ShowingNotifications phone={phone} />
      </div>
    </>
  );
}
