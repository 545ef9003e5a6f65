import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import {
  dangerousGoodsLine,
  DOMESTIC,
  LOADING,
  reserve,
  sampleGoodsLine,
} from '../../samples/consignments';
import { decide, expenseItem, push, work } from '../../support/work';
import { expect, test } from '../support/fixtures';
import {
  chooseImportFile,
  getButton,
  getField,
  getLink,
  getPageTitle,
  getRow,
  getSection,
  openPath,
} from './actions';
import { buildOrdersCsv, expireAdminSession, seedDirectory } from './seed';

const NARROW_VIEWPORT = { width: 360, height: 740 };

/** Runs axe and checks for horizontal overflow. With `SCREENSHOT_DIR` set, it saves screenshots. */
async function expectAccessible(page: Page, name: string) {
  const screenshotDirectory = process.env.SCREENSHOT_DIR;
  const saveScreenshot = async (suffix: string) =>
    screenshotDirectory &&
    page.screenshot({ path: join(screenshotDirectory, `panel ${name} ${suffix}.png`) });

  await expect(page.getByText('One moment…')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .setLegacyMode()
    .analyze();
  const violationSummaries = violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`,
  );
  expect.soft(violationSummaries, name).toEqual([]);
  await saveScreenshot('wide');

  const originalViewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(contentWidth, name).toBeLessThanOrEqual(NARROW_VIEWPORT.width);
  await saveScreenshot('narrow');
  await page.setViewportSize(originalViewport);
}

async function expectAccessibleDialog(trigger: Locator, name: string) {
  const page = trigger.page();
  await trigger.click();
  await expect(page.getByRole('dialog').and(page.locator(':focus-within'))).toBeVisible();
  await expectAccessible(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('sign-in is accessible, with its validation errors', async ({ page, server }) => {
  await page.goto(`${server.url}/panel/`);
  await getButton(page, 'Sign in').click();
  await expect(getField(page, 'E-mail')).toHaveAccessibleDescription('Fill this in.');
  await expectAccessible(page, 'sign-in');
});

test('onboarding, company, account and the not-found page are accessible', async ({ panel }) => {
  for (const path of ['consignments', 'company', 'account', 'unknown']) {
    await openPath(panel, path);
    await expect(getPageTitle(panel)).toBeVisible();
    await expectAccessible(panel, path);
  }
});

test('clients, vehicles, users and their dialogs are accessible', async ({ panel, company }) => {
  const { shipper, vehicle } = await seedDirectory(company);
  const dialogLinksByPage = {
    Clients: ['New client', shipper.name],
    Vehicles: ['New vehicle', vehicle.plate],
    Users: ['New user', 'Ana Ruiz', 'Reset password for Ana Ruiz'],
  };
  for (const [pageTitle, linkNames] of Object.entries(dialogLinksByPage)) {
    await getLink(panel, pageTitle).click();
    await expect(getLink(panel, linkNames[1])).toBeVisible();
    await expectAccessible(panel, pageTitle);
    for (const name of linkNames) await expectAccessibleDialog(getLink(panel, name), name);
  }
});

test('the consignment list, detail and their dialogs are accessible', async ({
  panel,
  company,
}) => {
  const assigned = await company.createConsignment({
    ...DOMESTIC,
    goodsLines: [sampleGoodsLine(), dangerousGoodsLine()],
  });
  await work(company.driver, assigned, [...LOADING, reserve({ reason: 'nobody_present' })]);
  await decide(company.admin, assigned, 'amend', {
    trailer: { trailerPlate: 'R 1111 BBB' },
    reason: 'Avería',
  });
  await company.supervisor.post(`/consignments/${assigned.id}/notes`, {
    id: crypto.randomUUID(),
    text: 'Llamar al cliente',
  });

  await expect(getButton(panel, `DeCA ${assigned.number}`)).toBeVisible();
  await expectAccessible(panel, 'list');
  await expectAccessibleDialog(getButton(panel, 'Evidence file'), 'evidence');
  await expectAccessibleDialog(getButton(panel, `DeCA ${assigned.number}`), 'PDF');

  await getLink(panel, assigned.number).click();
  await expect(getSection(panel, 'Internal notes')).toContainText('Llamar al cliente');
  await expectAccessible(panel, 'detail');
  for (const name of [
    'Amend',
    'Change driver',
    'Cancel consignment',
    'Mark as dealt with',
    'Revoke',
  ]) {
    await expectAccessibleDialog(getLink(panel, name).first(), name);
  }
});

test('the consignment forms are accessible, with errors and the discard dialog', async ({
  panel,
  company,
}) => {
  const { id } = await company.createConsignment({
    goodsLines: [dangerousGoodsLine()],
    specialPermit: 'ACC-1',
  });
  await openPath(panel, `consignments/${id}/edit`);
  await expect(getField(panel, 'Special permit')).toBeVisible();
  await expectAccessible(panel, 'edit');

  await openPath(panel, 'consignments/new');
  await getField(panel, 'Packages').fill('many');
  await getButton(panel, 'Create consignment').click();
  await expect(getField(panel, 'Shipper')).toBeFocused();
  await expectAccessible(panel, 'new');
  await expectAccessibleDialog(getLink(panel, 'Clients'), 'discard');
});

test('each step of an import is accessible', async ({ panel, company }) => {
  await seedDirectory(company);
  await openPath(panel, 'consignments/import');
  await expect(getButton(panel, 'Choose a file')).toBeVisible();
  await expectAccessible(panel, 'import');

  await chooseImportFile(panel, buildOrdersCsv('heavy'));
  await expect(getRow(panel, 'heavy')).toBeVisible();
  await expectAccessible(panel, 'import problems');

  await chooseImportFile(panel, buildOrdersCsv('1200', '850,5'));
  await expect(getRow(panel, 'PED-2')).toBeVisible();
  await expectAccessible(panel, 'import preview');
});

test('expenses and a receipt are accessible', async ({ panel, company }) => {
  await push(company.driver, [await expenseItem(company.driver, { date: '2026-03-29' })]);
  await openPath(panel, 'expenses?month=2026-03');
  await expect(getSection(panel, 'Totals by driver')).toBeVisible();
  await expectAccessible(panel, 'expenses');
  await expectAccessibleDialog(panel.getByRole('button', { name: 'Receipt' }), 'receipt');
});

test('the download error dialog is accessible', async ({ panel }) => {
  await openPath(panel, 'expenses');
  await panel.route('**/admin/exports/**', (route) => route.abort());
  await expectAccessibleDialog(getButton(panel, 'Export to Excel'), 'download error');
});

test('the expired session dialog is accessible', async ({ panel, company }) => {
  await expireAdminSession(company);
  await expect(getField(panel.getByRole('dialog'), 'Company code')).toBeFocused();
  await expectAccessible(panel, 'expired session');
});

test("a public link's notice page is accessible", async ({ page, company }) => {
  const { copyUrl } = await company.createConsignment();
  await page.goto(copyUrl!);
  await expectAccessible(page, 'public notice');
});
