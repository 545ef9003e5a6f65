import { readFileSync } from 'node:fs';
import { PROGRESS_TYPE } from '@arriero/core/imports/report';
import { CLIENTS, TRUCKS } from '@arriero/dev/demo/directory';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { company, server, useServer } from '../server/harness';
import { fileForm } from '../support/client';
import { createTestCompany } from '../support/company';
import {
  buildCsv,
  buildOrder,
  CONSIGNEE,
  createDirectory,
  IMPORT_PATH,
  requestImport,
  requestPreview,
  SHIPPER,
  VEHICLE,
} from './support';

useServer();
beforeEach(() => createDirectory(company.admin));

const SAMPLE_FILE = readFileSync(new URL('../../docs/import-sample.csv', import.meta.url));

const listConsignments = async () => (await company.admin.get('/consignments/search')).consignments;

const buildOrders = (count: number) =>
  Array.from({ length: count }, (_, index) => buildOrder({ Referencia: `PED-${index}` }));

test('a row is matched to its clients, driver and vehicle', async () => {
  const order = buildOrder({
    'NIF del remitente': `es-${SHIPPER.taxId.toLowerCase()}`,
    Matrícula: VEHICLE.plate.replace(' ', '-').toLowerCase(),
    Conductor: company.driver.login.email.toUpperCase(),
  });
  await requestImport(company.admin, buildCsv([order]));

  expect(await listConsignments()).toMatchObject([
    {
      status: 'assigned',
      driverId: company.driver.user.id,
      shipper: { name: SHIPPER.name },
      consignee: { name: CONSIGNEE.name },
      loadLat: SHIPPER.lat,
      plate: VEHICLE.plate,
      trailerPlate: VEHICLE.trailerPlate,
      plannedDate: '2027-02-03',
      priceCents: 125_050,
      goodsLines: [{ description: 'Piñas', packages: 26, grossKg: 22_400 }],
    },
  ]);
});

test('a row without a driver becomes a draft', async () => {
  await requestImport(company.admin, buildCsv([buildOrder()]));
  expect(await listConsignments()).toMatchObject([{ status: 'draft' }]);
});

test('rows with the same reference become the goods lines of one consignment', async () => {
  await requestImport(
    company.admin,
    buildCsv([buildOrder(), buildOrder({ Mercancía: 'Limones' })]),
  );
  expect(await listConsignments()).toMatchObject([
    { goodsLines: [{ description: 'Piñas' }, { description: 'Limones' }] },
  ]);
});

test("a different address does not inherit the client's coordinates", async () => {
  const order = buildOrder({
    'Dirección de descarga': '1 quai Neuf',
    'País de descarga': 'Francia',
  });
  const { body } = await requestPreview(company.admin, buildCsv([order]));
  expect(body.rows).toMatchObject([
    { unloadAddress: '1 quai Neuf', unloadCountry: 'FR', unloadLat: null, unloadLng: null },
  ]);
});

test('a dry run creates nothing', async () => {
  const { body } = await requestPreview(company.admin, buildCsv([buildOrder()]));
  expect(body.rows).toHaveLength(1);
  expect(await listConsignments()).toEqual([]);
});

describe('idempotency', () => {
  test('importing a file again creates nothing', async () => {
    const file = buildCsv(buildOrders(3));
    await requestImport(company.admin, file);
    const { body } = await requestImport(company.admin, file);
    expect(body).toEqual({ created: 0, alreadyImported: 3 });
    expect(await listConsignments()).toHaveLength(3);
  });

  test('rows without a reference are also imported once', async () => {
    const file = buildCsv([buildOrder({ Referencia: '' })]);
    await requestImport(company.admin, file);
    await requestImport(company.admin, file);
    expect(await listConsignments()).toHaveLength(1);
  });

  test('a file with added rows creates only those', async () => {
    await requestImport(company.admin, buildCsv(buildOrders(2)));
    const { body } = await requestImport(company.admin, buildCsv(buildOrders(5)));
    expect(body).toEqual({ created: 3, alreadyImported: 2 });
  });

  test('concurrent uploads of one file create each consignment once', async () => {
    const file = buildCsv(buildOrders(20));
    const replies = await Promise.all([1, 2].map(() => requestImport(company.admin, file)));
    expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 20]);
  });
});

