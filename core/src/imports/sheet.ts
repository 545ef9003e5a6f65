import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { parseDecimal, type DecimalMark } from '../typed/number';
import { COLUMN_TITLES, columnTitled, REQUIRED_COLUMNS, type Column } from './columns';
import type { ImportProblem } from './report';

/** A number is one that Excel stored as such, so nothing in it is ambiguous. */
export type Cell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: Cell[];
}

/** A file's rows that hold anything. */
export interface Sheet {
  rows: SheetRow[];
  /** What the kind of file suggests, as semicolons do a decimal comma. */
  usualMark?: DecimalMark;
  /** Set for CSV, where an unquoted delimiter inside a value shifts the following cells. */
  isDelimited?: boolean;
  /** The number of the first CSV row with unbalanced quotes. */
  malformedRow?: number;
}

export interface Header {
  row: number;
  titles: string[];
  /** For each title; undefined where it is not one of ours. */
  columns: (Column | undefined)[];
}

/** How many rows of titles and remarks may stand above the header. */
const ROWS_ABOVE_HEADER = 20;

/** Workbook rows are dense arrays: one cell in Excel's last column makes a row of 16,384. */
export const MAX_COLUMNS = 256;

export const isBlank = (cell: Cell): boolean => String(cell).trim() === '';

export function checkRowCount(rowCount: number): void {
  if (rowCount > LIMITS.importRows) {
    throw new Refusal('too_large', `file: exceeds the limit of ${LIMITS.importRows} data rows`);
  }
}

/** Skips an empty row, and throws as soon as `sheet` is certain to exceed the row limit. */
export function appendRow(sheet: Sheet, row: SheetRow): void {
  if (row.cells.every(isBlank)) return;
  sheet.rows.push(row);
  checkRowCount(sheet.rows.length - ROWS_ABOVE_HEADER - 1);
}

export const countKnownColumns = ({ columns }: Header): number => columns.filter(Boolean).length;

/** The row near the top that names the most columns, if any names two. */
export function findHeader(rows: SheetRow[]): Header | undefined {
  return rows
    .slice(0, ROWS_ABOVE_HEADER + 1)
    .map(({ row, cells }) => {
      const titles = cells.map((cell) => String(cell).trim());
      return { row, titles, columns: titles.map(columnTitled) };
    })
    .filter((header) => countKnownColumns(header) > 1)
    .sort((left, right) => countKnownColumns(right) - countKnownColumns(left))[0];
}

export function headerProblems({ row, titles, columns }: Header): ImportProblem[] {
  const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column))
    .map((column) => COLUMN_TITLES[column])
    .map(({ es, en }) => ({ row, column: `${es} / ${en}`, cause: 'missing_column' as const }));
  const repeated = titles
    .filter((_, index) => columns[index] && columns.indexOf(columns[index]) < index)
    .map((column) => ({ row, column, cause: 'repeated_column' as const }));
  return [...missing, ...repeated];
}

/** The decimal mark on which `figures` and `usualMark` agree; undefined if they conflict. */
export function detectDecimalMark(
  figures: Cell[],
  usualMark?: DecimalMark,
): DecimalMark | undefined {
  const marks = new Set<DecimalMark>(usualMark ? [usualMark] : []);
  for (const figure of figures) {
    if (typeof figure === 'number') continue;
    const bare = figure.replace(/[^\d.,]/g, '');
    const [, lastMark, decimals] = /([.,])(\d+)$/.exec(bare) ?? [];
    if (!decimals || typeof parseDecimal(bare) !== 'number') continue;
    const groupsThousands = bare.split(lastMark ?? '').length > 2;
    marks.add((lastMark === ',') === groupsThousands ? '.' : ',');
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}
