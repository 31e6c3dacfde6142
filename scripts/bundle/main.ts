import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findViolations, type BundleSummary } from './findViolations';

const OUTPUT_DIRECTORY = 'build/android-export';

function exportBundle(): BundleSummary {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata.android.bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { bytecodeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

const bundle = exportBundle();
const violations = findViolations(bundle);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`The Android bundle has ${bundle.bytecodeBytes} bytes and no development file.`);
}
