import { describe, expect, test } from 'vitest';
import { filesOfConsignment } from '@arriero/core/consignment/consignment';
import { listExpenses } from '@/services/database/expenses';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import { selectUser } from '@/store/sessionSlice';
import { saveSignature } from '@/store/sessionThunks';
import { htmlPage, lostReply, timeout } from '../fake-api/faults';
import { digestOf } from '../samples/consignments';
import { uniquePng } from '../support/files';
import { addExpense, LOAD, perform, reserve, sign, UNLOAD } from './driving';
import { driverWithJob, haulierOnFake } from './haulier';
import { TestPhone } from './phone';
import { isPull, isPush } from './requests';

test('an interrupted pull resumes from its last stored page', async () => {
  const { api, http, driver, newJob } = await haulierOnFake();
  for (let index = 0; index < 130; index++) await newJob();
  api.fail(timeout, (request) => isPull(request) && request.query?.since !== '');
  const phone = await TestPhone.signedIn(http, driver.login);
  api.recover();
  phone.requests.length = 0;

  await phone.launch();

  expect(phone.requests.filter(isPull)).toHaveLength(1);
  expect(phone.select(selectOpenConsignments)).toHaveLength(130);
});

test('in the foreground, a held pull brings a new consignment with no timer or tap', async () => {
  const { phone, newJob } = await driverWithJob();
  phone.isForeground = true;
  await phone.prompt();

  const newId = await newJob();
  await phone.idle();

  expect(phone.noticeOn(newId)).toBe('new');
});

test('in the background, an idle phone makes no request', async () => {
  const { phone } = await driverWithJob();
  phone.requests.length = 0;
  await phone.wait(3_600_000);
  expect(phone.requests).toEqual([]);
});

test('an office phone pulls its profile once a launch', async () => {
  const { phoneOf } = await haulierOnFake();
  const phone = await phoneOf('office');
  await phone.prompt();
  expect(phone.requests.filter(isPull)).toHaveLength(1);
});

test('a pull does not overwrite unsent work', async () => {
  const { api, phone, panel, id } = await driverWithJob();
  api.fail(timeout, isPush);
  await perform(phone, id, LOAD);
  const { signatures } = phone.shown(id);
  await panel.edit(id, { plate: '9999 ZZZ' });

  await phone.sync();

  expect(phone.shown(id)).toMatchObject({ status: 'in_transit', signatures, plate: '9999 ZZZ' });
});

test('a page that arrives late does not bring back a deleted expense', async () => {
  const { api, phone } = await driverWithJob();
  let releasePage = () => {};
  const pageReleased = new Promise<void>((resolve) => (releasePage = resolve));
  api.fail(
    (deliver) => deliver().finally(() => pageReleased),
    (request) => Boolean(request.query?.wait),
  );
  phone.isForeground = true;
  await phone.prompt();
  api.fail(lostReply, isPush);
  const expense = await addExpense(phone);
  api.fail(timeout, isPull);
  await phone.finish(phone.services.work.deleteExpense(expense.id));

  releasePage();
  await phone.idle();

  expect(await phone.services.database.read(listExpenses)).toEqual([]);
});

describe.each([
  { successor: "the driver's new phone", person: 'driver', deeds: UNLOAD },
  { successor: 'a relief driver', person: 'otherDriver', deeds: [sign('driver'), ...UNLOAD] },
] as const)('$successor, offline after one sync', ({ person, deeds }) => {
  async function takeOverTrip() {
    const scenario = await driverWithJob();
    const { panel, phoneOf, id } = scenario;
    await perform(scenario.phone, id, [reserve, ...LOAD]);
    await panel.assign(id, scenario[person].user.id);
    const phone = await phoneOf(person);
    phone.hasCoverage = false;
    return { phone, panel, id };
  }

  test('holds the signatures and photos that the PDF needs', async () => {
    const { phone, id } = await takeOverTrip();
    const storedIds = [...phone.storage.disk.values()].map(digestOf);
    expect(storedIds).toHaveLength(3);
    expect(storedIds.sort()).toEqual(filesOfConsignment(phone.shown(id)).sort());
  });

  test('finishes the trip', async () => {
    const { phone, panel, id } = await takeOverTrip();
    await perform(phone, id, [...deeds]);
    await phone.reconnect();
    expect(await panel.read(id)).toMatchObject({ status: 'delivered', flags: [] });
  });
});

test("a new phone downloads the saved signature, also after a portal's page", async () => {
  const { api, http, driver, phone: oldPhone } = await driverWithJob();
  const image = uniquePng();
  await oldPhone.run(saveSignature(image));
  api.fail(htmlPage(200), ({ path }) => path.startsWith('/files/'));
  const phone = await TestPhone.signedIn(http, driver.login);
  api.recover();

  await phone.wait(5_000);
  phone.hasCoverage = false;

  const { bytes } = await phone.services.files.read(
    phone.select(selectUser)!.savedSignatureFileId!,
  );
  expect(digestOf(bytes)).toBe(digestOf(image));
});
