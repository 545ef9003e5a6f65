import { describe, expect, test } from 'vitest';
import { resumeLogin, saveSignature, signIn, signOut } from '@/store/sessionThunks';
import { timeout } from '../fake-api/faults';
import { digestOf } from '../samples/consignments';
import { uniquePng } from '../support/files';
import { addExpense, editDraft, LOAD, perform, reserve, scanDraft, sign, UNLOAD } from './driving';
import { driverWithJob } from './haulier';
import { isPull, isPush } from './requests';

/** The backup holds one assigned consignment and no work. */
async function createBackedUpCompany() {
  const scenario = await driverWithJob();
  const backup = scenario.api.createBackup();
  return { ...scenario, restoreBackup: () => scenario.api.restoreBackup(backup) };
}

test('a cursor reset with nothing lost sends nothing again', async () => {
  const { api, phone, id } = await driverWithJob();
  await perform(phone, id, [...LOAD, ...UNLOAD]);
  await addExpense(phone);
  api.forgetCursors();
  phone.requests.length = 0;

  await phone.sync();

  expect(phone.requests.filter(isPush)).toEqual([]);
});

test('a queued draft edit reaches the audit trail when a reassigned draft seems lost', async () => {
  const { api, http, phone, panel, driver, otherDriver } = await driverWithJob();
  // Read before the draft exists, so this reset page does not name it.
  const delayedResetReply = await http({
    method: 'GET',
    path: '/consignments',
    query: { since: 'invalid' },
    accessToken: driver.accessToken,
  });
  const draftId = await scanDraft(phone);
  api.fail(timeout, isPush);
  const [edit] = await perform(phone, draftId, [editDraft({ reference: 'PO-77' })]);
  await panel.assign(draftId, otherDriver.user.id);
  phone.network = async (request) => (isPull(request) ? delayedResetReply : http(request));
  await phone.sync();

  phone.network = http;
  api.recover();
  await phone.sync();

  const lastEvent = (await panel.audit(draftId)).at(-1);
  expect(lastEvent).toMatchObject({ action: 'work_kept', payload: { item: { id: edit.id } } });
});

describe('after the server is restored from an older backup', () => {
  test('lost steps are sent again before those still in the outbox', async () => {
    const { phone, panel, id, restoreBackup } = await createBackedUpCompany();
    await perform(phone, id, LOAD);
    phone.hasCoverage = false;
    await perform(phone, id, UNLOAD);
    const { docHash, signatures } = phone.shown(id);
    restoreBackup();

    await phone.reconnect();

    expect(await panel.read(id)).toMatchObject({ status: 'delivered', docHash, signatures });
    expect(phone.pending).toEqual([]);
  });

  test('a scanned draft comes back with its last edit', async () => {
    const { phone, panel, restoreBackup } = await createBackedUpCompany();
    const draftId = await scanDraft(phone);
    await perform(phone, draftId, [editDraft({ reference: 'PO-77' })]);
    restoreBackup();
    await phone.sync();
    expect(await panel.read(draftId)).toMatchObject({ status: 'draft', reference: 'PO-77' });
  });

  test('an expense comes back with its receipt', async () => {
    const { api, phone, restoreBackup } = await createBackedUpCompany();
    const expense = await addExpense(phone);
    restoreBackup();
    await phone.sync();
    expect(api.company.expenses.get(expense.id)).toMatchObject(expense);
    expect(api.company.files.has(expense.receiptFileId)).toBe(true);
  });

  test('an expense edited since the restore keeps its last amount', async () => {
    const { api, phone, restoreBackup } = await createBackedUpCompany();
    const expense = await addExpense(phone);
    restoreBackup();
    await phone.finish(phone.services.work.saveExpense({ ...expense, amountCents: 100 }));
    await phone.sync();
    expect(api.company.expenses.get(expense.id)?.amountCents).toBe(100);
  });

  test('the saved signature comes back', async () => {
    const { api, phone, driver, restoreBackup } = await createBackedUpCompany();
    const image = uniquePng();
    await phone.run(saveSignature(image));
    restoreBackup();
    await phone.sync();
    const { user } = api.company.accounts.get(driver.user.id)!;
    expect(user.savedSignatureFileId).toBe(digestOf(image));
  });

  test.each(['first', 'last'])(
    "a relief driver's delivery comes back when that phone syncs %s",
    async (order) => {
      const { api, phone, panel, otherDriver, phoneOf, id } = await driverWithJob();
      const reliefPhone = await phoneOf('otherDriver');
      const backup = api.createBackup();
      await perform(phone, id, LOAD);
      await panel.assign(id, otherDriver.user.id);
      await reliefPhone.sync();
      await perform(reliefPhone, id, [sign('driver'), ...UNLOAD]);
      const { docHash, signatures } = reliefPhone.shown(id);
      api.restoreBackup(backup);

      if (order === 'first') await reliefPhone.sync();
      await phone.sync();
      await reliefPhone.sync();

      expect(await panel.read(id)).toMatchObject({ status: 'delivered', docHash, signatures });
      expect(reliefPhone.pending).toEqual([]);
    },
  );

  test.each(['in the backup', 'created since'])(
    'a trip %s comes back whole though its driver signed out and in after loading',
    async (origin) => {
      const { phone, panel, driver, newJob, restoreBackup, ...backedUp } =
        await createBackedUpCompany();
      const id = origin === 'in the backup' ? backedUp.id : await newJob();
      await phone.sync();
      await perform(phone, id, [reserve, ...LOAD]);
      await phone.run(signOut());
      await phone.run(signIn(driver.login));
      await perform(phone, id, UNLOAD);
      const { docHash, signatures, reservationEntries } = phone.shown(id);
      restoreBackup();

      await phone.run(resumeLogin(driver.login.password));

      expect(await panel.read(id)).toMatchObject({ docHash, signatures, reservationEntries });
      expect(phone.pending).toEqual([]);
    },
  );

  test('a kill at any operation of the recovery loses nothing', async () => {
    for (let operationCount = 1, wasKilled = true; wasKilled; operationCount++) {
      const { phone, panel, newJob, restoreBackup } = await createBackedUpCompany();
      const id = await newJob();
      await phone.sync();
      await perform(phone, id, LOAD.slice(0, 2));
      const { signatures } = phone.shown(id);
      restoreBackup();

      phone.operationsToLive = operationCount;
      await phone.sync();
      wasKilled = !phone.isAlive;
      await phone.launch();

      expect((await panel.read(id)).signatures, `kill at ${operationCount}`).toEqual(signatures);
    }
  });
});
