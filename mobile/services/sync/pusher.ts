import { LIMITS } from '@arriero/core/limits';
import { noteReplySchema } from '@arriero/core/notes/note';
import { Refusal, type Problem } from '@arriero/core/refusal';
import { filesOfItem, isStep } from '@arriero/core/sync/items';
import { pushReplySchema, type PushResult } from '@arriero/core/sync/push';
import { toInstant } from '@arriero/core/time';
import type { ApiClient, ApiRequest } from '@/services/api/apiClient';
import type { Sql, Transaction } from '@/services/database/database';
import { markExpenseOnServer } from '@/services/database/expenses';
import { setServerVersion } from '@/services/database/journal';
import {
  dequeue,
  listQueued,
  markDispatched,
  markFailed,
  markRefused,
  recordIdOf,
  type NoteItem,
  type OutboxItem,
} from '@/services/database/outbox';
import { failureOf, isVerdict, Unreachable } from '@/services/failure';
import { stepContextOf, type SyncContext } from './context';
import { receiveAnswer } from './serverCopies';

const bytesOnWire = (items: OutboxItem[]) =>
  new TextEncoder().encode(JSON.stringify({ items })).length;

export const fitsOneRequest = (items: OutboxItem[]): boolean =>
  items.length <= LIMITS.itemsPerSync && bytesOnWire(items) <= LIMITS.jsonBodyBytes;

/** A refused item holds back nothing: the server keeps signed work even when it cannot apply it. */
async function nextBatch(sql: Sql, recordId: string): Promise<OutboxItem[]> {
  let batch = (await listQueued(sql, recordId))
    .filter(({ refusal }) => !refusal)
    .map(({ item }) => item);
  if (batch[0]?.entity === 'note') return batch.slice(0, 1);
  while (batch.length > 1 && !fitsOneRequest(batch)) batch = batch.slice(0, batch.length / 2);
  return batch;
}

function noteRequest({ id: editId, op, payload }: NoteItem): ApiRequest {
  const { id, consignmentId, text } = payload;
  const thread = `/consignments/${consignmentId}/notes`;
  switch (op) {
    case 'create':
      return { method: 'POST', path: thread, json: { id, text } };
    case 'update':
      return { method: 'PUT', path: `${thread}/${id}`, json: { text, editId } };
    case 'delete':
      return { method: 'DELETE', path: `${thread}/${id}` };
  }
}

const refused = ({ id }: OutboxItem, error: Problem): PushResult => ({
  id,
  outcome: 'refused',
  error,
});

async function send(api: ApiClient, items: OutboxItem[]): Promise<PushResult[]> {
  const [first] = items;
  try {
    if (first?.entity === 'note') {
      const { id } = await api.request(noteRequest(first), noteReplySchema);
      return id === first.payload.id ? [{ id: first.id, outcome: 'accepted' }] : [];
    }
    const request = { method: 'POST', path: '/sync', json: { items } } as const;
    return (await api.request(request, pushReplySchema)).results;
  } catch (error) {
    if (isVerdict(error)) return items.map((item) => refused(item, error.problem));
    throw error;
  }
}

/** What replaces a whole record also settles the refused attempts before it. */
async function dequeueUpTo(tx: Transaction, item: OutboxItem): Promise<void> {
  const queued = (await listQueued(tx, recordIdOf(item))).map((entry) => entry.item);
  await dequeue(tx, queued.slice(0, queued.findIndex(({ id }) => id === item.id) + 1));
}

async function settle(context: SyncContext, tx: Transaction, item: OutboxItem, result: PushResult) {
  if (result.outcome === 'refused') {
    return markRefused(tx, item, result.error, toInstant(context.runtime.now()));
  }
  await setServerVersion(tx, item.id, result.version ?? 0);
  if (item.entity !== 'note' && isStep(item)) {
    await dequeue(tx, [item]);
    return receiveAnswer(tx, item.payload.consignmentId, result, await stepContextOf(context, tx));
  }
  await dequeueUpTo(tx, item);
  if (item.entity === 'expense') await markExpenseOnServer(tx, item.payload.id);
  if (item.entity === 'note') tx.touched.topics.add('notes');
}

/** The item's result, or the error that says why the reply holds no verdict on it. */
function verdictOn(item: OutboxItem, results: PushResult[]): PushResult | Error {
  const result = results.find(({ id }) => id === item.id);
  if (!result) return new Unreachable('The reply does not name the item');
  if (result.outcome !== 'refused') return result;
  const error: Error = new Refusal(result.error.code, result.error.message);
  return isVerdict(error) ? result : error;
}

/** Returns false when an item was flagged for its file, which leaves another batch to send. */
async function uploadFiles(context: SyncContext, batch: OutboxItem[]): Promise<boolean> {
  for (const item of batch) {
    try {
      const fileIds = item.entity === 'note' ? [] : filesOfItem(item);
      for (const fileId of fileIds) await context.files.upload(fileId);
    } catch (error) {
      if (!isVerdict(error)) throw error;
      await context.database.write((tx) => settle(context, tx, item, refused(item, error.problem)));
      return false;
    }
  }
  return true;
}

async function pushBatch(context: SyncContext, recordId: string): Promise<void> {
  const { database, api } = context;
  const prepared = await database.read((sql) => nextBatch(sql, recordId));
  if (!(await uploadFiles(context, prepared))) return;
  // An expense may have been deleted while its receipt was uploading.
  const batch = await database.write((tx) => markDispatched(tx, prepared));
  if (batch.length === 0) return;

  const results = await send(api, batch);
  const unanswered = await database.write(async (tx) => {
    for (const item of batch) {
      const verdict = verdictOn(item, results);
      if (verdict instanceof Error) return verdict;
      await settle(context, tx, item, verdict);
    }
  });
  if (unanswered) throw unanswered;
}

/** Sends a record's next items after their files. Rejects when they must be tried again. */
export async function pushRecord(context: SyncContext, recordId: string): Promise<void> {
  try {
    await pushBatch(context, recordId);
  } catch (error) {
    const at = toInstant(context.runtime.now());
    await context.database.write((tx) => markFailed(tx, recordId, failureOf(error), at));
    throw error;
  }
}
