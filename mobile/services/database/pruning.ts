import { subDays } from 'date-fns/subDays';
import { LIMITS } from '@arriero/core/limits';
import { toCalendarDate } from '@arriero/core/time';
import type { Sql } from './database';
import type { FileRecord } from './files';

/** A photo on a half-filled form belongs to no record yet. */
const LOOSE_FILE_DAYS = 30;

/**
 * Forgets what ended long ago and has been sent. Age is measured from the server's latest change,
 * so a wrong clock on the phone erases nothing.
 */
export async function pruneRecords(sql: Sql): Promise<void> {
  const [latest] = await sql.query<{ at: number | null }>(
    'SELECT max(server_updated_at) AS at FROM consignment',
  );
  if (!latest?.at) return;
  const cutoff = subDays(latest.at, LIMITS.phoneHistoryDays);
  const old = await sql.query<{ id: string }>(
    `SELECT id FROM consignment WHERE server_updated_at < ? AND shelf <> 'open' AND notice IS NULL
     UNION SELECT id FROM expense WHERE date < ? AND id IN (SELECT record_id FROM journal)
     EXCEPT SELECT record_id FROM outbox`,
    cutoff.getTime(),
    toCalendarDate(cutoff),
  );
  if (old.length > 0)
    await forgetRecords(
      sql,
      old.map(({ id }) => id),
    );
}

export async function forgetRecords(sql: Sql, recordIds: string[]): Promise<void> {
  const ids = JSON.stringify(recordIds);
  await sql.query('DELETE FROM consignment WHERE id IN (SELECT value FROM json_each(?))', ids);
  for (const table of ['journal', 'file_use', 'signer']) {
    await sql.query(
      `DELETE FROM ${table} WHERE record_id IN (SELECT value FROM json_each(?))`,
      ids,
    );
  }
}

/** Returns the files that it forgot, for the caller to take off the disk. */
export function forgetUnusedFiles(sql: Sql, now: Date): Promise<FileRecord[]> {
  return sql.query<FileRecord>(
    `DELETE FROM file WHERE stored_at < ? AND id NOT IN (SELECT file_id FROM file_use)
       AND NOT EXISTS (SELECT 1 FROM key_value WHERE instr(value, file.id) > 0)
     RETURNING id, type, size`,
    subDays(now, LOOSE_FILE_DAYS).getTime(),
  );
}
