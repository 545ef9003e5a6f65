import type { AuditEvent } from '@arriero/core/audit/event';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { FileType } from '@arriero/core/files';
import { filesOfItem, syncItemSchema } from '@arriero/core/sync/items';
import { sql } from 'kysely';
import { getStoredConsignment, loadAuditTrail } from '../consignments/load';
import type { CompanyScope } from '../database/database';
import { loadDecaVersions } from './deca';

const EXTENSIONS: Record<FileType, string> = {
  'image/png': '.png',
  'image/jpeg': '.jpg',
  'application/pdf': '.pdf',
};

export const signatureStem = (at: number, role: string) => `signatures/${at + 1}-${role}`;

const numbered = (stem: string, ids: string[]) =>
  ids.map((id, at) => ({ id, stem: `${stem}-${at + 1}` }));

const filesOnNote = ({ pdfFileId, scanFileId, signatures, reservationEntries }: Consignment) => [
  ...(pdfFileId ? [{ id: pdfFileId, stem: 'e-CMR' }] : []),
  ...(scanFileId ? [{ id: scanFileId, stem: 'paper-note' }] : []),
  ...signatures.map(({ imageFileId, role }, at) => ({
    id: imageFileId,
    stem: signatureStem(at, role),
  })),
  ...reservationEntries.flatMap(({ photoFileIds }, at) =>
    numbered(`photos/reservation-${at + 1}`, photoFileIds),
  ),
];

/** Work that was refused, or came after the end, has files that only its audit event names. */
function filesKeptWith({ sequence, payload }: AuditEvent) {
  const { data: item } = syncItemSchema.optional().safeParse(payload.item);
  return item ? numbered(`audit/event-${sequence}`, filesOfItem(item)) : [];
}

/** All that is stored of a consignment, with each file named and hashed as it lies now. */
export async function loadRecord(scope: CompanyScope, id: string) {
  const { consignment, head } = await getStoredConsignment(scope, id);
  // A change that commits between these reads belongs to a later record.
  const events = (await loadAuditTrail(scope, id)).filter(
    ({ sequence }) => sequence <= head.sequence,
  );
  const decaVersions = (await loadDecaVersions(scope, id)).map(
    ({ fileId, content: { number, issuedAt } }) => ({ number, issuedAt, fileId }),
  );

  const named = [
    ...filesOnNote(consignment),
    ...decaVersions.map(({ number, fileId }) => ({ id: fileId, stem: `DeCA-${number}` })),
    ...events.flatMap(filesKeptWith),
  ];
  const stored = await scope.db
    .selectFrom('file')
    .select(['id', 'type', sql<string>`encode(sha256(bytes), 'hex')`.as('digest')])
    .where('companyId', '=', scope.companyId)
    .where('id', '=', sql<string>`any(${named.map((file) => file.id)})`)
    .execute();
  const files = named.map(({ id, stem }) => {
    const file = stored.find((candidate) => candidate.id === id);
    return { id, name: stem + (file ? EXTENSIONS[file.type] : ''), digest: file?.digest };
  });
  return { consignment, head, events, decaVersions, files };
}
