import { Readable } from 'node:stream';
import type { Language } from '@arriero/core/language';
import { writeXlsxStream, type CellValue } from 'hucre';

const NUMBER_FORMATS = {
  date: 'dd/mm/yyyy',
  dateTime: 'dd/mm/yyyy hh:mm',
  money: '#,##0.00',
};

export interface ExportColumn<Row> {
  title: Record<Language, string>;
  /** In characters. */
  width: number;
  format?: keyof typeof NUMBER_FORMATS;
  /** A string is always written as a text cell, so one that starts with "=" is not a formula. */
  getValue: (row: Row) => CellValue;
}

export interface Page<Row> {
  rows: Row[];
  nextPage: string | null;
}

/** Streams an .xlsx file. The next page is loaded only when the consumer has read the last. */
export function streamSpreadsheet<Row>(options: {
  sheetName: string;
  language: Language;
  columns: ExportColumn<Row>[];
  loadPage: (page: string | undefined) => Promise<Page<Row>>;
}): Readable {
  const { sheetName, language, columns, loadPage } = options;

  async function* generateRows() {
    let page: string | undefined;
    do {
      const { rows, nextPage } = await loadPage(page);
      for (const row of rows) yield columns.map(({ getValue }) => getValue(row));
      page = nextPage ?? undefined;
    } while (page);
  }

  const workbook = writeXlsxStream(generateRows(), {
    name: sheetName,
    freezePane: { rows: 1 },
    columns: columns.map(({ title, width, format }) => ({
      header: title[language],
      width,
      numFmt: format && NUMBER_FORMATS[format],
    })),
  });
  return Readable.from(workbook, { objectMode: false });
}
