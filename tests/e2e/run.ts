import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { withPreviewUrl } from '@/dev/browser/staticPreview';

const ACCESSIBILITY_FILE = 'accessibility.test.ts';

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    'journeys-only': { type: 'boolean', default: false },
    'axe-only': { type: 'boolean', default: false },
  },
});

function listTestFiles() {
  const journeyFiles = readdirSync(__dirname).filter(
    (name) =>
      name.endsWith('.test.ts') &&
      name !== ACCESSIBILITY_FILE &&
      (filters.length === 0 || filters.some((filter) => name.startsWith(filter))),
  );
  return [
    ...(flags['axe-only'] ? [] : journeyFiles),
    ...(flags['journeys-only'] ? [] : [ACCESSIBILITY_FILE]),
  ].map((name) => path.join(__dirname, name));
}

async function runTests(files: string[], previewUrl: string) {
  const runner = spawn(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-concurrency=2', '--test-reporter=spec', ...files],
    {
      env: { ...process.env, PREVIEW_URL: previewUrl, SCENE_FILTERS: JSON.stringify(filters) },
      stdio: 'inherit',
    },
  );
  const [exitCode] = await once(runner, 'exit');
  return exitCode ?? 1;
}

async function runBrowserTests() {
  const files = listTestFiles();
  if (files.length === 0) throw new Error(`No journey file starts with ${filters.join(' or ')}`);
  process.exitCode = await withPreviewUrl(flags.url, (previewUrl) => runTests(files, previewUrl));
}

void runBrowserTests();