describe('all or nothing', () => {
  test('one invalid row rejects the whole file', async () => {
    const file = buildCsv([buildOrder(), buildOrder({ Referencia: 'PED-2', Bultos: 'muchos' })]);
    const { status } = await requestImport(company.admin, file);
    expect(status).toBe(422);
    expect(await listConsignments()).toEqual([]);
  });

  test('a database error in a later batch rolls back the earlier batches', async () => {
    await server.database.query(
      `alter table consignment add constraint reject_last check (terms->>'reference' <> 'LAST')`,
    );
    onTestFinished(async () => {
      await server.database.query('alter table consignment drop constraint reject_last');
    });
    const file = buildCsv([...buildOrders(150), buildOrder({ Referencia: 'LAST' })]);
    const { status } = await requestImport(company.admin, file);
    expect(status).toBe(500);
    expect(await listConsignments()).toEqual([]);
  });
});

test('progress events precede the result', async () => {
  const form = fileForm(buildCsv(buildOrders(150)));
  const { body } = await company.admin.request('POST', IMPORT_PATH, form, {
    accept: PROGRESS_TYPE,
  });
  const lines: string[] = body.toString().trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    { done: 0, total: 150 },
    { done: 100, total: 150 },
    { created: 150, alreadyImported: 0 },
  ]);
});

test.each([
  ['Fecha de carga', '31/02/2027', 'not_a_date'],
  ['Fecha de carga', '02/13/2027', 'not_a_date'],
  ['Fecha de carga', '', 'required'],
  ['Fecha de entrega', '02/02/2027', 'before_loading'],
  ['Bultos', '2,5', 'not_whole'],
  ['Peso (kg)', '-3', 'too_small'],
  ['Mercancía', 'a\u0001b', 'invalid'],
  ['Mercancía', '#N/A', 'corrupted_value'],
  ['Mercancía', '#¡REF!', 'corrupted_value'],
  ['Referencia', '4,50001E+11', 'corrupted_value'],
  ['NIF del remitente', 'B00000000', 'unknown_client'],
  ['Matrícula', '0000 BBB', 'unknown_vehicle'],
  ['Conductor', 'nadie@example.com', 'unknown_driver'],
  ['Coordenadas de carga', 'https://maps.app.goo.gl/abc', 'short_link'],
])('%s = %j is reported as %s with its row and column', async (column, value, cause) => {
  const reply = await requestPreview(company.admin, buildCsv([buildOrder({ [column]: value })]));
  expect(reply).toMatchObject({ status: 422, body: { problems: [{ row: 2, column, cause }] } });
  expect(reply.body.error.message).toContain(`row 2, column "${column}"`);
});

test('a UN number without an ADR class is rejected', async () => {
  const file = buildCsv([buildOrder({ 'Nº ONU': '1263' })]);
  const { body } = await requestPreview(company.admin, file);
  expect(body.problems).toMatchObject([{ row: 2, column: 'Clase ADR', cause: 'required' }]);
});

test.each(['es', 'en'])('the %s template imports without problems', async (language) => {
  const template = await company.admin.get(`/admin/imports/template?language=${language}`);
  const { body } = await requestPreview(company.admin, template);
  expect(body).toMatchObject({
    problems: [],
    ignoredColumns: [],
    rows: [{ plate: VEHICLE.plate }],
  });
});

test("the documented sample has the template's header", async () => {
  const template = await company.admin.get('/admin/imports/template');
  const getHeader = (file: Buffer) => file.toString().split(/\r?\n/)[0];
  expect(getHeader(SAMPLE_FILE)).toBe(getHeader(template));
});

test("the documented sample is valid against the demo company's records", async () => {
  const { admin } = await createTestCompany(server);
  for (const client of Object.values(CLIENTS)) await admin.post('/admin/clients', client);
  for (const [email, vehicle] of Object.entries(TRUCKS)) {
    const { password } = admin.login;
    await admin.post('/admin/users', { role: 'driver', name: email, email, password });
    await admin.post('/admin/vehicles', vehicle);
  }
  const { body } = await requestImport(admin, SAMPLE_FILE);
  expect(body).toEqual({ created: 3, alreadyImported: 0 });
});
