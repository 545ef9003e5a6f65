import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { findFaults } from './findFaults';

const PHONES = [
  [360, 640],
  [390, 844],
];
const TEXT_SCALES = [1.3, 1];

/**
 * Measures the screen or dialog on show, on both phones and with text at 130 % and 100 %.
 * With `SCREENSHOT_DIR` set, it also leaves a picture of each there.
 */
export async function expectCabRules(page: Page, name: string) {
  const original = page.viewportSize()!;
  const isLandscape = original.width > original.height;

  for (const [short, long] of PHONES) {
    const [width, height] = isLandscape ? [long, short] : [short, long];
    await page.setViewportSize({ width, height });
    await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));
    for (const scale of TEXT_SCALES) {
      const label = `${name} ${width}x${height} text ${scale * 100}`;
      expect.soft(await page.evaluate(findFaults, scale), label).toEqual([]);
      const folder = process.env.SCREENSHOT_DIR;
      if (folder)
        await page.screenshot({ path: join(folder, `${label.replace(/\W+/g, '-')}.png`) });
    }
  }
  await page.setViewportSize(original);
}
