import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  ANA,
  assignedConsignment,
  contextOf,
  deliver,
  digestOf,
  drive,
  IVAN,
  LOADING,
  MORNING,
  receive,
  refusalOf,
  reserve,
  sign,
  startLoading,
  startTransit,
  UNLOADING,
} from '@arriero/test/samples/consignments';
import { consignmentSchema } from '../consignment/consignment';
import { assignConsignment } from '../consignment/officeRules';
import { currentSignatures } from '../consignment/signature';
import { nextAction } from '../consignment/status';
import { hashContent } from '../hashing';
import { keepRefusedStep } from './applyStep';
import { checkAttachments } from './attachments';
import { syncItemSchema } from './items';
import { recoverySteps } from './steps';

describe('a trip', () => {
  test('survives the wire with every hash intact', () => {
    const start = assignedConsignment();
    const phone = drive(start, [...LOADING, reserve(), ...UNLOADING]);
    const sent = phone.steps.map((step) => syncItemSchema.parse(JSON.parse(JSON.stringify(step))));
    const { consignment, events } = receive(start, sent);

    expect(consignmentSchema.parse(consignment)).toEqual(phone.consignment);
    expect(consignment.status).toBe('delivered');
    const signed = events.filter(({ action }) => action === 'signed');
    expect(signed.map(({ payload }) => hashContent(payload.content))).toEqual(
      consignment.signatures.map(({ contentHash }) => contentHash),
    );
  });

  test('sent twice adds nothing', () => {
    const { consignment, steps } = drive(assignedConsignment(), [
      ...LOADING,
      reserve(),
      ...UNLOADING,
    ]);
    expect(receive(consignment, steps)).toMatchObject({ consignment, events: [] });
  });

  test('comes back whole to a server that lost the consignment', () => {
    const start = assignedConsignment();
    const phone = drive(start, [...LOADING, ...UNLOADING]);
    const { consignment } = receive(undefined, [
      ...recoverySteps(start, randomUUID),
      ...phone.steps,
    ]);
    expect(consignment).toEqual({
      ...phone.consignment,
      flags: ['recovered_from_phone'],
      version: expect.any(Number),
    });
  });
});

describe('a refusal names what is missing', () => {
  test.each([
    [
      [startLoading, startTransit],
      ['shipperSignature', 'driverSignature'],
    ],
    [[startLoading, sign('driver'), startTransit], ['shipperSignature']],
    [[...LOADING, deliver], ['consigneeSignature']],
  ])('case %#', (acts, missing) => {
    expect(refusalOf(() => drive(assignedConsignment(), acts))).toMatchObject({
      code: 'incomplete',
      missing,
    });
  });

  test('goods', () => {
    expect(
      refusalOf(() => drive({ ...assignedConsignment(), goodsLines: [] }, LOADING)).missing,
    ).toEqual(['goods']);
  });

  test("a relief driver's own signature", () => {
    const loaded = drive(assignedConsignment(), LOADING).consignment;
    const relieved = assignConsignment(loaded, IVAN, { at: MORNING, reason: 'Rest' }).consignment;
    expect(refusalOf(() => drive(relieved, UNLOADING, IVAN)).missing).toEqual(['driverSignature']);
    const { consignment } = drive(relieved, [sign('driver'), ...UNLOADING], IVAN);
    expect(currentSignatures(consignment)).toHaveLength(4);
  });
});

test('no status is skipped', () => {
  expect(refusalOf(() => drive(assignedConsignment(), [startTransit])).code).toBe('wrong_status');
  expect(
    refusalOf(() => drive(assignedConsignment(), [startLoading, sign('consignee')])).code,
  ).toBe('wrong_status');
});

test('signing again appends and supersedes', () => {
  const start = assignedConsignment();
  const { consignment, events } = receive(
    start,
    drive(start, [startLoading, sign('shipper'), sign('shipper')]).steps,
  );
  expect(consignment.signatures).toHaveLength(2);
  expect(currentSignatures(consignment)).toEqual([consignment.signatures[1]]);
  expect(events.at(-1)).toMatchObject({
    action: 'signature_superseded',
    payload: { signatureId: consignment.signatures[0].id },
  });
});

test("a reservation after the consignee signed leads back to the consignee's pad", () => {
  const signed = drive(assignedConsignment(), [...LOADING, sign('consignee')]).consignment;
  expect(nextAction(signed, ANA.id)).toEqual({ kind: 'advance', to: 'delivered' });
  expect(nextAction(drive(signed, [reserve()]).consignment, ANA.id)).toEqual({
    kind: 'sign',
    role: 'consignee',
  });
});

test('content that is not what was hashed is refused, and kept only for its own driver', () => {
  const loading = drive(assignedConsignment(), [startLoading]).consignment;
  const step = sign('shipper')(loading, ANA);
  step.payload.contentHash = digestOf('something else');
  const problem = refusalOf(() => receive(loading, [step]));

  expect(problem.code).toBe('hash_mismatch');
  expect(keepRefusedStep(loading, step, problem, contextOf(ANA)).consignment.flags).toEqual([
    'work_refused',
  ]);
  expect(refusalOf(() => receive(loading, [step], IVAN)).code).toBe('not_found');
  expect(keepRefusedStep(loading, step, problem, contextOf(IVAN)).events).toEqual([]);
});

test("another driver's refused work is not kept, whatever version it claims", () => {
  const consignment = assignedConsignment();
  const step = { ...reserve()(consignment, IVAN), version: consignment.version + 1 };
  const problem = refusalOf(() => receive(consignment, [step], IVAN));
  expect(keepRefusedStep(consignment, step, problem, contextOf(IVAN)).events).toEqual([]);
});

test("the saved signature fills only the driver's box", () => {
  const imageFileId = digestOf('saved');
  const files = new Map([[imageFileId, { type: 'image/png', savedSignature: true }]]);
  const attach = (role) => () =>
    checkAttachments(sign(role, { imageFileId })(assignedConsignment(), ANA), files);
  expect(attach('driver')).not.toThrow();
  expect(refusalOf(attach('shipper')).code).toBe('live_signature_required');
  expect(refusalOf(attach('consignee')).code).toBe('live_signature_required');
});
