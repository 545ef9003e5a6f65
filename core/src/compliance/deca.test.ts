import { expect, test } from 'vitest';
import { DOMESTIC, sampleGoodsLine, sampleTerms } from '@arriero/test/samples/consignments';
import { missingFromDeca } from './deca';

test('required data that is missing is named', () => {
  const lacking = {
    contractingShipper: { name: 'Agencia Levante' },
    plate: '',
    goodsLines: [sampleGoodsLine({ grossKg: 0 })],
  };
  expect(missingFromDeca(sampleTerms(DOMESTIC))).toEqual([]);
  expect(missingFromDeca(sampleTerms({ ...DOMESTIC, ...lacking })).map(({ en }) => en)).toEqual([
    "contracting shipper's tax id",
    "contracting shipper's address",
    'weight of the goods',
    'vehicle plate',
  ]);
});
