import { randomUUID } from 'node:crypto';
import { signIn } from '../../support/client';
import { openTab, tapButtons, tapControl } from './actions';
import { expect, test } from './fixtures';
import { getField, getHeading, getRow } from './locators';

test('the selected language persists across a restart', async ({ phone, company }) => {
  await phone.signIn(company.driver.login);
  await openTab(phone, 'Account');
  await tapControl(phone.page.getByRole('radio', { name: 'Español' }));
  await expect(getHeading(phone, 'Mi cuenta')).toBeVisible();

  await phone.restart();
  await expect(getHeading(phone, 'Portes')).toBeVisible();
});

test('the driver can change their password', async ({ phone, server, company: { driver } }) => {
  const password = randomUUID();
  await phone.signIn(driver.login);
  await openTab(phone, 'Account');
  await tapControl(getRow(phone, 'Change password'));
  await getField(phone, 'Current password').fill(driver.login.password);
  await getField(phone, 'New password').fill(password);
  await tapButtons(phone, 'Save');
  await expect(getHeading(phone, 'Password changed')).toBeVisible();

  const session = await signIn(server.url, { ...driver.login, password });
  expect(session.user.id).toBe(driver.user.id);
});

test('signing out with pending uploads requires confirming a warning', async ({
  phone,
  openSeededConsignment,
}) => {
  await openSeededConsignment();
  await phone.cutNetwork();
  await tapButtons(phone, 'Start loading', 'Back');
  await openTab(phone, 'Account');
  await tapControl(getRow(phone, 'Sign out'));
  await expect(getHeading(phone, 'There is unsent work')).toBeVisible();

  await tapButtons(phone, 'Sign out anyway');
  await expect(getHeading(phone, 'Sign in')).toBeVisible();
});
