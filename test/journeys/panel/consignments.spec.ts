import { dangerousGoodsLine, DOMESTIC, LOADING, reserve } from '../../samples/consignments';
import { uniquePng } from '../../support/files';
import { work } from '../../support/work';
import { expect, test } from '../support/fixtures';
import {
  fillFields,
  getButton,
  getField,
  getLink,
  getPageTitle,
  getSection,
  openPath,
  selectComboBoxOption,
  submitDialog,
} from './actions';
import { seedDirectory } from './seed';

test('filters are kept in the address bar across a reload and the back button', async ({
  panel,
  company,
}) => {
  const draft = await company.createConsignment({ ...DOMESTIC, driverId: null });
  await company.createConsignment(DOMESTIC);
  await company.createConsignment({ driverId: null });
  const numberLinks = panel.getByRole('table').getByRole('link');

  await panel.getByRole('searchbox').pressSequentially('frutas');
  await getField(panel, 'Status').selectOption('Draft');
  await expect(panel).toHaveURL(/consignments\?q=frutas&status=draft$/);
  await panel.reload();
  await expect(numberLinks).toHaveText([draft.number]);

  await numberLinks.click();
  await expect(getPageTitle(panel)).toHaveText(draft.number);
  await panel.goBack();
  await expect(panel.getByRole('searchbox')).toHaveValue('frutas');
  await expect(numberLinks).toHaveText([draft.number]);
});

test('"Needs attention" lists a refused delivery until it is dealt with', async ({
  panel,
  company,
}) => {
  await company.createConsignment();
  const refused = await work(company.driver, await company.createConsignment(), [
    ...LOADING,
    reserve({ reason: 'goods_refused' }),
  ]);
  await expect(panel.getByText('consignments that need your attention')).toBeVisible();
  await getField(panel, 'Needs attention').check();
  await expect(panel.getByRole('table').getByRole('link')).toHaveText([refused.number]);

  await getLink(panel, refused.number).click();
  await getLink(panel, 'Mark as dealt with').click();
  await submitDialog(panel, 'Mark as dealt with');
  await panel.goBack();
  await expect(panel.getByText('Nothing matches.')).toBeVisible();
});

test('correcting the trailer that a driver reported clears the flag', async ({
  panel,
  company,
}) => {
  const { id, number } = await work(company.driver, await company.createConsignment(), [
    reserve({ reason: 'trailer_differs', foundValue: 'R 1111 BBB' }),
  ]);
  await openPath(panel, `consignments/${id}/edit`);
  await fillFields(panel, { Trailer: 'R 1111 BBB' });
  await getButton(panel, 'Save').click();

  await expect(getPageTitle(panel)).toHaveText(number);
  expect((await company.admin.get(`/consignments/${id}`)).flags).toEqual([]);
});

test('selecting a client fills in its place', async ({ panel, company }) => {
  await seedDirectory(company);
  await openPath(panel, 'consignments/new');
  await selectComboBoxOption(panel, 'Shipper', 'Cítricos');

  const loading = getSection(panel, 'Loading');
  await expect(getField(loading, 'Coordinates')).toHaveValue('39.1511, -0.4347');
  await expect(loading.getByRole('textbox', { name: 'Town' })).toHaveValue('Alzira');
});

test('a place without coordinates warns that navigation will be disabled', async ({
  panel,
  company,
}) => {
  await seedDirectory(company);
  await openPath(panel, 'consignments/new');
  await selectComboBoxOption(panel, 'Consignee', 'Frutas');
  await expect(getField(getSection(panel, 'Unloading'), 'Coordinates')).toHaveAccessibleDescription(
    /Navigate button is disabled/,
  );
});

test('a duplicate gets the next number and the same goods', async ({ panel, company }) => {
  const source = await company.createConsignment({ goodsLines: [dangerousGoodsLine()] });
  await getLink(panel, source.number).click();
  await getLink(panel, 'Duplicate').click();
  await getButton(panel, 'Create consignment').click();

  await expect(getPageTitle(panel)).toHaveText(/^\d{4}-000002$/);
  await expect(getSection(panel, 'Goods')).toContainText('UN 1263 PINTURA, 3, III, (D/E)');
});

test('the audit trail shows the old and new values of an edit', async ({ panel, company }) => {
  const { number } = await company.createConsignment({ priceCents: 98_000 });
  await getLink(panel, number).click();
  await getLink(panel, 'Edit').click();
  await fillFields(panel, { 'Price (€)': '1.250,50' });
  await getButton(panel, 'Save').click();

  const editEvent = getSection(panel, 'Audit trail')
    .getByRole('listitem')
    .filter({ hasText: 'Edited' });
  await expect(editEvent.getByRole('deletion')).toHaveText('€980.00');
  await expect(editEvent.getByRole('insertion')).toHaveText('€1,250.50');
});

test('a draft is assigned a driver and a vehicle in one step', async ({ panel, company }) => {
  await seedDirectory(company);
  const { id, number } = await company.createConsignment({
    driverId: null,
    plate: '',
    trailerPlate: null,
  });
  await getLink(panel, number).click();
  await getLink(panel, 'Assign').click();
  await selectComboBoxOption(panel, 'Driver', 'Иван');
  await selectComboBoxOption(panel, 'Vehicle', '7305');
  await submitDialog(panel, 'Assign');
  expect(await company.otherDriver.get(`/consignments/${id}`)).toMatchObject({
    status: 'assigned',
    plate: '7305 LRB',
    trailerPlate: 'R 1111 BBB',
  });
});

test('assigning an incomplete draft names what is missing', async ({ panel, company }) => {
  const { id } = await company.createConsignment({ driverId: null, goodsLines: [] });
  await openPath(panel, `consignments/${id}/assign`);
  await selectComboBoxOption(panel, 'Driver', 'Ana');
  await getButton(panel, 'Assign').click();
  await expect(panel.getByRole('alert')).toHaveText('Still missing: the goods.');
});

test('a signed consignment is amended only with a reason', async ({ panel, company }) => {
  await seedDirectory(company);
  const { id } = await work(company.driver, await company.createConsignment(), LOADING);
  await openPath(panel, `consignments/${id}`);
  await getLink(panel, 'Amend').click();
  await selectComboBoxOption(panel, 'Vehicle', '7305');
  await getButton(panel, 'Save').click();
  await expect(getField(panel, 'Reason')).toHaveAccessibleDescription(/Fill this in/);

  await fillFields(panel, { Reason: 'Avería' });
  await submitDialog(panel);
  await expect(getSection(panel, 'Amendments').getByRole('listitem')).toHaveText([
    /4821 MKD.*7305 LRB.*Avería/,
  ]);
});

test('a reservation appears in the open detail with its photo', async ({ panel, company }) => {
  const consignment = await company.createConsignment();
  await getLink(panel, consignment.number).click();
  const reservations = getSection(panel, 'Reservations');
  await expect(reservations).toContainText('No reservations.');

  const photoFileIds = [await company.driver.upload(uniquePng())];
  await work(company.driver, consignment, [reserve({ text: '2 pallets', photoFileIds })]);

  await expect(reservations).toContainText('Goods wet. 2 pallets');
  await expect(reservations.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
    'naturalWidth',
    4,
  );
});

test('a truncated consignment URL shows the not-found page', async ({ panel }) => {
  await openPath(panel, 'consignments/3f2a');
  await expect(getPageTitle(panel)).toHaveText('Page not found');
});
