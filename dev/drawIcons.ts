import { writeFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import preset from '@arriero/core/tailwindPreset.json';
import { MARK } from '@/component/common/mark';
import { chromiumOptions } from './host/chromium';

// Draws the app's icon and splash from the mark, into mobile/assets.

const SIDE = 1024;
const { brand, ink } = preset.theme.colors;

/** The mark, `share` of the side wide, in the middle of a square. */
function square(share: number, ground: string) {
  const scale = (SIDE * share) / MARK.width;
  const [x, y] = [MARK.width, MARK.height].map((length) => Math.round((SIDE - length * scale) / 2));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">
  <rect width="${SIDE}" height="${SIDE}" fill="${ground}"/>
  <path transform="translate(${x} ${y}) scale(${scale.toFixed(3)})" fill="${ink}" fill-rule="evenodd" d="${MARK.path}"/>
</svg>
`;
}

const asset = (name: string) => new URL(`../mobile/assets/${name}`, import.meta.url);
const icon = square(0.72, brand);
// Android cuts launcher and splash icons to a circle of 61 % of the side.
const adaptiveIcon = square(0.48, 'none');

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
for (const [name, svg] of Object.entries({ 'icon.png': icon, 'adaptive-icon.png': adaptiveIcon })) {
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  await writeFile(asset(name), await page.screenshot({ omitBackground: svg === adaptiveIcon }));
}
await writeFile(asset('icon.svg'), icon);
await browser.close();
