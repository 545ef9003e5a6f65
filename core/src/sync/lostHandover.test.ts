import { randomUUID } from 'node:crypto';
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
  UNLOADING,
} from '@arriero/test/samples/consignments';
import type { Consignment } from '../consignment/consignment';
import { assignConsignment, createConsignment, editConsignment } from '../consignment/officeRules';
import { termsOf } from '../consignment/terms';
import { recoverySteps } from './steps';

const NOON = '2027-01-07T12:00:00.000+01:00';
const EVENING = '2027-01-07T19:00:00.000+01:00';

const assignToIvan = (consignment: Consignment, at = NOON) =>
  assignConsignment(consignment, IVAN, { at, reason: null }).consignment;

const receiveIvansRecovery = (serverCopy: Consignment, phoneCopy: Consignment) =>
  receive(serverCopy, recoverySteps(phoneCopy, randomUUID, NOON), IVAN).consignment;

describe('a handover that a restore lost', () => {
  const backup = assignedConsignment();
  const phoneCopy = assignToIvan(backup);

  test("is repeated from the new driver's phone, and flagged", () => {
    expect(receiveIvansRecovery(backup, phoneCopy)).toMatchObject({
      driverId: IVAN.id,
      flags: ['recovered_from_phone'],
    });
  });

  test("is repeated by the control document's link once the copy link is revoked", () => {
    const decaUrl = `https://arriero.example/deca/${'d'.repeat(32)}`;
    const recovered = receiveIvansRecovery(
      { ...backup, decaUrl },
      { ...phoneCopy, decaUrl, copyUrl: null },
    );
    expect(recovered.driverId).toBe(IVAN.id);
  });

  test('does not undo a later handover', () => {
    const thirdDriver = { id: randomUUID(), name: 'Rui Costa' };
    const { consignment } = assignConsignment(backup, thirdDriver, { at: EVENING, reason: null });
    expect(receiveIvansRecovery(consignment, phoneCopy).driverId).toBe(thirdDriver.id);
  });

  test("keeps that driver's work in the audit trail of a note that another has delivered", () => {
    const delivered = drive(backup, [...LOADING, ...UNLOADING]).consignment;
    const { steps } = drive(phoneCopy, LOADING.slice(0, 2), IVAN);

    const { consignment, events } = receive(
      receiveIvansRecovery(delivered, phoneCopy),
      steps,
      IVAN,
    );

    expect(events).toMatchObject([{ action: 'work_kept', payload: { item: steps[1] } }]);
    expect(consignment).toMatchObject({ driverId: ANA.id, signatures: delivered.signatures });
  });

  test('completes a consignment that the backup holds as an incomplete draft', () => {
    const { id, companyId, number, copyUrl } = backup;
    const terms = termsOf(backup);
    const identity = { id, companyId, number, copyUrl };
    const draft = createConsignment(identity, { ...terms, goodsLines: [] }, null, MORNING);
    const completed = editConsignment(draft.consignment, terms, { at: NOON, reason: null });

    const recovered = receiveIvansRecovery(draft.consignment, assignToIvan(completed.consignment));

    expect(recovered).toMatchObject({ ...terms, status: 'assigned', driverId: IVAN.id });
  });

  test.each([null, `https://arriero.example/copy/${'x'.repeat(32)}`])(
    'is refused to a driver whose link is %s',
    (copyUrl) => {
      const refusal = refusalOf(() => receiveIvansRecovery(backup, { ...phoneCopy, copyUrl }));
      expect(refusal.code).toBe('not_found');
    },
  );
});
