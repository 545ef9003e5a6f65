import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '@arriero/server/database/database';
import { ALL_DRIVERS, OFFICE, recordChanges } from '@arriero/server/feed/changes';
import { expect, onTestFinished, test } from 'vitest';
import { LOADING, UNLOADING } from '../samples/consignments';
import type { Actor } from '../support/client';
import { decide, work } from '../support/work';
import { company, idsOf, refusal, server, useServer } from './harness';
import { holdPull } from './heldPull';

useServer();

const pull = (user: Actor, since = '', wait = 0) =>
  user.get(`/consignments?since=${since}&wait=${wait}`);
const cursorOf = async (user: Actor) => (await pull(user)).cursor;

test("a full pull brings the profile and the driver's own consignments, and then nothing", async () => {
  const { driver, otherDriver } = company;
  const own = await company.createConsignment();
  await company.createConsignment({ driverId: otherDriver.user.id });

  const full = await pull(driver);
  expect(full).toMatchObject({
    consignments: [own],
    withdrawnIds: [],
    hasMore: false,
    reset: false,
  });
  expect(full.profile).toMatchObject({
    user: driver.user,
    company: { id: company.id },
    publicUrl: server.url,
  });
  expect(await pull(driver, full.cursor, 1)).toMatchObject({
    consignments: [],
    profile: null,
    cursor: full.cursor,
  });
});

test('a held pull returns with a new job for the driver, and with its delivery for the office', async () => {
  const { driver, office } = company;
  const driverPull = await holdPull(server.database, driver);
  const consignment = await company.createConsignment();
  expect((await driverPull.reply).body.consignments).toEqual([consignment]);

  const officeWaits = pull(office, (await office.get('/consignments/search')).cursor, 25);
  const delivered = await work(driver, consignment, [...LOADING, ...UNLOADING]);
  expect((await officeWaits).consignments).toEqual([delivered]);
}, 24_000);

test('a consignment taken from a driver is only named to them', async () => {
  const { driver, otherDriver, admin } = company;
  const consignment = await company.createConsignment();
  const cursor = await cursorOf(driver);
  await decide(admin, consignment, 'assign', { driverId: otherDriver.user.id });
  for (const since of [cursor, '']) {
    expect(await pull(driver, since)).toMatchObject({
      consignments: [],
      withdrawnIds: [consignment.id],
    });
  }
});

test('the office can be told of a consignment without a driver hearing of it', async () => {
  const { driver, office } = company;
  const consignment = await company.createConsignment();
  const [driversCursor, officesCursor] = [await cursorOf(driver), await cursorOf(office)];
  await server.app.database.inCompany(company.id, (scope) =>
    recordChanges(scope, [{ audience: OFFICE, entity: 'consignment', id: consignment.id }]),
  );
  expect((await pull(office, officesCursor)).consignments).toEqual([consignment]);
  expect(await pull(driver, driversCursor)).toMatchObject({
    consignments: [],
    cursor: driversCursor,
  });
});

test('a full pull leaves out what ended over 90 days ago, yet a phone that was away hears of it', async () => {
  const { driver, admin } = company;
  const [open, ended] = [await company.createConsignment(), await company.createConsignment()];
  const cursor = await cursorOf(driver);
  await decide(admin, ended, 'cancel');
  const pass = (days: number) =>
    server.database.query(
      `update change set expires_at = expires_at - $1::interval where company_id = $2`,
      [`${days} days`, company.id],
    );

  await pass(89);
  expect((await pull(driver)).consignments).toHaveLength(2);
  await pass(2);
  expect(idsOf((await pull(driver)).consignments)).toEqual([open.id]);
  expect(idsOf((await pull(driver, cursor)).consignments)).toEqual([ended.id]);
});

test('a cursor that cannot be honoured starts a full pull', async () => {
  const consignment = await company.createConsignment();
  for (const since of [
    'yesterday',
    '0123456789abcdef.999999.0',
    await cursorOf(company.otherDriver),
  ]) {
    expect(await pull(company.driver, since)).toMatchObject({
      reset: true,
      consignments: [consignment],
    });
  }
});

test('a pull held by a user who is then disabled brings nothing', async () => {
  const { driver, admin } = company;
  const heldPull = await holdPull(server.database, driver);
  await admin.put(`/admin/users/${driver.user.id}`, { disabled: true });
  expect(await heldPull.reply).toMatchObject(refusal(401, 'unauthenticated'));
});

test('with 32 writers committing late, a paging reader misses no row', async () => {
  const [WRITERS, ROUNDS, ROWS_A_COMMIT] = [32, 6, 8];
  const database = await openDatabase({ ...server.app.config, poolSize: WRITERS });
  onTestFinished(() => database.close());
  const written = new Map<string, number>();

  async function write(writer: number) {
    let earlierIds: string[] = [];
    for (let version = 1; version <= ROUNDS; version++) {
      const newIds = Array.from({ length: ROWS_A_COMMIT }, () => randomUUID());
      const ids = [...newIds, ...earlierIds.slice(0, 2)];
      await database.inCompany(company.id, async (scope) => {
        await scope.db
          .insertInto('vehicle')
          .values(ids.map((id) => ({ companyId: company.id, id, plate: id.slice(0, 13), version })))
          .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet({ version }))
          .execute();
        await recordChanges(
          scope,
          ids.map((id) => ({ audience: ALL_DRIVERS, entity: 'vehicle', id })),
        );
        await sleep(((writer * 7 + version * 3) % 4) * 60);
      });
      ids.forEach((id) => written.set(id, version));
      earlierIds = newIds;
    }
  }
  let isWriting = true;
  const writing = Promise.all(
    Array.from({ length: WRITERS }, (_, writer) => write(writer)),
  ).finally(() => (isWriting = false));

  async function read(driver: Actor, pauseMs: number) {
    const seen = new Map<string, number>();
    let fullPages = 0;
    for (let cursor = '', isDone = false; !isDone; await sleep(pauseMs)) {
      const wasWriting = isWriting;
      const page = await pull(driver, cursor);
      page.vehicles.forEach(({ id, version }) => seen.set(id, version));
      fullPages += Number(page.hasMore);
      cursor = page.cursor;
      isDone = !wasWriting && !page.hasMore;
    }
    return { seen, fullPages };
  }
  const [eager, rival, slow] = await Promise.all([
    read(company.driver, 0),
    read(company.otherDriver, 0),
    read(company.driver, 150),
    writing,
  ]);

  expect(written.size).toBe(WRITERS * ROUNDS * ROWS_A_COMMIT);
  for (const { seen } of [eager, rival, slow]) expect(seen).toEqual(written);
  expect(slow.fullPages).toBeGreaterThan(0);
});
