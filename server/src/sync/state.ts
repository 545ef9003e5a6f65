import type { User } from '@arriero/core/accounts/account';
import type { OwnFile } from '@arriero/core/sync/attachments';
import { filesOfItem, isStep, type SyncItem } from '@arriero/core/sync/items';
import type { PushResult } from '@arriero/core/sync/push';
import { fromRecord, type ConsignmentRecord } from '../consignments/load';
import type { Database } from '../database/database';

interface StateRecord {
  receipts: PushResult[];
  consignments: ConsignmentRecord[];
  files: (OwnFile & { id: string })[];
}

/** What the server holds of everything that these items name. */
export async function readSyncState(database: Database, driver: User, items: SyncItem[]) {
  const request = {
    driverId: driver.id,
    itemIds: items.map(({ id }) => id),
    consignmentIds: items.filter(isStep).map(({ payload }) => payload.consignmentId),
    fileIds: items.flatMap(filesOfItem),
  };
  const { receipts, consignments, files } = await database.callBatched<StateRecord>(
    'read_sync_states',
    driver.companyId,
    request,
  );
  return {
    receipts: new Map(receipts.map((result) => [result.id, result])),
    consignments: new Map(
      consignments.map((record) => [record.state.id, fromRecord(record, database.publicUrl)]),
    ),
    ownFiles: new Map(files.map((file) => [file.id, file])),
  };
}
export type SyncState = Awaited<ReturnType<typeof readSyncState>>;
