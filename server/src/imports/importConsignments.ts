import { randomUUID } from 'node:crypto';
import type { CreateRequest } from '@arriero/core/consignment/officeRequests';
import type { Directory } from '@arriero/core/imports/matching';
import { readOrders } from '@arriero/core/imports/readOrders';
import type { ImportPreview, ImportResult, ImportRow } from '@arriero/core/imports/report';
import type { Sheet } from '@arriero/core/imports/sheet';
import { fileTypeFromBuffer } from 'file-type';
import { sql } from 'kysely';
import { v5 as uuidV5 } from 'uuid';
import { selectUsers } from '../accounts/users';
import { createConsignments } from '../consignments/create';
import type { CompanyScope } from '../database/database';
import { selectClients, selectVehicles } from '../directory/records';
import { parseCsv } from './csv';
import { parseWorkbook } from './workbook';

const BATCH_SIZE = 100;

/** The format is detected from the content, since the file name's extension is often wrong. */
export async function parseSheets(bytes: Buffer): Promise<Sheet[]> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension === 'xlsx' || extension === 'xlsm' || extension === 'zip') {
    return parseWorkbook(bytes, 'xlsx');
  }
  return extension === 'cfb' ? parseWorkbook(bytes, 'xls') : [parseCsv(bytes)];
}

export async function loadDirectory(scope: CompanyScope): Promise<Directory> {
  const activeUsers = selectUsers(scope).where('disabled', '=', false);
  return {
    clients: await selectClients(scope).where('archived', '=', false).execute(),
    vehicles: await selectVehicles(scope).where('archived', '=', false).execute(),
    drivers: await activeUsers.where('role', '=', 'driver').execute(),
  };
}

async function findExistingIds({ db, companyId }: CompanyScope, rows: { id: string }[]) {
  const existingRows = await db
    .selectFrom('consignment')
    .select('id')
    .where('companyId', '=', companyId)
    .where(sql<boolean>`id = any(${rows.map(({ id }) => id)})`)
    .execute();
  return new Set(existingRows.map(({ id }) => id));
}

export async function previewImport(scope: CompanyScope, sheets: Sheet[]): Promise<ImportPreview> {
  const { entries, problems, ignoredColumns } = readOrders(sheets, await loadDirectory(scope));
  // The id is derived from the content, so importing an order again finds its consignment.
  const rows = entries.map(({ identity, ...entry }) => ({
    ...entry,
    id: uuidV5(identity, scope.companyId),
  }));
  const existingIds = await findExistingIds(scope, rows);
  return {
    rows: rows.map((row) => ({ ...row, alreadyImported: existingIds.has(row.id) })),
    problems,
    ignoredColumns,
  };
}

function toCreateRequest({ driver, goodsLines, ...terms }: ImportRow): CreateRequest {
  return {
    ...terms,
    driverId: driver?.id ?? null,
    goodsLines: goodsLines.map((line) => ({ ...line, id: randomUUID() })),
  };
}

/** Creates the `rows` that do not exist yet, all in the transaction of `scope`. */
export async function importRows(
  scope: CompanyScope,
  userId: string,
  rows: ImportRow[],
  onProgress?: (progress: { done: number; total: number }) => void,
): Promise<ImportResult> {
  // Serialises a company's imports, so a concurrent upload of the same file sees this one's rows.
  await sql`select pg_advisory_xact_lock(hashtext(${scope.companyId}), hashtext('import'))`.execute(
    scope.db,
  );
  const existingIds = await findExistingIds(scope, rows);
  const newRows = rows.filter(({ id }) => !existingIds.has(id));
  for (let start = 0; start < newRows.length; start += BATCH_SIZE) {
    onProgress?.({ done: start, total: newRows.length });
    const batch = newRows.slice(start, start + BATCH_SIZE);
    await createConsignments(scope, userId, batch.map(toCreateRequest));
  }
  return { created: newRows.length, alreadyImported: existingIds.size };
}
