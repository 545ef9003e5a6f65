import { z } from 'zod';
import { calendarDate, id, text } from '../fields';
import { consignmentSchema, statusSchema } from './consignment';

export const consignmentFilterSchema = z.object({
  /** The start of a number, reference, client, town or plate. */
  q: text(120).optional(),
  status: statusSchema.optional(),
  driverId: id.optional(),
  /** Planned dates, both included. */
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  flagged: z.stringbool().optional(),
});
export type ConsignmentFilter = z.infer<typeof consignmentFilterSchema>;

export const searchQuerySchema = consignmentFilterSchema.extend({
  /** The previous page's `nextPage`. */
  page: text(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** Latest planned date first. */
export const searchReplySchema = z.object({
  consignments: z.array(consignmentSchema),
  nextPage: z.string().nullable(),
  /** A `since` for the pull that reports whatever changes after this reply. */
  cursor: z.string(),
});
export type SearchReply = z.infer<typeof searchReplySchema>;

export const driversReplySchema = z.object({
  drivers: z.array(z.object({ id, name: z.string() })),
});
