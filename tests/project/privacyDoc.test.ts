import fs from 'node:fs';
import path from 'node:path';
import { ALLOWED_PERMISSIONS } from '@/scripts/manifest/allowlist';

const PERMISSION_ROW_PATTERN = /^\| `([a-z.]+\.[A-Z_]+)` +\| (.+?) +\|$/gm;

test('docs/privacy.md lists exactly the allowed permissions, each with its reason', () => {
  const markdown = fs.readFileSync(path.join(__dirname, '../../docs/privacy.md'), 'utf8');

  const rows = [...markdown.matchAll(PERMISSION_ROW_PATTERN)].map(([, name, reason]) => [
    name,
    reason,
  ]);

  expect(Object.fromEntries(rows)).toEqual(ALLOWED_PERMISSIONS);
});
