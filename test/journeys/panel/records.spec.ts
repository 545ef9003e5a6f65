import { signIn } from '../../support/client';
import { expect, test } from '../support/fixtures';
import {
  fillFields,
  getButton,
  getField,
  getLink,
  getRow,
  openPath,
  submitDialog,
} from './actions';
import { seedDirectory } from './seed';

test('a doubtful tax id gets a warning and is saved', async ({ panel }) => {
  await openPath(panel, 'clients/new');
  await fillFields(panel, { 'Legal name': 'Frutas Sur', 'Tax id': 'B12345670' });
  await expect(getField(panel, 'Tax id')).toHaveAccessibleDescription(/not look like a valid/);
  await submitDialog(panel);
  await expect(getRow(panel, 'B12345670')).toBeVisible();
});

test('a foreign plate gets a warning and is saved', async ({ panel }) => {
  await openPath(panel, 'vehicles/new');
  await fillFields(panel, { Plate: 'AB-123-CD' });
  await expect(getField(panel, 'Plate')).toHaveAccessibleDescription(/not a Spanish plate/);
  await submitDialog(panel);
  await expect(getRow(panel, 'AB-123-CD')).toBeVisible();
});

test('a pasted maps link saves its pin, not its viewport', async ({ panel, company }) => {
  await openPath(panel, 'clients/new');
  await fillFields(panel, {
    'Legal name': 'Frutas Sur',
    Coordinates:
      'https://www.google.com/maps/place/Alzira/@39.2,-0.5,12z/data=!3d39.1511!4d-0.4347',
  });
  await submitDialog(panel);
  expect(await company.admin.get('/admin/clients')).toMatchObject({
    clients: [{ lat: 39.1511, lng: -0.4347 }],
  });
});

test('a short maps link is rejected with what to paste instead', async ({ panel }) => {
  await openPath(panel, 'clients/new');
  await fillFields(panel, {
    'Legal name': 'Frutas Sur',
    Coordinates: 'https://maps.app.goo.gl/abc',
  });
  await getButton(panel, 'Save').click();
  await expect(getField(panel, 'Coordinates')).toHaveAttribute('aria-invalid', 'true');
  await expect(getField(panel, 'Coordinates')).toHaveAccessibleDescription(
    /paste the long address/,
  );
});

test('changing an address clears its coordinates', async ({ panel, company }) => {
  const { shipper } = await seedDirectory(company);
  await openPath(panel, `clients/${shipper.id}`);
  await fillFields(panel, { Address: 'Calle Nueva 2' });
  await expect(getField(panel, 'Coordinates')).toHaveAccessibleDescription(/were cleared/);
  await submitDialog(panel);
  await expect(getRow(panel, 'Calle Nueva 2')).toContainText('No coordinates');
});

test('an archived vehicle moves to the archived list', async ({ panel, company }) => {
  const { vehicle } = await seedDirectory(company);
  await openPath(panel, `vehicles/${vehicle.id}`);
  await panel.getByRole('dialog').getByRole('checkbox', { name: 'Archived' }).check();
  await submitDialog(panel);
  await expect(getRow(panel, vehicle.plate)).toBeHidden();

  await getField(panel, 'Archived').check();
  await expect(getRow(panel, vehicle.plate)).toBeVisible();
});

test('a disabled user cannot sign in', async ({ panel, server, company }) => {
  await openPath(panel, `users/${company.driver.user.id}`);
  await panel.getByRole('dialog').getByRole('checkbox', { name: 'Disabled' }).check();
  await submitDialog(panel);
  await expect(signIn(server.url, company.driver.login)).rejects.toThrow('user_disabled');
});

test('the last admin cannot be demoted', async ({ panel, company }) => {
  await openPath(panel, `users/${company.admin.user.id}`);
  await getField(panel, 'Role').selectOption('Office');
  await getButton(panel, 'Save').click();
  await expect(panel.getByRole('alert')).toContainText('at least one active admin');
});

test('a driver signs in with a reset password', async ({ panel, server, company }) => {
  const { login, user } = company.driver;
  const password = crypto.randomUUID();
  await getLink(panel, 'Users').click();
  await getLink(panel, 'Reset password for Ana Ruiz').click();
  await fillFields(panel, { Password: password });
  await submitDialog(panel, 'Reset password');
  expect((await signIn(server.url, { ...login, password })).user.id).toBe(user.id);
});
