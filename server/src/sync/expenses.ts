import type { ExpenseEntry } from '@arriero/core/expenses/expense';
import { Refusal } from '@arriero/core/refusal';
import { toCalendarDate } from '@arriero/core/time';
import { addHours } from 'date-fns/addHours';
import type { CompanyScope } from '../database/database';
import { recordChanges } from '../feed/changes';
import { found } from '../http/errors';

/** A phone's clock may be a day fast, in a zone up to 14 hours ahead of UTC. */
const CLOCK_ALLOWANCE_HOURS = 24 + 14;

function refuseFutureDate({ date }: ExpenseEntry): void {
  if (date <= toCalendarDate(addHours(new Date(), CLOCK_ALLOWANCE_HOURS), 'UTC')) return;
  const message = 'The date cannot be in the future';
  throw new Refusal('invalid', message, { fields: [{ path: 'payload.date', message }] });
}

export async function saveExpense(
  scope: CompanyScope,
  driverId: string,
  entry: ExpenseEntry,
): Promise<void> {
  const { db, companyId } = scope;
  const { id } = entry;
  refuseFutureDate(entry);
  const wasDeleted = await db
    .selectFrom('deletedExpense')
    .select('id')
    .where((eb) => eb.and({ companyId, driverId, id }))
    .executeTakeFirst();
  if (!wasDeleted) {
    const saved = await db
      .insertInto('expense')
      .values({ ...entry, companyId, driverId })
      .onConflict((conflict) =>
        conflict
          .columns(['companyId', 'id'])
          .doUpdateSet(entry)
          .where('expense.driverId', '=', driverId),
      )
      .returning('id')
      .executeTakeFirst();
    found(saved, 'expense');
  }
  await recordChanges(scope, [{ audience: driverId, entity: 'expense', id }]);
}

export async function deleteExpense(
  scope: CompanyScope,
  driverId: string,
  id: string,
): Promise<void> {
  const { db, companyId } = scope;
  const key = { companyId, driverId, id };
  await db
    .deleteFrom('expense')
    .where((eb) => eb.and(key))
    .execute();
  await db
    .insertInto('deletedExpense')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await recordChanges(scope, [{ audience: driverId, entity: 'expense', id }]);
}
