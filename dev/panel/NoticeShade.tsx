import type { ReactElement } from 'react';
import type { OpenedScreen } from '@/dev/native.fake';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { Action, Group, Item } from './controls';

function describeScreen(screen: OpenedScreen): string {
  if (screen.type === 'settingsPage') return `Android’s settings page “${screen.page}”`;
  if (screen.type === 'app') return screen.packageName;
  return `the notification settings of ${screen.packageName}`;
}

export function NoticeShade({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { isServiceRunning, serviceStatus, nativeTexts, notices } = phone.state;
  const openedScreen = phone.openedScreens.at(-1);
  return (
    <Group title="Beckon’s notifications">
      {isServiceRunning && (
        <Item
          title={serviceStatus?.title ?? nativeTexts?.serviceStartingTitle ?? ''}
          detail={serviceStatus?.body ?? ''}
        >
          {serviceStatus?.canStop && <Action label="Stop" isPrimary onPress={phone.pressStop} />}
        </Item>
      )}
      {[...notices.values()].map(({ kind, title, body }) => (
        <Item key={kind} title={title} detail={body}>
          <Action label="Open" onPress={() => phone.tapNotice(kind)} />
        </Item>
      ))}
      {!isServiceRunning && <p className="panel-hint">The background service is not running.</p>}
      {openedScreen && (
        <p className="panel-hint">Beckon last opened {describeScreen(openedScreen)}.</p>
      )}
    </Group>
  );
}
