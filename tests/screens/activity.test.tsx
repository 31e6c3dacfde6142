import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_START_TIME } from '@/dev/phone/phoneState';
import { buildFullLog } from '@/dev/sample/largeSample';
import type { LogEntry } from '@/lib/activity/schema';
import { HOUR_MS } from '@/lib/schedule/interval';
import { renderApp } from '@/tests/support/renderApp';

const route = '/activity';
const cafe = { appPackage: 'org.example.cafe', appLabel: 'Café' };
const bank = { appPackage: 'org.example.bank', appLabel: 'Bank' };
const logEntries: Omit<LogEntry, 'id'>[] = [
  { at: DEFAULT_START_TIME - 20 * HOUR_MS, type: 'restart', message: 'Entry one' },
  { at: DEFAULT_START_TIME - 2 * HOUR_MS, type: 'alert', message: 'Entry two', ...cafe },
  { at: DEFAULT_START_TIME - HOUR_MS, type: 'error', message: 'Entry three', ...bank },
];

function listTexts(pattern = /^Entry /) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

async function searchFor(query: string) {
  fireEvent.changeText(await screen.findByRole('searchbox', { name: 'Search activity' }), query);
}

test('says "Nothing logged yet" for an empty log', async () => {
  await renderApp({ route });

  expect(await screen.findByRole('heading', { name: 'Nothing logged yet' })).toBeOnTheScreen();
});

test('lists entries newest first under day headings', async () => {
  await renderApp({ route, logEntries });
  await screen.findByText('Today');

  expect(listTexts(/^(Entry |Today|Yesterday)/)).toEqual([
    'Today',
    'Entry three',
    'Entry two',
    'Yesterday',
    'Entry one',
  ]);
});

test('shows an entry that is logged while the screen is open', async () => {
  const app = await renderApp({ route, logEntries });

  await app.act(() => app.runtime.services.log.append({ type: 'error', message: 'Entry four' }));

  expect(await screen.findByText('Entry four')).toBeOnTheScreen();
});

describe('an entry that is logged in the background', () => {
  async function logInBackground() {
    const app = await renderApp({ route, logEntries });
    await app.act(() => app.phone.closeApp());
    await app.act(() => app.runtime.services.log.append({ type: 'error', message: 'Entry four' }));
    return app;
  }

  test('is not rendered', async () => {
    await logInBackground();

    expect(screen.queryByText('Entry four')).toBeNull();
  });

  test('is shown on resume', async () => {
    const app = await logInBackground();

    await app.act(() => app.phone.openApp());

    expect(screen.getByText('Entry four')).toBeOnTheScreen();
  });
});

test('searches without regard to case and accents', async () => {
  await renderApp({ route, logEntries });

  await searchFor(' CAFE ');

  expect(listTexts()).toEqual(['Entry two']);
});

test('filters by type', async () => {
  await renderApp({ route, logEntries });

  fireEvent.press(await screen.findByRole('radio', { name: 'Restarts' }));

  expect(listTexts()).toEqual(['Entry one']);
});

test('filters by app', async () => {
  await renderApp({ route, logEntries });

  fireEvent.press(await screen.findByRole('button', { name: 'Filter by app: All apps' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Bank' }));

  expect(listTexts()).toEqual(['Entry three']);
});

test('renders only a window of the app filter for 200 apps', async () => {
  await renderApp({ route, logEntries: buildFullLog().slice(-200) });

  fireEvent.press(await screen.findByRole('button', { name: 'Filter by app: All apps' }));

  expect((await screen.findAllByRole('radio')).length).toBeLessThan(50);
});

test('offers to show everything when nothing matches', async () => {
  await renderApp({ route, logEntries });
  await searchFor('parcel');

  fireEvent.press(screen.getByRole('button', { name: 'Show everything' }));

  expect(listTexts()).toHaveLength(logEntries.length);
});

test('shows a skeleton while the log is read', async () => {
  await renderApp({ route, logEntries, config: { callDelaysMs: { 'storage.multiGet': 1000 } } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('reads the log again after a failure', async () => {
  const app = await renderApp({
    route,
    logEntries,
    config: { failingCalls: ['storage.multiGet'] },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  await app.act(() => app.phone.updateConfig({ failingCalls: [] }));
  fireEvent.press(retryButton);
  await app.flushEvents();

  expect(listTexts()).toHaveLength(logEntries.length);
});

test('renders only a window of a full log', async () => {
  await renderApp({ route, logEntries: buildFullLog() });

  expect((await screen.findAllByText(/^\d\d:\d\d$/)).length).toBeLessThan(100);
});
