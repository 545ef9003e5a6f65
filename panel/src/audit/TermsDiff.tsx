import { describeGoods } from '@arriero/core/compliance/deca';
import { formatAddress, placeOf, type Place } from '@arriero/core/consignment/places';
import type { Party, Terms } from '@arriero/core/consignment/terms';
import { formatCoordinates } from '@arriero/core/directory/coordinates';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { DescriptionList, type DescriptionItem } from '../common/DescriptionList';
import { ValueChange } from '../common/ValueChange';
import { useRouteConsignment } from '../consignments/ConsignmentRoute';
import { joinParts, useFormat, type Format } from '../i18n/format';

const formatParty = (party: Party | null) =>
  party?.name && joinParts(party.name, party.taxId, formatAddress(party));

const formatPlace = (place: Place) =>
  joinParts(formatAddress(place), formatCoordinates(place), place.contactName, place.contactPhone);

type FieldFormatter = (terms: Terms, format: Format) => string | null | undefined;

const FIELDS: [label: ParseKeys, formatField: FieldFormatter][] = [
  ['fields.carrier', ({ carrier }) => formatParty(carrier)],
  ['fields.shipper', ({ shipper }) => formatParty(shipper)],
  ['fields.consignee', ({ consignee }) => formatParty(consignee)],
  ['fields.contractingShipper', ({ contractingShipper }) => formatParty(contractingShipper)],
  ['consignments.places.load', (terms) => formatPlace(placeOf(terms, 'load'))],
  ['consignments.places.unload', (terms) => formatPlace(placeOf(terms, 'unload'))],
  [
    'consignments.goods',
    ({ goodsLines }) =>
      goodsLines.map((line) => joinParts(describeGoods(line), line.marks)).join('\n'),
  ],
  ['fields.vehicle', ({ plate }) => plate],
  ['fields.trailer', ({ trailerPlate }) => trailerPlate],
  ['fields.plannedDate', ({ plannedDate }, format) => format.date(plannedDate)],
  [
    'fields.plannedDeliveryDate',
    ({ plannedDeliveryDate: date }, format) => date && format.date(date),
  ],
  ['fields.reference', ({ reference }) => reference],
  [
    'fields.price',
    ({ priceCents }, format) => (priceCents === null ? null : format.money(priceCents)),
  ],
  ['fields.contractReference', ({ contractReference }) => contractReference],
  ['fields.instructions', ({ instructions }) => instructions],
  ['fields.specialPermit', ({ specialPermit }) => specialPermit],
];

/** The fields that differ between `from` and `to`. An amendment records only some of the terms. */
export function TermsDiff({ from, to }: { from: Partial<Terms>; to: Partial<Terms> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const consignment = useRouteConsignment();
  const items = FIELDS.map(([label, formatField]): DescriptionItem => {
    const before = formatField({ ...consignment, ...from }, format) ?? '';
    const after = formatField({ ...consignment, ...to }, format) ?? '';
    return [t(label), before !== after && <ValueChange from={before} to={after} />];
  });
  return <DescriptionList items={items} />;
}
