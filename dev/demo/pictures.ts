import { createHash } from 'node:crypto';
import type { Page } from 'playwright-core';
import preset from '@arriero/core/tailwindPreset.json';

const { pen, pad } = preset.theme.colors;
const POINTS_A_LETTER = 16;
const FLOURISHES = [
  'c50 -14 62 6 10 16S130 126 40 148',
  'C420 60 300 4 150 18S-10 130 110 142S340 128 400 104',
  'q30 -6 34 -22L60 142L350 118',
  'c40 -8 30 -50 -20 -44S90 84 24 98',
];

/** A loop for each letter, tall or deep as the letter is, and a flourish: the same for one name. */
function handwriting(name: string): string {
  const quirks = createHash('sha256').update(name).digest();
  const quirk = (index: number) => quirks.readUInt8(index % quirks.length) / 255;
  const slant = 0.15 + quirk(31) * 0.4;
  let left = 50;

  const points = [...name.replace(' ', '').slice(0, 6 + quirk(29) * 4)].flatMap((letter, index) => {
    const isTall = /[\p{Lu}bdfhklt]/u.test(letter);
    const height = (isTall ? 62 : /[gjpqyz]/.test(letter) ? -28 : 19) * (0.8 + quirk(index) * 0.6);
    const loop = (isTall ? 12 : 3) + quirk(index + 10) * (isTall ? 14 : 9);
    const width = (isTall ? 30 : 20) + quirk(index + 20) * 14;
    left += width;
    return Array.from({ length: POINTS_A_LETTER }, (_, step) => {
      const share = step / POINTS_A_LETTER;
      const rise = height * Math.sin(Math.PI * share) ** 2;
      const x = left - width * (1 - share) + loop * Math.sin(2 * Math.PI * share) + rise * slant;
      return `${x.toFixed(1)} ${(116 - rise - x * 0.06).toFixed(1)}`;
    });
  });
  return `M${points.join('L')}${FLOURISHES[quirks.readUInt8(30) % FLOURISHES.length]}`;
}

export async function drawSignature(page: Page, name: string) {
  await page.setContent(`<svg width="420" height="160" style="background: ${pad}">
    <path d="${handwriting(name)}" fill="none" stroke="${pen}" stroke-width="3.2"
      stroke-linecap="round" stroke-linejoin="round"/></svg>`);
  return page.locator('svg').screenshot();
}

/** A printed slip, lying on the dashboard. */
export async function photographPaper(page: Page, lines: string[]) {
  await page.setContent(`<main style="width: fit-content; padding: 70px 50px; background: #3d4043">
    <pre style="padding: 40px 30px 80px; font: 20px/1.7 monospace; background: #f6f3ea;
      rotate: -2deg; box-shadow: 0 6px 18px #000">${lines.join('\n')}</pre></main>`);
  return page.locator('main').screenshot({ type: 'jpeg', quality: 70 });
}
