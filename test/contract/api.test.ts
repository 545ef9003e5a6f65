import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sessionSchema } from '@arriero/core/accounts/account';
import { searchReplySchema } from '@arriero/core/consignment/search';
import type { FileType } from '@arriero/core/files';
import { latestPositionsSchema } from '@arriero/core/location/position';
import { noteReplySchema, threadSchema } from '@arriero/core/notes/note';
import { pullReplySchema } from '@arriero/core/sync/pull';
import { pushReplySchema } from '@arriero/core/sync/push';
import { deliveryStep } from '@arriero/core/sync/steps';
import { caller, haulierOnFake, haulierOnServer, type Haulier } from '../phone/haulier';
import {
  digestOf,
  drive,
  sign,
  stamp,
  startLoading,
  startTransit,
  type Act,
} from '../samples/consignments';
import { createTestCompany } from '../support/company';
import { uniquePdf, uniquePng } from '../support/files';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const refusedAs = (code: string) => ({ problem: { code } });

describe.each([
  ['the in-memory fake', haulierOnFake],
  ['the server', async () => haulierOnServer(server.url, await createTestCompany(server))],
])('%s', (_name, start) => {
  let company: Haulier;
  let id: string;
  let cursor: string;
  beforeAll(async () => void (company = await start()));
  beforeEach(async () => {
    id = await company.newJob();
    ({ cursor } = await pull(''));
  });

  const pull = async (since: string, wait = 0, who = company.driver) =>
    pullReplySchema.parse(await who.get('/consignments', { since, wait }));
  const push = async (items: object[], who = company.driver) =>
    pushReplySchema.parse(await who.send('POST', '/sync', { items })).results;
  const upload = (bytes: Uint8Array = uniquePng(), type: FileType = 'image/png') =>
    company.driver.api.upload(new Blob([bytes], { type }), bytes.length);
  const signed = async (role: 'shipper' | 'driver' | 'consignee') =>
    sign(role, { imageFileId: await upload() });
  const stepsOf = async (...acts: Act[]) =>
    drive(await company.panel.read(id), acts, company.driver.user).steps;
  const item = (entity: string, op: string, payload: object) => ({
    id: randomUUID(),
    entity,
    op,
    payload,
  });

  test('signs in, renews and signs out', async () => {
    const { refreshToken, send, user } = await caller(company.http, company.driver.login);
    const renew = () => send('POST', '/auth/refresh', { refreshToken });
    expect(sessionSchema.parse(await renew()).user).toEqual(user);
    await send('POST', '/auth/logout', { refreshToken });
    await expect(renew()).rejects.toMatchObject(refusedAs('unauthenticated'));
  });

  test('says that a user is disabled only to who has their password or login', async () => {
    const { admin, office, http } = company;
    const setDisabled = (disabled: boolean) =>
      admin.send('PUT', `/admin/users/${office.user.id}`, { disabled });
    await setDisabled(true);
    await expect(caller(http, { ...office.login, password: 'a guess' })).rejects.toMatchObject(
      refusedAs('wrong_credentials'),
    );
    await expect(caller(http, office.login)).rejects.toMatchObject(refusedAs('user_disabled'));
    await expect(pull('', 0, office)).rejects.toMatchObject(refusedAs('unauthenticated'));
    await expect(
      office.send('POST', '/auth/refresh', { refreshToken: office.refreshToken }),
    ).rejects.toMatchObject(refusedAs('user_disabled'));
    await setDisabled(false);
  });

  test('ends the logins of a user who is enabled again', async () => {
    const { user, refreshToken, send } = await caller(company.http, company.office.login);
    for (const disabled of [true, false]) {
      await company.admin.send('PUT', `/admin/users/${user.id}`, { disabled });
    }
    await expect(send('POST', '/auth/refresh', { refreshToken })).rejects.toMatchObject(
      refusedAs('unauthenticated'),
    );
  });

  test('pulls everything first, and then only what changed', async () => {
    const full = await pull('');
    expect(full).toMatchObject({ reset: false, profile: { user: { id: company.driver.user.id } } });
    expect(full.consignments).toContainEqual(await company.panel.read(id));
    expect(await pull(cursor)).toMatchObject({ consignments: [], profile: null, hasMore: false });
    expect(await pull('not a cursor')).toMatchObject({ reset: true, profile: full.profile });
  });

  test('holds a pull until something changes', async () => {
    const held = pull(cursor, 25);
    const cancelled = await company.panel.cancel(id);
    expect((await held).consignments).toEqual([cancelled]);
  });

  test('tells a former driver only that a consignment is withdrawn', async () => {
    await company.panel.assign(id, company.otherDriver.user.id);
    expect(await pull(cursor)).toMatchObject({ consignments: [], withdrawnIds: [id] });
    await expect(company.driver.get(`/consignments/${id}`)).rejects.toMatchObject(
      refusedAs('not_found'),
    );
  });

  test('takes a whole trip, gives a replay the first answer, and serves its PDF', async () => {
    const pdf = uniquePdf();
    const docHash = await upload(pdf, 'application/pdf');
    const steps = await stepsOf(
      startLoading,
      await signed('shipper'),
      await signed('driver'),
      startTransit,
      await signed('consignee'),
      (consignment) => deliveryStep(consignment, docHash, stamp()),
    );
    const results = await push(steps);
    const delivered = await company.panel.read(id);
    expect(results.at(-1)).toMatchObject({ outcome: 'accepted', version: delivered.version });
    expect(delivered).toMatchObject({ status: 'delivered', docHash: digestOf(pdf) });

    expect(await push(steps)).toEqual(results);
    expect(await company.panel.read(id)).toEqual(delivered);
    const { bytes, type } = await company.supervisor.api.download(docHash);
    expect([digestOf(bytes), type]).toEqual([docHash, 'application/pdf']);
    await expect(company.otherDriver.api.download(docHash)).rejects.toMatchObject(
      refusedAs('not_found'),
    );
  });

  test('answers work on a cancelled consignment with a conflict, and keeps it once', async () => {
    const steps = await stepsOf(startLoading, await signed('shipper'));
    await company.panel.cancel(id);
    await push(steps);
    expect(await push(steps)).toMatchObject(
      steps.map(() => ({ outcome: 'conflict', status: 'cancelled' })),
    );
    const kept = (await company.panel.audit(id)).filter(({ action }) => action === 'work_kept');
    expect(kept.map(({ payload }) => payload.item)).toEqual(steps);
  });

  test('refuses an item alone, and judges it again when it comes back', async () => {
    const image = uniquePng();
    const steps = await stepsOf(startLoading, sign('shipper', { imageFileId: digestOf(image) }));
    expect(await push([{ id: 'nonsense' }, ...steps])).toMatchObject([
      { id: 'nonsense', outcome: 'refused', error: { code: 'invalid' } },
      { outcome: 'accepted' },
      { outcome: 'refused', error: { code: 'file_missing' } },
    ]);
    expect((await company.panel.read(id)).flags).toEqual(['work_refused']);
    await upload(image);
    expect(await push(steps.slice(1))).toMatchObject([{ outcome: 'accepted' }]);
  });

  test('takes work from drivers alone, and at most 100 items of it', async () => {
    await expect(push([], company.supervisor)).rejects.toMatchObject(refusedAs('forbidden'));
    await expect(push(Array(101).fill({}))).rejects.toMatchObject(refusedAs('invalid'));
  });

  test("returns a driver's expenses and saved signature, and keeps a deleted one deleted", async () => {
    const fileId = await upload();
    const expense = {
      id: randomUUID(),
      type: 'meal',
      amountCents: 1250,
      date: '2026-12-01',
      receiptFileId: fileId,
    };
    await push([item('expense', 'create', expense), item('savedSignature', 'update', { fileId })]);
    expect(await pull(cursor)).toMatchObject({
      expenses: [{ ...expense, status: 'synced' }],
      profile: { user: { savedSignatureFileId: fileId } },
    });
    expect((await pull('', 0, company.otherDriver)).expenses).toEqual([]);

    await push([item('expense', 'delete', { id: expense.id }), item('expense', 'update', expense)]);
    expect(await pull(cursor)).toMatchObject({ expenses: [], deletedExpenseIds: [expense.id] });
  });

  test('keeps a position once, and shows the office the latest', async () => {
    await push(await stepsOf(startLoading));
    const recordedAt = new Date().toISOString();
    const positions = [
      { id: randomUUID(), consignmentId: id, lat: 39.9, lng: 0, accuracyM: 8, recordedAt },
    ];
    const send = () => company.driver.send('POST', '/positions', { positions });
    expect(await send()).toEqual({ received: 1, kept: 1 });
    expect(await send()).toEqual({ received: 1, kept: 0 });
    const { trucks } = latestPositionsSchema.parse(
      await company.supervisor.get('/positions/latest'),
    );
    expect(trucks.find((truck) => truck.consignmentId === id)?.position?.lat).toBe(39.9);
  });

  test("keeps a supervisor's notes from the driver", async () => {
    const { supervisor, admin, driver } = company;
    const thread = `/consignments/${id}/notes`;
    const note = { id: randomUUID(), text: 'Call the client' };
    await supervisor.send('POST', thread, note);
    await supervisor.send('PUT', `${thread}/${note.id}`, { text: 'Called' });
    await supervisor.send('POST', thread, note);
    expect(threadSchema.parse(await admin.get(thread)).notes).toMatchObject([{ text: 'Called' }]);
    await expect(driver.get(thread)).rejects.toMatchObject(refusedAs('forbidden'));

    const reply = noteReplySchema.parse(await supervisor.send('DELETE', `${thread}/${note.id}`));
    expect(reply).toEqual({ id: note.id, deleted: true });
    expect(await admin.get(thread)).toEqual({ notes: [] });
  });

  test('pages a search from the latest planned date back', async () => {
    const days = ['2020-03-03', '2020-03-02', '2020-03-01'];
    for (const plannedDate of days) await company.newJob({ plannedDate });
    const search = async (page?: string) =>
      searchReplySchema.parse(
        await company.driver.get('/consignments/search', { to: '2020-12-31', limit: 2, page }),
      );
    const first = await search();
    const second = await search(first.nextPage!);
    const found = [...first.consignments, ...second.consignments];
    expect(found.map(({ plannedDate }) => plannedDate)).toEqual(days);
    expect(second.nextPage).toBeNull();
  });
});
