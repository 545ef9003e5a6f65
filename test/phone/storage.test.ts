import { describe, expect, test, vi } from 'vitest';
import { migrate } from '@/services/database/database';
import { MIGRATIONS } from '@/services/database/migrations';
import { listOutbox } from '@/services/database/outbox';
import { failureOf } from '@/services/failure';
import { recordSteps } from '@/store/consignmentsSlice';
import { selectPhase } from '@/store/sessionSlice';
import { launch } from '@/store/sessionThunks';
import { digestOf, sampleGoodsLine } from '../samples/consignments';
import { addExpense, deliver, LOAD, moveTo, perform, sign } from './driving';
import { driverWithJob } from './haulier';
import type { TestPhone } from './phone';
import { createOfflineDelivery } from './scenarios';

describe('after an update moves the documents directory', () => {
  async function createMovedDelivery() {
    const scenario = await createOfflineDelivery();
    const docHash = scenario.phone.shown(scenario.id).docHash!;
    scenario.phone.storage.moveDocumentsTo('/containers/second/Documents');
    await scenario.phone.launch();
    return { ...scenario, docHash };
  }

  test('stored files open', async () => {
    const { phone, docHash } = await createMovedDelivery();
    const { uri } = await phone.services.files.open(docHash);
    expect(digestOf(await phone.storage.files.readUri(uri))).toBe(docHash);
  });

  test('queued files upload', async () => {
    const { phone, panel, id, docHash } = await createMovedDelivery();
    await phone.reconnect();
    expect((await panel.read(id)).docHash).toBe(docHash);
  });
});

test('a missing file flags its own item alone', async () => {
  const { phone } = await createOfflineDelivery();
  const expense = await addExpense(phone);
  await addExpense(phone);
  phone.storage.removeFiles((path) => path.includes(expense.receiptFileId));

  await phone.reconnect();

  expect(phone.pending).toMatchObject([{ id: expense.id, refusal: { code: 'file_missing' } }]);
});

test('a tap survives the rollback of a transaction that was open at the time', async () => {
  const { phone, id } = await driverWithJob();
  phone.hasCoverage = false;
  const step = await moveTo('loading')(phone.services, phone.shown(id));

  const results = await Promise.allSettled([
    phone.services.database.write(async (tx) => {
      await phone.idle();
      await tx.query('SELECT * FROM missing_table');
    }),
    phone.run(recordSteps([step])),
  ]);
  await phone.launch();

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(phone.shown(id).status).toBe('loading');
});

test('a pull survives the rollback of a tap made at the same time', async () => {
  const { phone, newJob, id } = await driverWithJob();
  const invalidStep = await moveTo('in_transit')(phone.services, phone.shown(id));
  const newId = await newJob();

  const results = await Promise.allSettled([phone.sync(), phone.run(recordSteps([invalidStep]))]);
  phone.hasCoverage = false;
  await phone.launch();

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(phone.shown(newId).status).toBe('assigned');
});

test('a double tap queues one transition', async () => {
  const { phone, id } = await driverWithJob();
  phone.hasCoverage = false;
  const shown = phone.shown(id);
  const tap = async () => phone.run(recordSteps([await moveTo('loading')(phone.services, shown)]));
  await Promise.all([tap(), tap()]);
  expect(phone.pending[0].items).toHaveLength(1);
});

test('a kill at any operation of a delivery leaves it either whole or not begun', async () => {
  const statuses = new Set<string>();
  for (let operationCount = 1, wasKilled = true; wasKilled; operationCount++) {
    const { phone, panel, id } = await driverWithJob();
    await perform(phone, id, [...LOAD, sign('consignee')]);
    const { services } = phone;
    let isConfirmed = false;

    phone.operationsToLive = operationCount;
    await phone.finish(
      deliver(services, phone.shown(id)).then(async (step) => {
        await services.work.recordSteps([step]);
        isConfirmed = true;
      }),
    );
    wasKilled = !phone.isAlive;
    await phone.launch();

    const { status } = await panel.read(id);
    const isOpenOnPhone = phone.shown(id)?.status === 'in_transit';
    expect(status).toBe(isOpenOnPhone && !isConfirmed ? 'in_transit' : 'delivered');
    expect(phone.pending).toEqual([]);
    statuses.add(status);
  }
  expect([...statuses]).toEqual(['in_transit', 'delivered']);
});

