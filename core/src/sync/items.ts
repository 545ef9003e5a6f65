import { z } from 'zod';
import { consignmentSchema, statusSchema } from '../consignment/consignment';
import { linkTokenSchema } from '../consignment/links';
import { stopSchema } from '../consignment/places';
import { reservationSchema } from '../consignment/reservation';
import { signatureSchema } from '../consignment/signature';
import { signedContentSchema } from '../consignment/signedContent';
import { termsSchema } from '../consignment/terms';
import { expenseEntrySchema } from '../expenses/expense';
import { count, digest, id, instant, optional, text } from '../fields';

const item = <Entity extends string, const Op extends string, Payload extends z.ZodType>(
  entity: Entity,
  ops: Op[],
  payload: Payload,
) =>
  z.object({
    /** The idempotency key. */
    id,
    entity: z.literal(entity),
    op: z.literal(ops),
    payload,
    /** The record's version as the phone last heard it from the server. */
    version: count.default(0),
  });

const { number, source, revision, amendments, timeline } = consignmentSchema.shape;
const happening = z.object({ consignmentId: id, at: instant });

/** Far below `count`'s maximum: a revision incremented past that would fail every reply. */
const MAX_OPENING_REVISION = 1_000_000;

/** A scanned draft, or a consignment that a restored server has lost. */
const openingStep = item(
  'consignment',
  ['create'],
  happening.extend({
    number,
    source,
    revision: revision.max(MAX_OPENING_REVISION).default(1),
    terms: termsSchema,
    scanFileId: optional(digest),
    copyToken: optional(linkTokenSchema),
    decaToken: optional(linkTokenSchema),
    /** In a recovery, when it was handed to this driver. Absent if it has since been taken away. */
    heldSince: instant.optional(),
  }),
);
const draftStep = item('draft', ['update'], happening.extend({ terms: termsSchema }));
const statusStep = item(
  'status',
  ['update'],
  happening.extend({ status: statusSchema.extract(['assigned', 'loading', 'in_transit']) }),
);
const arrivalStep = item(
  'arrival',
  ['create'],
  happening.extend({ stop: stopSchema, address: text(320) }),
);
const signatureStep = item(
  'signature',
  ['create'],
  signatureSchema
    .omit({ driverId: true, reservationIds: true })
    .extend({ content: signedContentSchema }),
);
const reservationStep = item('reservation', ['create'], reservationSchema);
/** Carries what the PDF prints, so that the record ends up saying the same. */
const deliveryStep = item(
  'delivery',
  ['create'],
  happening.extend({
    pdfFileId: digest,
    docHash: digest,
    terms: termsSchema,
    amendments,
    timeline,
  }),
);

const stepSchema = z.discriminatedUnion('entity', [
  openingStep,
  draftStep,
  statusStep,
  arrivalStep,
  signatureStep,
  reservationStep,
  deliveryStep,
]);
/** One thing that a driver did to a consignment. */
export type Step = z.infer<typeof stepSchema>;
export type StepOf<Entity extends Step['entity']> = Extract<Step, { entity: Entity }>;

export const syncItemSchema = z.discriminatedUnion('entity', [
  ...stepSchema.options,
  z.discriminatedUnion('op', [
    item('expense', ['create', 'update'], expenseEntrySchema),
    item('expense', ['delete'], z.object({ id })),
  ]),
  /** A null `fileId` deletes it. */
  item('savedSignature', ['update'], z.object({ fileId: digest.nullable() })),
]);
export type SyncItem = z.infer<typeof syncItemSchema>;

export const isStep = (syncItem: SyncItem): syncItem is Step =>
  syncItem.entity !== 'expense' && syncItem.entity !== 'savedSignature';

/** Work that is evidence: the audit trail keeps it even when it cannot be applied. */
export const isSignedWork = ({ entity }: Step): boolean =>
  entity === 'signature' || entity === 'reservation' || entity === 'delivery';

export const timeOfStep = (step: Step): string =>
  step.entity === 'signature' ? step.payload.signedAt : step.payload.at;

/** The files that must be on the server before this item is sent. */
export function filesOfItem(syncItem: SyncItem): string[] {
  switch (syncItem.entity) {
    case 'consignment':
      return syncItem.payload.scanFileId ? [syncItem.payload.scanFileId] : [];
    case 'signature':
      return [syncItem.payload.imageFileId];
    case 'reservation':
      return syncItem.payload.photoFileIds;
    case 'delivery':
      return [syncItem.payload.pdfFileId];
    case 'expense':
      return syncItem.op === 'delete' ? [] : [syncItem.payload.receiptFileId];
    case 'savedSignature':
      return syncItem.payload.fileId ? [syncItem.payload.fileId] : [];
    case 'draft':
    case 'status':
    case 'arrival':
      return [];
  }
}
