import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { missingFromEfti } from '@arriero/core/compliance/eftiGaps';
import { eftiXml } from '@arriero/server/compliance/eftiXml';
import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { xmlRegisterFsInputProviders } from 'libxml2-wasm/lib/nodejs.mjs';
import { describe, expect, test } from 'vitest';
import {
  assignedConsignment,
  dangerousGoodsLine,
  DOMESTIC,
  drive,
  LOADING,
  reserve,
  sampleGoodsLine,
  UNLOADING,
} from '../samples/consignments';

const LONG_NAME =
  "O'Neil & <Hijos> &amp; Łukasz Żółć Иван, Sociedad Cooperativa Andaluza de Segundo Grado";

const TRIPS = {
  domestic: assignedConsignment({
    ...DOMESTIC,
    priceCents: 61_050,
    plannedDeliveryDate: '2027-01-08',
    loadLng: 0.0000001,
  }),
  international: drive(assignedConsignment(), [
    reserve({ text: '2 palés' }),
    ...LOADING,
    reserve({ reason: 'seal' }),
    ...UNLOADING,
  ]).consignment,
  ADR: assignedConsignment({
    goodsLines: [sampleGoodsLine({ marks: 'CJ 1-26' }), dangerousGoodsLine()],
  }),
  long: assignedConsignment({
    shipper: { name: LONG_NAME, address: 'x'.repeat(200) },
    goodsLines: Array.from({ length: 200 }, () =>
      sampleGoodsLine({ packaging: 'y'.repeat(40), marks: 'z'.repeat(80) }),
    ),
  }),
  bare: assignedConsignment({
    shipper: { name: 'A' },
    plate: '',
    trailerPlate: null,
    loadLat: null,
    loadLng: null,
    loadTown: '',
    loadCountry: '',
  }),
};

/** The values at each path. */
function valuesOf(trip, paths: string[]) {
  const xml = XmlDocument.fromString(eftiXml(trip).replace(/ xmlns="[^"]+"/, ''));
  return Object.fromEntries(
    paths.map((path) => [path, xml.find(`/consignment/${path}`).map(({ content }) => content)]),
  );
}
const expectValues = (trip, expected) =>
  expect(valuesOf(trip, Object.keys(expected))).toEqual(expected);

test('a domestic trip', () =>
  expectValues(TRIPS.domestic, {
    'carrier/taxRegistration/id': ['B12345674'],
    'consignor/name': ['Cítricos del Júcar S.L.'],
    'consignor/confirmedDocumentAuthentication': [],
    'consigneeReceiptLocation/postalAddress/cityName': ['Getafe'],
    'carrierAcceptanceLocation/geographicalCoordinates/*': ['39.1511', '0'],
    'carrierAcceptanceDateTime[@formatId="102"]': ['20270107'],
    'deliveryEvent/scheduledOccurrencePeriod/*': ['202701082359', '202701080000'],
    'applicableServiceCharge/appliedAmount[@currencyId="EUR"]': ['610.50'],
    'mainCarriageTransportMovement/usedTransportMeans/id': ['4821 MKD'],
    'usedTransportEquipment/registrationCountry/code': ['ES'],
    'transportContractDocument/contractualClause/contentText': [
      expect.stringContaining('Ley 15/2009'),
    ],
  }));

test('a delivered international trip', () =>
  expectValues(TRIPS.international, {
    '*/confirmedDocumentAuthentication/statementCode': ['1', '1', '1'],
    'consignee/postalAddress/countryCode': ['FR'],
    'deliveryEvent/actualOccurrenceDateTime[@formatId="205"]': ['202701070800+0100'],
    information: ['Mercancía mojada / Goods wet. 2 palés'],
    'deliveryEvent/relatedObservation/applicableNote/contentText': [
      expect.stringContaining('Seal broken'),
    ],
    'mainCarriageTransportMovement/dangerousGoodsIndicator': ['false'],
    'transportContractDocument/id': ['2027-000142'],
    'transportContractDocument/contractualClause/contentText': [expect.stringContaining('(CMR)')],
  }));

test('dangerous goods', () =>
  expectValues(TRIPS.ADR, {
    'grossWeight[@unitId="KGM"]': ['23320.5'],
    numberOfPackages: ['30'],
    'mainCarriageTransportMovement/dangerousGoodsIndicator': ['true'],
    'includedConsignmentItem/transportDangerousGoods/*[not(*)]': [
      '920.5',
      'III',
      'Pintura',
      'D/E',
      '1263',
    ],
    'includedConsignmentItem//markingText': ['3'],
    'transportPackage/typeCode': ['PX', 'DR'],
    'transportPackage//markingText': ['CJ 1-26'],
  }));

test("a text past the schema's limit is split, and stays as it was typed", () => {
  expect(valuesOf(TRIPS.long, ['consignor/name'])['consignor/name'].join(' ')).toBe(LONG_NAME);
});

test('mandatory data that is missing is named', () => {
  const missing = (trip) => missingFromEfti(trip).map(({ en }) => en);
  const lacking = [
    "contracting shipper's tax id",
    'full loading address',
    'vehicle plate',
    "consignee's signature",
  ];
  expect(missing(TRIPS.bare)).toEqual(expect.arrayContaining(lacking));
  expect(missing(TRIPS.international).filter((name) => lacking.includes(name))).toEqual([]);
});

describe.skipIf(!process.env.EFTI_SCHEMA_DIR)('the schema in EFTI_SCHEMA_DIR', () => {
  function validate(xml: string) {
    xmlRegisterFsInputProviders();
    const url = join(process.env.EFTI_SCHEMA_DIR, 'consignment-common.xsd');
    XsdValidator.fromDoc(XmlDocument.fromBuffer(readFileSync(url), { url })).validate(
      XmlDocument.fromString(xml),
    );
  }

  test.each(Object.entries(TRIPS))('accepts the %s export', (_, trip) => {
    expect(() => validate(eftiXml(trip))).not.toThrow();
  });

  test('refuses a wrong element', () => {
    expect(() => validate(eftiXml(TRIPS.ADR).replaceAll('uNDGID', 'un'))).toThrow();
  });
});
