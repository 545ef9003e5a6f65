import type { Browser, ViewportSize } from '@playwright/test';
import type { Language } from '@arriero/core/language';
import { printToPdf } from '@arriero/dev/host/chromium';
import { createPhoneServer } from '@arriero/dev/host/phoneServer';
import { SWITCHES_KEY, type Switches } from '@arriero/dev/phone/protocol';
import { APP_EXPORT } from './build';
import { Phone } from './Phone';

export const LOCALES = { en: 'en-GB', es: 'es-ES' };
export const SMALL_PHONE = { width: 360, height: 640 };
export const USUAL_PHONE = { width: 390, height: 844 };

export interface PhoneOptions {
  /** The system's language. */
  language?: Language;
  size?: ViewportSize;
  timeZone?: string;
  switches?: Partial<Switches>;
  /** Puts time under the control of `page.clock`, starting from this moment. */
  clock?: Date;
}

/** A new phone, with empty storage, showing the exported app. */
export async function launchPhone(browser: Browser, apiUrl: string, options: PhoneOptions = {}) {
  const {
    language = 'en',
    size = USUAL_PHONE,
    timeZone = 'Europe/Madrid',
    switches = {},
  } = options;
  const server = await createPhoneServer({
    apiUrl,
    printer: { toPdf: (html) => printToPdf(browser, html) },
    app: { exportFolder: APP_EXPORT },
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const localStorage = [{ name: SWITCHES_KEY, value: JSON.stringify(switches) }];
  const context = await browser.newContext({
    viewport: size,
    locale: LOCALES[language],
    timezoneId: timeZone,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  const page = await context.newPage();
  const phone = new Phone(page, size);
  const crashes: Error[] = [];
  page.on('pageerror', (error) => crashes.push(error));

  await page.exposeFunction('reportToTest', phone.receive.bind(phone));
  // Links are recorded, never followed.
  await page.addInitScript(`
    window.open = () => null;
    addEventListener('message', ({ data }) => data.kind && reportToTest(data));
  `);
  if (options.clock) await page.clock.install({ time: options.clock });
  await page.goto(origin);

  async function close() {
    await context.close();
    await server.close();
  }
  return { phone, crashes, close };
}
