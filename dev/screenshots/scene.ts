import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { openPreview, type Preview } from '@/dev/browser/openPreview';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';
import type { Variant } from './variants';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const TRANSITION_MS = 500;
export const SCENE_CONCURRENCY = 2;

export interface PreviewTarget {
  browser: Browser;
  baseUrl: string;
}

/** One screen in one state. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  route: string;
  options?: SimulatedAppOptions;
  /** The clock stands still, so wait with `preview.advanceTime`. */
  steps?: (preview: Preview) => Promise<unknown>;
  /** Makes the viewport as tall as the screen's scrolling content. */
  isFullHeight?: boolean;
}

/** `id` is "<file name>/<scene name>". */
export type LoadedScene = Scene & { id: string };

function loadFeatureScenes(feature: string): LoadedScene[] {
  const sceneModule = createRequire(__filename)(path.join(SCENE_DIRECTORY, `${feature}.ts`));
  const { scenes } = sceneModule as { scenes: Scene[] };
  return scenes.map((scene) => ({ ...scene, id: `${feature}/${scene.name}` }));
}

/** The scenes whose id starts with one of `filters`, or all of them without a filter. */
export function loadScenes(filters: string[]): LoadedScene[] {
  const prefixes = filters.length > 0 ? filters : [''];
  return readdirSync(SCENE_DIRECTORY)
    .map((fileName) => path.basename(fileName, '.ts'))
    .filter((feature) => prefixes.some((prefix) => feature.startsWith(prefix.split('/')[0] ?? '')))
    .flatMap(loadFeatureScenes)
    .filter(({ id }) => prefixes.some((prefix) => id.startsWith(prefix)));
}

export async function waitForRendering({ page }: Preview): Promise<void> {
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  await page.waitForTimeout(TRANSITION_MS);
}

/** Opens the scene, runs its steps, passes it to `inspect` and closes it. */
export async function withScene<Result>(
  { browser, baseUrl }: PreviewTarget,
  { route, options = {}, steps }: Scene,
  { viewport, colorScheme, fontScale }: Variant,
  inspect: (preview: Preview) => Promise<Result>,
): Promise<Result> {
  const preview = await openPreview(browser, baseUrl, {
    route,
    viewport,
    colorScheme,
    isClockRunning: false,
    options: { ...options, config: { fontScale, ...options.config } },
  });
  try {
    await steps?.(preview);
    await preview.page.mouse.move(0, 0);
    await waitForRendering(preview);
    return await inspect(preview);
  } finally {
    await preview.close();
  }
}
