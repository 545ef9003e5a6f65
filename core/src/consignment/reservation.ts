import { z } from 'zod';
import { digest, id, instant, optionalText, text } from '../fields';
import { LIMITS } from '../limits';
import { stopSchema } from './places';
import { signerRoleSchema } from './signature';

export const reservationReasonSchema = z.enum([
  'goods_damaged',
  'goods_wet',
  'goods_frozen',
  'goods_poor_state',
  'packaging_damaged',
  'packaging_inadequate',
  'packaging_none',
  'count_differs',
  'weight_differs',
  'trailer_differs',
  'temperature',
  'seal',
  'unchecked_loaded_by_sender',
  'unchecked_weather',
  'unchecked_too_many',
  'unchecked_sealed',
  'open_vehicle',
  'unprotected_from_weather',
  'loaded_by_sender',
  'loaded_by_driver_in_bad_weather',
  'unloaded_by_consignee',
  'unloaded_by_driver_in_bad_weather',
  'goods_refused',
  'nobody_present',
  'will_not_sign',
  'other',
]);
export type ReservationReason = z.infer<typeof reservationReasonSchema>;

/** Reasons that mean nothing without the value that was found. */
const MEASURED_REASONS: readonly ReservationReason[] = [
  'count_differs',
  'weight_differs',
  'trailer_differs',
  'temperature',
];

export const FAILED_DELIVERY_REASONS: readonly ReservationReason[] = [
  'goods_refused',
  'nobody_present',
  'will_not_sign',
];

/** A reservation as its author writes it. */
export const remarkSchema = z
  .object({
    raisedBy: signerRoleSchema,
    reason: reservationReasonSchema,
    /** The real count, weight, plate, temperature or seal number. */
    foundValue: optionalText(40),
    text: text(LIMITS.remarkCharacters).default(''),
    photoFileIds: z.array(digest).max(LIMITS.photosPerConsignment).default([]),
  })
  .refine((entry) => entry.reason !== 'other' || entry.text !== '', {
    path: ['text'],
    message: 'A reservation needs a reason or words',
  })
  .refine((entry) => !MEASURED_REASONS.includes(entry.reason) || entry.foundValue !== null, {
    path: ['foundValue'],
    message: 'This reason needs the value that was found',
  });
export type Remark = z.infer<typeof remarkSchema>;

export const reservationSchema = remarkSchema.safeExtend({
  id,
  consignmentId: id,
  stage: stopSchema,
  at: instant,
});
export type Reservation = z.infer<typeof reservationSchema>;

export const photosLeft = (entries: Reservation[]): number =>
  entries.reduce<number>(
    (left, entry) => left - entry.photoFileIds.length,
    LIMITS.photosPerConsignment,
  );
