import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '@/dev/browser/chromium';
import { withPreviewUrl } from '@/dev/browser/staticPreview';
import { captureScene, OUTPUT_DIRECTORY } from './captureScene';
import { writeContactSheet, type Screenshot } from './contactSheet';
import { loadScenes, SCENE_CONCURRENCY, type LoadedScene, type PreviewTarget } from './scene';
import { parseVariantNames, type VariantName } from './variants';

const MAX_ERROR_LENGTH = 800;

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    variant: { type: 'string' },
    full: { type: 'boolean', default: false },
    sheet: { type: 'boolean', default: false },
    'sheet-size': { type: 'string', default: '5' },
  },
});

function reportError(subject: string, error: unknown): void {
  console.error(`${subject}: ${String(error).slice(0, MAX_ERROR_LENGTH)}`);
  process.exitCode = 1;
}

async function captureVariants(
  target: PreviewTarget,
  scene: LoadedScene,
  variantNames: VariantName[],
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  const isFullHeight = flags.full || scene.isFullHeight;
  for (const variantName of variantNames) {
    try {
      const capture = await captureScene(target, { ...scene, isFullHeight }, variantName);
      screenshots.push(capture);
      console.log(capture.filePath);
      new Set(capture.pageErrors).forEach((error) => reportError('  Page error', error));
    } catch (error) {
      reportError(`${scene.id} (${variantName}) failed`, error);
      break;
    }
  }
  return screenshots;
}

async function captureScenes(
  target: PreviewTarget,
  scenes: LoadedScene[],
  variantNames: VariantName[],
): Promise<Screenshot[]> {
  const screenshotsByScene: Screenshot[][] = [];
  // The workers share one iterator, so each scene goes to exactly one of them.
  const remainingScenes = scenes.entries();

  async function runWorker(): Promise<void> {
    for (const [index, scene] of remainingScenes) {
      screenshotsByScene[index] = await captureVariants(target, scene, variantNames);
    }
  }

  await Promise.all(Array.from({ length: SCENE_CONCURRENCY }, runWorker));
  return screenshotsByScene.flat();
}

async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  sheetSize: number,
): Promise<void> {
  const sheetName = filters.join('+').replaceAll('/', '-').slice(0, 100) || 'all';
  for (let index = 0; index * sheetSize < screenshots.length; index += 1) {
    const outputPath = path.join(OUTPUT_DIRECTORY, 'sheets', `${sheetName}.${index + 1}.png`);
    const start = index * sheetSize;
    await writeContactSheet(browser, screenshots.slice(start, start + sheetSize), outputPath);
    console.log(outputPath);
  }
}

async function captureScreenshots(): Promise<void> {
  const variantNames = parseVariantNames(flags.variant);
  const sheetSize = Number(flags['sheet-size']);
  if (!Number.isInteger(sheetSize) || sheetSize < 1) {
    throw new Error(`--sheet-size must be a positive integer: ${flags['sheet-size']}`);
  }
  const scenes = loadScenes(filters);
  if (scenes.length === 0) throw new Error(`No scene id starts with ${filters.join(' or ')}`);

  await withPreviewUrl(flags.url, async (baseUrl) => {
    const browser = await launchChromium();
    try {
      const screenshots = await captureScenes({ browser, baseUrl }, scenes, variantNames);
      if (flags.sheet) await writeContactSheets(browser, screenshots, sheetSize);
    } finally {
      await browser.close();
    }
  });
}

captureScreenshots().catch((error: unknown) => reportError('screenshots', error));
