import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { launchChromium } from '@/dev/browser/chromium';
import { openPreview, type Preview, type PreviewOptions } from '@/dev/browser/openPreview';
import { toId } from '@/dev/buildSettings';
import { OUTPUT_DIRECTORY } from '@/dev/screenshots/captureScene';

export function getPreviewUrl() {
  const previewUrl = process.env.PREVIEW_URL;
  assert.ok(previewUrl, 'PREVIEW_URL is not set. Run these tests with `npm run test:e2e`.');
  return previewUrl;
}

/** A test on a new phone in Chromium. A page error fails it, and a failure leaves a screenshot. */
export function testJourney(
  name: string,
  options: PreviewOptions,
  runSteps: (preview: Preview) => Promise<void>,
) {
  test(name, async (context) => {
    const browser = await launchChromium();
    context.after(() => browser.close());
    const preview = await openPreview(browser, getPreviewUrl(), options);
    try {
      await runSteps(preview);
    } catch (error) {
      const screenshotPath = path.join(OUTPUT_DIRECTORY, 'failures', `${toId(name)}.png`);
      await preview.page.screenshot({ path: screenshotPath });
      context.diagnostic(`Screenshot: ${screenshotPath}`);
      preview.errors.forEach((pageError) => context.diagnostic(`Page error: ${pageError}`));
      throw error;
    }
    assert.deepEqual(preview.errors, []);
  });
}
