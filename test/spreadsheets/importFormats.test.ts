import { readFile } from 'node:fs/promises';
import { LIMITS } from '@arriero/core/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { company, refusal, useServer } from '../server/harness';
import { uniquePng } from '../support/files';
import {
  buildCsv,
  buildOrder,
  CONSIGNEE,
  createDirectory,
  requestPreview,
  SHIPPER,
  VEHICLE,
} from './support';

useServer();
beforeEach(() => createDirectory(company.admin));

const CLEAN_CSV = buildCsv([buildOrder()]);
const TYPED_ORDER = {
  ...buildOrder(),
  'Fecha de carga': { value: new Date('2027-02-03'), type: Date, format: 'mm/dd/yy' },
  Bultos: 26,
  'Peso (kg)': 22_400,
  'Precio (€)': 1250.5,
};
const ORDER_SHEET = [Object.keys(TYPED_ORDER), Object.values(TYPED_ORDER)];

const buildWorkbook = (...sheets: any[][][]) =>
  writeExcelFile(sheets.map((data, index) => ({ sheet: `Hoja ${index}`, data }))).toBuffer();

const readFixture = (name: string) => readFile(new URL(`fixtures/${name}`, import.meta.url));

async function readConsignments(file: string | Uint8Array) {
  const { body } = await requestPreview(company.admin, file);
  expect(body.problems).toEqual([]);
  return body.rows.map((row: object) => ({ ...row, row: undefined }));
}

const EQUIVALENT_FILES = {
  'Windows-1252': () => Buffer.from(CLEAN_CSV.replace('€', '\x80'), 'latin1'),
  'UTF-8 with a byte order mark': () => `\uFEFF${CLEAN_CSV}`,
  'tab-separated UTF-16': () => Buffer.from(`\uFEFF${buildCsv([buildOrder()], '\t')}`, 'utf16le'),
  'a title above the header': () => `Pedidos, febrero, semana 5\n\n${CLEAN_CSV}`,
  'empty rows': () => `${CLEAN_CSV.replace('\r\n', '\r\n;;;\r\n\r\n')}\r\n ; ;\r\n`,
  'upper-case headers without accents': () =>
    CLEAN_CSV.replace('Matrícula', 'MATRICULA').replace('Mercancía', ' MERCANCIA '),
  'abbreviated headers': () =>
    CLEAN_CSV.replace('Referencia', 'Nº de pedido')
      .replace('NIF del', 'C.I.F.')
      .replace('NIF del', 'N.I.F.'),
  'grouped thousands and units': () =>
    buildCsv([buildOrder({ 'Peso (kg)': '22.400 kg', 'Precio (€)': '1.250,50 €' })]),
  'a month name': () => buildCsv([buildOrder({ 'Fecha de carga': '3-feb-27' })]),
  'English headers in another order': () =>
    'Price,Weight,Packages,Goods,Plate,Consignee tax id,Shipper tax id,Date,Reference\n' +
    `"1,250.50","22,400",26,Piñas,${VEHICLE.plate},${CONSIGNEE.taxId},${SHIPPER.taxId},2027-02-03,PED-1`,
  'an Excel workbook with typed cells': () => buildWorkbook(ORDER_SHEET),
  'an Excel workbook whose first sheet is a lookup table': () =>
    buildWorkbook([['Matrícula', 'Remolque']], ORDER_SHEET),
  'an Excel workbook with a remark in an untitled column': () =>
    buildWorkbook([ORDER_SHEET[0], [...ORDER_SHEET[1], null, 'Llamar antes']]),
  // Written by XlsxWriter and xlwt, since write-excel-file has no chart sheets and no BIFF8.
  'an Excel workbook whose first sheet is a chart': () => readFixture('chart-sheet.xlsx'),
  'an Excel 97-2003 workbook': () => readFixture('excel-97.xls'),
};

