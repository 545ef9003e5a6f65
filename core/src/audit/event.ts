import { z } from 'zod';
import { count, digest, id, instant } from '../fields';

export const auditActionSchema = z.enum([
  'created',
  'edited',
  'amended',
  'assigned',
  'reassigned',
  'cancelled',
  'flags_dismissed',
  'status_changed',
  'arrived',
  'signed',
  'signature_superseded',
  'reservation_added',
  'delivered',
  'edit_overridden',
  'handover_undone',
  'work_kept',
  'work_refused',
  'deca_issued',
  'links_revoked',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEventSchema = z.object({
  id,
  consignmentId: id,
  /** The event's place in its consignment's chain, from 1. */
  sequence: count,
  /** Null for what the server does by itself. */
  userId: id.nullable(),
  action: auditActionSchema,
  /** By the clock of whoever did it. */
  at: instant,
  /** By the server's clock. */
  receivedAt: instant,
  payload: z.record(z.string(), z.unknown()),
  payloadHash: digest,
  previousHash: digest.nullable(),
  hash: digest,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** An event as a rule reports it, before the server chains it. */
export type AuditEntry = Pick<AuditEvent, 'action' | 'at' | 'payload'>;

export const auditReplySchema = z.object({
  events: z.array(auditEventSchema.extend({ userName: z.string().nullable() })),
});
export type AuditReply = z.infer<typeof auditReplySchema>;
