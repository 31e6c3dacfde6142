import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '@/dev/browser/chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const PLUM_TILE = 'background: #5B1A57';
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

interface BrandAsset {
  fileName: string;
  sizePx: number;
  logoPercent: number;
  style?: string;
}

// A launcher may mask an adaptive icon to a circle of 66 of its 108 dp, hence the small logo.
const BRAND_ASSETS: BrandAsset[] = [
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 56, style: PLUM_TILE },
  { fileName: 'icon-foreground.png', sizePx: 1024, logoPercent: 35 },
  { fileName: 'icon-monochrome.png', sizePx: 1024, logoPercent: 35, style: WHITE_SILHOUETTE },
  { fileName: 'status-bar-icon.png', sizePx: 96, logoPercent: 80, style: WHITE_SILHOUETTE },
  {
    fileName: 'splash-light.png',
    sizePx: 512,
    logoPercent: 56,
    style: `${PLUM_TILE}; border-radius: 28%`,
  },
  { fileName: 'splash-dark.png', sizePx: 512, logoPercent: 72 },
];

function buildPageHtml({ logoPercent, style = '' }: BrandAsset, logoSvg: string): string {
  return `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
    <div style="display: flex; width: ${logoPercent}%">${logoSvg}</div>
  </div>`;
}

async function renderBrandAssets(): Promise<void> {
  const logoSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const asset of BRAND_ASSETS) {
      await page.setViewportSize({ width: asset.sizePx, height: asset.sizePx });
      await page.setContent(buildPageHtml(asset, logoSvg));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, asset.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderBrandAssets();
