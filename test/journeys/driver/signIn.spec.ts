import { expect, test } from './fixtures';
import { getHeading } from './locators';

test('a wrong password shows "Wrong credentials"', async ({ phone, company }) => {
  await phone.submitLogin({ ...company.driver.login, password: 'not the password' });
  await expect(getHeading(phone, 'Wrong credentials')).toBeVisible();
});

test('a disabled user sees "User disabled"', async ({ phone, company: { admin, driver } }) => {
  await admin.put(`/admin/users/${driver.user.id}`, { disabled: true });
  await phone.submitLogin(driver.login);
  await expect(getHeading(phone, 'User disabled')).toBeVisible();
});

test('the first sign-in requires a connection', async ({ phone, company }) => {
  await phone.cutNetwork();
  await phone.submitLogin(company.driver.login);
  await expect(getHeading(phone, 'Connection needed for first sign-in')).toBeVisible();
});
