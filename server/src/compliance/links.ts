import { ChangeBuilder } from '@arriero/core/consignment/change';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { LinkKind } from '@arriero/core/consignment/links';
import { hasEnded } from '@arriero/core/consignment/status';
import { toInstant } from '@arriero/core/time';
import { sql } from 'kysely';
import { getCompany } from '../accounts/companies';
import { getStoredConsignment } from '../consignments/load';
import { changeConsignment } from '../consignments/save';
import { newLinkToken } from '../consignments/write';
import type { CompanyScope, Database } from '../database/database';
import { readFile } from '../files/files';

const FILE_COLUMN = { copy: 'pdfFileId', deca: 'decaFileId' } as const;

/** What a link leads to; undefined when it is unknown, revoked or closed by age. */
export async function followLink(database: Database, kind: LinkKind, token: string) {
  const { rows } = await sql<{
    companyId: string;
    consignmentId: string;
  }>`select * from follow_link(${token})`.execute(database.unscoped);
  const [link] = rows;
  if (!link) return undefined;

  return database.inCompany(link.companyId, async (scope) => {
    const target = await scope.db
      .selectFrom('consignment')
      .select(['number', 'status', `${FILE_COLUMN[kind]} as fileId`])
      .where((eb) => eb.and({ companyId: link.companyId, id: link.consignmentId }))
      .where(`${kind}Token`, '=', token)
      .where(sql<boolean>`coalesce(ended_at, now()) > now() - interval '1 year'`)
      .executeTakeFirst();
    return (
      target && {
        ...target,
        file: target.fileId ? await readFile(scope, target.fileId) : undefined,
      }
    );
  });
}

async function openLink({ db, companyId }: CompanyScope, consignmentId: string): Promise<string> {
  const token = newLinkToken();
  await db.insertInto('publicLink').values({ token, companyId, consignmentId }).execute();
  return token;
}

/** A trip that has not ended still needs the link, so it gets a new address. */
export const revokeLink = (
  scope: CompanyScope,
  userId: string,
  id: string,
  kind: LinkKind,
): Promise<Consignment> =>
  changeConsignment(scope, userId, id, async ({ status }) => {
    await scope.db
      .updateTable('consignment')
      .set(`${kind}Token`, hasEnded(status) ? null : await openLink(scope, id))
      .where((eb) => eb.and({ companyId: scope.companyId, id }))
      .execute();
    const { consignment } = await getStoredConsignment(scope, id);
    const now = toInstant(new Date(), (await getCompany(scope)).timeZone);
    return new ChangeBuilder(consignment, now).record('links_revoked', { kind }).finish();
  });
