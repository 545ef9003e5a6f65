import type { Consignment } from '../consignment/consignment';
import { goodsTotals, type GoodsLine } from '../consignment/goods';
import { isDomestic, placeOf, type Address, type Stop } from '../consignment/places';
import { describeReservation } from '../consignment/reservationWording';
import type { SignerRole } from '../consignment/signature';
import type { Party } from '../consignment/terms';
import { REGIMES } from '../documents/wording';
import { contractingShipperOf, describeGoods } from './deca';
import {
  countryOfPlate,
  day,
  decimal,
  inParts,
  kilograms,
  localTime,
  moment,
  packageCodeOf,
} from './eftiValues';

export const EFTI_NAMESPACE = 'http://efti.eu/v1/consignment/common';

const ROAD = '3';
const ROAD_CONSIGNMENT_NOTE = '730';
const HAS_SIGNED = '1';

const postalAddress = ({ address, postcode, town, country }: Address) => ({
  cityName: inParts(town, 35),
  countryCode: country,
  postcode,
  streetName: inParts(address, 35),
});

const party = ({ signatures }: Consignment, who: Party, signsAs: SignerRole | null) => ({
  confirmedDocumentAuthentication: signatures.some(({ role }) => role === signsAs)
    ? { statementCode: HAS_SIGNED }
    : null,
  // Regulation 2024/2024 allows 35 characters where the schema allows 70.
  name: inParts(who.name, 35),
  postalAddress: postalAddress(who),
  taxRegistration: { id: who.taxId },
});

function location(consignment: Consignment, stop: Stop) {
  const place = placeOf(consignment, stop);
  return {
    geographicalCoordinates: { latitude: decimal(place.lat), longitude: decimal(place.lng) },
    postalAddress: postalAddress(place),
  };
}

const packages = (line: GoodsLine, marks: string | null) => ({
  itemQuantity: line.packages,
  shippingMarks: { markingText: inParts(marks, 70) },
  typeCode: packageCodeOf(line.packaging),
  typeText: inParts(line.packaging, 35),
});

const dangerousItem = (line: GoodsLine) => ({
  transportDangerousGoods: {
    // Business rule BR-088 puts the danger label where other packages have their marks.
    dangerousGoodsLogisticsPackage: packages(line, line.adrClass),
    grossWeight: kilograms(line.grossKg),
    packagingDangerLevelCode: line.packingGroup,
    properShippingName: inParts(line.shippingName, 128),
    tunnelRestrictionCode: line.tunnelCode?.replace(/[()]/g, ''),
    uNDGID: line.unNumber,
  },
});

const reservationsAt = ({ reservationEntries }: Consignment, stop: Stop) =>
  reservationEntries
    .filter(({ stage }) => stage === stop)
    .map((entry) => inParts(describeReservation(entry, 'es', 'en'), 256));

/** The consignment in the eFTI common data set, each level in the order that the schema fixes. */
export function eftiDataOf(consignment: Consignment) {
  const { goodsLines, timeline, plate, trailerPlate, priceCents, plannedDeliveryDate } =
    consignment;
  const totals = goodsTotals(goodsLines);
  const dangerous = goodsLines.filter(({ adrClass }) => adrClass);
  const { clause } = isDomestic(consignment) ? REGIMES.domestic : REGIMES.international;
  return {
    applicableServiceCharge:
      priceCents === null
        ? null
        : { appliedAmount: { '@currencyId': 'EUR', '#': (priceCents / 100).toFixed(2) } },
    carrier: party(consignment, consignment.carrier, 'driver'),
    carrierAcceptanceDateTime: moment(timeline.in_transit) ?? day(consignment.plannedDate),
    carrierAcceptanceLocation: location(consignment, 'load'),
    consignee: party(consignment, consignment.consignee, 'consignee'),
    consigneeReceiptLocation: location(consignment, 'unload'),
    // Whoever signs at the dock does not sign for a separate contracting shipper.
    consignor: party(
      consignment,
      contractingShipperOf(consignment),
      consignment.contractingShipper ? null : 'shipper',
    ),
    deliveryEvent: {
      actualOccurrenceDateTime: moment(timeline.delivered),
      relatedObservation: {
        applicableNote: reservationsAt(consignment, 'unload').map((contentText) => ({
          contentText,
        })),
      },
      scheduledOccurrencePeriod: {
        endDateTime: localTime(plannedDeliveryDate, '23:59'),
        startDateTime: localTime(plannedDeliveryDate, '00:00'),
      },
    },
    grossWeight: kilograms(totals.grossKg),
    includedConsignmentItem: dangerous.map(dangerousItem),
    information: reservationsAt(consignment, 'load').flat(),
    mainCarriageTransportMovement: {
      dangerousGoodsIndicator: dangerous.length > 0,
      modeCode: ROAD,
      usedTransportMeans: { id: plate, registrationCountry: { code: countryOfPlate(plate) } },
    },
    natureIdentificationCargo: {
      identificationText: inParts(goodsLines.map(describeGoods).join('; '), 512),
    },
    numberOfPackages: totals.packages,
    transportContractDocument: {
      contractualClause: { contentText: inParts(clause.es, 256) },
      formattedIssueDateTime: day(consignment.signatures[0]?.signedAt),
      id: consignment.number,
      issueLocation: { name: consignment.loadTown },
      typeCode: ROAD_CONSIGNMENT_NOTE,
    },
    transportPackage: goodsLines.map((line) => packages(line, line.marks)),
    usedTransportEquipment: {
      id: trailerPlate,
      registrationCountry: { code: countryOfPlate(trailerPlate) },
    },
  };
}
