import type { Profile } from '@arriero/core/accounts/account';
import type { Expense } from '@arriero/core/expenses/expense';
import { sameContent } from '@arriero/core/hashing';
import { filesOfItem, type SyncItem } from '@arriero/core/sync/items';
import type { Transaction } from '@/services/database/database';
import { markExpenseOnServer, saveExpense } from '@/services/database/expenses';
import { keepFiles, wantFiles } from '@/services/database/files';
import { addToJournal, listJournal } from '@/services/database/journal';
import { readProfile, writeProfile } from '@/services/database/keyValues';
import {
  enqueue,
  liftRefusals,
  listQueued,
  recordIdOf,
  SAVED_SIGNATURE,
} from '@/services/database/outbox';
import { confirm } from '@/services/database/unconfirmed';
import { resendLastWrite } from './recovery';
import { SERVER_WAS_BEHIND } from './serverCopies';

// Expenses and the saved signature: records that only their driver writes, and always whole.

export async function queueItem(tx: Transaction, item: SyncItem): Promise<void> {
  await addToJournal(tx, item, 'end');
  await enqueue(tx, item);
  await keepFiles(tx, recordIdOf(item), filesOfItem(item));
}

/** Whether the server's value may replace the phone's. Unsent work never gives way. */
async function givesWay(tx: Transaction, recordId: string, value: object, newId: () => string) {
  const afterReset = await confirm(tx, recordId);
  if (afterReset) await liftRefusals(tx, recordId, SERVER_WAS_BEHIND);
  const mine = (await listJournal(tx, recordId)).at(-1)?.item;
  if (!mine || sameContent(mine.payload, value)) return true;

  const unsent = (await listQueued(tx, recordId)).at(-1);
  if (!unsent) {
    // Lost in a restore, or replaced from another phone: the server knows which by the items' ids.
    if (afterReset) await resendLastWrite(tx, recordId);
    // A deletion is final, so a page that still has the record was read before it.
    return mine.op !== 'delete';
  }
  // If only its reply was lost, a replay would change nothing and leave the two apart for good.
  if (unsent.dispatched && !unsent.refusal) await queueItem(tx, { ...mine, id: newId() });
  return false;
}

export async function receiveExpense(tx: Transaction, expense: Expense, newId: () => string) {
  const { driverId, status, ...entry } = expense;
  if (await givesWay(tx, entry.id, entry, newId)) await saveExpense(tx, entry);
  if ((await listQueued(tx, entry.id)).length === 0) await markExpenseOnServer(tx, entry.id);
}

export const withSavedSignature = (profile: Profile, fileId: string | null): Profile => ({
  ...profile,
  user: { ...profile.user, savedSignatureFileId: fileId },
});

export async function receiveProfile(tx: Transaction, profile: Profile, newId: () => string) {
  const fileId = profile.user.savedSignatureFileId;
  if (await givesWay(tx, SAVED_SIGNATURE, { fileId }, newId)) {
    await writeProfile(tx, profile);
    if (fileId) await wantFiles(tx, SAVED_SIGNATURE, [fileId]);
  } else {
    const mine = (await readProfile(tx))?.user.savedSignatureFileId ?? null;
    await writeProfile(tx, withSavedSignature(profile, mine));
  }
}
