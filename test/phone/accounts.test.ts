import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { HttpRequest } from '@/services/api/http';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import { selectLogin, selectPhase, selectUser } from '@/store/sessionSlice';
import { resumeLogin, signIn, signOut } from '@/store/sessionThunks';
import { answer, htmlPage, lostReply } from '../fake-api/faults';
import { addExpense } from './driving';
import { driverWithJob, haulierOnFake } from './haulier';
import { TestPhone } from './phone';
import { createOfflineDelivery } from './scenarios';

const WEEK_MS = 7 * 86_400_000;
const isRenewal = ({ path }: HttpRequest) => path === '/auth/refresh';

describe('sign-in', () => {
  test('fails as offline with no coverage', async () => {
    const { http, driver } = await haulierOnFake();
    const phone = new TestPhone(http);
    phone.hasCoverage = false;
    await phone.launch();
    await expect(phone.run(signIn(driver.login))).rejects.toMatchObject({ code: 'offline' });
  });

  test('refuses an admin', async () => {
    const { phoneOf } = await haulierOnFake();
    await expect(phoneOf('admin')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is reused by a later launch with no coverage', async () => {
    const { phone, id } = await driverWithJob();
    phone.hasCoverage = false;
    await phone.launch();
    expect(phone.select(selectOpenConsignments)).toMatchObject([{ id }]);
  });
});

describe('an expired access token', () => {
  test('is renewed after a week offline, and the whole queue is sent', async () => {
    const { api, phone, id } = await createOfflineDelivery();
    await phone.wait(WEEK_MS);
    api.expireAccessTokens();

    await phone.reconnect();

    expect(api.company.consignments.get(id)?.status).toBe('delivered');
    expect(phone.pending).toEqual([]);
  });

  test('is renewed once for concurrent requests', async () => {
    const { api, phone } = await createOfflineDelivery();
    api.expireAccessTokens();
    await phone.reconnect();
    expect(phone.requests.filter(isRenewal)).toHaveLength(1);
  });

  test.each([
    { name: 'a lost reply', fault: lostReply },
    { name: 'a 500', fault: answer('internal') },
    { name: "a portal's 401", fault: htmlPage(401) },
  ])('does not end the login when its renewal meets $name', async ({ fault }) => {
    const { api, phone } = await createOfflineDelivery();
    api.expireAccessTokens();
    api.fail(fault, isRenewal);
    await phone.reconnect();
    expect(phone.select(selectLogin)).toBe('active');

    api.recover();
    await phone.sync();

    expect(phone.pending).toEqual([]);
  });
});

describe('after a password reset ends the login', () => {
  async function createEndedLogin() {
    const scenario = await createOfflineDelivery();
    const { admin, driver, phone } = scenario;
    const password = randomUUID();
    await admin.send('POST', `/admin/users/${driver.user.id}/password`, { password });
    await phone.reconnect();
    return { ...scenario, password };
  }

  test('the driver keeps working and nothing is flagged', async () => {
    const { phone } = await createEndedLogin();
    await addExpense(phone);
    expect(phone.select(selectLogin)).toBe('ended');
    expect(phone.pending).toMatchObject([{ refusal: null }, { refusal: null }]);
  });

  test('sync makes no further request', async () => {
    const { phone } = await createEndedLogin();
    phone.requests.length = 0;
    await phone.wait(3_600_000);
    expect(phone.requests).toEqual([]);
  });

  test('the new password sends the outbox', async () => {
    const { phone, panel, id, password } = await createEndedLogin();
    await phone.run(resumeLogin(password));
    expect(phone.select(selectLogin)).toBe('active');
    expect((await panel.read(id)).status).toBe('delivered');
  });

  test('a wrong password erases nothing', async () => {
    const { phone, driver } = await createEndedLogin();
    await expect(phone.run(resumeLogin(driver.login.password))).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
    await phone.launch();
    expect(phone.pending).toHaveLength(1);
  });
});

describe('a disabled driver', () => {
  async function createDisabledDriver() {
    const scenario = await createOfflineDelivery();
    const { admin, driver, phone } = scenario;
    const setDisabled = (disabled: boolean) =>
      admin.send('PUT', `/admin/users/${driver.user.id}`, { disabled });
    await setDisabled(true);
    await phone.reconnect();
    return { ...scenario, setDisabled };
  }

  test('is told so and keeps the outbox unflagged', async () => {
    const { phone } = await createDisabledDriver();
    expect(phone.select(selectLogin)).toBe('disabled');
    expect(phone.pending).toMatchObject([{ refusal: null }]);
  });

  test('sends the outbox once enabled and given the password', async () => {
    const { phone, driver, setDisabled } = await createDisabledDriver();
    await setDisabled(false);
    await phone.run(resumeLogin(driver.login.password));
    expect(phone.select(selectLogin)).toBe('active');
    expect(phone.pending).toEqual([]);
  });
});

describe('a driver whose role is changed to office', () => {
  async function createRoleChange() {
    const scenario = await driverWithJob();
    const { admin, driver, otherDriver, newJob, phone } = scenario;
    const otherDriversId = await newJob({ driverId: otherDriver.user.id });
    await admin.send('PUT', `/admin/users/${driver.user.id}`, { role: 'office' });
    await phone.sync();
    return { ...scenario, otherDriversId };
  }

  test("does not store other drivers' consignments as their own", async () => {
    const { phone, otherDriversId } = await createRoleChange();
    expect(phone.shown(otherDriversId)).toBeUndefined();
  });

  test('gets the new role given the password', async () => {
    const { phone, driver } = await createRoleChange();
    await phone.run(resumeLogin(driver.login.password));
    expect(phone.select(selectLogin)).toBe('active');
    expect(phone.select(selectUser)?.role).toBe('office');
    expect(phone.select(selectOpenConsignments)).toEqual([]);
  });
});

describe('sign-out with nothing pending', () => {
  test("erases the user's database, files and tokens", async () => {
    const { phone } = await createOfflineDelivery();
    await phone.reconnect();

    await phone.run(signOut());

    expect(phone.select(selectPhase)).toBe('signedOut');
    expect(phone.storage.databases.size).toBe(0);
    expect(phone.storage.disk.size).toBe(0);
    expect([...phone.storage.keystore.keys()]).toEqual(['deviceId']);
  });

  test('revokes the refresh token', async () => {
    const { api, phone } = await driverWithJob();
    const { refreshToken } = phone.services.login.session;
    await phone.run(signOut());
    expect(api.company.logins.has(refreshToken)).toBe(false);
  });
});

describe('on a shared phone, after a sign-out with work pending', () => {
  async function createSharedPhone() {
    const scenario = await createOfflineDelivery();
    const { phone, otherDriver, id } = scenario;
    const docHash = phone.shown(id).docHash!;
    await phone.run(signOut());
    phone.hasCoverage = true;
    await phone.run(signIn(otherDriver.login));
    return { ...scenario, docHash };
  }

  test('the next driver sees none of it', async () => {
    const { phone, id, docHash } = await createSharedPhone();
    expect(JSON.stringify(phone.store.getState())).not.toContain(id);
    await expect(phone.services.files.read(docHash)).rejects.toMatchObject({
      problem: { code: 'not_found' },
    });
  });

  test("it is not sent under the next driver's login", async () => {
    const { api, phone } = await createSharedPhone();
    await phone.wait(600_000);
    expect(api.company.receipts.size).toBe(0);
    expect(api.company.files.size).toBe(0);
  });

  test('it is sent when its driver signs in again', async () => {
    const { phone, panel, driver, id, docHash } = await createSharedPhone();
    await phone.run(signOut());
    await phone.run(signIn(driver.login));
    expect(await panel.read(id)).toMatchObject({ status: 'delivered', docHash });
  });
});
