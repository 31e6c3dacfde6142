import { buildSettings } from '@/dev/buildSettings';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE, TYPICAL_SETTINGS_FIELDS } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import { formatBackup } from '@/lib/backup/backupFile';
import { MINUTE_MS } from '@/lib/schedule/interval';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema';

const FREE_USER: SimulatedAppOptions = { isPremium: false, permissions: { calendar: false } };
const TYPICAL_SETTINGS = buildSettings(TYPICAL_SETTINGS_FIELDS);

function formatFile(settings: Settings): string {
  return formatBackup(settings, '1.0.0', Date.parse('2027-02-20T10:00:00Z'));
}

function formatFileWithBlink(onMs: number): string {
  const blinkPatterns = TYPICAL_SETTINGS.blinkPatterns.map((blink) => ({
    ...blink,
    onMs,
    offMs: 100,
  }));
  return formatFile({ ...TYPICAL_SETTINGS, blinkPatterns });
}

function createImportScene(
  name: string,
  options: SimulatedAppOptions,
  text: string,
  laterSteps?: Scene['steps'],
): Scene {
  return {
    name,
    route: '/settings/import',
    options,
    async steps(preview) {
      const file = { name: 'beckon-settings-2027-02-20.json', text };
      await preview.evaluate((app, picked) => app.phone.queuePickedFile(picked), file);
      await preview.page.getByRole('button', { name: 'Choose a file' }).click();
      await preview.page.getByText(file.name).waitFor();
      await laterSteps?.(preview);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'premium', route: '/settings', options: TYPICAL_SAMPLE, isFullHeight: true },
  { name: 'free', route: '/settings', options: FREE_USER },
  {
    name: 'cannot-save',
    route: '/settings',
    options: { ...TYPICAL_SAMPLE, config: { failingCalls: ['storage.multiSet'] } },
    steps: ({ advanceTime }) => advanceTime(6 * MINUTE_MS),
  },
  {
    name: 'delete-all',
    route: '/settings',
    options: TYPICAL_SAMPLE,
    steps: ({ page }) => page.getByRole('button', { name: 'Delete all data' }).click(),
  },
  { name: 'appearance', route: '/settings/appearance', options: TYPICAL_SAMPLE },
  { name: 'privacy', route: '/settings/privacy', options: TYPICAL_SAMPLE, isFullHeight: true },
  { name: 'licenses', route: '/settings/licenses', options: TYPICAL_SAMPLE },
  {
    name: 'license-terms',
    route: '/settings/licenses',
    options: TYPICAL_SAMPLE,
    steps: ({ page }) => page.getByRole('button', { name: 'AndroidX' }).click(),
  },
  { name: 'export', route: '/settings/export', options: TYPICAL_SAMPLE },
  { name: 'import', route: '/settings/import', options: TYPICAL_SAMPLE },
  createImportScene('import-preview', {}, formatFile(TYPICAL_SETTINGS)),
  createImportScene('import-fast-blink', {}, formatFileWithBlink(100)),
  createImportScene('import-free', FREE_USER, formatFile(TYPICAL_SETTINGS), ({ page }) =>
    page.getByRole('checkbox', { name: 'Phone calls' }).click(),
  ),
  createImportScene(
    'import-long-names',
    FREE_USER,
    formatFile(LONG_NAMES_SAMPLE.settings ?? DEFAULT_SETTINGS),
  ),
  createImportScene('import-confirm', TYPICAL_SAMPLE, formatFile(DEFAULT_SETTINGS), ({ page }) =>
    page.getByRole('button', { name: 'Import', exact: true }).click(),
  ),
  createImportScene('import-invalid', TYPICAL_SAMPLE, formatFileWithBlink(20)),
  createImportScene('import-truncated', TYPICAL_SAMPLE, formatFile(TYPICAL_SETTINGS).slice(0, 500)),
];
