import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { CHAT, createScheduledOptions } from '@/tests/support/scheduledApp';
import { createTrigger } from '@/tests/support/scheduleFixtures';

const WORK = {
  name: 'Work',
  timeTriggers: [createTrigger([1, 2, 3, 5], '09:00', '17:00')],
  calendarKeywords: ['standup'],
};

async function renderContexts(options: RenderAppOptions = {}) {
  const apps = [{ ...CHAT, contextRouting: { work: { flashOn: true } } }];
  const app = await renderApp({
    route: '/schedule',
    ...createScheduledOptions('Mon 12:00', { apps, contexts: [WORK] }),
    ...options,
  });
  await pressControl(app, 'Contexts', 'tab');
  return app;
}

async function renderEditor(rowName: RegExp, options: RenderAppOptions = {}) {
  const app = await renderContexts(options);
  await pressControl(app, rowName);
  return app;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('list', () => {
  test("shows a context's triggers and that it is active", async () => {
    await renderContexts();

    expect(screen.getByRole('button', { name: /^Work/ })).toHaveTextContent(
      /Active.*Mon–Wed, Fri · 09:00 – 17:00.*Calendar: standup/,
    );
  });

  test('shows calendar triggers as inactive without the permission', async () => {
    await renderContexts({ permissions: { calendar: false } });

    expect(screen.getByRole('button', { name: /Calendar \(inactive\)/ })).toBeOnTheScreen();
  });

  test('activates calendar triggers through the fix beside them', async () => {
    const app = await renderContexts({ permissions: { calendar: false } });

    await pressControl(app, 'Allow calendar access');

    expect(screen.queryByText(/inactive/)).toBeNull();
  });

  test('opens Premium in place of a new context on the free plan', async () => {
    const app = await renderEditor(/Create context/, { isPremium: false });

    expect(app.getPathname()).toBe('/premium');
  });
});

describe('editor', () => {
  test('saves every field of a new context', async () => {
    const app = await renderEditor(/Create context/);

    typeText('Name', ' Night  shift ');
    await pressControl(app, 'Amber', 'radio');
    await pressControl(app, /Add a time/);
    await pressControl(app, 'Monday', 'checkbox');
    app.phone.queuePickedTime('21:00');
    await pressControl(app, /^From/);
    typeText('Word to look for', 'rota');
    await pressControl(app, 'Add');
    await pressControl(app, /Never quiet/, 'radio');
    await pressControl(app, 'Save');

    expect(app.getState().settings.contexts.at(-1)).toMatchObject({
      name: 'Night shift',
      colour: 'amber',
      timeTriggers: [createTrigger([2, 3, 4, 5], '21:00', '17:00')],
      calendarKeywords: ['rota'],
      quietHoursMode: 'never',
    });
    expect(screen.getByRole('button', { name: /^Night shift/ })).toBeOnTheScreen();
  });

  test('saves a keyword that was typed and not added', async () => {
    const app = await renderEditor(/^Work/);

    typeText('Word to look for', 'review');
    await pressControl(app, 'Save');

    expect(app.getState().settings.contexts[1]?.calendarKeywords).toEqual(['standup', 'review']);
  });

  test.each([
    ['', 'Give this context a name.'],
    ['work ', 'You already have a context with this name.'],
  ])('refuses the name "%s"', async (name, message) => {
    const app = await renderEditor(/Create context/);

    typeText('Name', name);
    await pressControl(app, 'Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(app.getState().settings.contexts).toHaveLength(2);
  });

  test('refuses a time with no day', async () => {
    const app = await renderEditor(/^Work/);
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Friday']) {
      await pressControl(app, day, 'checkbox');
    }

    await pressControl(app, 'Save');

    expect(screen.getByRole('alert', { name: /Choose at least one day/ })).toBeOnTheScreen();
  });

  test('says that Do Not Disturb still applies to a context that is never quiet', async () => {
    const app = await renderEditor(/^Work/);

    await pressControl(app, /Never quiet/, 'radio');

    expect(screen.getByText(/Do Not Disturb still holds alerts/)).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    const app = await renderEditor(/^Work/);
    typeText('Name', 'Office');

    await pressControl(app, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks before discarding a keyword that was typed and not added', async () => {
    const app = await renderEditor(/^Work/);
    typeText('Word to look for', 'review');

    await pressControl(app, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('names the apps whose settings a deletion removes', async () => {
    const app = await renderEditor(/^Work/);

    await pressControl(app, 'Delete context');

    expect(screen.getByText(/its own alert settings for Chat/)).toBeOnTheScreen();
  });

  test('deletes a context together with its routing rules', async () => {
    const app = await renderEditor(/^Work/);

    await pressControl(app, 'Delete context');
    await pressControl(app, 'Delete');

    expect(app.getState().settings).toMatchObject({
      contexts: [{ id: 'default' }],
      routingRules: [{ contextId: 'default' }],
    });
    expect(app.getPathname()).toBe('/schedule');
  });

  test('offers no deletion for Default', async () => {
    await renderEditor(/^Default/);

    expect(screen.getByText(/can’t be deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete context' })).toBeNull();
  });

  test('keeps existing keywords and locks new ones without premium', async () => {
    await renderEditor(/^Work/, { isPremium: false });

    expect(screen.getByRole('button', { name: 'Remove standup' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Word to look for')).toBeNull();
  });

  test('is locked for a link to a new context without premium', async () => {
    await renderApp({ route: '/contexts/new', isPremium: false });

    expect(screen.getByRole('heading', { name: /part of Premium/ })).toBeOnTheScreen();
  });

  test('explains a link to an unknown context', async () => {
    await renderApp({ route: '/contexts/unknown' });

    expect(screen.getByRole('heading', { name: 'This context is gone' })).toBeOnTheScreen();
  });
});
