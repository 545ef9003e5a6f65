import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { SetupError } from './SetupError';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright's launch options for the Chromium of this machine. */
export function chromiumOptions() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

/** Whoever launches it closes it, also on Ctrl-C. */
export const launchChromium = () =>
  chromium.launch({ ...chromiumOptions(), handleSIGINT: false, handleSIGTERM: false });

/** Prints HTML as a phone's print service does, with no network. */
export async function printToPdf(browser: Browser, html: string) {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}
