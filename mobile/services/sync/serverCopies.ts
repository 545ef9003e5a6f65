import { filesOfConsignment, type Consignment } from '@arriero/core/consignment/consignment';
import { Refusal, type RefusalCode } from '@arriero/core/refusal';
import { applyStep, type StepContext } from '@arriero/core/sync/applyStep';
import { isStep } from '@arriero/core/sync/items';
import {
  findConsignment,
  isOpen,
  saveConsignment,
  type StoredConsignment,
} from '@/services/database/consignments';
import type { Sql, Transaction } from '@/services/database/database';
import { wantFiles } from '@/services/database/files';
import { listJournal, type JournalEntry } from '@/services/database/journal';
import { liftRefusals } from '@/services/database/outbox';
import { rememberSigners } from '@/services/database/signers';
import { noticeOfChange, noticeOfWithdrawal } from './notices';

// How the server's word on a consignment meets this phone's work on it.

/** Refusals that say the server lacked something, which it may since have been given. */
export const SERVER_WAS_BEHIND: RefusalCode[] = [
  'not_found',
  'wrong_status',
  'incomplete',
  'file_missing',
];

export const includesEntry = (copy: Consignment | null, { serverVersion }: JournalEntry) =>
  serverVersion !== null && serverVersion <= (copy?.version ?? 0);

async function stepsBeyond(sql: Sql, id: string, copy: Consignment | null) {
  const journal = await listJournal(sql, id);
  return journal
    .filter((entry) => !includesEntry(copy, entry))
    .map(({ item }) => item)
    .filter(isStep);
}

/** The copy as it will be once the server has this phone's steps; null if one does not fit it. */
async function replay(sql: Sql, copy: Consignment, context: StepContext) {
  const steps = await stepsBeyond(sql, copy.id, copy);
  try {
    return steps.reduce((shown, step) => applyStep(shown, step, context).consignment, copy);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

export async function replaceConsignment(
  tx: Transaction,
  before: StoredConsignment | undefined,
  after: StoredConsignment,
): Promise<void> {
  await saveConsignment(tx, after);
  const known = new Set(before?.shown.signatures.map(({ id }) => id));
  const added = after.shown.signatures.filter(({ id }) => !known.has(id));
  await rememberSigners(tx, after.shown, added);
}

const hasMovedOn = (before: Consignment | null, copy: Consignment) =>
  before?.status !== copy.status || before.signatures.length !== copy.signatures.length;

export async function receiveCopy(
  tx: Transaction,
  copy: Consignment,
  context: StepContext,
  { announce }: { announce: boolean },
): Promise<void> {
  const before = await findConsignment(tx, copy.id);
  // Work that no longer fits the server's copy stays in sight until the server has settled it.
  const shown = before ? ((await replay(tx, copy, context)) ?? before.shown) : copy;
  const notice = before || announce ? noticeOfChange(before, shown) : null;
  const after: StoredConsignment = { shown, serverCopy: copy, hold: 'held', notice };
  await replaceConsignment(tx, before, after);
  if (isOpen(after)) await wantFiles(tx, copy.id, filesOfConsignment(shown));
  if (before && hasMovedOn(before.serverCopy, copy)) {
    await liftRefusals(tx, copy.id, SERVER_WAS_BEHIND);
  }
}

/** An answer can come after the copy that includes its step, which is then no longer replayed. */
export async function receiveAnswer(
  tx: Transaction,
  id: string,
  { version = 0, status }: Partial<Pick<Consignment, 'version' | 'status'>>,
  context: StepContext,
): Promise<void> {
  const stored = await findConsignment(tx, id);
  if (stored?.hold === 'disputed' && status === 'cancelled') {
    // A former driver is sent no copy, so only the answer tells them.
    await saveConsignment(tx, { ...stored, notice: 'cancelled' });
  } else if (stored?.hold === 'held' && stored.serverCopy && stored.serverCopy.version >= version) {
    await receiveCopy(tx, stored.serverCopy, context, { announce: true });
  }
}

export async function withdraw(tx: Transaction, id: string): Promise<void> {
  const stored = await findConsignment(tx, id);
  if (!stored) return;
  await saveConsignment(tx, { ...stored, hold: 'withdrawn', notice: noticeOfWithdrawal(stored) });
}

/** Work that the server may not have seen keeps it with this driver, who may have the goods. */
export async function receiveWithdrawal(tx: Transaction, id: string): Promise<void> {
  // A former driver is sent no copy, so any change may be the step that a refused item lacked.
  await liftRefusals(tx, id, SERVER_WAS_BEHIND);
  const stored = await findConsignment(tx, id);
  if (stored?.hold !== 'held') return;
  const unseenWork = await stepsBeyond(tx, id, stored.serverCopy);
  if (unseenWork.length > 0) await saveConsignment(tx, { ...stored, hold: 'disputed' });
  else await withdraw(tx, id);
}
