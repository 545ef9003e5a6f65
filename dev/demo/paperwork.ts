import { randomUUID } from 'node:crypto';
import { formatDay, formatEuros } from '@arriero/core/documents/format';
import { expenseEntrySchema, type ExpenseEntry } from '@arriero/core/expenses/expense';
import type { SyncItem } from '@arriero/core/sync/items';
import type { PushReply } from '@arriero/core/sync/push';
import type { Actor } from '@arriero/test/support/client';
import type { Studio } from './haulier';
import { drawSignature, photographPaper } from './pictures';

export async function push(driver: Actor, item: SyncItem) {
  const { results }: PushReply = await driver.post('/sync', { items: [item] });
  if (results[0]?.outcome === 'refused') {
    throw new Error(`The server refused a demo ${item.entity}: ${results[0].error.message}`);
  }
}

export async function saveSignature({ easel }: Studio, driver: Actor) {
  const payload = { fileId: await driver.upload(await drawSignature(easel, driver.user.name)) };
  await push(driver, {
    id: randomUUID(),
    entity: 'savedSignature',
    op: 'update',
    version: 0,
    payload,
  });
}

type Purchase = Partial<ExpenseEntry> &
  Pick<ExpenseEntry, 'type' | 'amountCents'> & { day: number; seller: string };

export async function spend({ easel, clock }: Studio, driver: Actor, purchase: Purchase) {
  const { seller, litres, amountCents, day } = purchase;
  const date = clock.day(day);
  const receipt = await photographPaper(easel, [
    seller.toUpperCase(),
    'Factura simplificada',
    formatDay(date),
    litres ? `Gasóleo A  ${litres} L` : '',
    `TOTAL  ${formatEuros(amountCents)}`,
    'IVA incluido',
  ]);
  const receiptFileId = await driver.upload(receipt);
  const payload = expenseEntrySchema.parse({ ...purchase, id: randomUUID(), date, receiptFileId });
  await push(driver, { id: randomUUID(), entity: 'expense', op: 'create', version: 0, payload });
}

export const writeNote = (supervisor: Actor, { id }: { id: string }, text: string) =>
  supervisor.post(`/consignments/${id}/notes`, { id: randomUUID(), text });
