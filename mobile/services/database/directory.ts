import type { Client, Vehicle } from '@arriero/core/directory/records';
import type { Sql, Transaction } from './database';

interface Directory {
  client: Client;
  vehicle: Vehicle;
}

async function list<Kind extends keyof Directory>(sql: Sql, kind: Kind) {
  const rows = await sql.query<{ content: string }>(
    'SELECT content FROM directory WHERE kind = ?',
    kind,
  );
  return rows.map((row): Directory[Kind] => JSON.parse(row.content));
}

export const listClients = (sql: Sql) => list(sql, 'client');
export const listVehicles = (sql: Sql) => list(sql, 'vehicle');

/** Archived records leave the phone: it keeps the directory only to suggest from it. */
export async function saveToDirectory<Kind extends keyof Directory>(
  tx: Transaction,
  kind: Kind,
  records: Directory[Kind][],
): Promise<void> {
  for (const record of records) {
    await (record.archived
      ? tx.query('DELETE FROM directory WHERE id = ?', record.id)
      : tx.query(
          'REPLACE INTO directory VALUES (?, ?, ?)',
          record.id,
          kind,
          JSON.stringify(record),
        ));
    tx.touched.topics.add('directory');
  }
}

export async function clearDirectory(tx: Transaction): Promise<void> {
  await tx.query('DELETE FROM directory');
  tx.touched.topics.add('directory');
}
