import { randomUUID } from 'node:crypto';
import { findChainBreak } from '@arriero/core/audit/chain';
import { hashContent } from '@arriero/core/hashing';
import { recoverySteps } from '@arriero/core/sync/steps';
import { expect, test } from 'vitest';
import {
  LOADING,
  reserve,
  sign,
  startLoading,
  startTransit,
  UNLOADING,
} from '../samples/consignments';
import { uniquePng } from '../support/files';
import { decide, prepareSteps, push, work } from '../support/work';
import { company, refusal, server, useServer } from './harness';

useServer();

const outcomesOf = (results) => results.map(({ outcome, error }) => error?.code ?? outcome);

/** The audit trail's events, once their chain has been verified against the stored head. */
async function verifiedTrail({ id }) {
  const { events } = await company.admin.get(`/consignments/${id}/audit`);
  const [head] = await server.database.query(
    'select chain_sequence as sequence, chain_hash as hash from consignment where id = $1',
    [id],
  );
  expect(findChainBreak(events, head)).toBeNull();
  return events;
}
const eventsOf = async (consignment, action) =>
  (await verifiedTrail(consignment)).filter((event) => event.action === action);

test('a whole trip arrives in one batch, with its times as they were signed', async () => {
  const { driver, office } = company;
  const delivered = await work(driver, await company.createConsignment(), [
    ...LOADING,
    reserve({ text: "O'Neil & <Hijos> 🚚" }),
    ...UNLOADING,
  ]);

  expect(delivered.status).toBe('delivered');
  expect(delivered.signatures.map(({ role }) => role)).toEqual(['shipper', 'driver', 'consignee']);
  expect(delivered.signatures[0].signedAt).toBe('2027-01-07T08:00:00.000+01:00');
  expect(delivered.reservations).toContain("O'Neil & <Hijos> 🚚");
  const signed = await eventsOf(delivered, 'signed');
  expect(signed.map(({ payload }) => hashContent(payload.content))).toEqual(
    delivered.signatures.map(({ contentHash }) => contentHash),
  );
  expect((await office.get(`/files/${delivered.docHash}`)).toString()).toMatch(/^%PDF/);
});

test('a replay gets the first answer, also when it races the original', async () => {
  const { driver, admin } = company;
  const consignment = await company.createConsignment();
  const steps = await prepareSteps(driver, consignment, LOADING);
  await decide(admin, consignment, 'cancel');

  const [first, ...replays] = await Promise.all(
    Array.from({ length: 8 }, () => push(driver, steps)),
  );
  expect(first).toMatchObject(
    steps.map(({ id }) => ({ id, outcome: 'conflict', status: 'cancelled' })),
  );
  for (const replay of [...replays, await push(driver, steps)]) expect(replay).toEqual(first);
  expect(await eventsOf(consignment, 'work_kept')).toHaveLength(steps.length);
});

test('requests that race on one consignment are all applied', async () => {
  const consignment = await company.createConsignment();
  const steps = await prepareSteps(company.driver, consignment, Array(30).fill(reserve()));
  const results = await Promise.all(steps.map((step) => push(company.driver, [step])));
  expect(outcomesOf(results.flat())).toEqual(Array(30).fill('accepted'));
  expect(await eventsOf(consignment, 'reservation_added')).toHaveLength(30);
});

test('one bad item does not fail its batch', async () => {
  const consignment = await company.createConsignment();
  const [good] = await prepareSteps(company.driver, consignment, [startLoading]);
  const early = startTransit(consignment, company.driver.user);
  const results = await push(company.driver, [null, { id: 'x', entity: 'lorry' }, good, early]);

  expect(results.map(({ id }) => id)).toEqual([null, 'x', good.id, early.id]);
  expect(outcomesOf(results)).toEqual(['invalid', 'invalid', 'accepted', 'incomplete']);
  expect(results[3].error.missing).toEqual(['shipperSignature', 'driverSignature']);
});

