import { createHash, randomUUID } from 'node:crypto';
import type { Consignment, Driver } from '@arriero/core/consignment/consignment';
import { goodsLineSchema, type GoodsLine } from '@arriero/core/consignment/goods';
import { createConsignment } from '@arriero/core/consignment/officeRules';
import type { Remark } from '@arriero/core/consignment/reservation';
import type { SignerRole } from '@arriero/core/consignment/signature';
import { termsSchema, type Terms } from '@arriero/core/consignment/terms';
import { applyStep, type StepContext } from '@arriero/core/sync/applyStep';
import type { Step } from '@arriero/core/sync/items';
import {
  deliveryStep,
  reservationStep,
  signatureStep,
  statusStep,
  type Signing,
} from '@arriero/core/sync/steps';

export const MORNING = '2027-01-07T08:00:00.000+01:00';
const COMPANY_ID = randomUUID();
export const ANA: Driver = { id: randomUUID(), name: 'Ana Ruiz' };
export const IVAN: Driver = { id: randomUUID(), name: 'Иван Петров' };

export const digestOf = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('hex');
export const stamp = (at = MORNING) => ({ id: randomUUID(), at });

export const sampleGoodsLine = (overrides: Partial<GoodsLine> = {}) =>
  goodsLineSchema.parse({
    id: randomUUID(),
    description: 'Naranjas',
    packages: 26,
    packaging: 'palés',
    grossKg: 22400,
    ...overrides,
  });

/** Alzira to Lyon. */
export const sampleTerms = (overrides: Partial<Terms> = {}) =>
  termsSchema.parse({
    carrier: {
      name: 'Transportes Ejemplo S.L.',
      taxId: 'B12345674',
      address: 'Calle del Ejemplo 12',
      postcode: '46980',
      town: 'Paterna',
      country: 'ES',
    },
    shipper: {
      name: 'Cítricos del Júcar S.L.',
      taxId: 'B76543214',
      address: 'Camí Vell 14',
      postcode: '46600',
      town: 'Alzira',
      country: 'ES',
    },
    consignee: {
      name: 'Halles du Rhône SAS',
      taxId: 'FR32123456789',
      address: '8 rue du Marché',
      postcode: '69007',
      town: 'Lyon',
      country: 'FR',
    },
    loadAddress: 'Camí Vell 14',
    loadPostcode: '46600',
    loadTown: 'Alzira',
    loadCountry: 'ES',
    loadLat: 39.1511,
    loadLng: -0.4347,
    unloadAddress: '8 rue du Marché',
    unloadPostcode: '69007',
    unloadTown: 'Lyon',
    unloadCountry: 'FR',
    unloadLat: 45.7333,
    unloadLng: 4.8357,
    plate: '4821 MKD',
    trailerPlate: 'R 5678 BCD',
    plannedDate: '2027-01-07',
    goodsLines: [sampleGoodsLine()],
    ...overrides,
  });

/** Turns the sample trip into one inside Spain, which needs a control document. */
export const DOMESTIC = {
  consignee: {
    name: 'Frutas Getafe S.A.',
    taxId: 'A28001238',
    address: 'Calle Torneros 3',
    postcode: '28906',
    town: 'Getafe',
    country: 'ES',
  },
  unloadAddress: 'Calle Torneros 3',
  unloadPostcode: '28906',
  unloadTown: 'Getafe',
  unloadCountry: 'ES',
  unloadLat: 40.3083,
  unloadLng: -3.6968,
} satisfies Partial<Terms>;

export const dangerousGoodsLine = () =>
  sampleGoodsLine({
    description: 'Esmalte',
    packages: 4,
    packaging: 'bidones',
    grossKg: 920.5,
    adrClass: '3',
    unNumber: '1263',
    shippingName: 'Pintura',
    packingGroup: 'III',
    tunnelCode: 'D/E',
  });

export const assignedConsignment = (overrides: Partial<Terms> = {}) =>
  createConsignment(
    {
      id: randomUUID(),
      companyId: COMPANY_ID,
      number: '2027-000142',
      copyUrl: `https://arriero.example/copy/${'c'.repeat(32)}`,
    },
    sampleTerms(overrides),
    ANA,
    MORNING,
  ).consignment;

export const contextOf = (driver = ANA): StepContext => ({
  driver,
  companyId: COMPANY_ID,
  publicUrl: 'https://arriero.example',
  now: MORNING,
});

/** Something a driver does, which becomes a step once it meets a consignment. */
export type Act = (consignment: Consignment, driver: Driver) => Step;

export const startLoading: Act = (consignment) => statusStep(consignment, 'loading', stamp());
export const startTransit: Act = (consignment) => statusStep(consignment, 'in_transit', stamp());
export const deliver: Act = (consignment) =>
  deliveryStep(consignment, digestOf(randomUUID()), stamp());

export const sign =
  (role: SignerRole, overrides: Partial<Signing> = {}): Act =>
  (consignment, driver) =>
    signatureStep(
      consignment,
      {
        role,
        signerName: role === 'driver' ? driver.name : 'Łukasz Żółć',
        signerIdDoc: null,
        imageFileId: digestOf(randomUUID()),
        lat: null,
        lng: null,
        deviceId: 'phone',
        driverId: driver.id,
        ...overrides,
      },
      stamp(),
    );

export const reserve =
  (overrides: Partial<Remark> = {}): Act =>
  (consignment) =>
    reservationStep(
      consignment,
      {
        raisedBy: 'driver',
        reason: 'goods_wet',
        foundValue: null,
        text: '',
        photoFileIds: [],
        ...overrides,
      },
      stamp(),
    );

export const LOADING = [startLoading, sign('shipper'), sign('driver'), startTransit];
export const UNLOADING = [sign('consignee'), deliver];

/** A driver works on their own copy, as with no coverage. */
export function drive(start: Consignment, acts: Act[], driver = ANA) {
  let consignment = start;
  const steps = acts.map((act) => {
    const step = { ...act(consignment, driver), version: start.version };
    consignment = applyStep(consignment, step, contextOf(driver)).consignment;
    return step;
  });
  return { consignment, steps };
}

/** Those steps reach another copy, as the server's. */
export function receive(start: Consignment | undefined, steps: Step[], driver = ANA) {
  let consignment = start;
  const changes = steps.map((step) => {
    const change = applyStep(consignment, step, contextOf(driver));
    consignment = change.consignment;
    return change;
  });
  return {
    consignment: consignment!,
    outcomes: changes.map(({ outcome }) => outcome),
    events: changes.flatMap(({ events }) => events),
  };
}

export function refusalOf(attempt: () => unknown) {
  try {
    attempt();
  } catch (error: any) {
    return error.problem;
  }
  throw new Error('Expected a refusal');
}
