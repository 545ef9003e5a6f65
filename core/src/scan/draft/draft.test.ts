import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { isDomestic } from '../../consignment/places';
import { clientSchema, vehicleSchema } from '../../directory/records';
import { addressValues, draftFormSchema, formOfNote, formOfTerms, partyValues } from './form';
import { suggestClients, suggestVehicles } from './suggestions';
import { fillStopCountries, termsOfDraft } from './terms';

const recordFields = { companyId: randomUUID(), archived: false, version: 1 };
const client = clientSchema.parse({
  ...recordFields,
  id: randomUUID(),
  kind: 'shipper',
  name: 'Cítricos del Júcar S.L.',
  taxId: 'B76543214',
  address: 'Camí Vell 14',
  town: 'Alzira',
  lat: 39.15,
  lng: -0.43,
});
const vehicle = vehicleSchema.parse({ ...recordFields, id: randomUUID(), plate: '4821 MKD' });

const schema = draftFormSchema({ packages: String, grossKg: String });
const context = {
  clients: [client],
  vehicles: [vehicle],
  carrier: partyValues({ name: 'Ribera' }),
  newId: randomUUID,
};
const buildTerms = (overrides: object) =>
  termsOfDraft(schema.parse({ ...formOfNote({}, '2027-01-08', 'es'), ...overrides }), context);
const selectedClient = { shipper: partyValues(client, client.id), load: addressValues(client) };

describe('suggestions', () => {
  it.each([
    { name: 'CITRICOS DEL JUCAR' },
    { name: 'Citr1cos del Jucar SL' },
    { name: 'cítri' },
    { name: '', taxId: 'B-76543214' },
  ])('include the client for %j', (party) => {
    expect(suggestClients([client], party)).toEqual([client]);
  });

  it.each(['', 'Frutas Norte S.L.'])('are empty for the name %j', (name) => {
    expect(suggestClients([client], { name })).toEqual([]);
  });

  it('include the vehicle for a misread plate', () => {
    expect(suggestVehicles([vehicle], '48Z1-MKD')).toEqual([vehicle]);
  });
});

describe('the terms of a draft', () => {
  it('take the id and coordinates of a selected client', () => {
    expect(buildTerms(selectedClient)).toMatchObject({ shipperId: client.id, loadLat: 39.15 });
  });

  it('link no client that the driver did not select', () => {
    expect(buildTerms({ shipper: partyValues(client) }).shipperId).toBeNull();
  });

  it("drop the client's coordinates when the address is edited", () => {
    const load = { ...selectedClient.load, address: 'Muelle 3' };
    expect(buildTerms({ ...selectedClient, load }).loadLat).toBeNull();
  });

  it("drop the vehicle's id when the plate is edited", () => {
    expect(buildTerms({ vehicleId: vehicle.id, plate: '7305 LRB' }).vehicleId).toBeNull();
  });

  it('omit a blank goods line', () => {
    expect(buildTerms({}).goodsLines).toEqual([]);
  });

  it('are unchanged when the draft is reopened and saved', () => {
    const { goods } = formOfNote({ goods: [{ description: 'Vino', grossKg: 1.25 }] }, '', 'es');
    const saved = buildTerms({ ...selectedClient, goods });
    const reopened = schema.parse(formOfTerms(saved, 'es'));
    expect(termsOfDraft(reopened, { ...context, saved })).toEqual(saved);
  });
});

describe('fillStopCountries', () => {
  const frenchConsignee = { consignee: partyValues({ country: 'FR' }) };

  it('makes terms that state no country domestic', () => {
    expect(isDomestic(fillStopCountries(buildTerms({})))).toBe(true);
  });

  it("defaults a stop's country to its party's", () => {
    expect(fillStopCountries(buildTerms(frenchConsignee)).unloadCountry).toBe('FR');
  });

  it("keeps a stop's own country", () => {
    const terms = buildTerms({ ...frenchConsignee, unload: addressValues({ country: 'PT' }) });
    expect(fillStopCountries(terms).unloadCountry).toBe('PT');
  });
});
