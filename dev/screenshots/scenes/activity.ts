import type { Preview } from '@/dev/browser/openPreview';
import { buildFullLog } from '@/dev/sample/largeSample';
import { LONG_NAMES_SAMPLE } from '@/dev/sample/longNamesSample';
import { TYPICAL_SAMPLE } from '@/dev/sample/typicalSample';
import type { Scene } from '@/dev/screenshots/scene';
import { typeWithKeyboard } from '@/dev/screenshots/typeWithKeyboard';
import { MINUTE_MS } from '@/lib/schedule/interval';

const route = '/activity';
const options = TYPICAL_SAMPLE;

async function openEntry({ page }: Preview, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: query }).first().click();
}

async function chooseUrgency(preview: Preview, query: string, urgency: string): Promise<void> {
  await openEntry(preview, query);
  await preview.page.getByRole('radio', { name: urgency }).click();
}

export const scenes: Scene[] = [
  { name: 'list', route, options },
  { name: 'long-names', route, options: LONG_NAMES_SAMPLE },
  {
    name: 'outage',
    route,
    options,
    steps: async ({ evaluate, advanceTime }) => {
      await evaluate((app) => app.phone.revokePermission('notificationAccess'));
      await advanceTime(28 * MINUTE_MS);
      await evaluate((app) => app.phone.grantPermission('notificationAccess'));
      await advanceTime(0);
    },
  },
  { name: 'empty', route },
  {
    name: 'no-match',
    route,
    options,
    steps: ({ page }) => page.getByRole('searchbox').fill('parcel'),
  },
  {
    name: 'loading',
    route,
    options: { ...options, config: { callDelaysMs: { 'storage.multiGet': 1000 } } },
  },
  {
    name: 'failed',
    route,
    options: { ...options, config: { failingCalls: ['storage.multiGet'] } },
  },
  {
    name: 'app-filter',
    route,
    options,
    steps: ({ page }) => page.getByRole('button', { name: 'Filter by app' }).click(),
  },
  {
    name: 'app-filter-many',
    route,
    options: { logEntries: buildFullLog().slice(-200) },
    steps: ({ page }) => page.getByRole('button', { name: 'Filter by app' }).click(),
  },
  {
    name: 'keyboard',
    route,
    options,
    steps: ({ page }) => typeWithKeyboard(page.getByRole('searchbox'), 'held'),
  },
  {
    name: 'sheet-rule-deleted',
    route,
    options: { logEntries: buildFullLog().slice(-3) },
    steps: (preview) => openEntry(preview, 'Vibrated'),
  },
  {
    name: 'sheet-preview',
    route,
    options,
    steps: (preview) => chooseUrgency(preview, 'school', 'Critical'),
  },
  {
    name: 'sheet-shortfall',
    route,
    options,
    steps: (preview) => chooseUrgency(preview, 'below your minimum', 'Critical'),
  },
  {
    name: 'sheet-fixed',
    route,
    options,
    steps: async (preview) => {
      await chooseUrgency(preview, 'below your minimum', 'Critical');
      await preview.page.getByRole('button', { name: 'Mark the app critical' }).click();
    },
  },
  {
    name: 'sheet-corrected',
    route,
    options,
    steps: async (preview) => {
      await chooseUrgency(preview, 'school', 'Critical');
      await preview.page.getByRole('button', { name: 'Save correction' }).click();
      await openEntry(preview, 'school');
    },
  },
];
