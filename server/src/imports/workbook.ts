import { finished } from 'node:stream/promises';
import {
  appendRow,
  MAX_COLUMNS,
  type Cell,
  type Sheet,
  type SheetRow,
} from '@arriero/core/imports/sheet';
import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import { readXls, streamXlsxRows, type CellValue } from 'hucre';
import yauzl from 'yauzl';

const SHEET_PATH = /^xl\/(work|chart)sheets\/[^/]+\.xml$/;

function toCell(value: CellValue): Cell {
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'number' ? value : String(value ?? '');
}

function toRow(values: CellValue[], rowIndex: number): SheetRow {
  if (values.slice(MAX_COLUMNS).some(Boolean)) {
    throw new Refusal('too_large', `file: exceeds the limit of ${MAX_COLUMNS} columns`);
  }
  return { row: rowIndex + 1, cells: values.slice(0, MAX_COLUMNS).map(toCell) };
}

/** Returns the archive's entry names. Throws if their total size exceeds the unpacked limit. */
async function validateArchive(bytes: Buffer): Promise<string[]> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entryNames: string[] = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.importUnpackedBytes) {
      const message = `file: exceeds the limit of ${LIMITS.importUnpackedBytes} bytes unpacked`;
      throw new Refusal('too_large', message);
    }
    // yauzl fails the stream when an entry inflates beyond its declared size.
    const content = await archive.openReadStreamPromise(entry);
    await finished(content.resume());
    entryNames.push(entry.fileName);
  }
  return entryNames;
}

/** hucre throws this for a chart sheet, which has an index but no cells. */
const isMissingWorksheetError = (error: unknown) =>
  error instanceof Error && error.message.includes('missing worksheet file');

async function parseXlsxSheet(bytes: Buffer, sheetIndex: number): Promise<Sheet> {
  const sheet: Sheet = { rows: [] };
  try {
    for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheetIndex })) {
      appendRow(sheet, toRow(values, index));
    }
  } catch (error) {
    if (!isMissingWorksheetError(error)) throw error;
  }
  return sheet;
}

async function parseXlsx(bytes: Buffer): Promise<Sheet[]> {
  const entryNames = await validateArchive(bytes);
  const sheetCount = entryNames.filter((name) => SHEET_PATH.test(name)).length;
  if (sheetCount === 0) throw new Error('The archive has no worksheet');

  const sheets: Sheet[] = [];
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex++) {
    sheets.push(await parseXlsxSheet(bytes, sheetIndex));
  }
  return sheets;
}

async function parseXls(bytes: Buffer): Promise<Sheet[]> {
  const workbook = await readXls(bytes);
  return workbook.sheets.map(({ rows }) => {
    const sheet: Sheet = { rows: [] };
    rows.forEach((values, index) => appendRow(sheet, toRow(values, index)));
    return sheet;
  });
}

export async function parseWorkbook(bytes: Buffer, format: 'xlsx' | 'xls'): Promise<Sheet[]> {
  try {
    return await (format === 'xlsx' ? parseXlsx(bytes) : parseXls(bytes));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const message = 'file: not a readable Excel workbook; it may be corrupt or password-protected';
    throw new Refusal('unsupported_type', message);
  }
}
