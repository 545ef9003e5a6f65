import { z } from 'zod';
import {
  addressFields,
  calendarDate,
  count,
  id,
  latitude,
  longitude,
  optional,
  optionalText,
  text,
} from '../fields';
import { LIMITS } from '../limits';
import { goodsLineSchema } from './goods';

export const partySchema = z.object({
  name: text(120),
  taxId: text(24).default(''),
  ...addressFields,
});
export type Party = z.infer<typeof partySchema>;

export const contactFields = { contactName: optionalText(120), contactPhone: optionalText(32) };
export const plate = text(16);
export const trailerPlate = optionalText(16);

/**
 * What the note says. Names, addresses and plates are copies, so editing a client or a vehicle
 * changes no document; the ids only remember where a copy came from.
 */
export const termsSchema = z.object({
  carrier: partySchema,
  shipperId: optional(id),
  shipper: partySchema,
  consigneeId: optional(id),
  consignee: partySchema,
  /** The "cargador contractual", when it is not the shipper. */
  contractingShipper: optional(partySchema),

  loadAddress: addressFields.address,
  loadPostcode: addressFields.postcode,
  loadTown: addressFields.town,
  loadCountry: addressFields.country,
  loadLat: optional(latitude),
  loadLng: optional(longitude),
  loadContactName: contactFields.contactName,
  loadContactPhone: contactFields.contactPhone,

  unloadAddress: addressFields.address,
  unloadPostcode: addressFields.postcode,
  unloadTown: addressFields.town,
  unloadCountry: addressFields.country,
  unloadLat: optional(latitude),
  unloadLng: optional(longitude),
  unloadContactName: contactFields.contactName,
  unloadContactPhone: contactFields.contactPhone,

  vehicleId: optional(id),
  plate: plate.default(''),
  trailerPlate,

  plannedDate: calendarDate,
  plannedDeliveryDate: optional(calendarDate),
  goodsLines: z.array(goodsLineSchema).max(LIMITS.goodsLines),

  reference: optionalText(60),
  priceCents: optional(count),
  contractReference: optionalText(120),
  instructions: optionalText(LIMITS.remarkCharacters),
  specialPermit: optionalText(120),
});
export type Terms = z.infer<typeof termsSchema>;

export function pickTerms<Key extends keyof Terms>(source: Terms, keys: readonly Key[]) {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Terms, Key>;
}

const TERM_KEYS = termsSchema.keyof().options;

/** The terms alone, out of a consignment that holds more. */
export const termsOf = (source: Terms): Terms => pickTerms(source, TERM_KEYS);

/** A company or client as a note copies it. */
export const partyOf = (source: Party): Party => partySchema.parse(source);
