import type { FileType } from '@arriero/core/files';
import type { Sql, Transaction } from './database';
import { SAVED_SIGNATURE } from './outbox';

export interface FileRecord {
  id: string;
  type: FileType;
  size: number;
}

export async function findFile(sql: Sql, id: string): Promise<FileRecord | undefined> {
  return (await sql.query<FileRecord>('SELECT id, type, size FROM file WHERE id = ?', id))[0];
}

export async function saveFile(tx: Transaction, file: FileRecord, storedAt: Date): Promise<void> {
  await tx.query(
    `INSERT INTO file (id, type, size, stored_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET stored_at = excluded.stored_at`,
    file.id,
    file.type,
    file.size,
    storedAt.getTime(),
  );
  tx.touched.topics.add('files');
}

/** It is, or once was, this driver's saved signature. */
export async function isSavedSignature(sql: Sql, id: string): Promise<boolean> {
  const uses = 'SELECT 1 FROM file_use WHERE record_id = ? AND file_id = ?';
  return (await sql.query(uses, SAVED_SIGNATURE, id)).length > 0;
}

export async function isUploaded(sql: Sql, id: string): Promise<boolean> {
  return (await sql.query('SELECT 1 FROM file WHERE id = ? AND uploaded', id)).length > 0;
}

export async function markUploaded(sql: Sql, id: string): Promise<void> {
  await sql.query('UPDATE file SET uploaded = 1 WHERE id = ?', id);
}

/** The record's files will be uploaded again before anything that refers to them is sent. */
export async function doubtUploads(sql: Sql, recordId: string): Promise<void> {
  await sql.query(
    'UPDATE file SET uploaded = 0 WHERE id IN (SELECT file_id FROM file_use WHERE record_id = ?)',
    recordId,
  );
}

/** Keeps the files for as long as the record stays on the phone. */
export async function keepFiles(sql: Sql, recordId: string, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await sql.query(
    'INSERT OR IGNORE INTO file_use SELECT ?, value FROM json_each(?)',
    recordId,
    JSON.stringify(fileIds),
  );
}

/** The record will need these files with no coverage, so those that are not here are fetched. */
export async function wantFiles(sql: Sql, recordId: string, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await keepFiles(sql, recordId, fileIds);
  await sql.query(
    'INSERT OR IGNORE INTO download SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM file)',
    JSON.stringify(fileIds),
  );
}

export async function listDownloads(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ file_id: string }>('SELECT file_id FROM download ORDER BY rowid');
  return rows.map((row) => row.file_id);
}

export async function endDownload(sql: Sql, fileId: string): Promise<void> {
  await sql.query('DELETE FROM download WHERE file_id = ?', fileId);
}
