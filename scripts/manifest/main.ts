import appConfig from '@/app.json';
import { findViolations } from './findViolations';
import { readManifest } from './readManifest';

async function checkManifest(manifestPath: string | undefined): Promise<void> {
  if (manifestPath === undefined) {
    console.error('Usage: npm run check:manifest -- MERGED_RELEASE_MANIFEST_PATH');
    process.exitCode = 2;
    return;
  }
  const violations = findViolations(
    await readManifest(manifestPath, appConfig.expo.android.package),
  );
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
    return;
  }
  console.log(`${manifestPath} declares only what the allowlist permits.`);
}

void checkManifest(process.argv[2]);
