import { LIMITS } from '@arriero/core/limits';
import { positionReceiptSchema, type PositionBatch } from '@arriero/core/location/position';
import { toInstant } from '@arriero/core/time';
import { listPositionsToSend, removePositions } from '@/services/database/positions';
import { isVerdict } from '@/services/failure';
import type { SyncContext } from './context';

export const hasPositionsToSend = async ({ database }: SyncContext): Promise<boolean> =>
  (await database.read((sql) => listPositionsToSend(sql, 1))).length > 0;

export async function pushPositions({ database, api, runtime }: SyncContext): Promise<void> {
  const batch = await database.read((sql) => listPositionsToSend(sql, LIMITS.positionsPerRequest));
  const json: PositionBatch = {
    positions: batch.map(({ position }) => position),
    sentAt: toInstant(runtime.now()),
  };
  try {
    await api.request({ method: 'POST', path: '/positions', json }, positionReceiptSchema);
  } catch (error) {
    // Positions are not evidence, and a refused batch that stayed would hold back all the others.
    if (!isVerdict(error)) throw error;
  }
  await database.write((tx) => removePositions(tx, batch));
}
