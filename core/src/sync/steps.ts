import type { Consignment } from '../consignment/consignment';
import { tokenOfLink } from '../consignment/links';
import { formatAddress, placeOf } from '../consignment/places';
import type { Remark } from '../consignment/reservation';
import { signatureInBox, type Signature } from '../consignment/signature';
import { signedContentOf } from '../consignment/signedContent';
import { nextStop } from '../consignment/status';
import { termsOf, type Terms } from '../consignment/terms';
import { hashContent } from '../hashing';
import type { Step, StepOf } from './items';

// Builders of a driver's steps, from the consignment as the driver sees it.

/** A new step's own id, and the time on the driver's phone. */
export interface Stamp {
  id: string;
  at: string;
}

const envelope = <Payload>(
  { id: consignmentId, version }: Consignment,
  { id }: Stamp,
  payload: Payload,
) => ({
  id,
  version,
  payload: { ...payload, consignmentId },
});

export const draftStep = (
  consignment: Consignment,
  terms: Terms,
  stamp: Stamp,
): StepOf<'draft'> => ({
  entity: 'draft',
  op: 'update',
  ...envelope(consignment, stamp, { terms, at: stamp.at }),
});

export const statusStep = (
  consignment: Consignment,
  status: StepOf<'status'>['payload']['status'],
  stamp: Stamp,
): StepOf<'status'> => ({
  entity: 'status',
  op: 'update',
  ...envelope(consignment, stamp, { status, at: stamp.at }),
});

export function arrivalStep(consignment: Consignment, stamp: Stamp): StepOf<'arrival'> {
  const stop = nextStop(consignment.status);
  const address = formatAddress(placeOf(consignment, stop));
  return {
    entity: 'arrival',
    op: 'create',
    ...envelope(consignment, stamp, { stop, address, at: stamp.at }),
  };
}

export type Signing = Pick<
  Signature,
  'role' | 'signerName' | 'signerIdDoc' | 'imageFileId' | 'lat' | 'lng' | 'deviceId' | 'driverId'
>;

/** `consignment` must be the one that the signer was shown. */
export function signatureStep(
  consignment: Consignment,
  { driverId, ...signing }: Signing,
  stamp: Stamp,
): StepOf<'signature'> {
  const content = signedContentOf(consignment);
  return {
    entity: 'signature',
    op: 'create',
    ...envelope(consignment, stamp, {
      ...signing,
      id: stamp.id,
      signedAt: stamp.at,
      supersedesId: signatureInBox(consignment, signing.role, driverId)?.id ?? null,
      content,
      contentHash: hashContent(content),
    }),
  };
}

export const reservationStep = (
  consignment: Consignment,
  remark: Remark,
  stamp: Stamp,
): StepOf<'reservation'> => ({
  entity: 'reservation',
  op: 'create',
  ...envelope(consignment, stamp, { ...remark, ...stamp, stage: nextStop(consignment.status) }),
});

/** The consignment as its final PDF shows it. The PDF exists before the step that names it. */
export const asDelivered = (consignment: Consignment, at: string): Consignment => ({
  ...consignment,
  status: 'delivered',
  timeline: { ...consignment.timeline, delivered: at },
});

/** `consignment` must be the one that the PDF was printed from. */
export const deliveryStep = (
  consignment: Consignment,
  docHash: string,
  stamp: Stamp,
): StepOf<'delivery'> => ({
  entity: 'delivery',
  op: 'create',
  ...envelope(consignment, stamp, {
    at: stamp.at,
    pdfFileId: docHash,
    docHash,
    terms: termsOf(consignment),
    amendments: consignment.amendments,
    timeline: consignment.timeline,
  }),
});

/** What gives a restored server back a consignment that it lost, ready for the driver's steps. */
export function recoverySteps(
  consignment: Consignment,
  newId: () => string,
  heldSince?: string,
): Step[] {
  const { number, source, revision, scanFileId, copyUrl, decaUrl, timeline, updatedAt } =
    consignment;
  const stamp = { id: newId(), at: timeline.draft ?? updatedAt };
  const opening: Step = {
    entity: 'consignment',
    op: 'create',
    ...envelope(consignment, stamp, {
      at: stamp.at,
      number,
      source,
      revision,
      terms: termsOf(consignment),
      scanFileId,
      copyToken: copyUrl && tokenOfLink(copyUrl),
      decaToken: decaUrl && tokenOfLink(decaUrl),
      heldSince,
    }),
  };
  return timeline.assigned
    ? [opening, statusStep(consignment, 'assigned', { id: newId(), at: timeline.assigned })]
    : [opening];
}
