import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import axe from 'axe-core';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '@/dev/browser/chromium';
import { loadScenes, SCENE_CONCURRENCY, withScene } from '@/dev/screenshots/scene';
import { VARIANTS } from '@/dev/screenshots/variants';
import { getPreviewUrl } from './journey';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listSeriousFindings(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ exclude: [['.system-ui']] }, { resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
    );
}

let browser: Browser;

before(async () => {
  browser = await launchChromium();
});

after(() => browser.close());

describe('scenes', { concurrency: SCENE_CONCURRENCY }, () => {
  for (const scene of loadScenes(JSON.parse(process.env.SCENE_FILTERS ?? '[]'))) {
    test(`${scene.id} has no serious accessibility finding and no page error`, async () => {
      const target = { browser, baseUrl: getPreviewUrl() };

      const problems = await withScene(target, scene, VARIANTS.light, async ({ page, errors }) => [
        ...(await listSeriousFindings(page)),
        ...errors,
      ]);

      if (problems.length > 0) assert.fail(problems.join('\n\n'));
    });
  }
});
