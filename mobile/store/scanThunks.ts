import { z } from 'zod';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { partyOf } from '@arriero/core/consignment/terms';
import type { Draft } from '@arriero/core/scan/draft/form';
import { buildDraftSteps } from '@arriero/core/scan/draft/opening';
import { termsOfDraft, type Directory } from '@arriero/core/scan/draft/terms';
import { NOTHING_READ, type ScannedNote } from '@arriero/core/scan/recognition';
import { toInstant } from '@arriero/core/time';
import type { Sql } from '@/services/database/database';
import { listClients, listVehicles } from '@/services/database/directory';
import { readProfile } from '@/services/database/keyValues';
import { Unreachable } from '@/services/failure';
import { shrinkImage } from '@/services/photos/shrinkImage';
import { createUserThunk } from './thunk';

/** About 200 dpi on A4, which the small print of a CMR form needs. */
const SCAN_PIXELS = 4_000_000;

export const scanNote = createUserThunk(
  'scan/scanNote',
  async (photoUri: string, { services, device }): Promise<ScannedNote> => {
    const imageUri = await shrinkImage(photoUri, SCAN_PIXELS);
    const bytes = await device.files.readUri(imageUri);
    const scanFileId = await services.files.store(bytes, 'image/jpeg');
    // A recognizer error opens the blank draft too, so that the driver can still type the note.
    const recognition = await device.recognizer.recognize(imageUri).catch(() => NOTHING_READ);
    return { scanFileId, recognition };
  },
);

async function readDirectory(sql: Sql): Promise<Directory> {
  return { clients: await listClients(sql), vehicles: await listVehicles(sql) };
}

export const loadDirectory = createUserThunk('scan/loadDirectory', (_, { services }) =>
  services.database.read(readDirectory),
);

/** The form values that were read with low confidence, by field path. */
const doubtfulValuesSchema = z.record(z.string(), z.string());
export type DoubtfulValues = z.infer<typeof doubtfulValuesSchema>;

const getDoubtfulValuesKey = (consignmentId: string) => `scan/doubtfulValues/${consignmentId}`;

/** Resolves to null for a draft that is unsaved, or was scanned on another phone. */
export const loadDoubtfulValues = createUserThunk(
  'scan/loadDoubtfulValues',
  async (consignmentId: string | null, { services }) =>
    consignmentId
      ? services.cache.get(getDoubtfulValuesKey(consignmentId), doubtfulValuesSchema)
      : null,
);

interface SaveDraftRequest {
  /** The draft as last saved, or the scan from which to create one. */
  source: Consignment | ScannedNote;
  draft: Draft;
  doubtfulValues: DoubtfulValues;
  /** With `assigned`, an incomplete draft is refused and nothing is written. */
  status: 'draft' | 'assigned';
}

/** Resolves to the consignment's id. */
export const saveDraft = createUserThunk(
  'scan/saveDraft',
  async ({ source, draft, doubtfulValues, status }: SaveDraftRequest, { services, runtime }) => {
    const profile = await services.database.read(readProfile);
    if (!profile) throw new Unreachable('The profile has not been pulled yet');
    const terms = termsOfDraft(draft, {
      ...(await services.database.read(readDirectory)),
      carrier: partyOf(profile.company),
      saved: 'id' in source ? source : undefined,
      newId: runtime.newId,
    });
    const steps = buildDraftSteps(source, terms, status, toInstant(runtime.now()), runtime.newId);
    const { consignmentId } = steps[0].payload;
    // Written first: an error after `recordSteps` would lead to a retry that duplicates the draft.
    if (status === 'draft' && 'recognition' in source) {
      await services.cache.set(getDoubtfulValuesKey(consignmentId), doubtfulValues);
    }
    await services.work.recordSteps(steps);
    if (status === 'assigned' && 'id' in source) {
      await services.cache.remove(getDoubtfulValuesKey(consignmentId));
    }
    return consignmentId;
  },
);
