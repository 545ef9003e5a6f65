import { z } from 'zod';
import { linkKindSchema } from '../consignment/links';
import { calendarDate, count, digest, instant } from '../fields';
import { faultSchema } from './verification';

export const complianceReplySchema = z.object({
  decaVersions: z.array(z.object({ number: count, issuedAt: instant, fileId: digest })),
  /** Empty when the audit chain and every hash verify. */
  faults: z.array(faultSchema),
});

export const revokeRequestSchema = z.object({ kind: linkKindSchema });

/** Planned dates, both included. */
export const evidenceRangeSchema = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Is before `from`' });
export type EvidenceRange = z.infer<typeof evidenceRangeSchema>;
