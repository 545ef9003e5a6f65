import { readSheet } from 'read-excel-file/node';
import { expenseItem, push } from '../../support/work';
import { expect, test } from '../support/fixtures';
import {
  chooseImportFile,
  clickDownload,
  getButton,
  getField,
  getLink,
  getRow,
  getSection,
  openPath,
} from './actions';
import { buildOrdersCsv, seedDirectory } from './seed';

test.describe('import', () => {
  test.beforeEach(async ({ panel, company }) => {
    await seedDirectory(company);
    await openPath(panel, 'consignments/import');
  });

  test('a problem is named by row, column and cause', async ({ panel }) => {
    await chooseImportFile(panel, buildOrdersCsv('1200', 'heavy'));
    await expect(panel.getByRole('cell')).toHaveText(['3', 'Peso (kg)', 'heavy', /Write a number/]);
  });

  test('a previewed file is imported once confirmed', async ({ panel }) => {
    await chooseImportFile(panel, buildOrdersCsv('1200', '850,5'));
    await expect(getRow(panel, 'PED-2')).toContainText('850.5 kg');
    await getButton(panel, 'Import 2 consignments').click();
    await expect(panel.getByText('2 consignments imported.')).toBeVisible();

    await getLink(panel, 'See the consignments').click();
    await expect(getRow(panel, 'Alzira → Getafe')).toHaveCount(2);
  });

  test('the template imports once, and a second time adds nothing', async ({ panel }) => {
    const template = await clickDownload(panel, 'Download the template');
    await chooseImportFile(panel, template.bytes);
    await getButton(panel, 'Import 1 consignment').click();
    await expect(panel.getByText('1 consignment imported.')).toBeVisible();

    await chooseImportFile(panel, template.bytes);
    await expect(panel.getByText('There is nothing new in this file.')).toBeVisible();
  });
});

test('the consignment export follows the filters', async ({ panel, company }) => {
  const draft = await company.createConsignment({ driverId: null });
  await company.createConsignment();
  await openPath(panel, 'consignments?status=draft');

  const [, ...rows] = await readSheet((await clickDownload(panel, 'Export to Excel')).bytes);
  expect(rows).toEqual([expect.arrayContaining([draft.number])]);
});

test('expense totals and their export follow the month and driver', async ({ panel, company }) => {
  const { driver, otherDriver } = company;
  await push(driver, [
    await expenseItem(driver, { date: '2026-03-29', amountCents: 8540 }),
    await expenseItem(driver, { date: '2026-04-01', amountCents: 1000 }),
  ]);
  await push(otherDriver, [
    await expenseItem(otherDriver, { date: '2026-03-02', amountCents: 2000 }),
  ]);
  await openPath(panel, 'expenses?month=2026-03');
  const totals = getSection(panel, 'Totals by driver');
  await expect(totals).toContainText('€105.40');

  await getField(panel, 'Driver').selectOption('Ana Ruiz');
  await expect(totals.getByRole('row')).toHaveText([/Driver/, /Ana Ruiz.*€85.40$/]);
  const [, ...rows] = await readSheet((await clickDownload(panel, 'Export to Excel')).bytes);
  expect(rows).toEqual([expect.arrayContaining(['Ana Ruiz', 85.4])]);
});
