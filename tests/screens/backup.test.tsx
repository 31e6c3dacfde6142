import { fireEvent, screen } from '@testing-library/react-native';
import { buildSettings } from '@/dev/buildSettings';
import { formatBackup } from '@/lib/backup/backupFile';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema';
import { pressControl } from '@/tests/support/pressControl';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@/tests/support/renderApp';
import { FULL_SETTINGS } from '@/tests/support/storageFixtures';

function listAppLabels(app: RenderedApp) {
  return app.getState().settings.appRules.map(({ label }) => label);
}

describe('export', () => {
  const route = '/settings/export';

  test('offers the file to other apps', async () => {
    const app = await renderApp({ route, settings: FULL_SETTINGS });

    await pressControl(app, 'Export file');

    expect(app.phone.sharedFiles).toMatchObject([{ name: 'beckon-settings-2027-03-01.json' }]);
  });

  test('says when the file includes the hearing profile', async () => {
    await renderApp({ route, settings: FULL_SETTINGS });

    expect(await screen.findByText('Includes your hearing profile')).toBeOnTheScreen();
  });

  test('has no such notice without a hearing profile', async () => {
    await renderApp({ route });

    await screen.findByRole('button', { name: 'Export file' });
    expect(screen.queryByText('Includes your hearing profile')).toBeNull();
  });

  test('reports a file that cannot be written', async () => {
    const app = await renderApp({ route, config: { failingCalls: ['settingsFiles.shareFile'] } });

    await pressControl(app, 'Export file');

    expect(await screen.findByText(/couldn’t be made/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  const route = '/settings/import';

  async function chooseFile(settings: Settings, options: RenderAppOptions = {}) {
    const app = await renderApp({ route, ...options });
    app.phone.queuePickedFile({ name: 'backup.json', text: formatBackup(settings, '1.0.0', 0) });
    await pressControl(app, 'Choose a file');
    return app;
  }

  function setBlinkTiming(onMs: number): Settings {
    const blinkPatterns = [{ ...FULL_SETTINGS.blinkPatterns[0]!, onMs, offMs: 100 }];
    return { ...FULL_SETTINGS, blinkPatterns };
  }

  function getCheckbox(label: string) {
    return screen.getByRole('checkbox', { name: new RegExp(`^${label}`) });
  }

  test('stays ready when the picker is cancelled', async () => {
    const app = await renderApp({ route });

    await pressControl(app, 'Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  test('replaces the settings once confirmed', async () => {
    const app = await chooseFile(FULL_SETTINGS);

    await pressControl(app, 'Import');
    await pressControl(app, 'Replace');

    expect(listAppLabels(app)).toEqual(['Chat', 'Glucose', 'Doorbell', 'Mail']);
    expect(await screen.findByText('Settings imported')).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    const app = await chooseFile(FULL_SETTINGS);

    await pressControl(app, 'Import');
    await pressControl(app, 'Cancel');

    expect(app.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  test('names the apps that would stop alerting', async () => {
    const settings = buildSettings({ apps: [{ packageName: 'org.example.baby', label: 'Baby' }] });
    const app = await chooseFile(FULL_SETTINGS, { settings });

    await pressControl(app, 'Import');

    expect(screen.getByText(/Baby will no longer alert you/)).toBeOnTheScreen();
  });

  test('says when the imported settings could not be saved', async () => {
    const app = await chooseFile(FULL_SETTINGS, { config: { failingCalls: ['storage.multiSet'] } });

    await pressControl(app, 'Import');
    await pressControl(app, 'Replace');

    expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
  });

  test('marks the apps that are not installed', async () => {
    await chooseFile(buildSettings({ apps: [{ packageName: 'com.example.absent' }] }));

    expect(await screen.findByText('Not installed on this phone')).toBeOnTheScreen();
  });

  test('warns of a pattern above 3 flashes a second', async () => {
    await chooseFile(setBlinkTiming(100));

    expect(screen.getByText(/photosensitive epilepsy. Check Slow/)).toBeOnTheScreen();
  });

  test('refuses an out-of-range value with its cause and location', async () => {
    await chooseFile(setBlinkTiming(20));

    expect(screen.getByText(/20 is too low. The lowest allowed is 50./)).toBeOnTheScreen();
    expect(screen.getByText('settings.blinkPatterns[0].onMs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  describe('over the free limit', () => {
    test('says what is left out', async () => {
      await chooseFile(FULL_SETTINGS, { isPremium: false });

      expect(
        screen.getByText('• 1 app\n• The context “Work”\n• Calendar switching\n• Your audiogram'),
      ).toBeOnTheScreen();
    });

    test('is disabled until an app is chosen', async () => {
      await chooseFile(FULL_SETTINGS, { isPremium: false });

      expect(screen.getByRole('button', { name: 'Choose apps to import' })).toBeDisabled();
    });

    test('allows no fourth app', async () => {
      await chooseFile(FULL_SETTINGS, { isPremium: false });

      for (const label of ['Chat', 'Glucose', 'Mail']) fireEvent.press(getCheckbox(label));

      expect(getCheckbox('Doorbell')).toBeDisabled();
    });

    test('takes the chosen apps', async () => {
      const app = await chooseFile(FULL_SETTINGS, { isPremium: false });

      for (const label of ['Glucose', 'Mail']) fireEvent.press(getCheckbox(label));
      await pressControl(app, 'Import 2 apps');
      await pressControl(app, 'Replace');

      expect(listAppLabels(app)).toEqual(['Glucose', 'Mail']);
    });

    test('lifts the limits when premium arrives during the preview', async () => {
      const app = await chooseFile(FULL_SETTINGS, { isPremium: false });

      await app.act(() => app.phone.completePendingPurchase());

      expect(screen.queryByRole('checkbox')).toBeNull();
      expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
    });
  });
});
