import type { User } from '../accounts/account';
import { placeTerms, type Place, type Stop } from '../consignment/places';
import { partyOf } from '../consignment/terms';
import { compact, taxIdKey } from '../directory/identifiers';
import type { Client, Vehicle } from '../directory/records';
import { fold } from '../typed/fold';
import type { Column } from './columns';
import type { Order } from './order';
import type { ImportProblem, ImportRow } from './report';

/** What a company has in use: nothing archived or disabled. */
export interface Directory {
  clients: Client[];
  vehicles: Vehicle[];
  drivers: Pick<User, 'id' | 'name' | 'email'>[];
}

export type Trip = Omit<ImportRow, 'row' | 'id' | 'goodsLines' | 'alreadyImported'>;
type ReportProblem = (column: Column, cause: ImportProblem['cause']) => void;

const ADDRESS_PARTS = ['address', 'postcode', 'town', 'country'] as const;
const FIVE_DIGIT_POSTCODES = ['ES', 'FR', 'DE', 'IT'];

function writtenPlace(order: Order, stop: Stop, client: Client) {
  const country = order[`${stop}Country`];
  const postcode = order[`${stop}Postcode`];
  // Excel drops the zero of 08040.
  const lostZero =
    /^\d{3,4}$/.test(postcode) && FIVE_DIGIT_POSTCODES.includes(country || client.country);
  return {
    address: order[`${stop}Address`],
    postcode: lostZero ? postcode.padStart(5, '0') : postcode,
    town: order[`${stop}Town`],
    country,
  };
}

/** Whatever the row says of the place, if anything, fits this client's own address. */
function isAtClient(order: Order, stop: Stop, client: Client): boolean {
  const place = writtenPlace(order, stop, client);
  return ADDRESS_PARTS.every(
    (part) => !place[part] || compact(fold(place[part])) === compact(fold(client[part])),
  );
}

/** Another address takes nothing from the client: a wrong pin or country costs more than none. */
function placeFor(order: Order, stop: Stop, client: Client, reportProblem: ReportProblem): Place {
  const unknown = { lat: null, lng: null, contactName: null, contactPhone: null };
  const place = isAtClient(order, stop, client)
    ? client
    : { ...writtenPlace(order, stop, client), ...unknown };
  if (!place.address) reportProblem(`${stop}Address`, 'required');
  if (!place.country) reportProblem(`${stop}Country`, 'required');
  return { ...place, ...order[`${stop}Coordinates`] };
}

const narrow = (clients: Client[], fits: (client: Client) => boolean) =>
  clients.length > 1 && clients.some(fits) ? clients.filter(fits) : clients;

/** Returns what turns an order's tax ids, e-mail and plate into the company's own records. */
export function createTripMatcher(directory: Directory) {
  const drivers = new Map(directory.drivers.map(({ email, id, name }) => [email, { id, name }]));
  const vehicles = new Map(directory.vehicles.map((vehicle) => [compact(vehicle.plate), vehicle]));
  const sites = new Map<string, Client[]>();
  for (const client of directory.clients) {
    const key = taxIdKey(client.taxId);
    if (key) sites.set(key, [...(sites.get(key) ?? []), client]);
  }

  return (order: Order, reportProblem: ReportProblem): Trip | undefined => {
    /** One firm may be listed once for each of its sites, or as both shipper and consignee. */
    function clientAt(stop: Stop, kind: 'shipper' | 'consignee') {
      const all = sites.get(taxIdKey(order[`${kind}TaxId`])) ?? [];
      const here = narrow(all, (client) => isAtClient(order, stop, client));
      const [client, another] = narrow(here, (candidate) => candidate.kind === kind);
      if (!client) reportProblem(`${kind}TaxId`, 'unknown_client');
      if (another && !order[`${stop}Address`]) reportProblem(`${kind}TaxId`, 'several_clients');
      return client;
    }

    const shipper = clientAt('load', 'shipper');
    const consignee = clientAt('unload', 'consignee');
    const contracting = sites.get(taxIdKey(order.contractingShipperTaxId))?.[0];
    const driver = drivers.get(order.driverEmail);
    const vehicle = vehicles.get(compact(order.plate));
    if (order.contractingShipperTaxId && !contracting) {
      reportProblem('contractingShipperTaxId', 'unknown_client');
    }
    if (order.driverEmail && !driver) reportProblem('driverEmail', 'unknown_driver');
    if (order.plate && !vehicle) reportProblem('plate', 'unknown_vehicle');
    if (!shipper || !consignee) return undefined;

    return {
      shipperId: shipper.id,
      shipper: partyOf(shipper),
      consigneeId: consignee.id,
      consignee: partyOf(consignee),
      contractingShipper: contracting ? partyOf(contracting) : null,
      ...placeTerms('load', placeFor(order, 'load', shipper, reportProblem)),
      ...placeTerms('unload', placeFor(order, 'unload', consignee, reportProblem)),
      driver: driver ?? null,
      vehicleId: vehicle?.id ?? null,
      plate: vehicle?.plate ?? '',
      trailerPlate: order.trailerPlate ?? vehicle?.trailerPlate ?? null,
      plannedDate: order.plannedDate,
      plannedDeliveryDate: order.plannedDeliveryDate,
      reference: order.reference,
      priceCents: order.price,
      contractReference: order.contractReference,
      instructions: order.instructions,
      specialPermit: order.specialPermit,
    };
  };
}
