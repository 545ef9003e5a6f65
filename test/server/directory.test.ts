import { randomUUID } from 'node:crypto';
import { ROAD_COUNTRIES } from '@arriero/core/roadCountries';
import { isDoubtfulTaxId } from '@arriero/server/directory/taxIds';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { sampleTerms } from '../samples/consignments';
import { createTestCompany } from '../support/company';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const { admin, driver, createConsignment } = await createTestCompany(server);
const addClient = (fields = {}) =>
  admin.post('/admin/clients', { ...sampleTerms().shipper, kind: 'shipper', ...fields });

test('a repeated request adds one client', async () => {
  const id = randomUUID();
  expect(await addClient({ id })).toEqual(await addClient({ id }));
  const { clients } = await admin.get('/admin/clients');
  expect(clients.filter((client) => client.id === id)).toHaveLength(1);
});

test('of two admins who edit one version, the second is refused', async () => {
  const client = await addClient();
  const replies = await Promise.all(
    ['Uno', 'Dos'].map((name) =>
      admin.request('PUT', `/admin/clients/${client.id}`, { ...client, name }),
    ),
  );
  expect(replies.map(({ body }) => body.error?.code ?? body.version).sort()).toEqual([
    2,
    'stale_version',
  ]);
});

test('editing a client reaches the phones and changes no consignment', async () => {
  const client = await addClient();
  const { id } = await createConsignment({ shipperId: client.id });
  await admin.put(`/admin/clients/${client.id}`, { ...client, name: 'Nuevo', archived: true });
  expect((await driver.get('/consignments')).clients).toContainEqual(
    expect.objectContaining({ id: client.id, name: 'Nuevo', archived: true }),
  );
  expect((await admin.get(`/consignments/${id}`)).shipper.name).toBe(client.name);
});

test('a plate is taken, however it is spaced, until its vehicle is archived', async () => {
  const vehicle = await admin.post('/admin/vehicles', { plate: '4821 MKD' });
  const again = () => admin.request('POST', '/admin/vehicles', { plate: '4821-mkd' });
  expect((await again()).body.error.code).toBe('duplicate');
  await admin.put(`/admin/vehicles/${vehicle.id}`, { ...vehicle, archived: true });
  expect((await again()).status).toBe(201);
});

test.each([
  ['B12345674', 'ES', false],
  ['ES B-12.345.674', '', false],
  ['12345678Z', 'ES', false],
  ['FR40303265045', 'ES', false],
  ['501964843', 'PT', false],
  ['B12345675', 'ES', true],
  ['FR41303265045', 'FR', true],
])('tax id %s in "%s" is doubtful: %s', async (taxId, country, doubtful) => {
  const query = new URLSearchParams({ taxId, country });
  expect(await admin.get(`/admin/tax-id-check?${query}`)).toEqual({ doubtful });
});

test('no text in any country breaks the tax id check', () => {
  const taxIds = fc.oneof(fc.string(), fc.stringMatching(/^[A-Z]{0,3}\d{0,14}[A-Z]?$/));
  fc.assert(
    fc.property(taxIds, fc.constantFrom(...ROAD_COUNTRIES), (taxId, country) => {
      expect(isDoubtfulTaxId(taxId, country)).toBeTypeOf('boolean');
    }),
    { seed: 1, numRuns: 20_000 },
  );
});
