import type { Consignment } from '@arriero/core/consignment/consignment';
import type { GoodsLine } from '@arriero/core/consignment/goods';
import { placeOf } from '@arriero/core/consignment/places';
import type { Party, Terms } from '@arriero/core/consignment/terms';
import type { Language } from '@arriero/core/language';
import { writeDecimal } from '@arriero/core/typed/number';
import { DEFAULT_COUNTRY, toPlaceValues } from '../../forms/placeValues';
import type { Directory } from '../useDirectory';
import type { ConsignmentValues, GoodsLineValues } from './formSchema';

export const toPartyValues = (party?: Party | null): Party => ({
  name: party?.name ?? '',
  taxId: party?.taxId ?? '',
  address: party?.address ?? '',
  postcode: party?.postcode ?? '',
  town: party?.town ?? '',
  country: party?.country ?? DEFAULT_COUNTRY,
});

export const createGoodsLineValues = (): GoodsLineValues => ({
  id: crypto.randomUUID(),
  description: '',
  packages: '',
  packaging: '',
  grossKg: '',
  marks: '',
  adrClass: '',
  unNumber: '',
  shippingName: '',
  packingGroup: '',
  tunnelCode: '',
});

const toGoodsLineValues = (line: GoodsLine, language: Language): GoodsLineValues => ({
  ...line,
  packages: String(line.packages),
  grossKg: writeDecimal(line.grossKg, language),
  marks: line.marks ?? '',
  adrClass: line.adrClass ?? '',
  unNumber: line.unNumber ?? '',
  shippingName: line.shippingName ?? '',
  packingGroup: line.packingGroup ?? '',
  tunnelCode: line.tunnelCode ?? '',
});

function toTermsValues(terms: Terms | undefined, language: Language) {
  const priceCents = terms?.priceCents ?? null;
  return {
    shipperId: terms?.shipperId ?? null,
    shipper: toPartyValues(terms?.shipper),
    consigneeId: terms?.consigneeId ?? null,
    consignee: toPartyValues(terms?.consignee),
    contractingShipper: toPartyValues(terms?.contractingShipper),
    load: toPlaceValues(terms && placeOf(terms, 'load')),
    unload: toPlaceValues(terms && placeOf(terms, 'unload')),
    vehicleId: terms?.vehicleId ?? null,
    plate: terms?.plate ?? '',
    trailerPlate: terms?.trailerPlate ?? '',
    plannedDate: terms?.plannedDate ?? '',
    plannedDeliveryDate: terms?.plannedDeliveryDate ?? '',
    goodsLines: terms?.goodsLines.map((line) => toGoodsLineValues(line, language)) ?? [
      createGoodsLineValues(),
    ],
    reference: terms?.reference ?? '',
    price: priceCents === null ? '' : writeDecimal((priceCents / 100).toFixed(2), language),
    contractReference: terms?.contractReference ?? '',
    instructions: terms?.instructions ?? '',
    specialPermit: terms?.specialPermit ?? '',
  };
}

export const createBlankValues = (today: string, language: Language): ConsignmentValues => ({
  ...toTermsValues(undefined, language),
  id: crypto.randomUUID(),
  driverId: null,
  plannedDate: today,
});

export function toEditValues(consignment: Consignment, language: Language): ConsignmentValues {
  const { id, version, status } = consignment;
  return { ...toTermsValues(consignment, language), id, version, status, reason: '' };
}

/** The same trip for `today`, with the clients' current details and without the order's reference. */
export function toDuplicateValues(
  source: Consignment,
  { clients, vehicles, users }: Directory,
  today: string,
  language: Language,
): ConsignmentValues {
  const values = toTermsValues(source, language);
  const findClient = (id: string | null) => clients.find((client) => client.id === id);
  const driver = users.find(
    ({ id, role, disabled }) => id === source.driverId && role === 'driver' && !disabled,
  );
  const isVehicleArchived = vehicles.some(
    ({ id, archived }) => id === source.vehicleId && archived,
  );
  return {
    ...values,
    ...(isVehicleArchived && { vehicleId: null, plate: '', trailerPlate: '' }),
    id: crypto.randomUUID(),
    driverId: driver?.id ?? null,
    shipper: toPartyValues(findClient(source.shipperId) ?? source.shipper),
    consignee: toPartyValues(findClient(source.consigneeId) ?? source.consignee),
    goodsLines: values.goodsLines.map((line) => ({ ...line, id: crypto.randomUUID() })),
    plannedDate: today,
    plannedDeliveryDate: '',
    reference: '',
  };
}
