import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings, type AppFields } from '@/dev/buildSettings';
import type { NotificationFields } from '@/dev/phone/notification';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { settingsActions } from '@/store/settings';
import { renderApp } from '@/tests/support/renderApp';

const { packageName } = SAMPLE_APPS.mail;

async function openSheet(rule: Partial<AppFields> = {}, post: Partial<NotificationFields> = {}) {
  const settings = buildSettings({ apps: [{ id: 'mail', packageName, ...rule }] });
  const app = await renderApp({ route: '/activity', settings });
  await app.postNotification({ packageName, ...post });
  await app.advanceTime(10000);
  await pressButton(/^Mail/);
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseUrgency(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test('shows the parts of the score and their sum', async () => {
  await openSheet({ keywords: ['school'] }, { importance: 4, text: 'School is closed' });

  for (const text of ['Keyword “school”', '+2.0', 'Marked important by the app', '+1.6', '3.6']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('disables Save until another urgency is chosen', async () => {
  await openSheet();

  await chooseUrgency('Normal');

  expect(screen.getByRole('button', { name: 'Save correction' })).toBeDisabled();
});

test('previews the urgency that a similar notification then gets', async () => {
  const app = await openSheet();
  await chooseUrgency('Critical');
  expect(screen.getByText(/will be High .* won’t land on Critical/)).toBeOnTheScreen();

  await pressButton('Save correction');
  await app.postNotification({ packageName });

  expect((await app.readLog())[0]?.event?.urgency).toBe('high');
});

test('updates the preview when the app is marked critical', async () => {
  await openSheet();
  await chooseUrgency('Critical');

  await pressButton('Mark the app critical');

  expect(screen.getByText(/will be Critical and get through quiet hours/)).toBeOnTheScreen();
});

test('lowers the minimum when the corrected urgency would stay silent', async () => {
  const app = await openSheet({ routing: { minUrgency: 'critical' } });
  await chooseUrgency('High');

  await pressButton('Lower its minimum to High');

  expect(app.getState().settings.routingRules[0]?.minUrgency).toBe('high');
});

test('undoes a direct fix', async () => {
  const app = await openSheet({ routing: { minUrgency: 'critical' } });
  await chooseUrgency('High');
  await pressButton('Lower its minimum to High');

  await pressButton('Undo');

  expect(app.getState().settings.routingRules[0]?.minUrgency).toBe('critical');
});

test('undoes a correction from its toast', async () => {
  const app = await openSheet();
  await chooseUrgency('Low');
  await pressButton('Save correction');

  await pressButton('Undo');

  expect(app.getState().settings.classifierWeights).toEqual([]);
});

test('undoes a correction when its entry is opened again', async () => {
  const app = await openSheet();
  await chooseUrgency('Low');
  await pressButton('Save correction');
  await pressButton(/Corrected/);

  await pressButton('Undo correction');

  expect(app.getState().settings.classifierWeights).toEqual([]);
});

test('offers no correction once the rule is deleted', async () => {
  const app = await openSheet();

  await app.act(() =>
    app.runtime.store.dispatch(settingsActions.appRuleDeleted({ id: 'mail', packageName })),
  );

  expect(screen.getByText(/no longer has a rule/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save correction' })).toBeNull();
});
