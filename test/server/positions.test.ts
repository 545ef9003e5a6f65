import { randomUUID } from 'node:crypto';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { deliveryStep, recoverySteps } from '@arriero/core/sync/steps';
import { purgeOldPositions } from '@arriero/server/positions/positions';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  assignedConsignment,
  digestOf,
  LOADING,
  sign,
  stamp,
  startLoading,
} from '../samples/consignments';
import type { Actor } from '../support/client';
import { createTestCompany } from '../support/company';
import { decide, push, work } from '../support/work';
import { company, server, useServer } from './harness';

const DAY = 24 * 60;
let start: number;

useServer();
beforeEach(() => {
  start = Date.now();
  vi.useFakeTimers({ toFake: ['Date'], now: start });
});
afterEach(() => void vi.useRealTimers());

const minute = (count: number) => new Date(start + count * 60_000).toISOString();
const waitUntil = (count: number) => vi.setSystemTime(minute(count));

/** A position's latitude is the minute in which it was really recorded. */
const positionsAt = ({ id }: Consignment, minutes: number[], clockError = 0) =>
  minutes.map((lat) => ({
    id: randomUUID(),
    consignmentId: id,
    lat,
    lng: 0,
    accuracyM: 7.5,
    recordedAt: minute(lat + clockError),
  }));

const send = (driver: Actor, positions: unknown[], clockError = 0) =>
  driver.post('/positions', {
    positions,
    sentAt: new Date(Date.now() + clockError * 60_000).toISOString(),
  });

const keptMinutes = async ({ id }: Consignment) =>
  (
    await server.database.query('select lat from position where consignment_id = $1 order by lat', [
      id,
    ])
  ).map(({ lat }) => lat);

const trucks = async () => (await company.office.get('/positions/latest')).trucks;

const loading = async () => work(company.driver, await company.createConsignment(), [startLoading]);
const handOver = (consignment: Consignment, { user }: Actor) =>
  decide(company.admin, consignment, 'assign', { driverId: user.id });

test('a batch that is sent again doubles nothing', async () => {
  const consignment = await loading();
  waitUntil(3);
  const positions = positionsAt(consignment, [1, 2]);
  expect(await send(company.driver, [...positions, positions[0]])).toEqual({
    received: 3,
    kept: 2,
  });
  waitUntil(5);
  expect(await send(company.driver, positions)).toEqual({ received: 2, kept: 0 });
  expect(await keptMinutes(consignment)).toEqual([1, 2]);
});

test("only the times when a driver held the load are kept, and the map shows the holder's", async () => {
  const { driver, otherDriver } = company;
  const consignment = await loading();
  waitUntil(3);
  await handOver(consignment, otherDriver);
  await send(driver, positionsAt(consignment, [-1, 2]));
  expect(await trucks()).toMatchObject([{ driverId: otherDriver.user.id, position: null }]);

  waitUntil(6);
  await handOver(consignment, driver);
  waitUntil(10);
  await send(driver, positionsAt(consignment, [4, 7]));
  await send(otherDriver, positionsAt(consignment, [1, 5, 8]));
  expect(await keptMinutes(consignment)).toEqual([2, 5, 7]);
  expect(await trucks()).toMatchObject([{ driverId: driver.user.id, position: { lat: 7 } }]);
});

test("another driver's, another company's and unknown consignments are acknowledged and dropped", async () => {
  const consignment = await loading();
  const stranger = (await createTestCompany(server)).driver;
  waitUntil(2);
  const positions = [consignment, assignedConsignment()].flatMap((each) => positionsAt(each, [1]));
  for (const sender of [company.otherDriver, stranger]) {
    expect(await send(sender, positions)).toEqual({ received: 2, kept: 0 });
  }
});

test.each([0, DAY, -DAY])(
  'a cancellation ends the trail, on a phone %i minutes off',
  async (error) => {
    const consignment = await loading();
    waitUntil(5);
    await decide(company.admin, consignment, 'cancel');
    waitUntil(10);
    await send(company.driver, positionsAt(consignment, [-2, 1, 4, 6, 9], error), error);
    expect(await keptMinutes(consignment)).toEqual([1, 4]);
    expect(await trucks()).toEqual([]);
  },
);

test.each([0, DAY, -DAY])(
  'a scan and a delivery bound the trail, on a phone %i minutes off',
  async (error) => {
    const { driver } = company;
    const timeline = { draft: minute(1 + error), assigned: minute(1 + error) };
    const scan = { ...assignedConsignment(), source: 'scan' as const, copyUrl: null, timeline };
    waitUntil(10);
    await push(driver, recoverySteps(scan, randomUUID));
    await work(driver, await driver.get(`/consignments/${scan.id}`), [
      ...LOADING,
      sign('consignee'),
      (consignment) => deliveryStep(consignment, digestOf(''), stamp(minute(5 + error))),
    ]);
    await send(driver, positionsAt(scan, [0, 2, 4, 6], error), error);
    expect(await keptMinutes(scan)).toEqual([2, 4]);
  },
);

test("the latest is the newest recorded, not the last to arrive, by the server's clock", async () => {
  const consignment = await loading();
  await company.createConsignment();
  waitUntil(8);
  await send(company.driver, positionsAt(consignment, [5], DAY), DAY);
  waitUntil(9);
  await send(company.driver, positionsAt(consignment, [2]));

  const [{ position, ...truck }, ...others] = await trucks();
  expect(others).toEqual([]);
  expect(truck).toMatchObject({
    consignmentId: consignment.id,
    driverName: 'Ana Ruiz',
    plate: '4821 MKD',
    unloadTown: 'Lyon',
  });
  expect(position).toMatchObject({ lat: 5, lng: 0, accuracyM: 7.5 });
  expect(new Date(position.recordedAt)).toEqual(new Date(minute(5)));
  expect(new Date(position.receivedAt)).toEqual(new Date(minute(8)));
});

test('a position dated in the future cannot pin the truck to the map', async () => {
  const consignment = await loading();
  waitUntil(5);
  await send(company.driver, [
    ...positionsAt(consignment, [1], DAY),
    ...positionsAt(consignment, [4]),
  ]);
  expect(await trucks()).toMatchObject([{ position: { lat: 4 } }]);
});

test('a batch takes 1,000 positions and no more', async () => {
  const consignment = await loading();
  const positions = positionsAt(consignment, Array(1001).fill(0));
  const refusal = await company.driver.request('POST', '/positions', { positions });
  expect([refusal.status, refusal.body.error.message]).toEqual([
    400,
    expect.stringContaining('1000'),
  ]);
  expect(await send(company.driver, positions.slice(1))).toEqual({ received: 1000, kept: 1000 });
});

test('positions are purged after 90 days', async () => {
  const consignment = await loading();
  waitUntil(5);
  await send(company.driver, positionsAt(consignment, [1, 3]));
  waitUntil(90 * DAY + 2);
  await server.app.database.inCompany(company.id, purgeOldPositions);
  expect(await keptMinutes(consignment)).toEqual([3]);
});
