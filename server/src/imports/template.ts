import { formatDay } from '@arriero/core/documents/format';
import { COLUMN_TITLES, COLUMNS, type Column } from '@arriero/core/imports/columns';
import type { Directory } from '@arriero/core/imports/matching';
import type { Language } from '@arriero/core/language';
import Papa from 'papaparse';

const EXAMPLE_TEXT = {
  es: { reference: 'EJEMPLO-1', description: 'Naranjas', packaging: 'palés' },
  en: { reference: 'EXAMPLE-1', description: 'Oranges', packaging: 'pallets' },
};

/** The delimiter that Excel expects in each language's locale. */
const DELIMITERS = { es: ';', en: ',' };

/** A CSV with every column and one example row, made from the company's own records. */
export function buildTemplate(directory: Directory, language: Language, today: string): string {
  const findTaxId = (kind: 'shipper' | 'consignee') =>
    directory.clients.find((client) => client.kind === kind && client.taxId)?.taxId;
  const exampleRow: Partial<Record<Column, string>> = {
    ...EXAMPLE_TEXT[language],
    plannedDate: formatDay(today),
    shipperTaxId: findTaxId('shipper'),
    consigneeTaxId: findTaxId('consignee'),
    driverEmail: directory.drivers[0]?.email,
    plate: directory.vehicles[0]?.plate,
    packages: '26',
    grossKg: '22400',
  };
  const csv = Papa.unparse(
    [
      COLUMNS.map((column) => COLUMN_TITLES[column][language]),
      COLUMNS.map((column) => exampleRow[column] ?? ''),
    ],
    { delimiter: DELIMITERS[language], escapeFormulae: true },
  );
  // Without the byte order mark, Excel decodes the file as Windows-1252.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
