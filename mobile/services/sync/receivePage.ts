import type { PullReply } from '@arriero/core/sync/pull';
import type { Transaction } from '@/services/database/database';
import { saveToDirectory } from '@/services/database/directory';
import { removeExpense } from '@/services/database/expenses';
import { readProgress, writeProgress } from '@/services/database/keyValues';
import { confirm } from '@/services/database/unconfirmed';
import { stepContextOf, type SyncContext } from './context';
import { receiveExpense, receiveProfile } from './ownRecords';
import { beginRecovery, resendJournal, resendMissingSteps, seedJournal } from './recovery';
import { receiveCopy, receiveWithdrawal } from './serverCopies';

/** Stores one page of a pull together with its cursor, so a kill repeats it or keeps it whole. */
export async function receivePage(context: SyncContext, tx: Transaction, page: PullReply) {
  const { newId } = context.runtime;
  const { hasPulled } = await readProgress(tx);
  if (page.reset) await beginRecovery(tx);
  if (page.profile) await receiveProfile(tx, page.profile, newId);

  const stepContext = await stepContextOf(context, tx);
  for (const copy of page.consignments) {
    if (await confirm(tx, copy.id)) await resendMissingSteps(tx, copy);
    await seedJournal(context, tx, copy);
    // On a phone's first pull everything is new, so nothing is pointed out.
    await receiveCopy(tx, copy, stepContext, { announce: hasPulled });
  }
  for (const id of page.withdrawnIds) {
    if (await confirm(tx, id)) await resendJournal(tx, id);
    await receiveWithdrawal(tx, id);
  }

  for (const expense of page.expenses) await receiveExpense(tx, expense, newId);
  for (const id of page.deletedExpenseIds) {
    await confirm(tx, id);
    await removeExpense(tx, id);
  }
  await saveToDirectory(tx, 'client', page.clients);
  await saveToDirectory(tx, 'vehicle', page.vehicles);

  await writeProgress(tx, { cursor: page.cursor, hasPulled: hasPulled || !page.hasMore });
  if (!hasPulled) tx.touched.topics.add('profile');
}
