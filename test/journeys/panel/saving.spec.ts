import type { Page } from '@playwright/test';
import { expect, signInToPanel, test } from '../support/fixtures';
import {
  fillFields,
  getButton,
  getField,
  getLink,
  getPageTitle,
  getRow,
  openPath,
  selectComboBoxOption,
  submitDialog,
} from './actions';
import { expireAdminSession } from './seed';

/** Clicks `buttonName`. The server handles the request to `path`, but its response is dropped. */
async function submitWithLostResponse(panel: Page, buttonName: string, path: string) {
  await panel.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(panel, buttonName).click();
  await expect(panel.getByRole('alert')).toContainText('The server did not answer');
}

test('the second of two admins editing at once is refused, and can merge both edits', async ({
  panel,
  browser,
  server,
  company,
}) => {
  const { id, number } = await company.createConsignment();
  const otherPanel = await browser.newPage();
  await signInToPanel(otherPanel, server.url, (await company.addUser('admin', 'Pau Gil')).login);
  await openPath(panel, `consignments/${id}/edit`);
  await openPath(otherPanel, `consignments/${id}/edit`);
  await fillFields(panel, { Reference: 'PED-1' });
  await fillFields(otherPanel, { Packages: '30' });
  await getButton(otherPanel, 'Save').click();
  await expect(getPageTitle(otherPanel)).toHaveText(number);
  await otherPanel.close();

  await getButton(panel, 'Save').click();
  await expect(panel.getByRole('alert')).toContainText('someone else changed this');
  await getButton(panel, 'Load their changes').click();
  await expect(getField(panel, 'Packages')).toHaveValue('30');
  await getButton(panel, 'Save').click();

  await expect(getPageTitle(panel)).toHaveText(number);
  expect(await company.admin.get(`/consignments/${id}`)).toMatchObject({
    reference: 'PED-1',
    goodsLines: [{ packages: 30 }],
  });
});

test("a field that both admins changed shows the other admin's value", async ({
  panel,
  company,
}) => {
  const { id } = company.driver.user;
  await openPath(panel, `users/${id}`);
  await fillFields(panel, { Name: 'Ana Ruiz Gil' });
  await company.admin.put(`/admin/users/${id}`, { name: 'Ana María Ruiz' });

  await getButton(panel, 'Save').click();
  await getButton(panel, 'Load their changes').click();

  await expect(getField(panel, 'Name')).toHaveValue('Ana Ruiz Gil');
  await expect(getField(panel, 'Name')).toHaveAccessibleDescription(/"Ana María Ruiz"/);
});

test('a failed save keeps the form, which can then be saved', async ({ panel }) => {
  await openPath(panel, 'vehicles/new');
  await fillFields(panel, { Plate: '4821 MKD' });
  await panel.route('**/admin/vehicles', (route) => route.abort());

  await getButton(panel, 'Save').click();
  await expect(panel.getByRole('alert')).toContainText('The server did not answer');
  await expect(getField(panel, 'Plate')).toHaveValue('4821 MKD');

  await panel.unrouteAll();
  await submitDialog(panel);
  await expect(getRow(panel, '4821 MKD')).toBeVisible();
});

test('saving again after a lost response creates one consignment', async ({ panel, company }) => {
  const source = await company.createConsignment();
  await openPath(panel, `consignments/${source.id}/duplicate`);
  await fillFields(panel, { Reference: 'PED-2' });
  await submitWithLostResponse(panel, 'Create consignment', '/admin/consignments');
  await getButton(panel, 'Create consignment').click();

  await expect(getPageTitle(panel)).toHaveText(/^\d{4}-000002$/);
  expect((await company.admin.get('/consignments/search?q=PED-2')).consignments).toHaveLength(1);
});

test('changes made after a lost response are saved by the retry', async ({ panel, company }) => {
  const source = await company.createConsignment();
  const newDriver = company.otherDriver.user;
  await openPath(panel, `consignments/${source.id}/duplicate`);
  await fillFields(panel, { Reference: 'PED-2' });
  await submitWithLostResponse(panel, 'Create consignment', '/admin/consignments');

  await fillFields(panel, { Packages: '30' });
  await selectComboBoxOption(panel, 'Driver', newDriver.name);
  await getButton(panel, 'Create consignment').click();

  await expect(getPageTitle(panel)).toHaveText(/^\d{4}-000002$/);
  expect((await company.admin.get('/consignments/search?q=PED-2')).consignments).toMatchObject([
    { driverId: newDriver.id, goodsLines: [{ packages: 30 }] },
  ]);
});

test("a retry after a lost response does not overwrite another admin's edit", async ({
  panel,
  company,
}) => {
  await openPath(panel, 'vehicles/new');
  await fillFields(panel, { Plate: '4821 MKD' });
  await submitWithLostResponse(panel, 'Save', '/admin/vehicles');
  const [vehicle] = (await company.admin.get('/admin/vehicles')).vehicles;
  await company.admin.put(`/admin/vehicles/${vehicle.id}`, { ...vehicle, plate: '7305 LRB' });

  await fillFields(panel, { Plate: '1196 NBC' });
  await getButton(panel, 'Save').click();

  await expect(panel.getByRole('alert')).toContainText('Your earlier attempt did create this');
  expect((await company.admin.get('/admin/vehicles')).vehicles).toMatchObject([
    { plate: '7305 LRB' },
  ]);
});

test('an expired session asks for the password and keeps the form', async ({ panel, company }) => {
  const { login } = company.admin;
  await openPath(panel, 'vehicles/new');
  await fillFields(panel, { Plate: '4821 MKD' });
  await expireAdminSession(company);

  await fillFields(panel, {
    'Company code': login.companyCode,
    'E-mail': login.email,
    Password: login.password,
  });
  await getButton(panel, 'Sign in').click();
  await expect(getButton(panel, 'Sign in')).toBeHidden();

  await submitDialog(panel);
  await expect(getRow(panel, '4821 MKD')).toBeVisible();
});

test('leaving a form with unsaved input asks first', async ({ panel }) => {
  await getLink(panel, 'Create it').click();
  await fillFields(panel, { Description: 'Naranjas' });

  await getLink(panel, 'Clients').click();
  await getButton(panel, 'Keep editing').click();
  await expect(getField(panel, 'Description')).toHaveValue('Naranjas');

  await getButton(panel, 'Cancel').click();
  await getButton(panel, 'Discard changes').click();
  await expect(getPageTitle(panel)).toHaveText('Consignments');
});

test('the company form can be saved twice in a row', async ({ panel, company }) => {
  await getLink(panel, 'Company').click();
  for (const town of ['Silla', 'Alzira']) {
    await fillFields(panel, { Town: town });
    await expect(panel.getByText('Saved.')).toBeHidden();
    await getButton(panel, 'Save').click();
    await expect(panel.getByText('Saved.')).toBeVisible();
  }
  expect(await company.admin.get('/admin/company')).toMatchObject({ town: 'Alzira' });
});
