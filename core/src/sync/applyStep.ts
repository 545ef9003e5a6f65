import { handOver } from '../consignment/amendments';
import { ChangeBuilder, type Change } from '../consignment/change';
import type { Consignment, Driver, Status } from '../consignment/consignment';
import { publicLink, tokenOfLink } from '../consignment/links';
import { openConsignment } from '../consignment/opening';
import { formatAddress, placeOf } from '../consignment/places';
import { FAILED_DELIVERY_REASONS, photosLeft, type Reservation } from '../consignment/reservation';
import { joinReservations } from '../consignment/reservationWording';
import {
  hasEnded,
  hasReached,
  missingToAdvance,
  SIGNING_STATUSES,
  STATUS_BEFORE,
  type Advance,
} from '../consignment/status';
import { termsOf, type Terms } from '../consignment/terms';
import { hashContent, sameContent } from '../hashing';
import { LIMITS } from '../limits';
import { Refusal, refuseIfMissing, type Problem } from '../refusal';
import { isSignedWork, timeOfStep, type Step, type StepOf } from './items';
import {
  keepAfterEnd,
  recoverHandover,
  settleDelivery,
  settleSignedContent,
  settleSigningDriver,
} from './races';

export interface StepContext {
  driver: Driver;
  companyId: string;
  publicUrl: string;
  /** By the clock of whoever applies the step. */
  now: string;
}

export interface StepChange extends Change {
  outcome: 'accepted' | 'conflict';
}

/** Whether a consignment already shows this step, so that applying it would add nothing. */
export function reflectsStep(consignment: Consignment, step: Step): boolean {
  switch (step.entity) {
    case 'consignment':
      return true;
    case 'draft':
      return sameContent(termsOf(consignment), step.payload.terms);
    case 'status':
      return step.payload.status in consignment.timeline;
    case 'arrival':
      return `arrived_${step.payload.stop}` in consignment.timeline;
    case 'signature':
      return consignment.signatures.some(({ id }) => id === step.payload.id);
    case 'reservation':
      return consignment.reservationEntries.some(({ id }) => id === step.payload.id);
    case 'delivery':
      return consignment.docHash === step.payload.docHash;
  }
}

function requireStatus({ status }: Consignment, needed: Status): void {
  if (!hasReached(status, needed)) {
    throw new Refusal('wrong_status', `The consignment is ${status} and must be ${needed} first`);
  }
}

function checkHashes(consignment: Consignment, step: Step): void {
  if (step.entity === 'delivery' && step.payload.docHash !== step.payload.pdfFileId) {
    throw new Refusal('hash_mismatch', 'docHash is not the SHA-256 of the PDF');
  }
  if (step.entity !== 'signature') return;
  const { content, contentHash } = step.payload;
  const isThisNote =
    content.consignmentId === consignment.id && content.number === consignment.number;
  if (!isThisNote || hashContent(content) !== contentHash) {
    throw new Refusal('hash_mismatch', "contentHash is not the SHA-256 of this note's content");
  }
}

function open(
  { payload }: StepOf<'consignment'>,
  { driver, companyId, publicUrl }: StepContext,
): ChangeBuilder {
  const { consignmentId, number, source, revision, terms, scanFileId, copyToken, at } = payload;
  const copyUrl = copyToken && publicLink(publicUrl, 'copy', copyToken);
  const change = openConsignment(
    { id: consignmentId, companyId, number, source, copyUrl },
    terms,
    at,
  );
  handOver(change.set({ scanFileId, revision }), driver, {
    reason: null,
    at: payload.heldSince ?? at,
  });
  // A phone opens one of the panel's consignments only when the server has lost it.
  return source === 'panel' ? change.flag('recovered_from_phone') : change;
}

function editDraft(change: ChangeBuilder, terms: Terms): void {
  const { consignment } = change;
  change
    .set({ ...terms, revision: consignment.revision + 1 })
    .record('edited', { from: termsOf(consignment), to: terms, reason: null });
}

/** No document prints a consignment's id, so its id and link token together come from a pull. */
const hasLinkToken = ({ copyUrl, decaUrl }: Consignment, { payload }: StepOf<'consignment'>) =>
  (copyUrl !== null && tokenOfLink(copyUrl) === payload.copyToken) ||
  (decaUrl !== null && tokenOfLink(decaUrl) === payload.decaToken);

/** The restored server has the consignment, but not its handover to this driver. */
function rejoinCustody(
  consignment: Consignment,
  opening: StepOf<'consignment'>,
  driver: Driver,
): ChangeBuilder {
  const { at, revision, terms } = opening.payload;
  const change = new ChangeBuilder(consignment, at);
  // The edits that completed the draft were lost too, and without them it cannot be assigned.
  if (consignment.status === 'draft' && revision > consignment.revision) editDraft(change, terms);
  recoverHandover(change, opening, driver);
  return change;
}

function advance(change: ChangeBuilder, target: Advance, driver: Driver): ChangeBuilder {
  requireStatus(change.consignment, STATUS_BEFORE[target]);
  refuseIfMissing(missingToAdvance(change.consignment, target, driver.id));
  return change.moveTo(target);
}

