import { amendableTermsOf, applyAmendment, handOver } from '../consignment/amendments';
import type { ChangeBuilder } from '../consignment/change';
import type { Driver } from '../consignment/consignment';
import type { SignedContent } from '../consignment/signedContent';
import { hasEnded } from '../consignment/status';
import { termsOf, type Terms } from '../consignment/terms';
import { sameContent } from '../hashing';
import { isSignedWork, type Step, type StepOf } from './items';

// How work done with no coverage meets what happened meanwhile.
// Each `settle…` returns whether there was a race to settle.

function overrideTerms(change: ChangeBuilder, from: Terms): void {
  const to = termsOf(change.consignment);
  if (sameContent(from, to)) return;
  change
    .set({ revision: change.consignment.revision + 1 })
    .flag('edit_overridden')
    .record('edit_overridden', { from, to });
}

/** The first signature fixes parties and goods. A newer vehicle or unloading place survives. */
export function settleSignedContent(
  change: ChangeBuilder,
  signed: SignedContent,
  now: string,
): boolean {
  const { signatures, revision } = change.consignment;
  const held = termsOf(change.consignment);
  if (sameContent(held, signed.terms)) return false;

  if (signatures.length > 0) {
    const onlyAmended = sameContent(held, { ...signed.terms, ...amendableTermsOf(held) });
    if (!onlyAmended) change.flag('signed_other_content');
    return true;
  }
  // Amendments start from what was signed, so earlier ones no longer describe this note.
  change.set({ ...signed.terms, amendments: [] });
  if (revision > signed.revision)
    applyAmendment(change, amendableTermsOf(held), { reason: null, at: now });
  overrideTerms(change, held);
  return true;
}

function undoHandover(change: ChangeBuilder, driver: Driver, now: string): void {
  const { driverId, driverName } = change.consignment;
  handOver(change, driver, { reason: null, at: now });
  change.flag('handover_undone').record('handover_undone', {
    from: { id: driverId, name: driverName },
    to: { id: driver.id, name: driver.name },
  });
}

/** A handover made without knowing of the loading signatures goes back to who has the goods. */
export function settleSigningDriver(change: ChangeBuilder, driver: Driver, now: string): boolean {
  const { driverId, signatures } = change.consignment;
  if (driverId === driver.id) return false;

  const roles = signatures.map((signature) => signature.role);
  const loadingWasKnown = roles.includes('shipper') && roles.includes('driver');
  const newDriverHasSigned = signatures.some((signature) => signature.driverId === driverId);
  if (loadingWasKnown || newDriverHasSigned) change.flag('signed_by_former_driver');
  else undoHandover(change, driver, now);
  return true;
}

/** The delivered document wins whole: the record says what its PDF says. */
export function settleDelivery(
  change: ChangeBuilder,
  { terms, amendments, timeline }: StepOf<'delivery'>['payload'],
  driver: Driver,
  now: string,
): boolean {
  const held = termsOf(change.consignment);
  const wasHandedOver = change.consignment.driverId !== driver.id;
  if (wasHandedOver) undoHandover(change, driver, now);
  change.set({ amendments, timeline: { ...change.consignment.timeline, ...timeline } });
  if (sameContent(held, terms)) return wasHandedOver;
  overrideTerms(change.set(terms), held);
  return true;
}

/**
 * Repeats a handover that a restore lost. The driver becomes the current one if theirs is the
 * latest handover, and otherwise a former one, whose signed work is accepted all the same.
 */
export function recoverHandover(
  change: ChangeBuilder,
  opening: StepOf<'consignment'>,
  driver: Driver,
): void {
  const { heldSince, at } = opening.payload;
  const { custody, status, driverId, driverName } = change.consignment;
  const [firstHolder] = custody;
  const isLatestHandover =
    heldSince !== undefined &&
    custody.every(({ since }) => Date.parse(since) < Date.parse(heldSince));

  change.flag('recovered_from_phone');
  if (hasEnded(status) || (firstHolder && !isLatestHandover)) {
    const formerHolder = { driverId: driver.id, since: firstHolder?.since ?? at };
    change.set({ custody: [formerHolder, ...custody] }).record('work_kept', { item: opening });
    return;
  }
  handOver(change, driver, { reason: null, at: heldSince ?? at });
  change.record('reassigned', {
    from: driverId && { id: driverId, name: driverName },
    to: { id: driver.id, name: driver.name },
    reason: null,
  });
}

/** Cancelled and delivered are final, so later work lives only in the audit trail. */
export function keepAfterEnd(change: ChangeBuilder, step: Step): void {
  change.record('work_kept', { item: step });
  if (change.consignment.status === 'cancelled') change.flag('work_after_cancellation');
  else if (step.entity === 'delivery') change.flag('delivered_twice');
  else if (isSignedWork(step)) change.flag('work_after_delivery');
}
