import type { Position } from '@arriero/core/location/position';
import type { Sql } from './database';

export async function queuePositions(sql: Sql, positions: Position[]): Promise<void> {
  await sql.query(
    `INSERT INTO position (consignment_id, content)
     SELECT value ->> 'consignmentId', value FROM json_each(?)`,
    JSON.stringify(positions),
  );
}

export interface QueuedPosition {
  sequence: number;
  position: Position;
}

/**
 * Newest first, since the office's map wants to know where the truck is now. A consignment's
 * positions wait for its steps: the server discards those of a trip that it has not heard of.
 */
export async function listPositionsToSend(sql: Sql, limit: number): Promise<QueuedPosition[]> {
  const rows = await sql.query<{ sequence: number; content: string }>(
    `SELECT sequence, content FROM position
     WHERE consignment_id NOT IN (SELECT record_id FROM outbox WHERE refusal IS NULL)
     ORDER BY sequence DESC LIMIT ?`,
    limit,
  );
  return rows.map(({ sequence, content }) => ({ sequence, position: JSON.parse(content) }));
}

export async function removePositions(sql: Sql, sent: QueuedPosition[]): Promise<void> {
  await sql.query(
    'DELETE FROM position WHERE sequence IN (SELECT value FROM json_each(?))',
    JSON.stringify(sent.map(({ sequence }) => sequence)),
  );
}