function sign(
  change: ChangeBuilder,
  { payload }: StepOf<'signature'>,
  { driver, now }: StepContext,
): boolean {
  const { content, ...taken } = payload;
  requireStatus(change.consignment, SIGNING_STATUSES[taken.role][0]);
  const superseded = change.consignment.signatures.find(({ id }) => id === taken.supersedesId);
  if (
    superseded &&
    (superseded.role !== taken.role ||
      (taken.role === 'driver' && superseded.driverId !== driver.id))
  ) {
    throw new Refusal('invalid', 'supersedesId: a signature replaces only one in its own box');
  }

  const contentRaced = settleSignedContent(change, content, now);
  const driverRaced = settleSigningDriver(change, driver, now);
  const signature = {
    ...taken,
    driverId: driver.id,
    reservationIds: content.reservations.map(({ id }) => id),
  };
  change
    .set({ signatures: [...change.consignment.signatures, signature] })
    .record('signed', { signature, content });
  if (taken.supersedesId) {
    change.record('signature_superseded', { signatureId: taken.supersedesId, byId: taken.id });
  }
  return contentRaced || driverRaced;
}

function addReservation(change: ChangeBuilder, reservation: Reservation): void {
  requireStatus(change.consignment, 'assigned');
  const entries = [...change.consignment.reservationEntries, reservation];
  if (entries.length > LIMITS.reservationsPerConsignment || photosLeft(entries) < 0) {
    throw new Refusal(
      'limit_reached',
      `A consignment takes ${LIMITS.reservationsPerConsignment} reservations and ${LIMITS.photosPerConsignment} photos`,
    );
  }
  change
    .set({ reservationEntries: entries, reservations: joinReservations(entries) })
    .record('reservation_added', { reservation });
  if (reservation.reason === 'trailer_differs') change.flag('trailer_differs');
  if (FAILED_DELIVERY_REASONS.includes(reservation.reason)) change.flag('delivery_failed');
}

/** The office has since changed the very thing that the step speaks of. */
function isOvertaken(consignment: Consignment, step: Step): boolean {
  if (step.entity === 'draft') return consignment.status !== 'draft';
  return (
    step.entity === 'arrival' &&
    step.payload.address !== formatAddress(placeOf(consignment, step.payload.stop))
  );
}

/** Returns whether the step raced with another change. */
function take(change: ChangeBuilder, step: Step, context: StepContext): boolean {
  const { consignment } = change;
  if (step.entity === 'consignment' || reflectsStep(consignment, step)) return false;
  if (hasEnded(consignment.status)) {
    keepAfterEnd(change, step);
    return true;
  }
  if (isOvertaken(consignment, step)) {
    change.record('work_kept', { item: step });
    return true;
  }

  switch (step.entity) {
    case 'draft':
      editDraft(change, step.payload.terms);
      return false;
    case 'status':
      advance(change, step.payload.status, context.driver).record('status_changed', {
        status: step.payload.status,
      });
      return false;
    case 'arrival':
      requireStatus(consignment, step.payload.stop === 'load' ? 'assigned' : 'in_transit');
      change
        .reach(`arrived_${step.payload.stop}`)
        .record('arrived', { stop: step.payload.stop, address: step.payload.address });
      return false;
    case 'reservation':
      addReservation(change, step.payload);
      return false;
    case 'signature':
      return sign(change, step, context);
    case 'delivery': {
      const { pdfFileId, docHash } = step.payload;
      const raced = settleDelivery(change, step.payload, context.driver, context.now);
      advance(change, 'delivered', context.driver)
        .set({ pdfFileId, docHash })
        .unflag('delivery_failed')
        .record('delivered', { docHash });
      return raced;
    }
  }
}

const isInCustody = ({ custody }: Consignment, driver: Driver): boolean =>
  custody.some(({ driverId }) => driverId === driver.id);

/**
 * The one rule for a driver's work. The phone runs it to store and show a step, and the server to
 * accept it. A step that is already reflected changes nothing; a wrong one throws a `Refusal`.
 */
export function applyStep(
  consignment: Consignment | undefined,
  step: Step,
  context: StepContext,
): StepChange {
  if (!consignment && step.entity === 'consignment') {
    return { ...open(step, context).finish(context.now), outcome: 'accepted' };
  }
  if (!consignment || !isInCustody(consignment, context.driver)) {
    if (consignment && step.entity === 'consignment' && hasLinkToken(consignment, step)) {
      const change = rejoinCustody(consignment, step, context.driver);
      return { ...change.finish(context.now), outcome: 'conflict' };
    }
    throw new Refusal('not_found', 'No such consignment for this driver');
  }
  checkHashes(consignment, step);
  const change = new ChangeBuilder(consignment, timeOfStep(step));
  const raced = take(change, step, context);
  return { ...change.finish(context.now), outcome: raced ? 'conflict' : 'accepted' };
}

/** Signed work that the server refuses from one of the note's drivers is still evidence. */
export function keepRefusedStep(
  consignment: Consignment,
  step: Step,
  problem: Problem,
  { driver, now }: StepContext,
): Change {
  const change = new ChangeBuilder(consignment, timeOfStep(step));
  if (isSignedWork(step) && isInCustody(consignment, driver)) {
    change.flag('work_refused').record('work_refused', { item: step, problem });
  }
  return change.finish(now);
}
