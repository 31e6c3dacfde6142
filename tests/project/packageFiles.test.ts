import fs from 'node:fs';
import path from 'node:path';
import appConfig from '@/app.json';
import packageJson from '@/package.json';

test('app.json and package.json have the same version', () => {
  expect(appConfig.expo.version).toBe(packageJson.version);
});

test('the lockfile names no registry, so that it installs from any mirror', () => {
  const lockfile = fs.readFileSync(path.join(__dirname, '../../package-lock.json'), 'utf8');

  expect(lockfile.includes('"resolved":')).toBe(false);
});
