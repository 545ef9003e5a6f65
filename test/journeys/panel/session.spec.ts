import { signIn } from '../../support/client';
import { expect, test } from '../support/fixtures';
import { fillFields, getButton, getLink, getPageTitle } from './actions';

test('a driver is told that the panel is for admins', async ({ page, server, company }) => {
  const { companyCode, email, password } = company.driver.login;
  await page.goto(`${server.url}/panel/`);
  await fillFields(page, { 'Company code': companyCode, 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Only admins can use the panel');
});

test('signing out survives a reload', async ({ panel }) => {
  await getButton(panel, 'Sign out').click();
  await expect(getPageTitle(panel)).toHaveText('Sign in');
  await panel.reload();
  await expect(getPageTitle(panel)).toHaveText('Sign in');
});

test('the chosen language survives a reload', async ({ panel }) => {
  await getButton(panel, 'Español').click();
  await panel.reload();
  await expect(getPageTitle(panel)).toHaveText('Portes');
  await expect(panel.locator('html')).toHaveAttribute('lang', 'es');
});

test('an admin changes their own password', async ({ panel, server, company }) => {
  const { login, user } = company.admin;
  const password = crypto.randomUUID();
  await getLink(panel, 'My account').click();
  await fillFields(panel, {
    'Current password': login.password,
    'New password': password,
    'Repeat the new password': password,
  });
  await getButton(panel, 'Save').click();

  await expect(panel.getByText('Saved.')).toBeVisible();
  expect((await signIn(server.url, { ...login, password })).user.id).toBe(user.id);
});
