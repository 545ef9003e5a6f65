import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { AuditEvent } from '@arriero/core/audit/event';
import { toCalendarDate } from '@arriero/core/time';
import { createTestCompany } from '../support/company';
import { startTestServer, type TestServer } from '../support/server';
import { LOAD, newExpense, perform, UNLOAD } from './driving';
import { haulierOnServer, type Haulier } from './haulier';
import { createOfflineDelivery } from './scenarios';

const DAY_MS = 86_400_000;

let server: TestServer;
let company: Haulier;

beforeAll(async () => {
  server = await startTestServer();
  company = await haulierOnServer(server.url, await createTestCompany(server));
});
afterAll(() => server.stop());

describe.each([1, -1])('with the clock wrong by %i day', (skewDays) => {
  async function createSkewedPhone() {
    const phone = await company.phoneOf('driver');
    phone.clock.skewMs = skewDays * DAY_MS;
    return phone;
  }

  test("a delivery is accepted, with the phone's time and the server's", async () => {
    const id = await company.newJob();
    await perform(await createSkewedPhone(), id, [...LOAD, ...UNLOAD]);

    const events = (await company.panel.audit(id)) as AuditEvent[];
    const { at, receivedAt } = events.find(({ action }) => action === 'delivered')!;
    expect(Math.round((Date.parse(at) - Date.parse(receivedAt)) / DAY_MS)).toBe(skewDays);
  });

  test("an expense dated by the phone's clock is accepted", async () => {
    const phone = await createSkewedPhone();
    const date = toCalendarDate(phone.clock.now());
    const entry = { ...(await newExpense(phone.services)), date };
    await phone.finish(phone.services.work.saveExpense(entry));
    expect(phone.pending).toEqual([]);
  });
});

test.each([365, -365])('a retry runs on time after the clock jumps by %i days', async (days) => {
  const { phone } = await createOfflineDelivery();
  phone.clock.skewMs = days * DAY_MS;
  phone.hasCoverage = true;
  await phone.wait(5_000);
  expect(phone.pending).toEqual([]);
});

test('a clock years ahead prunes neither a recent delivery nor its PDF', async () => {
  const { phone, id } = await createOfflineDelivery();
  const docHash = phone.shown(id).docHash!;
  await phone.reconnect();
  phone.hasCoverage = false;

  phone.clock.skewMs = 3650 * DAY_MS;
  await phone.launch();
  await phone.wait(DAY_MS);

  expect(await phone.services.files.read(docHash)).toMatchObject({ type: 'application/pdf' });
});
