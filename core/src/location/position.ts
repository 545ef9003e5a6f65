import { z } from 'zod';
import { statusSchema } from '../consignment/consignment';
import { count, id, instant, latitude, longitude } from '../fields';
import { LIMITS } from '../limits';

export const positionSchema = z.object({
  id,
  consignmentId: id,
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(100_000),
  /** By the phone's clock. */
  recordedAt: instant,
});
export type Position = z.infer<typeof positionSchema>;

/** The driver is whoever sends it. */
export const positionBatchSchema = z.object({
  positions: z.array(positionSchema).max(LIMITS.positionsPerRequest),
  /** The phone's clock as this request left, which tells the server how wrong that clock is. */
  sentAt: instant.optional(),
});
export type PositionBatch = z.infer<typeof positionBatchSchema>;

/** All that were received leave the phone's queue. Doubles and discarded ones are not `kept`. */
export const positionReceiptSchema = z.object({ received: count, kept: count });

const truckSchema = z.object({
  consignmentId: id,
  number: z.string(),
  status: statusSchema,
  loadTown: z.string(),
  unloadTown: z.string(),
  plate: z.string(),
  driverId: id,
  driverName: z.string(),
  /** The current driver's newest, with both times by the server's clock; null if there is none. */
  position: positionSchema.omit({ consignmentId: true }).extend({ receivedAt: instant }).nullable(),
});
/** A consignment that is loading or in transit, and where it was last seen. */
export type Truck = z.infer<typeof truckSchema>;

export const latestPositionsSchema = z.object({
  trucks: z.array(truckSchema),
  /** The server's clock, so that ages are right whatever the reader's says. */
  now: instant,
});
