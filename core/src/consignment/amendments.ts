import type { ChangeBuilder } from './change';
import type { Amendment, Driver } from './consignment';
import { formatAddress, placeOf } from './places';
import { pickTerms, termsSchema, type Terms } from './terms';

/** The terms that the office may still change once the note is signed. */
const amendableTermsSchema = termsSchema.pick({
  vehicleId: true,
  plate: true,
  trailerPlate: true,
  unloadAddress: true,
  unloadPostcode: true,
  unloadTown: true,
  unloadCountry: true,
  unloadLat: true,
  unloadLng: true,
  unloadContactName: true,
  unloadContactPhone: true,
});

const AMENDABLE_KEYS = amendableTermsSchema.keyof().options;
export const amendableTermsOf = (terms: Terms) => pickTerms(terms, AMENDABLE_KEYS);
export type AmendableTerms = ReturnType<typeof amendableTermsOf>;

const PRINTED_AS: [Amendment['subject'], (terms: Terms) => string][] = [
  ['vehicle', (terms) => terms.plate],
  ['trailer', (terms) => terms.trailerPlate ?? ''],
  ['unloadPlace', (terms) => formatAddress(placeOf(terms, 'unload'))],
];

function noteAmendment(change: ChangeBuilder, amendment: Amendment): void {
  change.set({ amendments: [...change.consignment.amendments, amendment] });
}

/** Sets the new values and notes each that prints differently. Returns the subjects noted. */
export function applyAmendment(
  change: ChangeBuilder,
  values: AmendableTerms,
  why: Pick<Amendment, 'reason' | 'at'>,
): Amendment['subject'][] {
  const before = change.consignment;
  const after = change.set(values).consignment;
  const altered = PRINTED_AS.filter(([, print]) => print(before) !== print(after));
  for (const [subject, print] of altered) {
    noteAmendment(change, { subject, from: print(before), to: print(after), ...why });
  }
  return altered.map(([subject]) => subject);
}

/** Gives the consignment to a driver. On a signed note that is an amendment. */
export function handOver(
  change: ChangeBuilder,
  driver: Driver,
  why: Pick<Amendment, 'reason' | 'at'>,
): void {
  const { custody, driverName, signatures } = change.consignment;
  if (signatures.length > 0) {
    noteAmendment(change, { subject: 'driver', from: driverName ?? '', to: driver.name, ...why });
  }
  change.set({
    driverId: driver.id,
    driverName: driver.name,
    custody: [...custody, { driverId: driver.id, since: why.at }],
  });
}
