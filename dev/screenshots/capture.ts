import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';

const REGULAR_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};

// In this order each variant changes one setting of the previous one.
const VARIANTS = [
  {colorScheme: 'light', viewport: REGULAR_VIEWPORT},
  {colorScheme: 'dark', viewport: REGULAR_VIEWPORT},
  {colorScheme: 'dark', viewport: SMALL_VIEWPORT},
  {colorScheme: 'light', viewport: SMALL_VIEWPORT},
] as const;

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
}

/** Applies the size and colour scheme in which scenes run. */
export function resetVariant(page: Page): Promise<void> {
  return applyVariant(page, VARIANTS[0]);
}

export function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(() => window.previewPhone!.waitUntilIdle());
}

/** Writes `<name>.<colour scheme>.<width>.png` for each variant. A repeated `name` is an error. */
export async function captureVariants(
  page: Page,
  outputDirectory: string,
  name: string,
): Promise<void> {
  // page.screenshot() lacks the protocol's fast encoding option.
  const session = await page.context().newCDPSession(page);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitUntilIdle(page);
    const {data} = await session.send('Page.captureScreenshot', {optimizeForSpeed: true});
    const fileName = `${name}.${variant.colorScheme}.${variant.viewport.width}.png`;
    await writeFile(path.join(outputDirectory, fileName), data, {encoding: 'base64', flag: 'wx'});
  }
  await session.detach();
}
