import type { Locator } from 'playwright-core';

const KEYBOARD_HEIGHT = 280;

/** Types into `field`, in a viewport that is as much shorter as a phone's keyboard makes it. */
export async function typeWithKeyboard(field: Locator, text: string): Promise<void> {
  const page = field.page();
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('typeWithKeyboard needs a page with a fixed viewport.');
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  await field.fill(text);
  await field.scrollIntoViewIfNeeded();
}
