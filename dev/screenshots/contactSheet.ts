import { readFileSync } from 'node:fs';
import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const STYLE = `
  body { margin: 0; }
  main { display: inline-grid; gap: 14px; padding: 14px; background: #d9d2da; }
  figure { margin: 0; font: 600 16px sans-serif; color: #1e1e2e; }
  figcaption { width: 0; min-width: 100%; margin-bottom: 6px; overflow: hidden; white-space: nowrap; }
  img { display: block; border-radius: 14px; }`;

export interface Screenshot {
  caption: string;
  filePath: string;
}

function renderFigure({ caption, filePath }: Screenshot): string {
  const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<figure><figcaption>${caption}</figcaption><img src="${source}"></figure>`;
}

export async function writeContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const columns = `repeat(${Math.min(COLUMN_COUNT, screenshots.length)}, max-content)`;
  const page = await browser.newPage();
  await page.setContent(
    `<style>${STYLE}</style>
     <main style="grid-template-columns: ${columns}">${screenshots.map(renderFigure).join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
