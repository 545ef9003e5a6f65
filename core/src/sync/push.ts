import { z } from 'zod';
import { statusSchema } from '../consignment/consignment';
import { count } from '../fields';
import { LIMITS } from '../limits';
import { problemSchema } from '../refusal';

/** Each item is checked on its own against `syncItemSchema`, so a bad one fails no other. */
export const pushRequestSchema = z.object({ items: z.array(z.unknown()).max(LIMITS.itemsPerSync) });

const pushResultSchema = z.discriminatedUnion('outcome', [
  /** Applied. A consignment's step also gets the version and status that it led to. */
  z.object({
    id: z.string(),
    outcome: z.literal('accepted'),
    version: count.optional(),
    status: statusSchema.optional(),
  }),
  /** It raced with another change. The server holds it, applied or in the audit trail. */
  z.object({
    id: z.string(),
    outcome: z.literal('conflict'),
    version: count,
    status: statusSchema,
  }),
  /** `id` is null for an item that had none. Sending it again has it judged again. */
  z.object({ id: z.string().nullable(), outcome: z.literal('refused'), error: problemSchema }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushReplySchema = z.object({ results: z.array(pushResultSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;
