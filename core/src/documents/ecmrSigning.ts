import type { Consignment } from '../consignment/consignment';
import type { Reservation } from '../consignment/reservation';
import { describeReservation } from '../consignment/reservationWording';
import { currentSignatures, type Signature, type SignerRole } from '../consignment/signature';
import { reservationsAddedAfter } from '../consignment/signedContent';
import { heading, stated, type Entry, type Heading } from './boxes';
import { formatMoment, maskIdDocument } from './format';
import { inBoth, ROLE_WORDING, STAGE_WORDING, WORDS } from './wording';

// What the parties add to the note at the dock: reservations and signatures.

export interface PrintedReservation {
  /** "R1", by which the signatures and the photos refer to it. */
  mark: string;
  entries: Entry[];
  photoFileIds: string[];
}

export interface PrintedSignature extends Pick<Signature, 'imageFileId' | 'contentHash'> {
  entries: Entry[];
}

export interface SignatureBox extends Heading {
  signatures: PrintedSignature[];
}

const BOX_OF_ROLE = { shipper: 22, driver: 23, consignee: 24 } as const;

const markOf = (consignment: Consignment, reservation: Reservation) =>
  `R${consignment.reservationEntries.indexOf(reservation) + 1}`;

export function printedReservation(
  consignment: Consignment,
  reservation: Reservation,
): PrintedReservation {
  const { raisedBy, stage, reason, text, at, photoFileIds } = reservation;
  const earlierSigners = currentSignatures(consignment)
    .filter((signature) => reservationsAddedAfter(consignment, signature).includes(reservation))
    .map(({ signerName, role }) => `${signerName} (${BOX_OF_ROLE[role]})`);
  const finding = inBoth((language) => describeReservation({ ...reservation, text: '' }, language));
  const raiser = inBoth(
    (language) => `${ROLE_WORDING[raisedBy][language]}, ${STAGE_WORDING[stage][language]}`,
  );
  return {
    mark: markOf(consignment, reservation),
    photoFileIds,
    entries: stated([
      { value: reason === 'other' ? null : finding, tone: 'warning' },
      { value: text, tone: 'strong' },
      { label: raiser, value: formatMoment(at) },
      { label: WORDS.addedAfter, value: earlierSigners.join(', ') },
      { label: WORDS.photos, value: photoFileIds.length > 0 ? `${photoFileIds.length}` : null },
    ]),
  };
}

function printedSignature(consignment: Consignment, signature: Signature): PrintedSignature {
  const { signerName, signerIdDoc, signedAt, imageFileId, contentHash } = signature;
  const laterMarks = reservationsAddedAfter(consignment, signature).map((reservation) =>
    markOf(consignment, reservation),
  );
  return {
    imageFileId,
    contentHash,
    entries: stated([
      { value: signerName, tone: 'strong' },
      // The PDF travels to strangers. The record keeps the ID whole.
      { label: WORDS.idDocument, value: signerIdDoc && maskIdDocument(signerIdDoc) },
      { value: formatMoment(signedAt) },
      { label: WORDS.signedBefore, value: laterMarks.join(', '), tone: 'warning' },
    ]),
  };
}

export const signatureBox = (consignment: Consignment, role: SignerRole): SignatureBox => ({
  ...heading(BOX_OF_ROLE[role]),
  signatures: currentSignatures(consignment)
    .filter((signature) => signature.role === role)
    .map((signature) => printedSignature(consignment, signature)),
});

/** The stored images that the note prints. */
export const imagesOfEcmr = (consignment: Consignment) => ({
  signatures: currentSignatures(consignment).map(({ imageFileId }) => imageFileId),
  photos: consignment.reservationEntries.flatMap(({ photoFileIds }) => photoFileIds),
});
