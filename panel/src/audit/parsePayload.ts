import type { AuditAction, AuditEvent } from '@arriero/core/audit/event';
import { statusSchema } from '@arriero/core/consignment/consignment';
import { linkKindSchema } from '@arriero/core/consignment/links';
import { stopSchema } from '@arriero/core/consignment/places';
import { reservationSchema } from '@arriero/core/consignment/reservation';
import { signatureSchema } from '@arriero/core/consignment/signature';
import { termsSchema } from '@arriero/core/consignment/terms';
import { count, digest } from '@arriero/core/fields';
import { problemSchema } from '@arriero/core/refusal';
import { syncItemSchema } from '@arriero/core/sync/items';
import { z } from 'zod';

const definePayload = <Action extends AuditAction, Shape extends z.ZodRawShape>(
  actions: Action[],
  shape: Shape,
) => z.object({ action: z.literal(actions), ...shape });

const driverSchema = z.object({ name: z.string() });

const payloadSchema = z.discriminatedUnion('action', [
  definePayload(['edited', 'amended', 'edit_overridden'], {
    from: termsSchema.partial(),
    to: termsSchema.partial(),
  }),
  definePayload(['assigned', 'reassigned', 'handover_undone'], {
    from: driverSchema.nullable(),
    to: driverSchema,
  }),
  definePayload(['status_changed'], { status: statusSchema }),
  definePayload(['arrived'], { stop: stopSchema, address: z.string() }),
  definePayload(['signed'], { signature: signatureSchema }),
  definePayload(['reservation_added'], { reservation: reservationSchema }),
  definePayload(['delivered'], { docHash: digest }),
  definePayload(['work_kept', 'work_refused'], {
    item: syncItemSchema,
    problem: problemSchema.optional(),
  }),
  definePayload(['deca_issued'], { number: count }),
  definePayload(['links_revoked'], { kind: linkKindSchema }),
]);

/** The typed payload of `event`; undefined if its action has no details or the payload is corrupt. */
export const parsePayload = ({ action, payload }: AuditEvent) =>
  payloadSchema.safeParse({ ...payload, action }).data;
