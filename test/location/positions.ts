import type { ScratchDatabase } from '../support/database';

export interface StoredPosition {
  lat: number;
  /** Epoch milliseconds on the phone's clock. */
  deviceTime: number;
}

/** Oldest first. The API exposes only the latest position, so this reads the table. */
export async function listPositions(
  database: ScratchDatabase,
  consignmentId: string,
): Promise<StoredPosition[]> {
  const rows = await database.query(
    'select lat, device_time from position where consignment_id = $1 order by device_time',
    [consignmentId],
  );
  return rows.map((row) => ({ lat: row.lat, deviceTime: new Date(row.device_time).getTime() }));
}

/** Moves the assignment 30 days back, since the server discards positions recorded before it. */
export async function backdateAssignment(database: ScratchDatabase, consignmentId: string) {
  const since = new Date(Date.now() - 30 * 86_400_000).toISOString();
  await database.query(
    `update consignment set custody = jsonb_set(custody, '{0,since}', to_jsonb($2::text)) where id = $1`,
    [consignmentId, since],
  );
}
