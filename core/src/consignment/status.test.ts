import { expect, test } from 'vitest';
import {
  ANA,
  assignedConsignment,
  drive,
  LOADING,
  MORNING,
  reserve,
  sign,
} from '@arriero/test/samples/consignments';
import { amendConsignment } from './officeRules';
import { findReceipt, hasOpenRefusal, nextAction } from './status';

const DECISION = { at: MORNING, reason: 'Orden del cliente' };
const NEW_UNLOAD_PLACE = { unloadAddress: '3 quai du Port', unloadTown: 'Vienne' };
const DELIVER_ACTION = { kind: 'advance', to: 'delivered' };

const { consignment: refused } = drive(assignedConsignment(), [
  ...LOADING,
  reserve({ reason: 'goods_refused' }),
  sign('consignee'),
]);
const { consignment: redirected } = amendConsignment(refused, NEW_UNLOAD_PLACE, DECISION);

test('a redirected consignment needs a new consignee signature', () => {
  expect(nextAction(redirected, ANA.id)).toEqual({ kind: 'sign', role: 'consignee' });
});

test('a signature at the new unloading place allows delivery', () => {
  const { consignment } = drive(redirected, [sign('consignee')]);
  expect(nextAction(consignment, ANA.id)).toEqual(DELIVER_ACTION);
});

test('a later reservation does not make that signature count as taken before the redirect', () => {
  const { consignment } = drive(redirected, [sign('consignee', { signerName: 'Luc' }), reserve()]);
  expect(findReceipt(consignment)?.signerName).toBe('Luc');
});

test('a trailer amendment keeps the consignee signature valid', () => {
  const { consignment } = amendConsignment(refused, { trailerPlate: 'R 1111 BBB' }, DECISION);
  expect(nextAction(consignment, ANA.id)).toEqual(DELIVER_ACTION);
});

test('a refusal is open until the office redirects the consignment', () => {
  expect(hasOpenRefusal(refused)).toBe(true);
  expect(hasOpenRefusal(redirected)).toBe(false);
});
