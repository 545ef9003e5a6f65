import { test as base, expect, type Page } from '@playwright/test';
import type { LoginRequest } from '@arriero/core/accounts/account';
import { createTestCompany, type TestCompany } from '../../support/company';
import { startTestServer, type TestServer } from '../../support/server';
import { launchPhone, type PhoneOptions } from './launchPhone';
import type { Phone } from './Phone';

interface Fixtures {
  /** A company that no other test sees. */
  company: TestCompany;
  /** Opens a new phone on the sign-in screen. An uncaught error in its app fails the test. */
  openPhone: (options?: PhoneOptions & { apiUrl?: string }) => Promise<Phone>;
  /** In English, at 390 × 844. */
  phone: Phone;
  /** The panel, with the company's admin signed in. */
  panel: Page;
}

export async function signInToPanel(page: Page, serverUrl: string, login: LoginRequest) {
  await page.goto(`${serverUrl}/panel/`);
  for (const [name, value] of Object.entries(login)) {
    await page.locator(`input[name=${name}]`).fill(value);
  }
  await page.keyboard.press('Enter');
  await expect(page.getByRole('navigation').first()).toBeVisible();
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  company: async ({ server }, use) => use(await createTestCompany(server)),

  async openPhone({ browser, server }, use) {
    const opened: Awaited<ReturnType<typeof launchPhone>>[] = [];
    await use(async ({ apiUrl = server.url, ...options } = {}) => {
      const launched = await launchPhone(browser, apiUrl, options);
      opened.push(launched);
      return launched.phone;
    });
    for (const { close } of opened) await close();
    expect(opened.flatMap(({ crashes }) => crashes.map(({ stack }) => stack))).toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),

  async panel({ page, server, company }, use) {
    await signInToPanel(page, server.url, company.admin.login);
    await use(page);
  },
});

export { expect };
