import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const getField = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).and(scope.locator('input, select, textarea'));

export const getButton = (scope: Scope, name: string) =>
  scope.getByRole('button', { name, exact: true });

export const getLink = (scope: Scope, name: string) =>
  scope.getByRole('link', { name, exact: true });

export const getSection = (page: Page, name: string) =>
  page.getByRole('region', { name, exact: true });

export const getRow = (page: Page, text: string) => page.getByRole('row').filter({ hasText: text });

export const getPageTitle = (page: Page) => page.getByRole('heading', { level: 1 });

/** Loads `path`, relative to /panel/, on the server that `page` is showing. */
export const openPath = (page: Page, path: string) =>
  page.goto(new URL(`/panel/${path}`, page.url()).href);

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

export async function selectComboBoxOption(page: Page, label: string, optionName: string) {
  await getField(page, label).click();
  await getField(page, label).fill(optionName);
  await page.getByRole('listbox').getByRole('option', { name: optionName }).click();
}

/** Submits the open dialog and waits until it has saved and closed. */
export async function submitDialog(page: Page, buttonName = 'Save') {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function clickDownload(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export const chooseImportFile = (page: Page, content: string | Buffer) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