test('refused signed work is kept once, can be seen by the admin, and is judged again', async () => {
  const { driver, admin } = company;
  const consignment = await company.createConsignment();
  const [start, signature]: any[] = await prepareSteps(driver, consignment, [
    startLoading,
    sign('shipper'),
  ]);

  const refusals = await Promise.all([
    push(driver, [signature, signature]),
    push(driver, [signature]),
  ]);
  expect(outcomesOf(refusals.flat())).toEqual(Array(3).fill('wrong_status'));
  expect(await eventsOf(consignment, 'work_refused')).toHaveLength(1);
  expect((await admin.get(`/consignments/${consignment.id}`)).flags).toEqual(['work_refused']);
  expect((await admin.request('GET', `/files/${signature.payload.imageFileId}`)).status).toBe(200);

  const accepted = await push(driver, [start, signature]);
  expect(outcomesOf(accepted)).toEqual(['accepted', 'accepted']);
  expect(await push(driver, [signature])).toEqual([accepted[1]]);
});

test("naming another user's file neither attaches nor reveals it", async () => {
  const { driver, otherDriver } = company;
  const loading = await work(driver, await company.createConsignment(), [startLoading]);
  const imageFileId = await otherDriver.upload(uniquePng());
  const results = await push(driver, [sign('shipper', { imageFileId })(loading, driver.user)]);
  expect(outcomesOf(results)).toEqual(['file_missing']);
  expect(await driver.request('GET', `/files/${imageFileId}`)).toMatchObject(
    refusal(404, 'not_found'),
  );
});

test("the saved signature fills only the driver's box, even after it is deleted", async () => {
  const { driver } = company;
  const loading = await work(driver, await company.createConsignment(), [startLoading]);
  const imageFileId = await driver.upload(uniquePng());
  const save = (fileId) => ({
    id: randomUUID(),
    entity: 'savedSignature',
    op: 'update',
    payload: { fileId },
  });
  const saved = async () => (await driver.get('/consignments')).profile.user.savedSignatureFileId;

  const saving = save(imageFileId);
  await push(driver, [saving]);
  expect(await saved()).toBe(imageFileId);
  await push(driver, [save(null), saving]);
  expect(await saved()).toBeNull();

  const signatures = (['shipper', 'driver'] as const).map((role) =>
    sign(role, { imageFileId })(loading, driver.user),
  );
  expect(outcomesOf(await push(driver, signatures))).toEqual([
    'live_signature_required',
    'accepted',
  ]);
});

test("a former driver's work is accepted, though they can no longer read the note", async () => {
  const { driver, otherDriver, admin } = company;
  const inTransit = await work(driver, await company.createConsignment(), LOADING);
  await decide(admin, inTransit, 'assign', { driverId: otherDriver.user.id, reason: 'Relevo' });

  const results = await push(driver, await prepareSteps(driver, inTransit, [reserve()]));
  expect(outcomesOf(results)).toEqual(['accepted']);
  expect(await driver.request('GET', `/consignments/${inTransit.id}`)).toMatchObject(
    refusal(404, 'not_found'),
  );
  const shippersImage = `/files/${inTransit.signatures[0].imageFileId}`;
  expect((await otherDriver.request('GET', shippersImage)).status).toBe(200);
});

test('a recovered note keeps its signed number and links, and the counter moves past it', async () => {
  const { driver } = company;
  const reissued = await company.createConsignment();
  const year = reissued.number.slice(0, 4);

  for (const number of [reissued.number, `${year}-000007`]) {
    const copyUrl = `${server.url}/copy/${randomUUID()}`;
    const lost = { ...reissued, id: randomUUID(), number, copyUrl };
    await push(driver, recoverySteps(lost, randomUUID));
    const recovered = await work(driver, lost, LOADING);
    expect(recovered).toMatchObject({
      number,
      copyUrl,
      status: 'in_transit',
      flags: ['recovered_from_phone'],
    });
  }
  expect((await company.createConsignment()).number).toBe(`${year}-000008`);
});

test("a note that brings another's link token is kept, without the link", async () => {
  const original = await company.createConsignment();
  const twin = { ...original, id: randomUUID() };
  await push(company.driver, recoverySteps(twin, randomUUID));
  expect((await company.driver.get(`/consignments/${twin.id}`)).copyUrl).toBeNull();
  expect((await company.driver.get(`/consignments/${original.id}`)).copyUrl).toBe(original.copyUrl);
});
