import { z } from 'zod';
import { id } from '../fields';
import { hashContent } from '../hashing';
import { consignmentSchema, type Consignment } from './consignment';
import { reservationSchema, type Reservation } from './reservation';
import type { Signature } from './signature';
import { termsOf, termsSchema } from './terms';

/** What a signer agrees to. Stored hashes depend on this shape: change it under a new `format`. */
export const signedContentSchema = z.object({
  format: z.literal(1),
  consignmentId: id,
  number: consignmentSchema.shape.number,
  revision: consignmentSchema.shape.revision,
  terms: termsSchema,
  reservations: z.array(reservationSchema),
});
export type SignedContent = z.infer<typeof signedContentSchema>;

export const signedContentOf = (consignment: Consignment): SignedContent => ({
  format: 1,
  consignmentId: consignment.id,
  number: consignment.number,
  revision: consignment.revision,
  terms: termsOf(consignment),
  reservations: consignment.reservationEntries,
});

export const reservationsAddedAfter = (
  consignment: Consignment,
  signature: Signature,
): Reservation[] =>
  consignment.reservationEntries.filter((entry) => !signature.reservationIds.includes(entry.id));

/** The current terms, with the reservations that this signer was shown. */
export function rebuildSignedContent(
  consignment: Consignment,
  signature: Signature,
): SignedContent {
  const reservations = signature.reservationIds.flatMap((reservationId) =>
    consignment.reservationEntries.filter((entry) => entry.id === reservationId),
  );
  return { ...signedContentOf(consignment), reservations };
}

/** Compares hashes, not times, because the phone's and the server's clocks may disagree. */
export const hasSignedCurrentTerms = (consignment: Consignment, signature: Signature): boolean =>
  hashContent(rebuildSignedContent(consignment, signature)) === signature.contentHash;
