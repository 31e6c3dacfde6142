import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { SAMPLE_APPS } from '@/dev/sample/apps';
import { renderApp } from '@/tests/support/renderApp';

const { packageName } = SAMPLE_APPS.chat;
const lowPost = { packageName, category: 'msg', importance: 2 };

async function correctLowToCritical() {
  const settings = buildSettings({ apps: [{ packageName }] });
  const app = await renderApp({ route: '/activity', settings });
  await app.postNotification(lowPost);
  fireEvent.press(await screen.findByRole('button', { name: /Stayed silent/ }));
  await screen.findByRole('heading', { name: 'Why this was ranked Low' });
  fireEvent.press(screen.getByRole('radio', { name: 'Critical' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save correction' }));
  await app.flushEvents();
  return app;
}

test('a similar notification scores higher after a correction from low to critical', async () => {
  const app = await correctLowToCritical();

  await app.postNotification(lowPost);

  const [latestEntry] = await app.readLog();
  expect(latestEntry?.event).toMatchObject({ urgency: 'normal', action: 'fired' });
});

test('the correction is logged', async () => {
  await correctLowToCritical();

  expect(await screen.findByText('You corrected Low to Critical')).toBeOnTheScreen();
});
