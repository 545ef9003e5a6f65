import { nextDecaVersion, type DecaVersion } from '@arriero/core/compliance/decaVersions';
import { publicLink } from '@arriero/core/consignment/links';
import { toInstant } from '@arriero/core/time';
import { sql } from 'kysely';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { getCompany } from '../accounts/companies';
import { getStoredConsignment, loadAuditTrail } from '../consignments/load';
import { changeConsignment } from '../consignments/save';
import type { CompanyScope } from '../database/database';
import { storeFile } from '../files/files';
import { decaLayout } from './decaLayout';

export type RenderPdf = (layout: TDocumentDefinitions) => Promise<Uint8Array>;

/** Oldest first. */
export const loadDecaVersions = ({ db, companyId }: CompanyScope, consignmentId: string) =>
  db
    .selectFrom('decaVersion')
    .select(['fileId', 'chainSequence', sql<DecaVersion>`content`.as('content')])
    .where((eb) => eb.and({ companyId, consignmentId }))
    .orderBy('number')
    .execute();

/** Issues the control document's next version, if one is due. */
export async function refreshDeca(
  scope: CompanyScope,
  consignmentId: string,
  render: RenderPdf,
): Promise<void> {
  const { db, companyId, publicUrl } = scope;
  // Workers take turns on this lock, while the consignment itself stays free for its driver.
  await sql`select pg_advisory_xact_lock(hashtext('deca'), hashtext(${consignmentId}))`.execute(db);

  const { consignment, head, decaToken } = await getStoredConsignment(scope, consignmentId);
  const issued = await loadDecaVersions(scope, consignmentId);
  const latest = issued.at(-1);
  const trail = latest ? await loadAuditTrail(scope, consignmentId) : [];
  const content = nextDecaVersion(latest?.content, {
    consignment,
    events: trail.slice(latest?.chainSequence, head.sequence),
    url: decaToken && publicLink(publicUrl, 'deca', decaToken),
    now: toInstant(new Date(), (await getCompany(scope)).timeZone),
  });
  if (!content) return;

  const pdf = await render(
    decaLayout(
      consignment.number,
      issued.map((version) => version.content),
      content,
    ),
  );
  const fileId = await storeFile(scope, { type: 'application/pdf', bytes: Buffer.from(pdf) });
  const { number, issuedAt } = content;
  // `version` stays, so that a form which an admin has open does not go stale by itself.
  await changeConsignment(scope, null, consignmentId, (current) => ({
    consignment: { ...current, decaFileId: fileId },
    events: [{ action: 'deca_issued', at: issuedAt, payload: { number, fileId } }],
  }));
  await db
    .insertInto('decaVersion')
    .values({
      companyId,
      consignmentId,
      number,
      fileId,
      content: JSON.stringify(content),
      chainSequence: head.sequence,
    })
    .execute();
}
