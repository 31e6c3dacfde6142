import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { listEvents } from '@/dev/observeAlerts';
import { DEFAULT_TONE } from '@/lib/patterns/presets';
import { createTone } from '@/lib/patterns/tone';
import { CHAT, listActions } from '@/tests/support/alertFixtures';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp } from '@/tests/support/renderApp';

function renderRule(appFields = {}, settingsFields = {}, options = {}) {
  const apps = [{ id: 'chat', packageName: CHAT, label: 'Chat', ...appFields }];
  return renderApp({
    route: '/apps/chat',
    settings: buildSettings({ apps, ...settingsFields }),
    ...options,
  });
}

async function submitKeyword(app, text, kind = 'More urgent') {
  await pressControl(app, 'Add a keyword');
  await pressControl(app, kind, 'radio');
  fireEvent.changeText(screen.getByLabelText('Word or phrase'), text);
  await pressControl(app, 'Add');
}

function getAppRule(app) {
  return app.getState().settings.appRules[0];
}

function getRoutingRules(app) {
  return app.getState().settings.routingRules;
}

describe('the sentence', () => {
  test('follows the channels', async () => {
    const app = await renderRule();

    await pressControl(app, 'Flash', 'switch');

    expect(screen.getByText('Chat will flash twice and vibrate twice.')).toBeOnTheScreen();
  });

  test.each([
    [2, 'Chat will beep twice.'],
    [4, 'Chat will beep 4 times.'],
  ])('words %d beeps as "%s"', async (beeps, expected) => {
    const tone = createTone({ ...DEFAULT_TONE, beeps });

    await renderRule({ channels: ['sound'], routing: { toneId: tone.id } }, { tones: [tone] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('says when every channel is off', async () => {
    await renderRule({ channels: [] });

    expect(await screen.findByText('Chat will not alert you.')).toBeOnTheScreen();
  });

  test('shows markup in a label as text', async () => {
    await renderRule({ label: '<b>{{app}} $t(common.save)</b>' });

    expect(
      await screen.findByText('<b>{{app}} $t(common.save)</b> will vibrate twice.'),
    ).toBeOnTheScreen();
  });
});

describe('keywords', () => {
  test.each([
    ['More urgent', 'keywords'],
    ['Critical', 'criticalKeywords'],
    ['Mute', 'muteKeywords'],
  ])('"%s" adds the trimmed text to %s', async (kindLabel, kind) => {
    const app = await renderRule();

    await submitKeyword(app, '  Ward  4 ', kindLabel);

    expect(getAppRule(app)[kind]).toEqual(['Ward 4']);
  });

  test.each([
    ['   ', [], 'Type a word first.'],
    ['CAFE', ['café'], 'You already have this keyword.'],
    ['a'.repeat(101), [], 'A keyword can have up to 100 characters.'],
    [
      'new',
      Array.from({ length: 200 }, (_item, index) => `word${index}`),
      'You can have up to 200 keywords. Remove one to add another.',
    ],
  ])('refusal %# names its cause and keeps the text', async (text, muteKeywords, message) => {
    const app = await renderRule({ muteKeywords });

    await submitKeyword(app, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
    expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue(text.trim());
  });

  test('closing the sheet with typed text asks first', async () => {
    const app = await renderRule();
    await pressControl(app, 'Add a keyword');
    fireEvent.changeText(screen.getByLabelText('Word or phrase'), 'school');

    await pressControl(app, 'Close');

    expect(screen.getByText('Discard this keyword?')).toBeOnTheScreen();
  });

  test('pressing a keyword removes it', async () => {
    const app = await renderRule({ criticalKeywords: ['fire'] });

    await pressControl(app, 'Remove fire, Critical');

    expect(getAppRule(app).criticalKeywords).toEqual([]);
  });

  test('Undo restores a removed keyword', async () => {
    const app = await renderRule({ criticalKeywords: ['fire'] });
    await pressControl(app, 'Remove fire, Critical');

    await pressControl(app, 'Undo');

    expect(getAppRule(app).criticalKeywords).toEqual(['fire']);
  });

  describe('a long list', () => {
    const keywords = Array.from({ length: 50 }, (_item, index) => `word${index}`);

    test('is collapsed at first', async () => {
      await renderRule({ keywords });

      expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(6);
    });

    test('is expanded by Show all', async () => {
      const app = await renderRule({ keywords });

      await pressControl(app, 'Show all 50');

      expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(50);
    });
  });
});

describe('contexts', () => {
  const contexts = Array.from({ length: 20 }, (_item, index) => ({ name: `Ward ${index + 1}` }));

  test('a context that inherits Default says so and cannot be edited', async () => {
    const app = await renderRule({}, { contexts });

    await pressControl(app, 'Ward 20', 'tab');

    expect(screen.getByText('Ward 20 uses this app’s Default alert.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Repeat until seen/ })).toBeDisabled();
  });

  test('customising a context leaves Default unchanged', async () => {
    const app = await renderRule({}, { contexts });
    await pressControl(app, 'Ward 20', 'tab');

    await pressControl(app, 'Customise for this context');
    await pressControl(app, 'Flash', 'switch');

    expect(getRoutingRules(app)).toMatchObject([
      { contextId: 'default', flashOn: false },
      { contextId: 'ward-20', flashOn: true },
    ]);
  });

  test('reverting deletes the context’s routing rule after a confirmation', async () => {
    const app = await renderRule({ contextRouting: { 'ward-2': {} } }, { contexts });
    await pressControl(app, 'Ward 2', 'tab');

    await pressControl(app, /Use the Default alert here/);
    await pressControl(app, 'Use Default');

    expect(getRoutingRules(app)).toMatchObject([{ contextId: 'default' }]);
  });

  test('the tab of the routing rule in force is selected first', async () => {
    const timeTriggers = [{ weekdays: [1], start: '09:00', end: '17:00' }];

    await renderRule(
      { contextRouting: { work: {} } },
      { contexts: [{ name: 'Work', timeTriggers }] },
    );

    expect(await screen.findByRole('tab', { name: 'Work' })).toBeSelected();
  });
});

describe('Never miss this', () => {
  test('sets critical, flash, the strongest vibration and repeats in every context', async () => {
    const contextRouting = { work: { channels: [], minUrgency: 'critical' } };
    const app = await renderRule({ contextRouting }, { contexts: [{ name: 'Work' }] });

    await pressControl(app, 'Turn on Never miss this');

    const expected = {
      flashOn: true,
      vibrateOn: true,
      soundOn: false,
      blinkPatternId: 'blink-wake',
      vibrationPatternId: 'vibration-wake',
      minUrgency: 'normal',
      reminder: { intervalMinutes: 2, maxCount: 10 },
    };
    expect(getRoutingRules(app)).toMatchObject([expected, expected]);
    expect(screen.getByRole('switch', { name: /^Critical/ })).toBeChecked();
  });

  test('Undo restores the app rule and every routing rule', async () => {
    const contextRouting = { work: { channels: [], minUrgency: 'critical' } };
    const app = await renderRule({ contextRouting }, { contexts: [{ name: 'Work' }] });
    const expected = app.getState().settings;
    await pressControl(app, 'Turn on Never miss this');

    await pressControl(app, 'Undo');

    expect(app.getState().settings).toEqual(expected);
  });

  test('is offered above the alert for phone calls, until it is applied', async () => {
    const app = await renderRule({ packageName: 'phone-calls' });

    await pressControl(app, /^Never miss this$/);

    expect(screen.queryByText('One vibration wakes nobody')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Turn on Never miss this' })).toBeNull();
  });
});

test('"Alert for these too" makes low-importance posts alert', async () => {
  const app = await renderRule();
  const post = { packageName: CHAT, importance: 2, text: 'Hello' };
  for (let index = 0; index < 3; index++) await app.postNotification(post);

  await pressControl(app, 'Alert for these too');
  await app.postNotification(post);

  expect(await listActions(app)).toEqual(['silenced', 'silenced', 'silenced', 'fired']);
});

test('the minimum urgency is chosen from a sheet', async () => {
  const app = await renderRule();

  await pressControl(app, /Minimum urgency/);
  await pressControl(app, /^High/, 'radio');

  expect(getRoutingRules(app)[0].minUrgency).toBe('high');
});

test('repeat until seen has an interval and a limit', async () => {
  const app = await renderRule();

  await pressControl(app, /Repeat until seen/, 'switch');
  await pressControl(app, 'Increase repeat interval');
  await pressControl(app, 'Decrease number of repeats');

  expect(getRoutingRules(app)[0].reminder).toEqual({ intervalMinutes: 3, maxCount: 9 });
});

describe('More settings', () => {
  test('sets the cooldown', async () => {
    const app = await renderRule();
    await pressControl(app, 'More settings');

    await pressControl(app, /Pause after an alert/);
    await pressControl(app, '5 minutes', 'radio');

    expect(getAppRule(app).cooldownMs).toBe(300000);
  });

  test('switches ringing off', async () => {
    const app = await renderRule();
    await pressControl(app, 'More settings');

    await pressControl(app, /Ring until answered/, 'switch');

    expect(getAppRule(app).repeatsWhileRinging).toBe(false);
  });

  test('shows the time and reason of the last ignored post', async () => {
    const app = await renderRule();
    await app.postNotification({ packageName: CHAT, hasProgress: true });

    await pressControl(app, 'More settings');

    expect(
      screen.getByText('Today, 12:00: it was a progress, media or status update'),
    ).toBeOnTheScreen();
  });

  test('resets learned urgency after a confirmation', async () => {
    const app = await renderRule();
    await app.postNotification({ packageName: CHAT, text: 'Hello' });
    const [event] = await listEvents(app);
    await app.act(() => app.runtime.services.corrections.correctUrgency(event, 'high'));
    await pressControl(app, 'More settings');

    await pressControl(app, 'Reset learned urgency');
    await pressControl(app, 'Reset');

    expect(app.getState().settings.classifierWeights).toEqual([]);
  });
});

describe("the link to the app's own notification settings", () => {
  test('opens the dialer for phone calls', async () => {
    const app = await renderRule({ packageName: 'phone-calls' });

    await pressControl(app, /own notifications/);

    expect(app.phone.openedScreens).toMatchObject([
      { packageName: app.getState().device.defaultDialerPackage },
    ]);
  });

  test('advises keeping a critical app’s own alert as a backup', async () => {
    await renderRule({ isCritical: true });

    expect(screen.getByText(/leave the app’s own alert on as a backup/)).toBeOnTheScreen();
  });

  test('says when the settings cannot be opened', async () => {
    const app = await renderRule({}, {}, { config: { canOpenScreens: false } });

    await pressControl(app, /own notifications/);

    expect(screen.getByText(/Couldn’t open this app’s notification settings/)).toBeOnTheScreen();
  });
});

describe('deleting the rule', () => {
  test('removes it with its routing rules', async () => {
    const app = await renderRule();

    await pressControl(app, 'Delete rule');
    await pressControl(app, 'Delete');

    expect(app.getState().settings).toMatchObject({ appRules: [], routingRules: [] });
  });

  test('returns to Home', async () => {
    const app = await renderRule();

    await pressControl(app, 'Delete rule');
    await pressControl(app, 'Delete');

    expect(app.getPathname()).toBe('/');
  });

  test('keeps it when the user cancels', async () => {
    const app = await renderRule();

    await pressControl(app, 'Delete rule');
    await pressControl(app, 'Cancel');

    expect(getAppRule(app).id).toBe('chat');
  });
});

test('a link to a deleted rule explains itself', async () => {
  await renderApp({ route: '/apps/deleted' });

  expect(await screen.findByRole('heading', { name: 'This app has no rule' })).toBeOnTheScreen();
});