test.each(Object.entries(EQUIVALENT_FILES))(
  '%s gives the same result as a clean file',
  async (_, buildFile) => {
    expect(await readConsignments(await buildFile())).toEqual(await readConsignments(CLEAN_CSV));
  },
);

test.each([
  ['CP de descarga', '69.007', { unloadPostcode: '69007' }],
  ['Clase ADR', '3.0', { goodsLines: [{ adrClass: '3' }] }],
  ['Clase ADR', '4,1', { goodsLines: [{ adrClass: '4.1' }] }],
  ['Número ONU', '1.263', { goodsLines: [{ unNumber: '1263' }] }],
  ['Número ONU', '336', { goodsLines: [{ unNumber: '0336' }] }],
])('%s formatted as the number %s is read as a code', async (column, value, expected) => {
  const file = buildCsv([buildOrder({ 'Clase ADR': '3', [column]: value })]);
  expect(await readConsignments(file)).toMatchObject([expected]);
});

test.each([
  ['no_header', () => 'uno;dos\n1;2'],
  ['no_rows', () => CLEAN_CSV.split('\r\n')[0]],
  ['missing_column', () => CLEAN_CSV.replace('Bultos', 'Cajas')],
  ['repeated_column', () => buildCsv([buildOrder({ Kilos: '1' })])],
  ['broken_quotes', () => buildCsv([buildOrder({ Mercancía: '"Piñas' })])],
  ['extra_cells', () => buildCsv([buildOrder()], ',')],
  [
    'ambiguous_number',
    () => buildCsv([buildOrder({ 'Peso (kg)': '22.400', 'Precio (€)': '900' })], ','),
  ],
  ['several_sheets', () => buildWorkbook(ORDER_SHEET, ORDER_SHEET)],
])('a file is rejected with the cause %s', async (cause, buildFile) => {
  const reply = await requestPreview(company.admin, await buildFile());
  expect(reply).toMatchObject({ status: 422, body: { problems: [{ cause }] } });
});

test('one decimal point in a semicolon file does not turn 22.400 kg into 22.4 kg', async () => {
  const file = buildCsv([buildOrder({ 'Peso (kg)': '22.400', 'Precio (€)': '850.5' })]);
  const { body } = await requestPreview(company.admin, file);
  expect(body.problems).toMatchObject([{ column: 'Peso (kg)', cause: 'ambiguous_number' }]);
});

test('an image is rejected as unsupported', async () => {
  const reply = await requestPreview(company.admin, uniquePng());
  expect(reply).toMatchObject(refusal(415, 'unsupported_type'));
});

test('a truncated workbook is rejected as unsupported', async () => {
  const workbook = await buildWorkbook(ORDER_SHEET);
  const reply = await requestPreview(company.admin, workbook.subarray(0, -100));
  expect(reply).toMatchObject(refusal(415, 'unsupported_type'));
});

describe('limits', () => {
  test('one row over the limit is rejected', async () => {
    const file = buildCsv(Array(LIMITS.importRows + 1).fill(buildOrder()));
    expect(await requestPreview(company.admin, file)).toMatchObject(refusal(413, 'too_large'));
  });

  test('a workbook with a value beyond column 256 is rejected', async () => {
    const workbook = await buildWorkbook([...ORDER_SHEET, [...Array(256).fill(null), 'x']]);
    expect(await requestPreview(company.admin, workbook)).toMatchObject(refusal(413, 'too_large'));
  });

  test('a workbook over the unpacked size limit is rejected', async () => {
    const workbook = await buildWorkbook(ORDER_SHEET);
    // A ZIP central directory header stores the uncompressed size at byte offset 24.
    const sizeOffset = workbook.indexOf('PK\x01\x02') + 24;
    workbook.writeUInt32LE(LIMITS.importUnpackedBytes + 1, sizeOffset);
    expect(await requestPreview(company.admin, workbook)).toMatchObject(refusal(413, 'too_large'));
  });
});
