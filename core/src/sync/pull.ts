import { z } from 'zod';
import { profileSchema } from '../accounts/account';
import { consignmentSchema } from '../consignment/consignment';
import { clientSchema, vehicleSchema } from '../directory/records';
import { expenseSchema } from '../expenses/expense';
import { id, text } from '../fields';
import { LIMITS } from '../limits';

export const pullQuerySchema = z.object({
  /** The previous reply's `cursor`; empty to start from the beginning. */
  since: text(200).default(''),
  /** Seconds to hold the request while there is nothing new. */
  wait: z.coerce.number().int().min(0).max(LIMITS.heldPullSeconds).default(0),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = z.object({
  consignments: z.array(consignmentSchema),
  /** Consignments that this driver once held and another now holds. */
  withdrawnIds: z.array(id),
  expenses: z.array(expenseSchema),
  deletedExpenseIds: z.array(id),
  clients: z.array(clientSchema),
  vehicles: z.array(vehicleSchema),
  /** On the first page of a full pull, and whenever the user or the company changes. */
  profile: profileSchema.nullable(),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** `since` could not be honoured, as after a restore: this page starts a full pull. */
  reset: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
