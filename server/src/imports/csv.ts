import { isUtf8 } from 'node:buffer';
import { appendRow, countKnownColumns, findHeader, type Sheet } from '@arriero/core/imports/sheet';
import { Refusal } from '@arriero/core/refusal';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';

const DELIMITERS = [';', ',', '\t', '|'] as const;
const DELIMITER_SAMPLE_ROWS = 200;

/** Papa Parse guesses from field counts, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: DELIMITER_SAMPLE_ROWS,
      skipEmptyLines: 'greedy',
    });
    const header = findHeader(data.map((cells, row) => ({ row, cells })));
    return header ? countKnownColumns(header) : 0;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))] ?? DELIMITERS[0];
}

export function parseCsv(bytes: Buffer): Sheet {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) {
    throw new Refusal('unsupported_type', 'file: expected CSV, .xlsx or .xls content');
  }

  // A file edited on two systems mixes line endings, and Papa Parse accepts only one kind.
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(normalizedText);
  const sheet: Sheet = {
    rows: [],
    isDelimited: true,
    usualMark: delimiter === ';' ? ',' : undefined,
  };
  let rowNumber = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    step({ data, errors }) {
      rowNumber++;
      appendRow(sheet, { row: rowNumber, cells: data });
      if (errors.length > 0) sheet.malformedRow ??= rowNumber;
    },
  });
  return sheet;
}
