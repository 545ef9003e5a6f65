import { z } from 'zod';
import { partySchema } from '../consignment/terms';
import { id } from '../fields';
import { clientSchema, vehicleSchema } from './records';

/** `version` is the one that the admin saw: an older one is refused as `stale_version`. */
export const clientEditSchema = clientSchema.omit({ id: true, companyId: true });
export type ClientEdit = z.infer<typeof clientEditSchema>;
export const vehicleEditSchema = vehicleSchema.omit({ id: true, companyId: true });
export type VehicleEdit = z.infer<typeof vehicleEditSchema>;

const ONLY_IN_EDITS = { archived: true, version: true } as const;

/** Repeating a request with the same `id` creates nothing twice. */
export const newClientSchema = clientEditSchema.omit(ONLY_IN_EDITS).extend({ id: id.optional() });
export type NewClient = z.infer<typeof newClientSchema>;
export const newVehicleSchema = vehicleEditSchema.omit(ONLY_IN_EDITS).extend({ id: id.optional() });
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const clientsReplySchema = z.object({ clients: z.array(clientSchema) });
export const vehiclesReplySchema = z.object({ vehicles: z.array(vehicleSchema) });

export const taxIdQuerySchema = partySchema.pick({ taxId: true, country: true });
export const taxIdReplySchema = z.object({ doubtful: z.boolean() });
