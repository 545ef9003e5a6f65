import { EventEmitter, once } from 'node:events';
import { findChainBreak } from '@arriero/core/audit/chain';
import type { Step } from '@arriero/core/sync/items';
import { expect, test, vi } from 'vitest';
import { LOADING, UNLOADING } from '../../samples/consignments';
import type { Actor } from '../../support/client';
import { createTestCompany } from '../../support/company';
import type { ScratchDatabase } from '../../support/database';
import { waitUntil } from '../../support/waitUntil';
import { prepareSteps } from '../../support/work';
import { idsOf } from '../harness';
import { holdPull } from '../heldPull';
import { connectTo, createDatabase, startInstance } from './support';

const TRIP_COUNT = 16;
/** Shorter than a held pull, so that only a notification can end the wait in time. */
const NOTIFICATION_TIMEOUT_MS = 20_000;

async function startCluster() {
  const database = await createDatabase();
  const [first, second] = await Promise.all([startInstance(database), startInstance(database)]);
  return { database, first, second, company: await createTestCompany(first) };
}

/** Terminates the other connections to this scratch database only, and waits for them to close. */
const terminateConnections = (database: ScratchDatabase) =>
  database.query(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

/** Retries a connection error or a 503 on the next instance, like a phone behind a balancer. */
async function pushWithRetry(clients: Actor[], step: Step) {
  for (let attempt = 0; ; attempt++) {
    const reply = await clients[attempt % clients.length]
      .request('POST', '/sync', { items: [step] })
      .catch(() => null);
    if (reply && reply.status !== 503) return reply;
  }
}

test('every acknowledged step is stored once after SIGKILL and lost connections', async () => {
  const { database, first, second, company } = await startCluster();
  const { driver, admin } = company;
  const trips = await Promise.all(
    Array.from({ length: TRIP_COUNT }, async () => {
      const consignment = await company.createConsignment();
      const steps = await prepareSteps(driver, consignment, [...LOADING, ...UNLOADING]);
      return { id: consignment.id, steps };
    }),
  );

  const progress = new EventEmitter();
  const faults = [
    once(progress, 'acknowledged 20').then(() => second.stop('SIGKILL')),
    once(progress, 'acknowledged 40').then(() => terminateConnections(database)),
  ];
  let acknowledgedCount = 0;
  const clients = [connectTo(first, driver), connectTo(second, driver)];
  const load = trips.map(async ({ steps }, index) => {
    for (const step of steps) {
      const reply = await pushWithRetry(index % 2 ? clients : clients.toReversed(), step);
      expect(reply.body).toMatchObject({ results: [{ id: step.id, outcome: 'accepted' }] });
      progress.emit(`acknowledged ${++acknowledgedCount}`);
    }
  });
  await Promise.all([...load, ...faults]);

  for (const { id, steps } of trips) {
    const stored = await admin.get(`/consignments/${id}`);
    const { events } = await admin.get(`/consignments/${id}/audit`);
    const signatures = steps.filter((step) => step.entity === 'signature');
    expect(stored.status).toBe('delivered');
    expect(idsOf(stored.signatures)).toEqual(signatures.map(({ payload }) => payload.id));
    expect(events.filter(({ userId }) => userId === driver.user.id)).toHaveLength(steps.length);
    expect(findChainBreak(events, events.at(-1))).toBeNull();
  }
});

test('a write on one instance answers a pull held on the other', async () => {
  const { database, second, company } = await startCluster();
  const heldPull = await holdPull(database, connectTo(second, company.driver));

  const { id } = await company.createConsignment();

  const reply = await vi.waitFor(() => heldPull.reply, NOTIFICATION_TIMEOUT_MS);
  expect(idsOf(reply.body.consignments)).toEqual([id]);
});

test('a held pull is notified again after every database connection is lost', async () => {
  const { database, second, company } = await startCluster();
  const driver = connectTo(second, company.driver);
  const heldPull = await holdPull(database, driver);

  await terminateConnections(database);
  await waitUntil(async () => (await company.admin.request('GET', '/health')).status === 200);
  const { id } = await company.createConsignment();

  let reply = await vi.waitFor(() => heldPull.reply, NOTIFICATION_TIMEOUT_MS);
  // A pull that was reading the feed as its connection closed gets 503, and the phone repeats it.
  if (reply.status === 503) reply = await driver.request('GET', heldPull.path);
  expect(idsOf(reply.body.consignments)).toEqual([id]);
});
