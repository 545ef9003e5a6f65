import { randomUUID } from 'node:crypto';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Step } from '@arriero/core/sync/items';
import { drive, type Act } from '../samples/consignments';
import type { Actor, ApiClient } from './client';
import { uniquePdf, uniquePng } from './files';

export const push = async (driver: ApiClient, items: unknown[]): Promise<any[]> =>
  (await driver.post('/sync', { items })).results;

/** The steps of a driver who worked with no coverage, with their files uploaded. */
export async function prepareSteps(
  driver: Actor,
  consignment: Consignment,
  acts: Act[],
): Promise<Step[]> {
  const { steps } = drive(consignment, acts, driver.user);
  for (const step of steps) {
    if (step.entity === 'signature') step.payload.imageFileId = await driver.upload(uniquePng());
    if (step.entity === 'delivery') {
      step.payload.pdfFileId = step.payload.docHash = await driver.upload(uniquePdf());
    }
  }
  return steps;
}

/** The driver does this work and syncs it. Returns the consignment as the server then has it. */
export async function work(
  driver: Actor,
  consignment: Consignment,
  acts: Act[],
): Promise<Consignment> {
  const results = await push(driver, await prepareSteps(driver, consignment, acts));
  const refused = results.find(({ outcome }) => outcome === 'refused');
  if (refused) throw new Error(refused.error.message);
  return driver.get(`/consignments/${consignment.id}`);
}

/** The admin amends, assigns, cancels or dismisses flags, having seen the latest version. */
export async function decide(
  admin: ApiClient,
  { id }: Consignment,
  action: string,
  body: object = {},
): Promise<Consignment> {
  const { version } = await admin.get(`/consignments/${id}`);
  return admin.post(`/admin/consignments/${id}/${action}`, { version, ...body });
}

/** A tank of fuel, with its receipt uploaded. */
export const expenseItem = async (driver: ApiClient, overrides: object = {}) => ({
  id: randomUUID(),
  entity: 'expense',
  op: 'create',
  payload: {
    id: randomUUID(),
    consignmentId: null,
    type: 'fuel',
    amountCents: 8540,
    litres: 61.5,
    date: '2026-03-29',
    receiptFileId: await driver.upload(uniquePng()),
    ...overrides,
  },
});
