import { decaStateOf, missingFromDeca } from '@arriero/core/compliance/deca';
import type { Consignment } from '@arriero/core/consignment/consignment';

/** The required data that the DeCA lacks; empty when the consignment needs no DeCA. */
export function getMissingDecaData(consignment: Consignment) {
  const needsDeca = consignment.status !== 'cancelled' && decaStateOf(consignment) !== 'notNeeded';
  return needsDeca ? missingFromDeca(consignment) : [];
}
