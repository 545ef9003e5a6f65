import { consignmentSchema, type Consignment } from '@arriero/core/consignment/consignment';
import { hasEnded } from '@arriero/core/consignment/status';
import { sameContent } from '@arriero/core/hashing';
import { reflectsStep } from '@arriero/core/sync/applyStep';
import { isSignedWork, isStep, type Step, type SyncItem } from '@arriero/core/sync/items';
import { rebuildSteps } from '@arriero/core/sync/rebuildSteps';
import { recoverySteps } from '@arriero/core/sync/steps';
import {
  findConsignment,
  isOpen,
  saveConsignment,
  type StoredConsignment,
} from '@/services/database/consignments';
import type { Transaction } from '@/services/database/database';
import { clearDirectory } from '@/services/database/directory';
import { removeExpense } from '@/services/database/expenses';
import { findFile } from '@/services/database/files';
import { addToJournal, listJournal, setServerVersion } from '@/services/database/journal';
import { dequeue, enqueue, liftRefusals, listQueued } from '@/services/database/outbox';
import { confirm, doubtEverything, nextUnconfirmed } from '@/services/database/unconfirmed';
import { isRefusal } from '@/services/failure';
import { stepContextOf, type SyncContext } from './context';
import { includesEntry, receiveCopy } from './serverCopies';

// A server restored from a backup has forgotten work that it once acknowledged. Items are sent again
// under their first ids, so where the server does have one after all, it only repeats its answer.

export async function beginRecovery(tx: Transaction): Promise<void> {
  await doubtEverything(tx);
  await clearDirectory(tx);
}

/** A trip begun on another phone, or before a sign-out, has no journal here to recover it from. */
export async function seedJournal(
  { user, runtime }: SyncContext,
  tx: Transaction,
  copy: Consignment,
): Promise<void> {
  // The files of an ended consignment are not downloaded, so its steps could not be sent.
  if (hasEnded(copy.status) || (await findConsignment(tx, copy.id))) return;
  for (const step of rebuildSteps(copy, user.id, runtime.newId)) {
    await addToJournal(tx, step, 'end');
    await setServerVersion(tx, step.id, copy.version);
  }
}

/** Makes `items` the record's whole queue, which also lifts its refusals. */
async function requeue(tx: Transaction, recordId: string, items: SyncItem[]): Promise<void> {
  if (items.length === 0) return;
  const queued = await listQueued(tx, recordId);
  await dequeue(
    tx,
    queued.map(({ item }) => item),
  );
  for (const item of items) {
    await setServerVersion(tx, item.id, null);
    await enqueue(tx, item);
  }
}

/** With no copy to compare, as for a consignment that another driver now holds, all of it goes. */
export async function resendJournal(tx: Transaction, recordId: string): Promise<void> {
  const journal = await listJournal(tx, recordId);
  await requeue(
    tx,
    recordId,
    journal.map(({ item }) => item),
  );
}

/** For a record that is written whole. An earlier write, sent again, could undo the last one. */
export async function resendLastWrite(tx: Transaction, recordId: string): Promise<void> {
  const lastEntry = (await listJournal(tx, recordId)).at(-1);
  const isStillQueued = (await listQueued(tx, recordId)).length > 0;
  if (isStillQueued) await liftRefusals(tx, recordId);
  else if (lastEntry) await requeue(tx, recordId, [lastEntry.item]);
}

/** Queues the steps that the server's copy lacks. Versions heard before the reset mean nothing. */
export async function resendMissingSteps(tx: Transaction, copy: Consignment): Promise<void> {
  const journal = await listJournal(tx, copy.id);
  if (journal.length === 0) return;
  const earlierCopy = (await findConsignment(tx, copy.id))?.serverCopy;
  const isUnchanged = Boolean(earlierCopy && sameContent(earlierCopy, copy));
  const missing: SyncItem[] = [];
  for (const entry of journal) {
    const { item, serverVersion } = entry;
    if (isUnchanged && includesEntry(copy, entry)) continue;
    // Later draft edits follow an earlier one that goes again, or it would undo them.
    const followsResent = item.entity === 'draft' && missing.length > 0;
    if (serverVersion !== null && isStep(item) && reflectsStep(copy, item) && !followsResent) {
      await setServerVersion(tx, item.id, 0);
    } else {
      missing.push(item);
    }
  }
  await requeue(tx, copy.id, missing);
}

const isPreparation = (step: Step) =>
  step.entity === 'consignment' ||
  step.entity === 'draft' ||
  (step.entity === 'status' && step.payload.status === 'assigned');

/** Gives the server a consignment that it has lost, unless there is nothing in it to save. */
async function resendConsignment(tx: Transaction, stored: StoredConsignment, newId: () => string) {
  const { id } = stored.shown;
  const steps = (await listJournal(tx, id)).map(({ item }) => item).filter(isStep);
  if (!isOpen(stored) && !steps.some(isSignedWork)) return;

  // A draft that was never acknowledged was not lost, and its queue is still whole.
  const queued = await listQueued(tx, id);
  const [firstQueued] = queued;
  if (firstQueued?.item.entity === 'consignment' && !firstQueued.refusal) return;

  // A paper note's photo that this phone never downloaded must not hold back its signed work.
  const scanFile = await findFile(tx, stored.shown.scanFileId ?? '');
  const recovered = { ...stored.shown, scanFileId: scanFile?.id ?? null };
  const heldSince = stored.hold === 'held' ? stored.shown.custody.at(-1)?.since : undefined;
  // The opening carries the terms as they now stand, so it takes the place of the steps to them.
  const opening = recoverySteps(recovered, newId, heldSince);
  // A queued edit stays: if the draft was only reassigned, the server ignores the opening.
  const isQueuedEdit = (step: Step) =>
    step.entity === 'draft' && queued.some(({ item }) => item.id === step.id);
  const isReplaced = (step: Step) => isPreparation(step) && !isQueuedEdit(step);
  for (const step of steps.filter(isReplaced)) await setServerVersion(tx, step.id, 0);
  for (const step of [...opening].reverse()) await addToJournal(tx, step, 'start');
  await requeue(tx, id, [...opening, ...steps.filter((step) => !isReplaced(step))]);
  await saveConsignment(tx, { ...stored, serverCopy: null });
}

async function fetchCopy({ api }: SyncContext, id: string): Promise<Consignment | null> {
  try {
    return await api.request({ method: 'GET', path: `/consignments/${id}` }, consignmentSchema);
  } catch (error) {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  }
}

async function recoverRecord(context: SyncContext, id: string): Promise<void> {
  const { database, runtime } = context;
  // A full pull also leaves out what ended long ago, so the server is asked before it is sent.
  const isConsignment = await database.read((sql) => findConsignment(sql, id));
  const copy = isConsignment && (await fetchCopy(context, id));
  await database.write(async (tx) => {
    await confirm(tx, id);
    const stored = await findConsignment(tx, id);
    if (copy) {
      await resendMissingSteps(tx, copy);
      await receiveCopy(tx, copy, await stepContextOf(context, tx), { announce: true });
    } else if (stored) {
      await resendConsignment(tx, stored, runtime.newId);
    } else if ((await listJournal(tx, id)).length > 0) {
      await resendLastWrite(tx, id);
    } else {
      // Written on another phone, which has the receipt and sends it again.
      await removeExpense(tx, id);
    }
  });
}

/** Once a full pull has ended, deals with each record that it never named. */
export async function finishRecovery(context: SyncContext): Promise<void> {
  const next = () => context.database.read(nextUnconfirmed);
  for (let id = await next(); id !== undefined; id = await next()) {
    await recoverRecord(context, id);
  }
}
