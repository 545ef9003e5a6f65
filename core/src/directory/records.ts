import { z } from 'zod';
import { contactFields, partySchema, plate, trailerPlate } from '../consignment/terms';
import { count, id, latitude, longitude, optional, requiredText } from '../fields';

const recordFields = { id, companyId: id, archived: z.boolean(), version: count };

/** A party kept in the company's address book. Consignments hold their own copy of it. */
export const clientSchema = partySchema.extend({
  ...recordFields,
  ...contactFields,
  kind: z.enum(['shipper', 'consignee', 'carrier']),
  name: requiredText(120),
  lat: optional(latitude),
  lng: optional(longitude),
});
export type Client = z.infer<typeof clientSchema>;

export const vehicleSchema = z.object({ ...recordFields, plate: plate.min(1), trailerPlate });
export type Vehicle = z.infer<typeof vehicleSchema>;
