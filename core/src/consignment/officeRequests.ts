import { z } from 'zod';
import { addressFields, count, id, latitude, longitude, optional, optionalText } from '../fields';
import type { AmendableTerms } from './amendments';
import { REASON_CHARACTERS } from './consignment';
import { placeTerms } from './places';
import { contactFields, plate, termsSchema } from './terms';

/** The carrier is always the company itself, so the server fills it in. */
export const officeTermsSchema = termsSchema.omit({ carrier: true });

/** Repeating a request with the same `id` creates nothing twice. */
export const createRequestSchema = officeTermsSchema.extend({
  id: id.optional(),
  driverId: optional(id),
});
export type CreateRequest = z.infer<typeof createRequestSchema>;

/** `version` is the one that the admin saw: an older one is refused as `stale_version`. */
export const decisionRequestSchema = z.object({
  version: count,
  reason: optionalText(REASON_CHARACTERS),
});

export const editRequestSchema = officeTermsSchema.extend(decisionRequestSchema.shape);

export const vehicleTermsSchema = termsSchema.pick({
  vehicleId: true,
  plate: true,
  trailerPlate: true,
});
export type VehicleTerms = z.infer<typeof vehicleTermsSchema>;

/** Without `vehicle`, the consignment keeps its vehicle and trailer. */
export const assignRequestSchema = decisionRequestSchema.extend({
  driverId: id,
  vehicle: vehicleTermsSchema.extend({ plate: plate.min(1) }).optional(),
});
export type AssignRequest = z.infer<typeof assignRequestSchema>;

/** Whatever is left out stays as it is. */
export const amendRequestSchema = decisionRequestSchema.extend({
  vehicle: z.object({ vehicleId: optional(id), plate: plate.min(1) }).optional(),
  trailer: termsSchema.pick({ trailerPlate: true }).optional(),
  unloadPlace: z
    .object({
      ...addressFields,
      ...contactFields,
      lat: optional(latitude),
      lng: optional(longitude),
    })
    .optional(),
});
export type AmendRequest = z.infer<typeof amendRequestSchema>;

export const amendedValues = ({
  vehicle,
  trailer,
  unloadPlace,
}: AmendRequest): Partial<AmendableTerms> => ({
  ...vehicle,
  ...trailer,
  ...(unloadPlace && placeTerms('unload', unloadPlace)),
});
