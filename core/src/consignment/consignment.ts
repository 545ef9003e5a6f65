import { z } from 'zod';
import { count, digest, id, instant, optionalText, requiredText, text } from '../fields';
import { reservationSchema } from './reservation';
import { signatureSchema } from './signature';
import { termsSchema } from './terms';

/** In the order that a trip passes through them. */
export const statusSchema = z.enum([
  'draft',
  'assigned',
  'loading',
  'in_transit',
  'delivered',
  'cancelled',
]);
export type Status = z.infer<typeof statusSchema>;

/** When each status and stop was reached. `in_transit` and `delivered` are the departures. */
const timelineSchema = z.partialRecord(
  z.enum([...statusSchema.options, 'arrived_load', 'arrived_unload']),
  instant,
);
export type Timeline = z.infer<typeof timelineSchema>;

export const REASON_CHARACTERS = 300;

const amendmentSchema = z.object({
  subject: z.enum(['driver', 'vehicle', 'trailer', 'unloadPlace']),
  from: text(320),
  to: text(320),
  /** Null when the office made the change before it knew of the signatures. */
  reason: optionalText(REASON_CHARACTERS),
  at: instant,
});
export type Amendment = z.infer<typeof amendmentSchema>;

/** Why a consignment needs the admin's attention. */
export const flagSchema = z.enum([
  'work_after_cancellation',
  'work_after_delivery',
  'delivered_twice',
  'edit_overridden',
  'signed_other_content',
  'handover_undone',
  'signed_by_former_driver',
  'work_refused',
  'delivery_failed',
  'trailer_differs',
  'recovered_from_phone',
]);
export type Flag = z.infer<typeof flagSchema>;

export const consignmentSchema = termsSchema.extend({
  id,
  companyId: id,
  number: requiredText(35),
  source: z.enum(['panel', 'scan']),
  status: statusSchema,
  timeline: timelineSchema,
  cancelReason: optionalText(REASON_CHARACTERS),

  driverId: id.nullable(),
  driverName: z.string().nullable(),
  /** Every driver who has held it, oldest first. Each held it until the next one's `since`. */
  custody: z.array(z.object({ driverId: id, since: instant })),

  signatures: z.array(signatureSchema),
  reservationEntries: z.array(reservationSchema),
  /** The text of `reservationEntries`, one a line. */
  reservations: z.string().nullable(),
  amendments: z.array(amendmentSchema),
  flags: z.array(flagSchema),

  scanFileId: digest.nullable(),
  pdfFileId: digest.nullable(),
  docHash: digest.nullable(),
  /** Where the parties get the delivered e-CMR; null once revoked. */
  copyUrl: z.string().nullable(),
  /** Where an inspector gets the control document; null until issued, and once revoked. */
  decaUrl: z.string().nullable(),
  decaFileId: digest.nullable(),

  /** Counts changes to the terms alone, where `version` counts every change. */
  revision: count,
  version: count,
  updatedAt: instant,
});
export type Consignment = z.infer<typeof consignmentSchema>;

export interface Driver {
  id: string;
  name: string;
}

/** Every file that a consignment shows. */
export const filesOfConsignment = (consignment: Consignment): string[] =>
  [
    ...consignment.signatures.map((signature) => signature.imageFileId),
    ...consignment.reservationEntries.flatMap((entry) => entry.photoFileIds),
    consignment.scanFileId,
    consignment.decaFileId,
    consignment.pdfFileId,
  ].filter((fileId) => fileId !== null);
