import { finished } from 'node:stream/promises';
import { appendRow, type Cell, type Sheet } from '@arriero/core/imports/sheet';
import { LIMITS } from '@arriero/core/limits';
import { Refusal } from '@arriero/core/refusal';
import { readXls, streamXlsxRows, type CellValue } from 'hucre';
import yauzl from 'yauzl';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;

function toCell(value: CellValue): Cell {
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'number' ? value : String(value ?? '');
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

async function parseXlsx(bytes: Buffer): Promise<Sheet[]> {
  const entryNames = await validateArchive(bytes);
  const sheetCount = entryNames.filter((name) => WORKSHEET_PATH.test(name)).length;
  if (sheetCount === 0) throw new Error('The archive has no worksheet');

  const sheets: Sheet[] = [];
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex++) {
    const sheet: Sheet = { rows: [] };
    for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheetIndex })) {
      appendRow(sheet, { row: index + 1, cells: values.map(toCell) });
    }
    sheets.push(sheet);
  }
  return sheets;
}

async function parseXls(bytes: Buffer): Promise<Sheet[]> {
  const workbook = await readXls(bytes);
  return workbook.sheets.map(({ rows }) => {
    const sheet: Sheet = { rows: [] };
    rows.forEach((values, index) =>
      appendRow(sheet, { row: index + 1, cells: values.map(toCell) }),
    );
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
