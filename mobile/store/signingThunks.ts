import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Remark } from '@arriero/core/consignment/reservation';
import { nextAction } from '@arriero/core/consignment/status';
import { Refusal, refuseIfMissing } from '@arriero/core/refusal';
import {
  asDelivered,
  deliveryStep,
  reservationStep,
  signatureStep,
  type Signing,
} from '@arriero/core/sync/steps';
import { printEcmr } from '@/services/documents/printEcmr';
import { stampOf } from '@/services/runtime';
import { selectConsignment } from './consignmentsSlice';
import { selectRecentFix } from './locationSlice';
import { createUserThunk } from './thunk';

/** Drawn just now, or the driver's saved one. */
export type SignatureImage = { png: Uint8Array } | { fileId: string };

interface SignatureTaken extends Pick<Signing, 'role' | 'signerName' | 'signerIdDoc'> {
  /** The consignment as the signer saw it. */
  shown: Consignment;
  image: SignatureImage;
}

export const sign = createUserThunk(
  'signing/sign',
  async ({ shown, image, ...signer }: SignatureTaken, { services, runtime, getState }) => {
    const { files, work, user, deviceId } = services;
    const imageFileId = 'png' in image ? await files.store(image.png, 'image/png') : image.fileId;
    const { lat = null, lng = null } = selectRecentFix(getState(), runtime.now().getTime()) ?? {};
    const signing = { ...signer, imageFileId, lat, lng, deviceId, driverId: user.id };
    await work.recordSteps([signatureStep(shown, signing, stampOf(runtime))]);
  },
);

export const addReservation = createUserThunk(
  'signing/addReservation',
  ({ consignment, remark }: { consignment: Consignment; remark: Remark }, { services, runtime }) =>
    services.work.recordSteps([reservationStep(consignment, remark, stampOf(runtime))]),
);

/** Nothing is recorded until the PDF is stored, so a failure leaves the consignment in transit. */
export const deliver = createUserThunk(
  'signing/deliver',
  async (consignmentId: string, { services, device, runtime, getState }) => {
    const consignment = selectConsignment(getState(), consignmentId);
    if (consignment?.status !== 'in_transit') {
      throw new Refusal('wrong_status', 'Only a consignment in transit can be delivered');
    }
    const next = nextAction(consignment, services.user.id);
    if (next?.kind === 'sign') refuseIfMissing([`${next.role}Signature`]);

    const stamp = stampOf(runtime);
    const docHash = await printEcmr(asDelivered(consignment, stamp.at), services.files, device);
    await services.work.recordSteps([deliveryStep(consignment, docHash, stamp)]);
  },
);

/** The delivered PDF, which is never made again, or else the note as it stands. */
export const openEcmr = createUserThunk(
  'signing/openEcmr',
  async (consignment: Consignment, { services: { files }, device }) =>
    files.open(consignment.pdfFileId ?? (await printEcmr(consignment, files, device))),
);
