import { goodsLineSchema } from '../consignment/goods';
import { hashContent, sameContent } from '../hashing';
import { LIMITS } from '../limits';
import { faultOf } from '../typed/faults';
import { fold } from '../typed/fold';
import { COLUMN_TITLES, COLUMNS, REQUIRED_COLUMNS, type Column } from './columns';
import { createTripMatcher, type Directory, type Trip } from './matching';
import { orderSchema, type Order } from './order';
import { PROBLEMS_NAMED, type ImportPreview, type ImportProblem, type ImportRow } from './report';
import {
  checkRowCount,
  detectDecimalMark,
  findHeader,
  headerProblems,
  isBlank,
  type Header,
  type Sheet,
  type SheetRow,
} from './sheet';

/** A consignment of the file. `identity` is the same whenever that consignment is imported. */
export type Entry = Omit<ImportRow, 'id' | 'alreadyImported'> & { identity: string };
export type ParsedImport = Omit<ImportPreview, 'rows'> & { entries: Entry[] };

const goodsSchema = goodsLineSchema.omit({ id: true });
const TRIP_COLUMNS = COLUMNS.filter((column) => !(column in goodsSchema.shape));
const IDENTITY_COLUMNS: Column[] = ['reference', 'shipperTaxId', 'consigneeTaxId'];

/** Decimals kept of what Excel stored as a number. Three would read as grouped thousands. */
const DECIMAL_PLACES = new Map<Column, number>([
  ['packages', 4],
  ['grossKg', 4],
  ['price', 2],
]);

/** Excel's error values in English and Spanish, and the hashes of a column that is too narrow. */
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?]|#{2,})$/;

/** Excel saves a number of 12 or more digits to CSV like this, which makes references collide. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d\d$/;

const isCorruptedValue = (text: string) =>
  FORMULA_ERROR.test(text) || SCIENTIFIC_NOTATION.test(text);

function rejectFile(cause: ImportProblem['cause'], row: number | null = null): ParsedImport {
  return { entries: [], problems: [{ row, column: null, cause }], ignoredColumns: [] };
}

const getCell = (header: Header, { cells }: SheetRow, column: Column) =>
  cells[header.columns.indexOf(column)] ?? '';

function getCellText(header: Header, row: SheetRow, column: Column): string {
  const cell = getCell(header, row, column);
  if (typeof cell === 'number' && DECIMAL_PLACES.has(column))
    return cell.toFixed(DECIMAL_PLACES.get(column));
  return String(cell).normalize().trim();
}

/** A customer's reference names one trip, so a file that gained a driver since is no new order. */
function computeIdentity(trip: Trip, goods: Entry['goodsLines'][number]): string {
  const { reference, shipperId, consigneeId, plannedDate } = trip;
  const route = { shipperId, consigneeId, plannedDate };
  if (reference) return hashContent({ ...route, reference: fold(reference) });
  const { loadAddress, unloadAddress, vehicleId, driver } = trip;
  return hashContent({ ...route, loadAddress, unloadAddress, vehicleId, by: driver?.id, goods });
}

function readRows(header: Header, { rows, usualMark, isDelimited }: Sheet, directory: Directory) {
  const figures = rows.flatMap((row) =>
    [...DECIMAL_PLACES.keys()].map((key) => getCell(header, row, key)),
  );
  const schema = orderSchema(detectDecimalMark(figures, usualMark));
  const matchTrip = createTripMatcher(directory);
  const groupsByIdentity = new Map<string, { entry: Entry; order: Order }>();
  const problems: ImportProblem[] = [];

  function readRow(row: SheetRow): void {
    const reportProblem = (
      column: Column | undefined,
      cause: ImportProblem['cause'],
      detail = {},
    ) => {
      const title = column && header.titles[header.columns.indexOf(column)];
      problems.push({
        row: row.row,
        column: column ? (title ?? COLUMN_TITLES[column].es) : null,
        cause,
        value: column && getCellText(header, row, column).slice(0, 80),
        ...detail,
      });
    };
    if (isDelimited && !row.cells.slice(header.titles.length).every(isBlank)) {
      return reportProblem(undefined, 'extra_cells');
    }
    const corruptedColumn = COLUMNS.find((column) =>
      isCorruptedValue(getCellText(header, row, column)),
    );
    if (corruptedColumn) return reportProblem(corruptedColumn, 'corrupted_value');

    const { data: order, error } = schema.safeParse(
      Object.fromEntries(COLUMNS.map((column) => [column, getCellText(header, row, column)])),
    );
    for (const issue of error?.issues ?? []) {
      const { fault, limit } = faultOf(issue);
      const column = COLUMNS.find((key) => key === issue.path[0]);
      reportProblem(column, fault, { limit });
    }
    const trip = order && matchTrip(order, reportProblem);
    if (!order || !trip) return;

    const goods = goodsSchema.parse(order);
    const identity = computeIdentity(trip, goods);
    const first = groupsByIdentity.get(identity);
    if (!first) {
      groupsByIdentity.set(identity, {
        order,
        entry: { ...trip, row: row.row, identity, goodsLines: [goods] },
      });
      return;
    }

    // A further row of one consignment adds a line of goods. It may leave the trip's cells blank.
    const { goodsLines, row: otherRow } = first.entry;
    TRIP_COLUMNS.filter((column) => !IDENTITY_COLUMNS.includes(column) && order[column])
      .filter((column) => !sameContent([order[column]], [first.order[column]]))
      .forEach((column) => reportProblem(column, 'differs_from_row', { otherRow }));
    if (goodsLines.length >= LIMITS.goodsLines) {
      reportProblem('reference', 'too_many_goods', { limit: LIMITS.goodsLines });
    } else if (goodsLines.some((line) => sameContent(line, goods))) {
      reportProblem('reference', 'repeated_row', { otherRow });
    } else goodsLines.push(goods);
  }

  for (const row of rows) if (problems.length < PROBLEMS_NAMED) readRow(row);
  const invalidRowNumbers = new Set(problems.map(({ row }) => row));
  const entries = [...groupsByIdentity.values()].map(({ entry }) => entry);
  return { problems, entries: entries.filter(({ row }) => !invalidRowNumbers.has(row)) };
}

/** Prefers sheets with every required column: a lookup sheet of plates or clients has only some. */
function findOrderSheets(sheets: Sheet[]): Sheet[] {
  const completeSheets = sheets.filter(({ rows }) => {
    const columns = findHeader(rows)?.columns ?? [];
    return REQUIRED_COLUMNS.every((column) => columns.includes(column));
  });
  if (completeSheets.length > 0) return completeSheets;
  return sheets.filter(({ rows }) => findHeader(rows)).slice(0, 1);
}

/** Parses the file's one sheet of orders into consignments and problems. */
export function readOrders(sheets: Sheet[], directory: Directory): ParsedImport {
  const [sheet, secondSheet] = findOrderSheets(sheets);
  const header = sheet && findHeader(sheet.rows);
  if (!sheet || !header) return rejectFile('no_header');
  if (secondSheet) return rejectFile('several_sheets');
  if (sheet.malformedRow) return rejectFile('broken_quotes', sheet.malformedRow);

  const ignoredColumns = header.titles.filter((title, index) => title && !header.columns[index]);
  const problems = headerProblems(header);
  if (problems.length > 0) return { entries: [], problems, ignoredColumns };

  const rows = sheet.rows.filter(({ row }) => row > header.row);
  if (rows.length === 0) return rejectFile('no_rows');
  checkRowCount(rows.length);
  return { ...readRows(header, { ...sheet, rows }, directory), ignoredColumns };
}
