import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  ANA,
  assignedConsignment,
  drive,
  IVAN,
  LOADING,
  MORNING,
  receive,
  reserve,
  sign,
} from '@arriero/test/samples/consignments';
import { amendConsignment, assignConsignment } from '../consignment/officeRules';
import { rebuildSteps } from './rebuildSteps';

const decision = { at: MORNING, reason: 'Asked by the client' };
const assigned = assignedConsignment();
const loaded = drive(assigned, LOADING).consignment;

test('the rebuilt steps produce the same consignment', () => {
  const { consignment } = drive(loaded, [reserve(), sign('consignee')]);
  const steps = rebuildSteps(consignment, ANA.id, randomUUID);
  expect(receive(assigned, steps).consignment).toEqual(consignment);
});

test("a relief driver's steps hold only their own signature", () => {
  const reassigned = assignConsignment(loaded, IVAN, decision).consignment;
  const {
    consignment,
    steps: [{ id, payload }],
  } = drive(reassigned, [sign('driver')], IVAN);
  expect(rebuildSteps(consignment, IVAN.id, randomUUID)).toMatchObject([{ id, payload }]);
});

test('signatures that predate an amendment are not rebuilt', () => {
  const { consignment } = amendConsignment(loaded, { plate: '0001 BBB' }, decision);
  expect(rebuildSteps(consignment, ANA.id, randomUUID)).toEqual([]);
});
