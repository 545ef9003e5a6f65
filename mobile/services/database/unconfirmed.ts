import type { Sql } from './database';

// During a full pull: the records that the phone holds and the server has not named yet.

export async function doubtEverything(sql: Sql): Promise<void> {
  await sql.query(
    `INSERT OR IGNORE INTO unconfirmed
     SELECT id FROM consignment UNION SELECT id FROM expense UNION SELECT record_id FROM journal`,
  );
  await sql.query('UPDATE file SET uploaded = 0');
}

/** Returns whether the record was in doubt. */
export async function confirm(sql: Sql, recordId: string): Promise<boolean> {
  const rows = await sql.query('DELETE FROM unconfirmed WHERE record_id = ? RETURNING 1', recordId);
  return rows.length > 0;
}

export async function nextUnconfirmed(sql: Sql): Promise<string | undefined> {
  const [row] = await sql.query<{ record_id: string }>('SELECT record_id FROM unconfirmed LIMIT 1');
  return row?.record_id;
}
