import { z } from 'zod';
import {
  digest,
  id,
  instant,
  latitude,
  longitude,
  optional,
  optionalText,
  requiredText,
} from '../fields';

export const signerRoleSchema = z.enum(['shipper', 'driver', 'consignee']);
export type SignerRole = z.infer<typeof signerRoleSchema>;

export const signatureSchema = z.object({
  id,
  consignmentId: id,
  role: signerRoleSchema,
  signerName: requiredText(120),
  signerIdDoc: optionalText(32),
  imageFileId: digest,
  signedAt: instant,
  lat: optional(latitude),
  lng: optional(longitude),
  deviceId: requiredText(64),
  contentHash: digest,
  /** Named rather than inferred from order, so neither clocks nor arrival order decide it. */
  supersedesId: optional(id),
  /** The driver who took the signature. */
  driverId: id,
  /** The reservations that the signer was shown. */
  reservationIds: z.array(id),
});
export type Signature = z.infer<typeof signatureSchema>;

interface Signed {
  signatures: Signature[];
}

/** The signatures in force: all but those that were redone. */
export function currentSignatures({ signatures }: Signed): Signature[] {
  const superseded = new Set(signatures.map((signature) => signature.supersedesId));
  return signatures.filter((signature) => !superseded.has(signature.id));
}

/** What fills a signature box for this driver. Another driver's own signature does not. */
export function signatureInBox(
  consignment: Signed,
  role: SignerRole,
  driverId: string,
): Signature | undefined {
  return currentSignatures(consignment)
    .filter((signature) => signature.role === role)
    .filter((signature) => role !== 'driver' || signature.driverId === driverId)
    .at(-1);
}
