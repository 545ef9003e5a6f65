import { addDays, addMinutes } from 'date-fns';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { apiClient, signIn, type Actor } from '../support/client';
import { company, refusal, server, useServer } from './harness';

useServer();
afterEach(() => vi.useRealTimers());

const NEW_PASSWORD = 'a different password';
const OK = { status: 200 };

const postAnonymously = (path: string, body?: object, headers?: Record<string, string>) =>
  apiClient(server.url).request('POST', path, body, headers);
const requestLogin = (login: object) => postAnonymously('/auth/login', login);
const requestRenewal = ({ refreshToken }: Actor) =>
  postAnonymously('/auth/refresh', { refreshToken });
const requestPull = ({ accessToken }: { accessToken: string }) =>
  apiClient(server.url, accessToken).request('GET', '/consignments');
const editUser = ({ user }: Actor, edit: object) =>
  company.admin.request('PUT', `/admin/users/${user.id}`, edit);

describe('signing in', () => {
  test.each([{ companyCode: 'UNKNOWN' }, { email: 'unknown@example.com' }, { password: 'wrong' }])(
    'answers wrong_credentials for %o',
    async (override) => {
      const reply = await requestLogin({ ...company.driver.login, ...override });
      expect(reply).toMatchObject(refusal(401, 'wrong_credentials'));
    },
  );

  test('ignores case and surrounding spaces in the company code and e-mail', async () => {
    const { companyCode, email, password } = company.driver.login;
    const reply = await requestLogin({
      companyCode: ` ${companyCode.toLowerCase()}`,
      email: `${email.toUpperCase()} `,
      password,
    });
    expect(reply.body.user).toEqual(company.driver.user);
  });

  test('stores the password as an Argon2id hash', async () => {
    const [row] = await server.database.query('select * from app_user where id = $1', [
      company.driver.user.id,
    ]);
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('stores only a digest of the refresh token', async () => {
    const { user, refreshToken } = company.driver;
    const rows = await server.database.query('select * from session where user_id = $1', [user.id]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(refreshToken.split('.')[1]);
  });
});

describe('renewal', () => {
  test('an access token expires after 15 minutes', async () => {
    expect(await requestPull(company.driver)).toMatchObject(OK);
    vi.setSystemTime(addMinutes(new Date(), 15));
    expect(await requestPull(company.driver)).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('a refresh token is valid again after a renewal whose reply was lost', async () => {
    await requestRenewal(company.driver);
    const retry = await requestRenewal(company.driver);
    expect(await requestPull(retry.body)).toMatchObject(OK);
  });

  test('a refresh token expires after 90 days without use', async () => {
    vi.setSystemTime(addDays(new Date(), 91));
    expect(await requestRenewal(company.driver)).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('each renewal restarts the 90 days', async () => {
    vi.setSystemTime(addDays(new Date(), 89));
    await requestRenewal(company.driver);
    vi.setSystemTime(addDays(new Date(), 89));
    expect(await requestRenewal(company.driver)).toMatchObject(OK);
  });
});

describe('signing out', () => {
  test('revokes both tokens', async () => {
    const { driver } = company;
    await driver.post('/auth/logout', { refreshToken: driver.refreshToken });
    expect(await requestPull(driver)).toMatchObject(refusal(401, 'unauthenticated'));
    expect(await requestRenewal(driver)).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test("keeps the user's other sessions", async () => {
    const { driver } = company;
    const otherSession = await signIn(server.url, driver.login);
    await driver.post('/auth/logout', { refreshToken: driver.refreshToken });
    expect(await requestPull(otherSession)).toMatchObject(OK);
  });
});

describe('a disabled user', () => {
  test('is refused on the next request', async () => {
    await requestPull(company.driver);
    await editUser(company.driver, { disabled: true });
    expect(await requestPull(company.driver)).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('gets user_disabled on renewal', async () => {
    await editUser(company.driver, { disabled: true });
    expect(await requestRenewal(company.driver)).toMatchObject(refusal(403, 'user_disabled'));
  });

  test('gets user_disabled on sign-in only with the right password', async () => {
    const { login } = company.driver;
    await editUser(company.driver, { disabled: true });
    expect(await requestLogin(login)).toMatchObject(refusal(403, 'user_disabled'));
    expect(await requestLogin({ ...login, password: 'wrong' })).toMatchObject(
      refusal(401, 'wrong_credentials'),
    );
  });

  test('must sign in again once enabled', async () => {
    await editUser(company.driver, { disabled: true });
    await editUser(company.driver, { disabled: false });
    expect(await requestRenewal(company.driver)).toMatchObject(refusal(401, 'unauthenticated'));
    expect(await requestLogin(company.driver.login)).toMatchObject(OK);
  });
});

describe("an admin's password reset", () => {
  const resetDriverPassword = () =>
    company.admin.post(`/admin/users/${company.driver.user.id}/password`, {
      password: NEW_PASSWORD,
    });

  test('revokes both tokens on the next request', async () => {
    await resetDriverPassword();
    expect(await requestPull(company.driver)).toMatchObject(refusal(401, 'unauthenticated'));
    expect(await requestRenewal(company.driver)).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('replaces the password', async () => {
    const { login } = company.driver;
    await resetDriverPassword();
    expect(await requestLogin(login)).toMatchObject(refusal(401, 'wrong_credentials'));
    expect(await requestLogin({ ...login, password: NEW_PASSWORD })).toMatchObject(OK);
  });
});

describe("changing one's own password", () => {
  const changePassword = (currentPassword: string) =>
    company.office.request('POST', '/auth/password', {
      currentPassword,
      newPassword: NEW_PASSWORD,
    });

  test('requires the current password', async () => {
    expect(await changePassword('wrong')).toMatchObject(refusal(422, 'wrong_password'));
  });

  test('revokes every session but the current one', async () => {
    const { office } = company;
    const otherSession = await signIn(server.url, office.login);
    await changePassword(office.login.password);
    expect(await requestPull(office)).toMatchObject(OK);
    expect(await requestPull(otherSession)).toMatchObject(refusal(401, 'unauthenticated'));
  });
});

describe("the panel's sign-in", () => {
  test('returns the refresh token only in an HttpOnly, SameSite cookie', async () => {
    const { body, headers } = await postAnonymously('/auth/panel/login', company.admin.login);
    expect(body).not.toHaveProperty('refreshToken');
    expect(headers.getSetCookie()[0].split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth/panel']),
    );
  });

  test('refuses a user who is not an admin', async () => {
    const reply = await postAnonymously('/auth/panel/login', company.office.login);
    expect(reply).toMatchObject(refusal(403, 'forbidden'));
  });
});

describe('administration', () => {
  test("a role change ends the user's logins", async () => {
    await editUser(company.office, { role: 'driver' });
    expect(await requestPull(company.office)).toMatchObject(refusal(401, 'unauthenticated'));
    expect(await requestRenewal(company.office)).toMatchObject(refusal(401, 'unauthenticated'));
  });

  test('an edit that keeps the role ends no login', async () => {
    await editUser(company.office, { name: 'Luis Gil', role: 'office' });
    expect(await requestPull(company.office)).toMatchObject(OK);
  });

  test.each([{ disabled: true }, { role: 'office' }])(
    'the last active admin cannot be edited to %o',
    async (edit) => {
      expect(await editUser(company.admin, edit)).toMatchObject(refusal(409, 'last_admin'));
    },
  );

  test('a user edit with an outdated version is refused', async () => {
    expect(await editUser(company.driver, { name: 'Ana Gil', version: 1 })).toMatchObject(OK);
    expect(await editUser(company.driver, { name: 'Ana Pons', version: 1 })).toMatchObject(
      refusal(409, 'stale_version'),
    );
  });

  test('a company edit with an outdated version is refused', async () => {
    const { admin } = company;
    const original = await admin.get('/admin/company');
    await admin.put('/admin/company', { ...original, town: 'Manises' });
    const reply = await admin.request('PUT', '/admin/company', { ...original, town: 'Torrent' });
    expect(reply).toMatchObject(refusal(409, 'stale_version'));
  });
});
