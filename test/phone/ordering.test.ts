import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '@arriero/core/limits';
import { listExpenses } from '@/services/database/expenses';
import { saveSignature } from '@/store/sessionThunks';
import { answer, lostReply, timeout } from '../fake-api/faults';
import { MORNING } from '../samples/consignments';
import { uniquePng } from '../support/files';
import { addExpense, editDraft, LOAD, moveTo, perform, scanDraft, UNLOAD } from './driving';
import { driverWithJob } from './haulier';
import type { TestPhone } from './phone';
import { isPush, isPushOfRecord, isUpload, listPushedItems } from './requests';

const queuePosition = (phone: TestPhone, consignmentId: string) =>
  phone.finish(
    phone.services.work.queuePositions([
      { id: randomUUID(), consignmentId, lat: 39.9, lng: 0, accuracyM: 8, recordedAt: MORNING },
    ]),
  );

test("a consignment's steps are sent in the order they were taken", async () => {
  const { phone, id } = await driverWithJob();
  phone.hasCoverage = false;
  const steps = await perform(phone, id, [...LOAD, ...UNLOAD]);
  phone.requests.length = 0;

  await phone.reconnect();

  const sentIds = listPushedItems(phone.requests).map((item) => item.id);
  expect(sentIds).toEqual(steps.map((step) => step.id));
});

test('an item is not sent until its file has uploaded', async () => {
  const { api, phone } = await driverWithJob();
  api.fail(timeout, isUpload);
  await addExpense(phone);
  await phone.wait(60_000);
  expect(phone.requests.filter(isPush)).toEqual([]);
});

test('a retried item does not upload its file again', async () => {
  const { api, phone } = await driverWithJob();
  api.fail(timeout, isPush);
  await addExpense(phone);
  await phone.wait(60_000);
  expect(phone.requests.filter(isUpload)).toHaveLength(1);
});

test('consignments are sent before older expenses and positions', async () => {
  const { phone, id } = await driverWithJob();
  phone.hasCoverage = false;
  await queuePosition(phone, id);
  await addExpense(phone);
  await perform(phone, id, [moveTo('loading')]);
  phone.requests.length = 0;

  await phone.reconnect();

  const posts = phone.requests.filter(({ method }) => method === 'POST');
  expect(posts.map(({ path }) => path)).toEqual(['/sync', '/files', '/sync', '/positions']);
  expect(listPushedItems(posts).map(({ entity }) => entity)).toEqual(['status', 'expense']);
});

test.each([
  { state: 'times out', fault: timeout },
  { state: 'is refused', fault: answer('invalid') },
])('a consignment that $state holds back no other record', async ({ fault }) => {
  const { api, phone, newJob, id: stuckId } = await driverWithJob();
  const otherId = await newJob();
  await phone.sync();
  api.fail(fault, isPushOfRecord(stuckId));

  await perform(phone, stuckId, LOAD);
  await perform(phone, otherId, LOAD);
  await addExpense(phone);

  expect(phone.pending.map((work) => work.id)).toEqual([stuckId]);
});

test('a queue over the item limit is split across requests', async () => {
  const { phone, panel } = await driverWithJob();
  phone.hasCoverage = false;
  const draftId = await scanDraft(phone);
  const edits = Array.from({ length: LIMITS.itemsPerSync }, (_, index) =>
    editDraft({ reference: `edit ${index + 1}` }),
  );
  await perform(phone, draftId, edits);

  await phone.reconnect();

  expect((await panel.read(draftId)).reference).toBe(`edit ${LIMITS.itemsPerSync}`);
});

test('the badge counts records, and no files or positions', async () => {
  const { phone, id } = await driverWithJob();
  phone.hasCoverage = false;
  await perform(phone, id, [...LOAD, ...UNLOAD]);
  await queuePosition(phone, id);
  await addExpense(phone);
  await phone.run(saveSignature(uniquePng()));

  const kinds = phone.pending.map(({ kind }) => kind);
  expect(kinds).toEqual(['consignment', 'expense', 'savedSignature']);
});

test('an expense deleted before it left the phone is never sent', async () => {
  const { phone } = await driverWithJob();
  phone.hasCoverage = false;
  const expense = await addExpense(phone);
  await phone.finish(phone.services.work.deleteExpense(expense.id));
  await phone.reconnect();
  expect(phone.requests.filter(isPush)).toEqual([]);
});

test('an expense deleted after a lost reply is deleted on the server too', async () => {
  const { api, phone } = await driverWithJob();
  api.fail(lostReply, isPush);
  const expense = await addExpense(phone);
  api.recover();

  await phone.finish(phone.services.work.deleteExpense(expense.id));
  await phone.sync();

  expect(api.company.expenses.size).toBe(0);
  expect(await phone.services.database.read(listExpenses)).toEqual([]);
});
