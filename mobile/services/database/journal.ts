import type { SyncItem } from '@arriero/core/sync/items';
import type { Sql } from './database';
import { recordIdOf } from './outbox';

// The phone's own audit trail: everything that its driver did, kept after the outbox has sent it.

export interface JournalEntry {
  item: SyncItem;
  /** The server's version of the record from which it includes this item; null until answered. */
  serverVersion: number | null;
}

export async function listJournal(sql: Sql, recordId: string): Promise<JournalEntry[]> {
  const rows = await sql.query<{ item: string; server_version: number | null }>(
    'SELECT item, server_version FROM journal WHERE record_id = ? ORDER BY position',
    recordId,
  );
  return rows.map((row) => ({ item: JSON.parse(row.item), serverVersion: row.server_version }));
}

const POSITION_AT = { start: 'min(position) - 1', end: 'max(position) + 1' };

export async function addToJournal(sql: Sql, item: SyncItem, at: keyof typeof POSITION_AT) {
  const recordId = recordIdOf(item);
  await sql.query(
    `INSERT INTO journal (id, record_id, item, position)
     SELECT ?, ?, ?, coalesce(${POSITION_AT[at]}, 0) FROM journal WHERE record_id = ?`,
    item.id,
    recordId,
    JSON.stringify(item),
    recordId,
  );
}

export async function setServerVersion(sql: Sql, itemId: string, version: number | null) {
  await sql.query('UPDATE journal SET server_version = ? WHERE id = ?', version, itemId);
}
