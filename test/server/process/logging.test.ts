import { randomUUID } from 'node:crypto';
import { tokenOfLink } from '@arriero/core/consignment/links';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LOADING, sign } from '../../samples/consignments';
import { createTestCompany, type TestCompany } from '../../support/company';
import { createScratchDatabase } from '../../support/database';
import { spawnServer, type ServerProcess } from '../../support/serverProcess';
import { work } from '../../support/work';

const COORDINATES = { lat: 41.987654, lng: 2.123456 };

let instance: ServerProcess;
let company: TestCompany;
let linkToken: string;
let log: string;

/** Sends each secret in requests that succeed, are refused and fail, then reads the whole log. */
beforeAll(async () => {
  instance = await spawnServer(await createScratchDatabase(), { LOG_LEVEL: 'debug' });
  company = await createTestCompany(instance);
  const { driver } = company;
  const acts = [...LOADING, sign('consignee', COORDINATES)];
  const consignment = await work(driver, await company.createConsignment(), acts);
  linkToken = tokenOfLink(consignment.copyUrl!);
  const postPosition = (accuracyM: unknown) => {
    const recordedAt = new Date().toISOString();
    const position = { id: randomUUID(), consignmentId: consignment.id, accuracyM, recordedAt };
    return driver.request('POST', '/positions', { positions: [{ ...position, ...COORDINATES }] });
  };

  await driver.post('/auth/refresh', { refreshToken: driver.refreshToken });
  await driver.request('POST', '/auth/login', JSON.stringify(driver.login).slice(0, -1));
  await driver.request('GET', `/copy/${linkToken}`);
  await driver.request('GET', `/copy/${linkToken}/unknown`);
  await driver.request('GET', `/copy/${linkToken}%zz`);
  await postPosition(10);
  await postPosition('invalid');
  // PostgreSQL's error for a violated check quotes the whole row.
  await instance.database.query('alter table position add check (accuracy_m <> 99)');
  await postPosition(99);

  await instance.stop();
  log = instance.log();
});
afterAll(async () => {
  await instance.stop();
  await instance.database.drop();
});

const parseLog = () =>
  log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('the log has a JSON line for each request, with its route, status and user', () => {
  expect(parseLog()).toContainEqual(
    expect.objectContaining({
      req: { method: 'POST', route: '/positions' },
      status: 200,
      userId: company.driver.user.id,
    }),
  );
});

test('the log has the cause of a 500', () => {
  const failure = parseLog().find(({ msg }) => msg === 'request failed');
  expect(failure.err.message).toContain('violates check constraint');
});

test.each([
  ['password', () => company.driver.login.password],
  ['access token', () => company.driver.accessToken],
  ['refresh token', () => company.driver.refreshToken],
  ['link token', () => linkToken],
  ['latitude', () => String(COORDINATES.lat)],
  ['longitude', () => String(COORDINATES.lng)],
])('the log holds no %s', (_name, getValue) => {
  expect(log).not.toContain(getValue());
});
