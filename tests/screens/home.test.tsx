import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings, type AppFields } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { DEFAULT_REMINDER } from '@/lib/routing/defaults';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';

const mail = { packageName: SAMPLE_APPS.mail.packageName };
const bank = { packageName: SAMPLE_APPS.bank.packageName };
const chat = { packageName: SAMPLE_APPS.chat.packageName };

function renderHome(apps: AppFields[], options: RenderAppOptions = {}) {
  return renderApp({ settings: buildSettings({ apps }), ...options });
}

function listRuleNames() {
  return screen
    .getAllByLabelText(/, Vibration$/)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('with no rules, says how to begin', async () => {
  await renderHome([]);

  expect(screen.getByRole('heading', { name: 'No apps yet — add one' })).toBeOnTheScreen();
});

test('with no rules, "Phone calls" creates and opens that rule', async () => {
  const app = await renderHome([]);

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Phone calls' })));

  const [appRule] = app.getState().settings.appRules;
  expect(appRule?.packageName).toBe(PHONE_CALLS_PACKAGE);
  expect(app.getPathname()).toBe(`/apps/${appRule?.id}`);
});

test.each<[AppFields, string]>([
  [{ ...mail, channels: ['flash', 'sound'] }, 'Mail, No alerts yet, Flash and Sound'],
  [{ ...mail, channels: [] }, 'Mail, All alerts are off'],
  [{ ...mail, isCritical: true }, 'Mail, Critical, No alerts yet, Vibration'],
  [{ ...mail, routing: { minUrgency: 'high' } }, 'Mail, Only when urgent, Vibration'],
  [{ ...mail, routing: { minUrgency: 'critical' } }, 'Mail, Only when critical, Vibration'],
  [{ ...mail, routing: { reminder: DEFAULT_REMINDER } }, 'Mail, Repeats until seen, Vibration'],
  [{ packageName: PHONE_CALLS_PACKAGE }, 'Phone calls, Until you answer, Vibration'],
])('describes the rule %j as "%s"', async (appFields, expectedName) => {
  await renderHome([appFields]);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('shows how long ago an app last alerted', async () => {
  const app = await renderHome([mail]);
  await app.postNotification(mail);

  await app.advanceTime(6 * 60000);

  expect(screen.getByText('6 min ago')).toBeOnTheScreen();
});

test('shows the channels of the active context', async () => {
  const settings = buildSettings({
    apps: [{ ...mail, contextRouting: { work: { channels: ['flash'] } } }],
    contexts: [{ name: 'Work' }],
  });
  const app = await renderApp({ settings });

  await app.act(() => app.runtime.services.scheduler.selectContext('work'));

  expect(screen.getByRole('button', { name: 'Mail, No alerts yet, Flash' })).toBeOnTheScreen();
});

test('lists phone calls, then critical apps, then the rest by name', async () => {
  await renderHome([
    chat,
    bank,
    { ...mail, isCritical: true },
    { packageName: PHONE_CALLS_PACKAGE },
  ]);

  expect(listRuleNames()).toEqual(['Phone calls', 'Mail', 'Bank', 'Chat']);
});

test('a row opens its rule', async () => {
  const app = await renderHome([{ ...mail, id: 'mail' }]);

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: /^Mail/ })));

  expect(app.getPathname()).toBe('/apps/mail');
});

test('renders only the first screenful of 200 rules', async () => {
  await renderHome(Array.from({ length: 200 }, (_, index) => ({ packageName: `app.n${index}` })));

  expect(listRuleNames().length).toBeLessThan(30);
});

test('tells a free user how many free apps are in use', async () => {
  await renderHome([mail, bank], { isPremium: false });

  expect(screen.getByRole('button', { name: '2 of 3 apps' })).toBeOnTheScreen();
});

test('shows a premium user no limit', async () => {
  await renderHome([mail, bank]);

  expect(screen.queryByText(/of 3 apps/)).toBeNull();
});
