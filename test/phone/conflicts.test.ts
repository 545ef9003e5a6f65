import { describe, expect, test } from 'vitest';
import { markSeen, selectOpenConsignments } from '@/store/consignmentsSlice';
import { sampleGoodsLine } from '../samples/consignments';
import { LOAD, perform, UNLOAD } from './driving';
import { driverWithJob } from './haulier';
import { createOfflineDelivery } from './scenarios';

/** A phone without coverage, in transit with two unsent signatures. */
async function createOfflineLoading() {
  const scenario = await driverWithJob();
  scenario.phone.hasCoverage = false;
  await perform(scenario.phone, scenario.id, LOAD);
  return scenario;
}

describe('cancelled in the panel while the phone delivered offline', () => {
  test('the driver is told, and the outbox empties', async () => {
    const { phone, panel, id } = await createOfflineDelivery();
    await panel.cancel(id);
    await phone.reconnect();
    expect(phone.shown(id)).toMatchObject({ status: 'cancelled', signatures: [], docHash: null });
    expect(phone.noticeOn(id)).toBe('cancelled');
    expect(phone.pending).toEqual([]);
  });

  test('every step and file reaches the audit trail', async () => {
    const { api, phone, panel, id, steps } = await createOfflineDelivery();
    await panel.cancel(id);
    await phone.reconnect();
    const keptEvents = (await panel.audit(id)).filter(({ action }) => action === 'work_kept');
    expect(keptEvents).toMatchObject(steps.map((step) => ({ payload: { item: { id: step.id } } })));
    expect(api.company.files.size).toBe(phone.storage.disk.size);
  });

  test('the notice outlives restarts until the driver dismisses it', async () => {
    const { phone, panel, id } = await createOfflineDelivery();
    await panel.cancel(id);
    await phone.reconnect();
    await phone.launch();
    expect(phone.noticeOn(id)).toBe('cancelled');

    await phone.run(markSeen(id));
    await phone.launch();
    expect(phone.noticeOn(id)).toBeNull();
  });
});

describe('edited in the panel while the phone signed the older content', () => {
  const edit = { goodsLines: [sampleGoodsLine({ packages: 99 })], trailerPlate: 'R 0001 NEW' };

  test('the signed goods win, and the driver is shown the new trailer', async () => {
    const { phone, panel, id } = await createOfflineLoading();
    await panel.edit(id, edit);
    await phone.reconnect();
    expect(phone.shown(id)).toMatchObject({
      goodsLines: [{ packages: 26 }],
      amendments: [{ subject: 'trailer', to: edit.trailerPlate }],
    });
    expect(phone.noticeOn(id)).toBe('changed');
  });

  test('a delivered document wins whole, with no notice', async () => {
    const { phone, panel, id } = await createOfflineDelivery();
    const { goodsLines, trailerPlate, docHash } = phone.shown(id);
    await panel.edit(id, edit);
    await phone.reconnect();
    expect(await panel.read(id)).toMatchObject({ goodsLines, trailerPlate, docHash });
    expect(phone.noticeOn(id)).toBeNull();
  });
});

describe('reassigned in the panel', () => {
  test('before any work, it leaves the list with a notice', async () => {
    const { phone, panel, otherDriver, id } = await driverWithJob();
    await panel.assign(id, otherDriver.user.id);
    await phone.sync();
    expect(phone.select(selectOpenConsignments)).toEqual([]);
    expect(phone.noticeOn(id)).toBe('withdrawn');
  });

  test('without knowing of the signatures, it returns to the driver who has the goods', async () => {
    const { phone, panel, otherDriver, phoneOf, id } = await createOfflineLoading();
    await panel.assign(id, otherDriver.user.id);
    const otherPhone = await phoneOf('otherDriver');

    await phone.reconnect();
    await otherPhone.sync();

    expect(phone.select(selectOpenConsignments)).toMatchObject([{ id, status: 'in_transit' }]);
    expect(phone.noticeOn(id)).toBeNull();
    expect(otherPhone.noticeOn(id)).toBe('withdrawn');
  });

  test("it stays with a new driver who has signed, and keeps both drivers' signatures", async () => {
    const { phone, panel, otherDriver, phoneOf, id } = await createOfflineLoading();
    await panel.assign(id, otherDriver.user.id);
    await perform(await phoneOf('otherDriver'), id, LOAD);

    await phone.reconnect();

    expect(phone.noticeOn(id)).toBe('withdrawn');
    expect((await panel.read(id)).signatures).toHaveLength(4);
  });

  test("the former driver's delivery is accepted", async () => {
    const { phone, panel, driver, otherDriver, id } = await driverWithJob();
    await perform(phone, id, LOAD);
    phone.hasCoverage = false;
    await panel.assign(id, otherDriver.user.id);
    await perform(phone, id, UNLOAD);

    await phone.reconnect();

    expect(await panel.read(id)).toMatchObject({ status: 'delivered', driverId: driver.user.id });
    expect(phone.noticeOn(id)).toBeNull();
  });
});

describe.each([
  { owner: "the same driver's", person: 'driver' },
  { owner: "another driver's", person: 'otherDriver' },
] as const)('also delivered on $owner phone', ({ person }) => {
  test('the first document to arrive stands, and the second phone says so', async () => {
    const scenario = await createOfflineDelivery();
    const { phone, panel, phoneOf, id } = scenario;
    await panel.assign(id, scenario[person].user.id);
    const firstPhone = await phoneOf(person);
    await perform(firstPhone, id, [...LOAD, ...UNLOAD]);

    await phone.reconnect();

    expect((await panel.read(id)).docHash).toBe(firstPhone.shown(id).docHash);
    expect(phone.noticeOn(id)).toBe('deliveredElsewhere');
    expect(phone.pending).toEqual([]);
  });
});
