import { z } from 'zod';
import { partySchema } from '../consignment/terms';
import { count, id } from '../fields';
import { clientSchema, vehicleSchema } from './records';

const KEPT_BY_SERVER = { id: true, companyId: true, archived: true, version: true } as const;
export const clientFieldsSchema = clientSchema.omit(KEPT_BY_SERVER);
export const vehicleFieldsSchema = vehicleSchema.omit(KEPT_BY_SERVER);

/** Repeating a request with the same `id` creates nothing twice. */
export const creationFields = { id: id.optional() };

/** `version` is the one that the admin saw: an older one is refused as `stale_version`. */
export const editFields = { version: count, archived: z.boolean().default(false) };

export const clientsReplySchema = z.object({ clients: z.array(clientSchema) });
export const vehiclesReplySchema = z.object({ vehicles: z.array(vehicleSchema) });

export const taxIdQuerySchema = partySchema.pick({ taxId: true, country: true });
export const taxIdReplySchema = z.object({ doubtful: z.boolean() });
