import { expect, test } from 'vitest';
import { decodePdfQrCode, readPdf } from '../documents/readPdf';
import { dangerousGoodsLine, DOMESTIC, LOADING, sampleGoodsLine } from '../samples/consignments';
import { company, server, useServer } from '../server/harness';
import { decide, prepareSteps, push, work } from '../support/work';
import { visit, withDeca } from './support';

useServer();

const issue = async (overrides = {}) =>
  withDeca(company.admin, await company.createConsignment({ ...DOMESTIC, ...overrides }));
const read = async ({ decaUrl }) => readPdf((await visit(decaUrl)).bytes);
const edit = (consignment, changes) =>
  company.admin.put(`/admin/consignments/${consignment.id}`, { ...consignment, ...changes });
const queueEmptied = () =>
  expect.poll(() => server.database.query('select from deca_job'), { timeout: 50_000 }).toEqual([]);

test("the QR printed on a DeCA gives a stranger that PDF, with the law's data and no price", async () => {
  const { decaFileId } = await issue({
    contractingShipper: {
      name: "O'Neil & <Hijos> Żółć Иван",
      taxId: 'B46000016',
      address: 'Av. del Puerto 9',
      postcode: '46021',
      town: 'València',
      country: 'ES',
    },
    goodsLines: [sampleGoodsLine(), dangerousGoodsLine()],
    specialPermit: 'ACC-2027-77',
    priceCents: 98_765,
  });
  const printed = await company.driver.get(`/files/${decaFileId}`);
  const reply = await visit(await decodePdfQrCode(printed));

  expect(reply).toMatchObject({
    status: 200,
    bytes: printed,
    headers: { 'content-type': 'application/pdf', 'x-robots-tag': 'noindex, nofollow' },
  });
  const { text, info } = await readPdf(reply.bytes);
  for (const datum of [
    "Cargador contractual Contracting shipper O'Neil & <Hijos> Żółć Иван NIF/VAT B46000016 Av. del Puerto 9, 46021 València",
    'Transportista efectivo Actual carrier Transportes Ejemplo S.L. NIF/VAT B12345674',
    'Camí Vell 14, 46600 Alzira',
    'Calle Torneros 3, 28906 Getafe',
    'Naranjas · 26 palés · 22 400 kg',
    'UN 1263 PINTURA, 3, III, (D/E)',
    '23 320,5 kg',
    'ACC-2027-77',
    '4821 MKD',
    'R 5678 BCD',
  ]) {
    expect(text).toContain(datum);
  }
  expect(text).toMatch(/Transport date \d\d\/\d\d\/\d{4}/);
  expect(text).not.toContain('987,65');
  expect(info).toMatchObject({
    CreationDate: expect.stringMatching(/^D:20/),
    ModDate: info.CreationDate,
  });
});

test('after a trailer change the same address shows both plates and the reason, and no signer', async () => {
  const first = await issue();
  await work(company.driver, first, LOADING);
  await decide(company.admin, first, 'amend', {
    trailer: { trailerPlate: 'R 0001 BBB' },
    reason: 'Avería del equipo de frío',
  });
  const second = await withDeca(company.admin, first, 2);

  const { text, info } = await read(first);
  expect(second.decaUrl).toBe(first.decaUrl);
  expect(text).toContain('R 5678 BCD NO VÁLIDO · INVALID R 0001 BBB');
  expect(text).toContain('Avería del equipo de frío');
  expect(text).not.toMatch(/Łukasz|Ana Ruiz/);
  const original = await readPdf(await company.admin.get(`/files/${first.decaFileId}`));
  expect(original.text).not.toContain('R 0001 BBB');
  expect(info.CreationDate).toBe(original.info.CreationDate);
});

test('a cancelled one says so', async () => {
  const consignment = await issue();
  await decide(company.admin, consignment, 'cancel', { reason: 'El cliente anula' });
  const { text } = await read(await withDeca(company.admin, consignment, 2));
  expect(text).toMatch(/ANULADO · CANCELLED.*El cliente anula/);
});

test('it follows the signed goods when they override an edit', async () => {
  const consignment = await issue();
  const offline = await prepareSteps(company.driver, consignment, LOADING);
  await edit(consignment, { goodsLines: [sampleGoodsLine({ description: 'Limones' })] });
  await withDeca(company.admin, consignment, 2);
  await push(company.driver, offline);

  const { text } = await read(await withDeca(company.admin, consignment, 3));
  expect(text).toMatch(/Goods Naranjas[^]*Modificaciones[^]*Prevalece la carta de porte firmada/);
});

test('issuing leaves the version that an admin holds current, and a change it does not print makes no version', async () => {
  const created = await company.createConsignment(DOMESTIC);
  const { decaFileId } = await withDeca(company.admin, created);
  await edit(created, { priceCents: 50_000 });
  await queueEmptied();
  expect(await company.admin.get(`/consignments/${created.id}`)).toMatchObject({
    decaFileId,
    priceCents: 50_000,
  });
});

test('the reason for a price change is not printed on a later version', async () => {
  const consignment = await issue();
  await edit(consignment, { priceCents: 90_000, reason: 'Precio pactado: 900 euros' });
  await decide(company.admin, consignment, 'amend', {
    trailer: { trailerPlate: 'R 0001 BBB' },
    reason: 'Avería',
  });

  const { text } = await read(await withDeca(company.admin, consignment, 2));
  expect(text).toContain('Avería');
  expect(text).not.toContain('Precio pactado');
});

test('an international trip has none, and a draft gets one when it is assigned', async () => {
  const abroad = await company.createConsignment();
  const draft = await company.createConsignment({ ...DOMESTIC, driverId: null });
  await queueEmptied();
  for (const { id } of [abroad, draft]) {
    expect(await company.admin.get(`/consignments/${id}`)).toMatchObject({ decaUrl: null });
  }
  await decide(company.admin, draft, 'assign', { driverId: company.driver.user.id });
  expect((await read(await withDeca(company.admin, draft))).text).toContain(draft.number);
});

test('a trip between Spanish parties gets a DeCA when its stops have no country', async () => {
  const consignment = await issue({ loadCountry: '', unloadCountry: '' });
  expect((await read(consignment)).text).toContain(consignment.number);
});

test('the most goods lines allowed are all printed', async () => {
  const goodsLines = Array.from({ length: 200 }, (_, at) =>
    sampleGoodsLine({ description: `Partida ${at + 1}` }),
  );
  const { text } = await read(await issue({ goodsLines }));
  expect(text.match(/Partida \d+/g)).toEqual(goodsLines.map(({ description }) => description));
});
