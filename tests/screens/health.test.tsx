import { screen } from '@testing-library/react-native';
import { startSimulatedApp } from '@/dev/simulatedApp';
import type { ExitReason } from '@/lib/health/deviceStatus';
import { DAY_MS, MINUTE_MS } from '@/lib/schedule/interval';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, renderStartedApp } from '@/tests/support/renderApp';

const route = '/health';

describe('the pill', () => {
  test('opens Health', async () => {
    const app = await renderApp();

    await pressControl(app, 'Health: All working');

    expect(app.getPathname()).toBe(route);
  });

  test('counts a warning in place of "All working"', async () => {
    await renderApp({ config: { isAlarmVolumeMuted: true } });

    expect(await screen.findByRole('button', { name: 'Health: 1 warning' })).toBeOnTheScreen();
  });

  test('turns amber by itself when the alarm is more than 15 minutes late', async () => {
    const app = await renderApp({ config: { alarmDelayMs: 60 * MINUTE_MS } });

    await app.advanceTime(16 * MINUTE_MS);

    expect(await screen.findByRole('button', { name: 'Health: Not confirmed' })).toBeOnTheScreen();
  });
});

describe('the checks', () => {
  test('show the last confirmation time of a component that is off', async () => {
    const app = await renderApp({ route });

    await app.act(() => app.phone.disconnectListener({ isRecoveryFailing: true }));

    const label = 'Notification listener, Off, Last confirmed 12:00';
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('are confirmed afresh by "Run checks now"', async () => {
    const app = await renderApp({ route });
    await app.advanceTime(3 * MINUTE_MS);

    await pressControl(app, 'Run checks now');

    expect(screen.getAllByText('Confirmed just now')).toHaveLength(3);
  });

  test('report a native check that fails', async () => {
    const app = await renderApp({ route, config: { failingCalls: ['device.runChecks'] } });

    await pressControl(app, 'Run checks now');

    expect(await screen.findByText(/The checks couldn’t run/)).toBeOnTheScreen();
  });
});

describe('the fixes', () => {
  test('"Turn access back on" ends the outage', async () => {
    const app = await renderApp({ route });
    await app.act(() => app.phone.revokePermission('notificationAccess'));

    await pressControl(app, 'Turn access back on');

    expect(screen.getByRole('heading', { name: 'All working' })).toBeOnTheScreen();
  });

  test.each([
    [{ isAlarmVolumeMuted: true }, 'soundSettings'],
    [{ isDndOn: true, isDndBlockingAlarms: true }, 'dndSettings'],
    [{ isBackgroundRestricted: true }, 'appDetails'],
  ])('the warning for %j opens %s', async (config, page) => {
    const app = await renderApp({ route, config });

    await pressControl(app, /^Fix: /);

    expect(app.phone.openedScreens).toEqual([{ type: 'settingsPage', page }]);
  });

  test('granting a permission removes its warning', async () => {
    const app = await renderApp({ route, permissions: { exactAlarms: false } });

    await pressControl(app, 'Grant: Exact alarms are off');

    expect(screen.queryByText('Exact alarms are off')).toBeNull();
  });

  test('a good test clears a torch failure', async () => {
    const app = await renderApp({ route });
    await app.act(() => app.phone.queueEvent({ type: 'torchError' }));

    await pressControl(app, 'Test: The flash didn’t work');
    await app.advanceTime(5000);

    expect(screen.getByLabelText('Flash, Available')).toBeOnTheScreen();
  });
});

describe('this phone', () => {
  test('explains a missing flash', async () => {
    await renderApp({ route, config: { hasTorch: false } });

    expect(await screen.findByLabelText('Flash, This phone has no flash')).toBeOnTheScreen();
  });

  test('shows the last real boot', async () => {
    await renderApp({ route });

    expect(await screen.findByText('Today, 11:00')).toBeOnTheScreen();
  });

  test('shows the steps for its manufacturer', async () => {
    await renderApp({ route, config: { manufacturer: 'Xiaomi' } });

    expect(await screen.findByText(/turn on Autostart/)).toBeOnTheScreen();
  });
});

describe('after a Samsung phone has closed Beckon', () => {
  const CLOSED_NOTICE = 'Beckon was closed at 12:00';

  async function renderAfterExit(reason: ExitReason, initialRoute = route) {
    const app = await startSimulatedApp({ config: { manufacturer: 'samsung' } });
    app.phone.killProcess(reason);
    return renderStartedApp(app, initialRoute);
  }

  test('the pill counts a warning', async () => {
    await renderAfterExit('stoppedBySystem', '/');

    expect(screen.getByRole('button', { name: 'Health: 1 warning' })).toBeOnTheScreen();
  });

  test('the steps say when it happened', async () => {
    await renderAfterExit('stoppedBySystem');

    expect(screen.getByText(CLOSED_NOTICE)).toBeOnTheScreen();
  });

  test('the steps come before the checks', async () => {
    await renderAfterExit('stoppedBySystem');

    const [firstHeading] = screen.getAllByRole('heading', { name: /Samsung|^Checks$/ });
    expect(firstHeading).toHaveTextContent('On your Samsung phone');
  });

  test('the notice is gone a day later', async () => {
    const app = await renderAfterExit('stoppedBySystem');

    await app.act(() => app.phone.setTime(app.phone.state.time + DAY_MS));
    await app.act(() => app.phone.resumeApp());

    expect(screen.queryByText(/^Beckon was closed/)).toBeNull();
  });

  test('an update does not count as being closed', async () => {
    await renderAfterExit('appUpdate');

    expect(screen.queryByText(CLOSED_NOTICE)).toBeNull();
  });
});

describe('the self-test', () => {
  test('reports the delay', async () => {
    const app = await renderApp({ route });

    await pressControl(app, 'Run self-test');
    await app.advanceTime(1000);

    expect(screen.getByText('The alert started in 40 ms')).toBeOnTheScreen();
  });

  test('does not report success when the vibrator fails', async () => {
    const app = await renderApp({ route, config: { failingChannels: ['vibration'] } });

    await pressControl(app, 'Run self-test');
    await app.advanceTime(1000);

    expect(screen.getByText(/but the flash or vibration didn’t work/)).toBeOnTheScreen();
  });

  test('names the missing permission after a timeout', async () => {
    const app = await renderApp({ route, permissions: { postNotifications: false } });

    await pressControl(app, 'Run self-test');
    await app.advanceTime(5000);

    expect(screen.getByText('Beckon needs permission to post it.')).toBeOnTheScreen();
  });
});
