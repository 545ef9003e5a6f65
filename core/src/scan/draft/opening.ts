import type { Consignment } from '../../consignment/consignment';
import type { Terms } from '../../consignment/terms';
import { hashContent } from '../../hashing';
import type { Step, StepOf } from '../../sync/items';
import { draftStep } from '../../sync/steps';
import type { ScannedNote } from '../recognition';
import { fillStopCountries } from './terms';

/** Crockford's base 32: no I, L, O or U, which are misread and misheard. */
const SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const TOKEN_LENGTH = 32;

/**
 * Such as `7K3M-9QXD-2F4A`. No number of the panel's has that form, and its 60 bits need no word
 * with other phones: a company with a million drafts has a one in two million chance of a pair.
 */
function createDraftNumber(consignmentId: string): string {
  const digest = hashContent([consignmentId]);
  return 'xxxx-xxxx-xxxx'.replace(/x/g, (_, index: number) =>
    SYMBOLS.charAt(parseInt(digest.slice(2 * index, 2 * index + 2), 16) % SYMBOLS.length),
  );
}

/** The step that brings a scanned draft into being. `newId` gives random UUIDs. */
export function scanStep(
  terms: Terms,
  scanFileId: string,
  at: string,
  newId: () => string,
): StepOf<'consignment'> {
  const consignmentId = newId();
  return {
    id: newId(),
    entity: 'consignment',
    op: 'create',
    version: 0,
    payload: {
      consignmentId,
      at,
      number: createDraftNumber(consignmentId),
      source: 'scan',
      revision: 1,
      terms,
      scanFileId,
      copyToken: hashContent([newId(), newId()]).slice(0, TOKEN_LENGTH),
      decaToken: null,
    },
  };
}

/** The steps that store `terms`, in a saved draft or a new one, and leave it in `status`. */
export function buildDraftSteps(
  source: Consignment | ScannedNote,
  terms: Terms,
  status: 'draft' | 'assigned',
  at: string,
  newId: () => string,
): [Step, ...Step[]] {
  // A saved draft keeps its blank countries, so that the form still marks their defaults.
  const storedTerms = status === 'assigned' ? fillStopCountries(terms) : terms;
  const saveStep =
    'id' in source
      ? draftStep(source, storedTerms, { id: newId(), at })
      : scanStep(storedTerms, source.scanFileId, at, newId);
  if (status === 'draft') return [saveStep];
  const assignStep: StepOf<'status'> = {
    id: newId(),
    entity: 'status',
    op: 'update',
    version: saveStep.version,
    payload: { consignmentId: saveStep.payload.consignmentId, status, at },
  };
  return [saveStep, assignStep];
}
