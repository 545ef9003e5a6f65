import { sameContent } from '../hashing';
import { LIMITS } from '../limits';
import { Refusal, refuseIfMissing } from '../refusal';
import { amendableTermsOf, applyAmendment, handOver, type AmendableTerms } from './amendments';
import { ChangeBuilder, type Change } from './change';
import type { Consignment, Driver } from './consignment';
import type { VehicleTerms } from './officeRequests';
import { openConsignment, type Identity } from './opening';
import { formatAddress, placeOf, stopSchema } from './places';
import { hasEnded, missingFromTerms } from './status';
import { termsOf, type Terms } from './terms';

/** When the admin acted, and why. */
export interface Decision {
  at: string;
  reason: string | null;
}

function startChange(consignment: Consignment, at: string): ChangeBuilder {
  if (hasEnded(consignment.status)) {
    throw new Refusal('wrong_status', `A ${consignment.status} consignment cannot be changed`);
  }
  return new ChangeBuilder(consignment, at);
}

function checkAmendable({ amendments }: Consignment, { reason }: Decision): void {
  if (!reason) refuseIfMissing(['reason']);
  if (amendments.length >= LIMITS.amendmentsPerConsignment) {
    throw new Refusal('limit_reached', `At most ${LIMITS.amendmentsPerConsignment} amendments`);
  }
}

/** An arrival at the old address says nothing about the new one. The audit trail keeps it. */
function forgetArrivalsAtOldPlaces(change: ChangeBuilder, before: Terms): void {
  const moved = stopSchema.options
    .filter(
      (stop) =>
        formatAddress(placeOf(before, stop)) !== formatAddress(placeOf(change.consignment, stop)),
    )
    .map((stop) => `arrived_${stop}`);
  const kept = Object.entries(change.consignment.timeline).filter(([key]) => !moved.includes(key));
  change.set({ timeline: Object.fromEntries(kept) });
}

function finishRevision(change: ChangeBuilder, before: Consignment): Change {
  if (before.status !== 'draft') refuseIfMissing(missingFromTerms(change.consignment));
  forgetArrivalsAtOldPlaces(change, before);
  return change.set({ revision: before.revision + 1 }).finish();
}

function giveTo(change: ChangeBuilder, driver: Driver, decision: Decision): void {
  const { status, driverId, driverName } = change.consignment;
  if (status === 'draft') {
    refuseIfMissing(missingFromTerms(change.consignment));
    change.moveTo('assigned');
  }
  handOver(change, driver, decision);
  change.record(status === 'draft' ? 'assigned' : 'reassigned', {
    from: driverId && { id: driverId, name: driverName },
    to: { id: driver.id, name: driver.name },
    reason: decision.reason,
  });
}

/** With no driver it stays a draft, which may be incomplete. */
export function createConsignment(
  identity: Omit<Identity, 'source'>,
  terms: Terms,
  driver: Driver | null,
  at: string,
): Change {
  const change = openConsignment({ ...identity, source: 'panel' }, terms, at);
  if (driver) giveTo(change, driver, { at, reason: null });
  return change.finish();
}

export function editConsignment(
  consignment: Consignment,
  terms: Terms,
  { at, reason }: Decision,
): Change {
  const change = startChange(consignment, at);
  if (consignment.signatures.length > 0) {
    throw new Refusal('already_signed', 'Parties and goods are frozen once the note is signed');
  }
  const from = termsOf(consignment);
  if (sameContent(from, terms)) return change.finish();
  if (from.trailerPlate !== terms.trailerPlate) change.unflag('trailer_differs');
  return finishRevision(
    change.set(terms).record('edited', { from, to: terms, reason }),
    consignment,
  );
}

export function amendConsignment(
  consignment: Consignment,
  values: Partial<AmendableTerms>,
  decision: Decision,
): Change {
  const change = startChange(consignment, decision.at);
  checkAmendable(consignment, decision);
  const from = amendableTermsOf(consignment);
  const to = { ...from, ...values };
  if (sameContent(from, to)) return change.finish();

  const subjects = applyAmendment(change, to, decision);
  if (subjects.includes('trailer')) change.unflag('trailer_differs');
  if (subjects.includes('unloadPlace')) change.unflag('delivery_failed');
  return finishRevision(
    change.record('amended', { from, to, reason: decision.reason }),
    consignment,
  );
}

export function assignConsignment(
  consignment: Consignment,
  driver: Driver,
  decision: Decision,
): Change {
  const change = startChange(consignment, decision.at);
  if (consignment.driverId === driver.id && consignment.status !== 'draft') return change.finish();
  if (consignment.signatures.length > 0) checkAmendable(consignment, decision);
  giveTo(change, driver, decision);
  return change.finish();
}

/** Changes vehicle and driver together, so that no DeCA is issued between the two changes. */
export function assignWithVehicle(
  consignment: Consignment,
  driver: Driver,
  vehicle: VehicleTerms,
  decision: Decision,
): Change {
  const vehicleChange =
    consignment.signatures.length > 0
      ? amendConsignment(consignment, vehicle, decision)
      : editConsignment(consignment, { ...termsOf(consignment), ...vehicle }, decision);
  const driverChange = assignConsignment(vehicleChange.consignment, driver, decision);
  return { ...driverChange, events: [...vehicleChange.events, ...driverChange.events] };
}

export const cancelConsignment = (consignment: Consignment, { at, reason }: Decision): Change =>
  startChange(consignment, at)
    .moveTo('cancelled')
    .set({ cancelReason: reason })
    .unflag('delivery_failed', 'trailer_differs')
    .record('cancelled', { reason })
    .finish();

/** The admin has dealt with what was flagged. Flags are no part of the document. */
export function dismissFlags(consignment: Consignment, { at, reason }: Decision): Change {
  const { flags } = consignment;
  const change = new ChangeBuilder(consignment, at);
  if (flags.length > 0) change.unflag(...flags).record('flags_dismissed', { flags, reason });
  return change.finish();
}
