import type { Consignment } from '../consignment/consignment';
import type { Reservation } from '../consignment/reservation';
import type { Signature } from '../consignment/signature';
import { hasSignedCurrentTerms, rebuildSignedContent } from '../consignment/signedContent';
import type { Step, StepOf } from './items';
import { statusStep } from './steps';

function rebuildSignatureStep(consignment: Consignment, signature: Signature): Step {
  const { driverId, reservationIds, ...fields } = signature;
  return {
    id: signature.id,
    entity: 'signature',
    op: 'create',
    version: consignment.version,
    payload: { ...fields, content: rebuildSignedContent(consignment, signature) },
  };
}

function rebuildReservationStep({ version }: Consignment, reservation: Reservation): Step {
  return { id: reservation.id, entity: 'reservation', op: 'create', version, payload: reservation };
}

/**
 * Rebuilds this driver's steps from the consignment that they produced. Signatures and
 * reservations keep their item ids, so the server applies each once if two phones send it.
 *
 * Two kinds of signature are left out: another driver's, which the server would attribute to the
 * sender, and one that predates an amendment, whose signed terms are not in `consignment`.
 */
export function rebuildSteps(
  consignment: Consignment,
  driverId: string,
  newId: () => string,
): Step[] {
  const signatures = consignment.signatures.filter(
    (signature) => signature.driverId === driverId && hasSignedCurrentTerms(consignment, signature),
  );
  if (signatures.length === 0) return [];

  // With a signature left out, a status step could be another driver's, or be refused.
  const hasEverySignature = signatures.length === consignment.signatures.length;
  const rebuildStatusStep = (status: StepOf<'status'>['payload']['status']): Step[] => {
    const at = consignment.timeline[status];
    return at && hasEverySignature ? [statusStep(consignment, status, { id: newId(), at })] : [];
  };
  const loadingSignatures = signatures.filter(({ role }) => role !== 'consignee');
  const consigneeSignatures = signatures.filter(({ role }) => role === 'consignee');
  return [
    ...rebuildStatusStep('assigned'),
    ...rebuildStatusStep('loading'),
    ...consignment.reservationEntries.map((entry) => rebuildReservationStep(consignment, entry)),
    ...loadingSignatures.map((signature) => rebuildSignatureStep(consignment, signature)),
    ...rebuildStatusStep('in_transit'),
    ...consigneeSignatures.map((signature) => rebuildSignatureStep(consignment, signature)),
  ];
}
