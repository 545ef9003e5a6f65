import type { User } from '@arriero/core/accounts/account';
import { Refusal } from '@arriero/core/refusal';
import { checkAttachments } from '@arriero/core/sync/attachments';
import type { Step, SyncItem } from '@arriero/core/sync/items';
import type { PushResult } from '@arriero/core/sync/push';
import { selectUsers, setSavedSignature } from '../accounts/users';
import type { CompanyScope, Database } from '../database/database';
import { deleteExpense, saveExpense } from './expenses';
import { readSyncState } from './state';

/** An expense or the saved signature: what belongs to a driver rather than to a consignment. */
type PersonalItem = Exclude<SyncItem, Step>;

function apply(scope: CompanyScope, driverId: string, item: PersonalItem): Promise<void> {
  if (item.entity === 'savedSignature')
    return setSavedSignature(scope, driverId, item.payload.fileId);
  return item.op === 'delete'
    ? deleteExpense(scope, driverId, item.payload.id)
    : saveExpense(scope, driverId, item.payload);
}

export async function receivePersonalItem(
  database: Database,
  driver: User,
  item: PersonalItem,
): Promise<PushResult> {
  const { companyId, id: userId } = driver;
  const result = { id: item.id, outcome: 'accepted' } as const;
  try {
    checkAttachments(item, (await readSyncState(database, driver, [item])).ownFiles);
    await database.inCompany(companyId, async (scope) => {
      // A driver's items take turns, so that a deletion cannot pass the upload that it undoes.
      await selectUsers(scope).where('id', '=', userId).forNoKeyUpdate().execute();
      const isFirstArrival = await scope.db
        .insertInto('receipt')
        .values({ companyId, userId, id: item.id, result })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (isFirstArrival) await apply(scope, userId, item);
    });
    return result;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id: item.id, outcome: 'refused', error: error.problem };
  }
}
