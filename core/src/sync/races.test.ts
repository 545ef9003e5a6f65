import { describe, expect, test } from 'vitest';
import {
  ANA,
  assignedConsignment,
  drive,
  IVAN,
  LOADING,
  MORNING,
  receive,
  refusalOf,
  reserve,
  sampleGoodsLine,
  sign,
  UNLOADING,
} from '@arriero/test/samples/consignments';
import {
  amendConsignment,
  assignConsignment,
  cancelConsignment,
  editConsignment,
} from '../consignment/officeRules';
import { termsOf } from '../consignment/terms';

const decision = { at: MORNING, reason: 'Asked by the client' };
const start = assignedConsignment();
const loading = drive(start, LOADING);

test('work on a cancelled consignment is kept only in the audit trail', () => {
  const { consignment, outcomes, events } = receive(
    cancelConsignment(start, decision).consignment,
    loading.steps,
  );
  expect(consignment).toMatchObject({
    status: 'cancelled',
    signatures: [],
    flags: ['work_after_cancellation'],
  });
  expect(new Set(outcomes)).toEqual(new Set(['conflict']));
  expect(events.map(({ payload }) => payload.item)).toEqual(loading.steps);
});

describe('an edit that the phone never saw', () => {
  const edit = {
    ...termsOf(start),
    goodsLines: [sampleGoodsLine({ packages: 3 })],
    trailerPlate: 'R 0001 BBB',
  };
  const edited = editConsignment(start, edit, decision).consignment;

  test('gives way to the signed goods, while its trailer survives as an amendment', () => {
    const { consignment, events } = receive(edited, loading.steps);
    expect(consignment).toMatchObject({
      status: 'in_transit',
      goodsLines: start.goodsLines,
      trailerPlate: 'R 0001 BBB',
      amendments: [{ subject: 'trailer', from: 'R 5678 BCD', to: 'R 0001 BBB' }],
      flags: ['edit_overridden'],
    });
    expect(events.find(({ action }) => action === 'edit_overridden').payload.from).toEqual(edit);
  });

  test('gives way whole to a delivered document', () => {
    const { consignment } = receive(edited, drive(start, [...LOADING, ...UNLOADING]).steps);
    expect(termsOf(consignment)).toEqual(termsOf(start));
    expect(consignment.amendments).toEqual([]);
  });

  test('is refused once the server knows of a signature', () => {
    expect(refusalOf(() => editConsignment(loading.consignment, edit, decision)).code).toBe(
      'already_signed',
    );
  });
});

describe('a handover', () => {
  const unknowing = assignConsignment(start, IVAN, decision).consignment;
  const knowing = assignConsignment(loading.consignment, IVAN, decision).consignment;

  test('made without knowing goes back to the driver who has the goods', () => {
    expect(receive(unknowing, loading.steps).consignment).toMatchObject({
      driverId: ANA.id,
      status: 'in_transit',
      flags: ['handover_undone'],
    });
  });

  test('stands when the new driver has taken signatures too', () => {
    const { consignment } = receive(drive(unknowing, LOADING, IVAN).consignment, loading.steps);
    expect(consignment).toMatchObject({ driverId: IVAN.id, flags: ['signed_by_former_driver'] });
    expect(consignment.signatures).toHaveLength(4);
  });

  test("made knowingly stands, yet the former driver's delivery is accepted", () => {
    const [receipt, delivery] = drive(loading.consignment, UNLOADING).steps;
    expect(receive(knowing, [receipt]).consignment.driverId).toBe(IVAN.id);
    expect(receive(knowing, [receipt, delivery]).consignment).toMatchObject({
      status: 'delivered',
      driverId: ANA.id,
    });
  });

  test('that ends on two phones keeps the first document', () => {
    const first = drive(knowing, [sign('driver'), ...UNLOADING], IVAN).consignment;
    const { consignment } = receive(first, drive(loading.consignment, UNLOADING).steps);
    expect(consignment).toMatchObject({ docHash: first.docHash, signatures: first.signatures });
    expect(consignment.flags).toContain('delivered_twice');
  });
});

test('a refused delivery is flagged until the office redirects it, with a reason', () => {
  const refused = drive(loading.consignment, [reserve({ reason: 'goods_refused' })]).consignment;
  const redirect = { unloadAddress: '1 quai du Port', unloadTown: 'Vienne' };
  expect(refused).toMatchObject({ status: 'in_transit', flags: ['delivery_failed'] });
  expect(
    refusalOf(() => amendConsignment(refused, redirect, { at: MORNING, reason: null })).missing,
  ).toEqual(['reason']);
  expect(amendConsignment(refused, redirect, decision).consignment).toMatchObject({
    flags: [],
    amendments: [{ subject: 'unloadPlace' }],
  });
});

test('delivered is final for the office too', () => {
  const delivered = drive(loading.consignment, UNLOADING).consignment;
  expect(refusalOf(() => cancelConsignment(delivered, decision)).code).toBe('wrong_status');
  expect(refusalOf(() => amendConsignment(delivered, { plate: '1' }, decision)).code).toBe(
    'wrong_status',
  );
});