describe.each([
  { target: 'the signature image', files: true },
  { target: 'the database', files: false },
])('with no room for $target', ({ files }) => {
  async function createFullPhone() {
    const { phone, panel, newJob } = await driverWithJob();
    // Long enough that its signature cannot fit in the free space of SQLite's existing pages.
    const id = await newJob({ goodsLines: Array.from({ length: 30 }, () => sampleGoodsLine()) });
    await phone.sync();
    await perform(phone, id, [moveTo('loading')]);
    phone.storage.fillUp({ files });
    const failure = await perform(phone, id, [sign('shipper')]).catch(failureOf);
    return { phone, panel, id, failure };
  }

  test('signing fails as storage_full and writes nothing', async () => {
    const { phone, id, failure } = await createFullPhone();
    await phone.launch();
    expect(failure).toMatchObject({ code: 'storage_full' });
    expect(phone.shown(id).signatures).toEqual([]);
    expect(phone.pending).toEqual([]);
  });

  test('signing succeeds once there is room again', async () => {
    const { phone, panel, id } = await createFullPhone();
    phone.storage.makeRoom();
    await perform(phone, id, [sign('shipper')]);
    expect((await panel.read(id)).signatures).toHaveLength(1);
  });
});

describe('an app update with work pending', () => {
  const ADD_COLUMN = 'ALTER TABLE outbox ADD COLUMN priority INTEGER';

  function reopenDatabase(phone: TestPhone) {
    phone.kill();
    const [databaseName] = phone.storage.databases.keys();
    return phone.storage.connect(databaseName);
  }

  test('keeps the outbox through a new migration', async () => {
    const { phone, panel, id } = await createOfflineDelivery();
    await migrate(reopenDatabase(phone), [...MIGRATIONS, ADD_COLUMN]);
    phone.hasCoverage = true;
    await phone.launch();
    expect((await panel.read(id)).status).toBe('delivered');
  });

  test('rolls back a migration that fails, so that it can run again', async () => {
    const { phone, steps } = await createOfflineDelivery();
    const connection = reopenDatabase(phone);
    const failingScript = `${ADD_COLUMN}; DELETE FROM outbox; SELECT * FROM missing_table`;
    await expect(migrate(connection, [...MIGRATIONS, failingScript])).rejects.toThrow();

    await migrate(connection, [...MIGRATIONS, ADD_COLUMN]);

    expect(await listOutbox(connection)).toHaveLength(steps.length);
  });
});

describe('when secure storage throws on a read', () => {
  const keystoreError = new Error('Could not decrypt the value');

  async function launchWithRetries(phone: TestPhone) {
    phone.boot();
    void phone.store.dispatch(launch());
    await phone.wait(10_000);
  }

  test('the read is retried and the driver stays signed in', async () => {
    const { phone } = await createOfflineDelivery();
    vi.spyOn(phone.storage.secrets, 'read').mockRejectedValueOnce(keystoreError);
    await launchWithRetries(phone);
    expect(phone.select(selectPhase)).toBe('signedIn');
  });

  test('a lasting failure signs nobody out and erases nothing', async () => {
    const { phone } = await createOfflineDelivery();
    const read = vi.spyOn(phone.storage.secrets, 'read').mockRejectedValue(keystoreError);
    await launchWithRetries(phone);
    expect(phone.select(selectPhase)).toBe('failed');

    read.mockReset();
    await phone.run(launch());

    expect(phone.select(selectPhase)).toBe('signedIn');
    expect(phone.pending).toHaveLength(1);
  });
});
