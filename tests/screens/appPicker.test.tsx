import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { PHONE_CALLS_PACKAGE } from '@/lib/routing/phoneCalls';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@/tests/support/renderApp';

const { bank, chat, mail, messages, phone } = SAMPLE_APPS;
const school = { packageName: 'org.example.school', label: 'Mon École', iconUri: null };
const installedApps = [mail, school, phone, bank];

function renderPicker({ config, ...options }: RenderAppOptions = {}) {
  return renderApp({ route: '/apps/add', config: { installedApps, ...config }, ...options });
}

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((text) => text.props.children);
}

function listAppLabels() {
  return listTexts(/^(Phone calls|Phone|Bank|Mail|Mon École)$/);
}

async function searchApps(app: RenderedApp, query: string) {
  await app.act(() => fireEvent.changeText(screen.getByLabelText('Search apps'), query));
}

async function pressButton(app: RenderedApp, name: string) {
  await app.act(() => fireEvent.press(screen.getByRole('button', { name })));
}

test('lists "Phone calls" first, then the apps by name', async () => {
  await renderPicker();

  expect(listAppLabels()).toEqual(['Phone calls', 'Bank', 'Mail', 'Mon École', 'Phone']);
});

test('lists the apps that have posted before the others', async () => {
  const app = await renderPicker({ route: '/' });
  await app.postNotification({ packageName: mail.packageName });

  await app.navigate('/apps/add');

  expect(listTexts(/^(Sends you notifications|Other apps|Bank|Mail)$/)).toEqual([
    'Sends you notifications',
    'Mail',
    'Other apps',
    'Bank',
  ]);
});

test('lists the apps that have a rule last', async () => {
  await renderPicker({ settings: buildSettings({ apps: [{ packageName: bank.packageName }] }) });

  expect(listAppLabels().at(-1)).toBe('Bank');
});

test.each([
  ['  ECOLE ', ['Mon École']],
  ['école mon', ['Mon École']],
  ['phone', ['Phone calls', 'Phone']],
  ['l', ['Phone calls', 'Mail', 'Mon École']],
])('the search "%s" finds %j', async (query, expectedLabels) => {
  const app = await renderPicker();

  await searchApps(app, query);

  expect(listAppLabels()).toEqual(expectedLabels);
});

test('a search with no match names the query', async () => {
  const app = await renderPicker();

  await searchApps(app, '.*');

  expect(screen.getByRole('heading', { name: 'No app matches “.*”' })).toBeOnTheScreen();
});

test('apps with equal labels show their package names', async () => {
  const otherMessages = { ...messages, packageName: 'com.vendor.sms' };

  await renderPicker({ config: { installedApps: [messages, otherMessages] } });

  expect(screen.getByRole('button', { name: 'com.vendor.sms' })).toBeOnTheScreen();
});

test('choosing an app creates a rule with vibration only', async () => {
  const app = await renderPicker();

  await pressButton(app, 'Mail');

  expect(app.getState().settings).toMatchObject({
    appRules: [{ packageName: mail.packageName, label: 'Mail' }],
    routingRules: [{ flashOn: false, vibrateOn: true, soundOn: false }],
  });
});

test('choosing the dialer creates the phone calls rule', async () => {
  const app = await renderPicker();

  await pressButton(app, 'Phone');

  expect(app.getState().settings.appRules).toMatchObject([
    { packageName: PHONE_CALLS_PACKAGE, label: 'Phone calls' },
  ]);
});

describe('at the free limit', () => {
  const apps = [mail, chat, messages].map(({ packageName, label }) => ({ packageName, id: label }));
  const options = { isPremium: false, settings: buildSettings({ apps }) };

  test('an added app opens its rule', async () => {
    const app = await renderPicker(options);

    await pressButton(app, 'Added');

    expect(app.getPathname()).toBe('/apps/Mail');
  });

  test('a new app opens the premium screen and creates no rule', async () => {
    const app = await renderPicker(options);

    await pressButton(app, 'Bank');

    expect(app.getPathname()).toBe('/premium');
    expect(app.getState().settings.appRules).toHaveLength(3);
  });
});

test('offers "Phone calls" while the apps load', async () => {
  await renderPicker({ config: { callDelaysMs: { 'device.listInstalledApps': 1000 } } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(listAppLabels()).toEqual(['Phone calls']);
});

test('Try again lists the apps after a failure', async () => {
  const app = await renderPicker({ config: { failingCalls: ['device.listInstalledApps'] } });
  app.phone.updateConfig({ failingCalls: [] });

  await pressButton(app, 'Try again');

  expect(listAppLabels()).toContain('Mail');
});

test('reads only the first screenful of icons among 1,000 apps', async () => {
  const manyApps = Array.from({ length: 1000 }, (_, index) => ({
    packageName: `app.n${index}`,
    label: `App ${index}`,
    iconUri: null,
  }));

  const app = await renderPicker({ config: { installedApps: manyApps } });

  expect(app.phone.getCallCount('device.getAppIconUri')).toBeLessThan(30);
});
