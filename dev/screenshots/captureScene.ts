import path from 'node:path';
import { PROJECT_DIRECTORY } from '@/dev/browser/expoCli';
import type { Preview } from '@/dev/browser/openPreview';
import type { Screenshot } from './contactSheet';
import { waitForRendering, withScene, type LoadedScene, type PreviewTarget } from './scene';
import { VARIANTS, type VariantName } from './variants';

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const MAX_VIEWPORT_HEIGHT = 4000;

export interface Capture extends Screenshot {
  pageErrors: string[];
}

function measureScrollOverflow(): number {
  const overflows = [...document.querySelectorAll('#root *')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function expandViewport(preview: Preview, variantName: VariantName): Promise<void> {
  const { width, height } = VARIANTS[variantName].viewport;
  const overflow = await preview.page.evaluate(measureScrollOverflow);
  if (overflow === 0) return;
  await preview.page.setViewportSize({
    width,
    height: Math.min(MAX_VIEWPORT_HEIGHT, height + overflow),
  });
  await waitForRendering(preview);
}

export function captureScene(
  target: PreviewTarget,
  scene: LoadedScene,
  variantName: VariantName,
): Promise<Capture> {
  return withScene(target, scene, VARIANTS[variantName], async (preview) => {
    if (scene.isFullHeight) await expandViewport(preview, variantName);
    const filePath = path.join(OUTPUT_DIRECTORY, `${scene.id}.${variantName}.png`);
    await preview.page.screenshot({ path: filePath });
    return { caption: `${scene.id} (${variantName})`, filePath, pageErrors: preview.errors };
  });
}
