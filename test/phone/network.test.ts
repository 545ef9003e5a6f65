import { describe, expect, test } from 'vitest';
import { selectLogin } from '@/store/sessionSlice';
import { sendUnattended, signOut } from '@/store/sessionThunks';
import { selectIsOffline } from '@/store/syncSlice';
import { htmlPage, lostReply } from '../fake-api/faults';
import { LOAD, perform, UNLOAD } from './driving';
import { driverWithJob } from './haulier';
import { isPush } from './requests';
import { createOfflineDelivery } from './scenarios';

test('a replay after a lost reply is accepted and doubles nothing', async () => {
  const { api, phone, panel, id } = await driverWithJob();
  api.fail(lostReply, isPush);
  await perform(phone, id, [...LOAD, ...UNLOAD]);
  const auditTrailBeforeReplay = await panel.audit(id);
  api.recover();

  await phone.sync();

  expect(phone.pending).toEqual([]);
  expect((await panel.read(id)).signatures).toHaveLength(3);
  expect(await panel.audit(id)).toEqual(auditTrailBeforeReplay);
});

test.each([200, 302, 401, 403, 511])(
  'a Wi-Fi portal that answers %i counts as no coverage',
  async (status) => {
    const { api, phone, id } = await driverWithJob();
    api.fail(htmlPage(status));

    const steps = await perform(phone, id, LOAD);
    await phone.sync();

    const items = steps.map((step) => ({ id: step.id }));
    expect(phone.pending).toMatchObject([{ items, refusal: null, lastError: { code: 'offline' } }]);
    expect(phone.select(selectIsOffline)).toBe(true);
    expect(phone.select(selectLogin)).toBe('active');
  },
);

test('work is sent when coverage returns and netinfo does not report it', async () => {
  const { phone } = await createOfflineDelivery();
  phone.hasCoverage = true;
  await phone.wait(5_000);
  expect(phone.pending).toEqual([]);
});

test('work stays queued when netinfo reports coverage that is not there', async () => {
  const { phone } = await createOfflineDelivery();
  await phone.prompt();
  expect(phone.pending).toMatchObject([{ refusal: null }]);
  expect(phone.select(selectIsOffline)).toBe(true);
});

describe('when coverage returns while the app is closed', () => {
  test('the background task sends the outbox before it reports completion', async () => {
    const { api, phone, id } = await createOfflineDelivery();
    phone.boot();
    phone.hasCoverage = true;

    await phone.store.dispatch(sendUnattended()).unwrap();
    phone.kill();

    expect(api.company.consignments.get(id)?.status).toBe('delivered');
  });

  test('the next launch sends the outbox', async () => {
    const { phone, panel, id } = await createOfflineDelivery();
    phone.kill();
    phone.hasCoverage = true;
    await phone.launch();
    expect((await panel.read(id)).status).toBe('delivered');
  });
});

describe('the background task', () => {
  test('completes with no coverage and keeps the outbox', async () => {
    const { phone } = await createOfflineDelivery();
    phone.boot();
    await phone.run(sendUnattended());
    expect(phone.pending).toHaveLength(1);
  });

  test('is scheduled only while a user is signed in', async () => {
    const { phone } = await driverWithJob();
    expect(phone.isBackgroundTaskScheduled).toBe(true);
    await phone.run(signOut());
    expect(phone.isBackgroundTaskScheduled).toBe(false);
  });
});
