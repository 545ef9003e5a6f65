import type { ExpenseEntry } from '@arriero/core/expenses/expense';
import { positionSchema, type Position } from '@arriero/core/location/position';
import { noteEditSchema } from '@arriero/core/notes/note';
import { parseOrRefuse, Refusal } from '@arriero/core/refusal';
import { applyStep } from '@arriero/core/sync/applyStep';
import { checkAttachments, type OwnFile } from '@arriero/core/sync/attachments';
import { filesOfItem, syncItemSchema, type Step, type SyncItem } from '@arriero/core/sync/items';
import { findConsignment } from '@/services/database/consignments';
import type { Sql, Transaction } from '@/services/database/database';
import { findExpense, removeExpense, saveExpense } from '@/services/database/expenses';
import { findFile, isSavedSignature } from '@/services/database/files';
import { readProfile, writeProfile } from '@/services/database/keyValues';
import { dequeue, enqueue, listQueued, type NoteItem } from '@/services/database/outbox';
import { queuePositions } from '@/services/database/positions';
import { forgetRecords } from '@/services/database/pruning';
import { Unreachable } from '@/services/failure';
import { stepContextOf, type SyncContext } from './context';
import type { SyncEngine } from './engine';
import { queueItem, withSavedSignature } from './ownRecords';
import { fitsOneRequest } from './pusher';
import { replaceConsignment } from './serverCopies';

/** The item as the server will read it. Nothing is queued that the server would have to refuse. */
function checked<Item extends SyncItem>(item: Item): Item {
  const parsed = parseOrRefuse(syncItemSchema, item) as Item;
  if (!fitsOneRequest([parsed])) throw new Refusal('too_large', 'Too large to be sent');
  return parsed;
}

async function checkFiles(sql: Sql, item: SyncItem): Promise<void> {
  const ownFiles = new Map<string, OwnFile>();
  for (const id of filesOfItem(item)) {
    const file = await findFile(sql, id);
    if (file)
      ownFiles.set(id, { type: file.type, savedSignature: await isSavedSignature(sql, id) });
  }
  checkAttachments(item, ownFiles);
}

/** Everything that a user can write. Each call stores the record and its outbox item together. */
export class Work {
  constructor(
    private readonly context: SyncContext,
    private readonly engine: SyncEngine,
  ) {}

  /** All or none. A step that the consignment already shows, as after a double tap, is dropped. */
  recordSteps(steps: Step[]): Promise<void> {
    return this.commit(async (tx) => {
      const stepContext = await stepContextOf(this.context, tx);
      for (const built of steps) {
        const before = await findConsignment(tx, built.payload.consignmentId);
        const { serverCopy = null, hold = 'held', notice = null } = before ?? {};
        const step = checked({ ...built, version: serverCopy?.version ?? 0 });
        await checkFiles(tx, step);
        const { consignment: shown, events } = applyStep(before?.shown, step, stepContext);
        if (events.length === 0) continue;
        await queueItem(tx, step);
        await replaceConsignment(tx, before, {
          shown,
          serverCopy,
          // A signature finished just after the office took the consignment away may bring it back.
          ...(hold === 'withdrawn' ? { hold: 'disputed', notice: null } : { hold, notice }),
        });
      }
    });
  }

  saveExpense(entry: ExpenseEntry): Promise<void> {
    return this.commit(async (tx) => {
      const before = await findExpense(tx, entry.id);
      const op = before ? 'update' : 'create';
      const item = checked({ ...this.envelope(), entity: 'expense', op, payload: entry });
      // A receipt taken on another phone is on the server, and need not be on this one.
      if (before?.receiptFileId !== entry.receiptFileId) await checkFiles(tx, item);
      await queueItem(tx, item);
      await saveExpense(tx, item.payload);
    });
  }

  deleteExpense(id: string): Promise<void> {
    return this.commit(async (tx) => {
      const expense = await findExpense(tx, id);
      if (!expense) return;
      if (!expense.deletable) throw new Refusal('wrong_status', 'The office has this expense');
      await removeExpense(tx, id);
      const queued = await listQueued(tx, id);
      if (queued.some(({ dispatched }) => dispatched)) {
        await queueItem(tx, {
          ...this.envelope(),
          entity: 'expense',
          op: 'delete',
          payload: { id },
        });
      } else {
        await dequeue(
          tx,
          queued.map(({ item }) => item),
        );
        await forgetRecords(tx, [id]);
      }
    });
  }

  /** Null deletes it. */
  setSavedSignature(fileId: string | null): Promise<void> {
    return this.commit(async (tx) => {
      const profile = await readProfile(tx);
      if (!profile) throw new Unreachable('The account has not been fetched yet');
      const item = checked({
        ...this.envelope(),
        entity: 'savedSignature',
        op: 'update',
        payload: { fileId },
      });
      await checkFiles(tx, item);
      await queueItem(tx, item);
      await writeProfile(tx, withSavedSignature(profile, fileId));
    });
  }

  writeNote(op: NoteItem['op'], note: NoteItem['payload']): Promise<void> {
    return this.commit((tx) => {
      const payload = op === 'delete' ? note : { ...note, ...parseOrRefuse(noteEditSchema, note) };
      return enqueue(tx, { ...this.envelope(), entity: 'note', op, payload });
    });
  }

  async queuePositions(positions: Position[]): Promise<void> {
    const valid = parseOrRefuse(positionSchema.array(), positions);
    await this.context.database.write((tx) => queuePositions(tx, valid));
    void this.engine.push('wake');
  }

  private envelope() {
    return { id: this.context.runtime.newId(), version: 0 };
  }

  private async commit(work: (tx: Transaction) => Promise<void>): Promise<void> {
    await this.context.database.write(work);
    void this.engine.push('hurry');
  }
}
