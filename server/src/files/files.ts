import type { User } from '@arriero/core/accounts/account';
import type { FileType } from '@arriero/core/files';
import type { CompanyScope } from '../database/database';
import { sha256 } from '../digest';

export interface StoredFile {
  type: FileType;
  bytes: Buffer;
}

/** Returns the file's id. Storing the same bytes again changes nothing. */
export async function storeFile(
  { db, companyId }: CompanyScope,
  file: StoredFile,
): Promise<string> {
  const id = sha256(file.bytes);
  await db
    .insertInto('file')
    .values({ companyId, id, ...file })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

export async function storeUpload(
  scope: CompanyScope,
  userId: string,
  file: StoredFile,
): Promise<string> {
  const fileId = await storeFile(scope, file);
  await scope.db
    .insertInto('upload')
    .values({ companyId: scope.companyId, userId, fileId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return fileId;
}

export const readFile = (
  { db, companyId }: CompanyScope,
  id: string,
): Promise<StoredFile | undefined> =>
  db
    .selectFrom('file')
    .select(['type', 'bytes'])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();

/** A user reads their own uploads, and the files of the records that they may read. */
export async function mayReadFile(
  { db, companyId }: CompanyScope,
  user: User,
  fileId: string,
): Promise<boolean> {
  const uploaded = db
    .selectFrom('upload')
    .select('fileId')
    .where((eb) => eb.and({ companyId, fileId, userId: user.id }));
  const attached = db
    .selectFrom('attachment')
    .innerJoin('consignment', (join) =>
      join
        .onRef('consignment.companyId', '=', 'attachment.companyId')
        .onRef('consignment.id', '=', 'attachment.consignmentId'),
    )
    .select('fileId')
    .where((eb) => eb.and({ 'attachment.companyId': companyId, fileId }))
    .$if(user.role === 'driver', (query) => query.where('driverId', '=', user.id));
  const receipt = db
    .selectFrom('expense')
    .select('receiptFileId as fileId')
    .where((eb) => eb.and({ companyId, receiptFileId: fileId }));

  const grounds = uploaded.unionAll(user.role === 'admin' ? [attached, receipt] : attached);
  return (await grounds.limit(1).executeTakeFirst()) !== undefined;
}
