import type { Problem, RefusalCode } from '@arriero/core/refusal';
import type { SyncItem } from '@arriero/core/sync/items';
import type { Failure } from '@/services/failure';
import { fromJson, type Sql, type Transaction } from './database';

/** A supervisor's note waits here like any other work, but travels by its own routes. */
export interface NoteItem {
  id: string;
  entity: 'note';
  op: 'create' | 'update' | 'delete';
  payload: { id: string; consignmentId: string; text: string; at: string };
  version: number;
}
export type OutboxItem = SyncItem | NoteItem;

export interface OutboxEntry {
  item: OutboxItem;
  /** The number of the consignment, if the item is a step. */
  number: string | null;
  /** It has left the phone at least once, so the server may hold it whatever we heard. */
  dispatched: boolean;
  attempts: number;
  lastTriedAt: string | null;
  lastError: Failure | null;
  /** Set when the server said no. The item then waits for the user's Retry. */
  refusal: Problem | null;
}

export const SAVED_SIGNATURE = 'savedSignature';

/** The thing that an item is about. Items go in order within a record. */
export function recordIdOf(item: OutboxItem): string {
  if (item.entity === 'savedSignature') return SAVED_SIGNATURE;
  return item.entity === 'expense' || item.entity === 'note'
    ? item.payload.id
    : item.payload.consignmentId;
}

interface Row {
  item: string;
  number: string | null;
  dispatched: number;
  attempts: number;
  last_tried_at: string | null;
  last_error: string | null;
  refusal: string | null;
}

const SELECT_ENTRIES = `
  SELECT json_object('id', id, 'entity', entity, 'op', op, 'version', version, 'payload', json(payload)) AS item,
    (SELECT number FROM consignment WHERE consignment.id = record_id) AS number,
    dispatched, attempts, last_tried_at, last_error, refusal
  FROM outbox`;

const toEntry = (row: Row): OutboxEntry => ({
  item: JSON.parse(row.item),
  number: row.number,
  dispatched: row.dispatched === 1,
  attempts: row.attempts,
  lastTriedAt: row.last_tried_at,
  lastError: fromJson(row.last_error),
  refusal: fromJson(row.refusal),
});

export async function listOutbox(sql: Sql): Promise<OutboxEntry[]> {
  return (await sql.query<Row>(`${SELECT_ENTRIES} ORDER BY position`)).map(toEntry);
}

export async function listQueued(sql: Sql, recordId: string): Promise<OutboxEntry[]> {
  const rows = await sql.query<Row>(
    `${SELECT_ENTRIES} WHERE record_id = ? ORDER BY position`,
    recordId,
  );
  return rows.map(toEntry);
}

/** Records with something to send: consignments first, and otherwise oldest first. */
export async function listRecordsToSend(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ record_id: string }>(
    `SELECT record_id FROM outbox WHERE refusal IS NULL GROUP BY record_id
     ORDER BY max(entity IN ('expense', 'savedSignature', 'note')), min(position)`,
  );
  return rows.map((row) => row.record_id);
}

async function alter(tx: Transaction, ...query: Parameters<Sql['query']>): Promise<void> {
  await tx.query(...query);
  tx.touched.topics.add('outbox');
}

const WITH_IDS = 'id IN (SELECT value FROM json_each(?))';
const idsOf = (items: OutboxItem[]) => JSON.stringify(items.map(({ id }) => id));

export const enqueue = (tx: Transaction, item: OutboxItem) =>
  alter(
    tx,
    'INSERT INTO outbox (id, record_id, entity, op, version, payload) VALUES (?, ?, ?, ?, ?, ?)',
    item.id,
    recordIdOf(item),
    item.entity,
    item.op,
    item.version,
    JSON.stringify(item.payload),
  );

export const dequeue = (tx: Transaction, items: OutboxItem[]) =>
  alter(tx, `DELETE FROM outbox WHERE ${WITH_IDS}`, idsOf(items));

/** Returns those of the items that are still queued. */
export async function markDispatched(sql: Sql, items: OutboxItem[]): Promise<OutboxItem[]> {
  const rows = await sql.query<{ id: string }>(
    `UPDATE outbox SET dispatched = 1 WHERE ${WITH_IDS} RETURNING id`,
    idsOf(items),
  );
  return items.filter((item) => rows.some(({ id }) => id === item.id));
}

export const markFailed = (tx: Transaction, recordId: string, failure: Failure, at: string) =>
  alter(
    tx,
    `UPDATE outbox SET attempts = attempts + 1, last_tried_at = ?, last_error = ?
     WHERE record_id = ? AND refusal IS NULL`,
    at,
    JSON.stringify(failure),
    recordId,
  );

export const markRefused = (tx: Transaction, item: OutboxItem, problem: Problem, at: string) =>
  alter(
    tx,
    `UPDATE outbox SET attempts = attempts + 1, last_tried_at = ?, last_error = NULL, refusal = ?
     WHERE id = ?`,
    at,
    JSON.stringify(problem),
    item.id,
  );

/** Lets a record's refused items be sent again: all of them, or those refused with `codes`. */
export async function liftRefusals(tx: Transaction, recordId: string, codes?: RefusalCode[]) {
  const lifted = (await listQueued(tx, recordId))
    .filter(({ refusal }) => refusal && (codes?.includes(refusal.code) ?? true))
    .map(({ item }) => item);
  if (lifted.length > 0) {
    await alter(tx, `UPDATE outbox SET refusal = NULL WHERE ${WITH_IDS}`, idsOf(lifted));
  }
}
