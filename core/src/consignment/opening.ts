import { ChangeBuilder } from './change';
import type { Consignment } from './consignment';
import type { Terms } from './terms';

export type Identity = Pick<Consignment, 'id' | 'companyId' | 'number' | 'source' | 'copyUrl'>;

/** Starts the change that brings a consignment into being, as a draft with no driver. */
export function openConsignment(identity: Identity, terms: Terms, at: string): ChangeBuilder {
  const draft: Consignment = {
    ...terms,
    ...identity,
    status: 'draft',
    timeline: { draft: at },
    cancelReason: null,
    driverId: null,
    driverName: null,
    custody: [],
    signatures: [],
    reservationEntries: [],
    reservations: null,
    amendments: [],
    flags: [],
    scanFileId: null,
    pdfFileId: null,
    docHash: null,
    decaUrl: null,
    decaFileId: null,
    revision: 1,
    version: 0,
    updatedAt: at,
  };
  const { number, source } = identity;
  return new ChangeBuilder(draft, at).record('created', { number, source, terms });
}
