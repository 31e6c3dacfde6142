import { MINUTE_MS } from '@/lib/schedule/interval';
import { packageName, startWithRule } from './helpers';

test('shows the number of apps and the context while idle', async () => {
  const app = await startWithRule();

  expect(app.phone.state.serviceStatus).toEqual({
    title: 'Watching 1 app',
    body: 'Context: Default',
    canStop: false,
  });
});

test('names the app and offers Stop while its alert plays', async () => {
  const app = await startWithRule();

  await app.postNotification({ packageName });

  expect(app.phone.state.serviceStatus).toMatchObject({
    title: 'Alert from Messages',
    canStop: true,
  });
});

test('offers Stop while a reminder is pending', async () => {
  const app = await startWithRule({ routing: { reminder: { intervalMinutes: 5, maxCount: 3 } } });

  await app.postNotification({ packageName });
  await app.advanceTime(MINUTE_MS);

  expect(app.phone.state.serviceStatus).toMatchObject({
    title: 'Repeating until seen: Messages',
    canStop: true,
  });
});

test('says that alerts have stopped when access is revoked', async () => {
  const app = await startWithRule();

  app.phone.revokePermission('notificationAccess');
  await app.flushEvents();

  expect(app.phone.state.serviceStatus?.title).toBe('Alerts have stopped');
});

test('is not updated ahead of the play call of an alert', async () => {
  const app = await startWithRule();
  const titlesAtPlayCall: unknown[] = [];
  app.phone.addPlaybackListener(() => titlesAtPlayCall.push(app.phone.state.serviceStatus?.title));

  await app.postNotification({ packageName });

  expect(titlesAtPlayCall).toEqual(['Watching 1 app']);
});

test('is not sent again while its text stays the same', async () => {
  const app = await startWithRule();
  const setServiceStatus = jest.spyOn(app.runtime.ports.device, 'setServiceStatus');

  await app.advanceTime(60 * MINUTE_MS);

  expect(setServiceStatus).not.toHaveBeenCalled();
});
