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
  const { receipts, consignments, files } = await database.call<StateRecord>(
    'read_sync_state',
    driver.companyId,
    driver.id,
    items.map(({ id }) => id),
    items.filter(isStep).map(({ payload }) => payload.consignmentId),
    items.flatMap(filesOfItem),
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
