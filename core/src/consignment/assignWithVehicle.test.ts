import {
  assignedConsignment,
  drive,
  IVAN,
  LOADING,
  MORNING,
} from '@arriero/test/samples/consignments';
import { expect, test } from 'vitest';
import { assignWithVehicle } from './officeRules';

const vehicle = { vehicleId: null, plate: '7305 LRB', trailerPlate: 'R 5678 BCD' };
const decision = { at: MORNING, reason: 'Avería' };

test('before signing, a new vehicle and driver are an edit and a reassignment', () => {
  const { consignment, events } = assignWithVehicle(assignedConsignment(), IVAN, vehicle, decision);
  expect(consignment).toMatchObject({ driverId: IVAN.id, plate: '7305 LRB', amendments: [] });
  expect(events.map(({ action }) => action)).toEqual(['edited', 'reassigned']);
});

test('after signing, a new vehicle and driver are both amendments', () => {
  const signed = drive(assignedConsignment(), LOADING).consignment;
  expect(assignWithVehicle(signed, IVAN, vehicle, decision).consignment.amendments).toMatchObject([
    { subject: 'vehicle', from: '4821 MKD', to: '7305 LRB', reason: 'Avería' },
    { subject: 'driver', to: IVAN.name, reason: 'Avería' },
  ]);
});
