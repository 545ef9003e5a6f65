import { officeTermsSchema } from '@arriero/core/consignment/officeRequests';
import { LANGUAGES } from '@arriero/core/language';
import {
  ANA,
  assignedConsignment,
  dangerousGoodsLine,
  DOMESTIC,
  sampleGoodsLine,
} from '@arriero/test/samples/consignments';
import { expect, test } from 'vitest';
import { consignmentFormSchema, type ConsignmentValues } from './formSchema';
import { createBlankValues, toDuplicateValues, toEditValues } from './formValues';

const TODAY = '2027-02-01';
const EMPTY_DIRECTORY = { clients: [], vehicles: [], users: [] };
const validValues = toEditValues(assignedConsignment(), 'en');

const getInvalidPaths = (values: ConsignmentValues) =>
  consignmentFormSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];

const withGoodsLine = (overrides: object) => ({
  ...validValues,
  goodsLines: [{ ...validValues.goodsLines[0]!, ...overrides }],
});

test.each(LANGUAGES)('an untouched edit form in %s yields the same terms', (language) => {
  const consignment = assignedConsignment({
    goodsLines: [dangerousGoodsLine(), sampleGoodsLine({ grossKg: 1.125 })],
    contractingShipper: DOMESTIC.consignee,
    plannedDeliveryDate: '2027-01-09',
    priceCents: 125_050,
  });
  const body = consignmentFormSchema.parse(toEditValues(consignment, language));
  expect(officeTermsSchema.parse(body)).toEqual(officeTermsSchema.parse(consignment));
});

test('a draft needs only its shipper', () => {
  expect(getInvalidPaths({ ...createBlankValues(TODAY, 'en'), goodsLines: [] })).toEqual([
    'shipperId',
  ]);
});

test('with a driver, every missing field is reported at once', () => {
  expect(getInvalidPaths({ ...createBlankValues(TODAY, 'en'), driverId: ANA.id })).toEqual([
    'goodsLines.0.description',
    'goodsLines.0.packages',
    'goodsLines.0.grossKg',
    'shipperId',
    'consigneeId',
    'load.address',
    'unload.address',
  ]);
});

test('an ambiguous weight is rejected instead of guessed', () => {
  expect(getInvalidPaths(withGoodsLine({ grossKg: '22.400' }))).toEqual(['goodsLines.0.grossKg']);
});

test('a UN number requires an ADR class', () => {
  expect(getInvalidPaths(withGoodsLine({ unNumber: '1263' }))).toEqual(['goodsLines.0.adrClass']);
});

test('the delivery date cannot precede the loading date', () => {
  expect(getInvalidPaths({ ...validValues, plannedDeliveryDate: '2027-01-06' })).toEqual([
    'plannedDeliveryDate',
  ]);
});

test("a duplicate has neither the source's dates nor its reference", () => {
  const source = assignedConsignment({ reference: 'PED-1', plannedDeliveryDate: '2027-01-09' });
  expect(toDuplicateValues(source, EMPTY_DIRECTORY, TODAY, 'en')).toMatchObject({
    plannedDate: TODAY,
    plannedDeliveryDate: '',
    reference: '',
  });
});
