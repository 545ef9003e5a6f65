import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { LOADING, sampleTerms, UNLOADING } from '../samples/consignments';
import { company, useServer } from '../server/harness';
import { expenseItem, push, work } from '../support/work';
import { buildCsv, buildOrder, createDirectory, requestImport } from './support';

useServer();

/** Reads the export with a different library from the one that wrote it. */
async function downloadRows(path: string) {
  const [titles, ...rows] = await readSheet(await company.admin.get(`/admin/exports/${path}`));
  return rows.map((cells) =>
    Object.fromEntries(titles.map((title, index) => [title, cells[index]])),
  );
}

test('dates, weights and prices are exported as typed cells', async () => {
  const { number } = await company.createConsignment({
    plannedDate: '2027-03-28',
    priceCents: 125_050,
  });
  expect(await downloadRows('consignments')).toMatchObject([
    {
      Número: number,
      Estado: 'Asignado',
      'Fecha de carga': new Date('2027-03-28'),
      'Peso (kg)': 22_400,
      'Precio (€)': 1250.5,
    },
  ]);
});

test("times are exported in the company's time zone", async () => {
  const acts = [...LOADING, ...UNLOADING];
  const { timeline } = await work(company.driver, await company.createConsignment(), acts);
  const [row] = await downloadRows('consignments?language=en');
  const expectedWallTime = new Date(timeline.delivered!.replace('+01:00', 'Z'));
  expect(row.Delivered.getTime()).toBeCloseTo(expectedWallTime.getTime(), -3);
});

test.each(['=1+1', '@SUM(A1)', "O'Neil & <Hijos>", 'Łukasz Żółć', 'Иван', '08040'])(
  'the name %s is exported as text, unchanged',
  async (name) => {
    await company.createConsignment({ shipper: { ...sampleTerms().shipper, name } });
    expect(await downloadRows('consignments?language=en')).toMatchObject([{ Shipper: name }]);
  },
);

test('only the filtered consignments are exported', async () => {
  await company.createConsignment();
  const { number } = await company.createConsignment({ driverId: null });
  expect(await downloadRows('consignments?status=draft')).toMatchObject([{ Número: number }]);
});

test('an export that spans several pages has every consignment once', async () => {
  await createDirectory(company.admin);
  const orders = Array.from({ length: 260 }, (_, index) => buildOrder({ Referencia: `${index}` }));
  await requestImport(company.admin, buildCsv(orders));
  const getReferences = (rows: Record<string, any>[]) => rows.map((row) => row.Referencia).sort();
  expect(getReferences(await downloadRows('consignments'))).toEqual(getReferences(orders));
});

test("the filtered month's expenses are exported", async () => {
  const { driver } = company;
  await push(driver, [
    await expenseItem(driver, { date: '2026-03-29' }),
    await expenseItem(driver, { date: '2026-04-01' }),
  ]);
  expect(await downloadRows('expenses?month=2026-03')).toMatchObject([
    {
      Fecha: new Date('2026-03-29'),
      Conductor: driver.user.name,
      Tipo: 'Combustible',
      'Importe (€)': 85.4,
      Litros: 61.5,
    },
  ]);
});
