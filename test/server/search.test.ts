import { expect, test } from 'vitest';
import { reserve, sampleTerms, startLoading } from '../samples/consignments';
import { work } from '../support/work';
import { company, idsOf, refusal, useServer } from './harness';

useServer();

const search = (query: Record<string, string>, user = company.office) =>
  user.get(`/consignments/search?${new URLSearchParams(query)}`);
const find = async (query, user?) => idsOf((await search(query, user)).consignments);

test.each([{}, { q: 'citricos' }])(
  'pages hold every match once, latest first: %o',
  async (filter) => {
    const dates = [
      '2025-03-01',
      '2026-11-30',
      '2026-12-01',
      '2026-12-01',
      '2026-12-01',
      '2026-12-31',
      '2027-01-01',
    ];
    const created = [];
    for (const plannedDate of dates)
      created.unshift(await company.createConsignment({ plannedDate }));

    const listed = [];
    for (let page = ''; page !== null;) {
      const reply = await search({ ...filter, limit: '2', page });
      listed.push(...reply.consignments);
      page = reply.nextPage;
    }
    expect(listed).toEqual(created);
    expect(await find({ ...filter, from: '2026-11-30', to: '2026-12-01' })).toEqual(
      idsOf(created.slice(2, 6)),
    );
  },
);

test('finds by the start of a number, reference, client, town or plate, however it is typed', async () => {
  await company.createConsignment();
  const { id, number } = await company.createConsignment({
    reference: 'PO/77-A',
    shipper: { ...sampleTerms().shipper, name: 'Cerámicas Muñoz S.A.' },
    consignee: { ...sampleTerms().consignee, name: 'Иван Транс' },
    unloadTown: 'Łódź',
    plate: '9034 LXT',
  });
  const texts = [number, '000002', 'po77', 'CERAMICAS mu', 'muñoz', 'иван', 'łódź', '9034-lx'];
  for (const q of texts) expect(await find({ q }), q).toEqual([id]);
  for (const q of ['%', '_', "' or 1=1 --", 'zzz']) expect(await find({ q }), q).toEqual([]);
});

test('an edited consignment is found by what it says now', async () => {
  const before = await company.createConsignment({ reference: 'OLD-1' });
  await company.admin.put(`/admin/consignments/${before.id}`, {
    ...before,
    reference: 'NEW-1',
    plannedDate: '2026-05-05',
  });
  expect(await find({ q: 'old' })).toEqual([]);
  expect(await find({ q: 'new' })).toEqual([before.id]);
});

test('filters combine with each other and with a search', async () => {
  const { driver, otherDriver } = company;
  const flagged = await work(driver, await company.createConsignment(), [
    startLoading,
    reserve({ reason: 'trailer_differs', foundValue: 'R 1' }),
  ]);
  const others = await company.createConsignment({ driverId: otherDriver.user.id });

  expect(await find({ status: 'loading' })).toEqual([flagged.id]);
  expect(await find({ flagged: 'true', q: 'lyon' })).toEqual([flagged.id]);
  expect(await find({ driverId: otherDriver.user.id, q: 'lyon' })).toEqual([others.id]);
  expect(await find({ driverId: otherDriver.user.id, status: 'loading' })).toEqual([]);
  expect(await find({ driverId: otherDriver.user.id }, driver)).toEqual([flagged.id]);
});

test('a company with no consignments finds none, and a made-up page is refused', async () => {
  expect(await search({ q: 'lyon' })).toMatchObject({ consignments: [], nextPage: null });
  const reply = await company.office.request('GET', '/consignments/search?page=2');
  expect(reply).toMatchObject(refusal(400, 'invalid'));
});
