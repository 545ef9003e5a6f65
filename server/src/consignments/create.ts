import { randomUUID } from 'node:crypto';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { publicLink } from '@arriero/core/consignment/links';
import type { CreateRequest } from '@arriero/core/consignment/officeRequests';
import { createConsignment } from '@arriero/core/consignment/officeRules';
import { partyOf, termsOf } from '@arriero/core/consignment/terms';
import { toInstant } from '@arriero/core/time';
import { sql } from 'kysely';
import { getCompany } from '../accounts/companies';
import type { CompanyScope } from '../database/database';
import { getStoredConsignment, loadConsignments } from './load';
import { resolveReferences } from './references';
import { saveConsignments } from './save';
import { newLinkToken } from './write';

/** Numbers run by company and year, as 2027-000142, and a failed transaction leaves no gap. */
async function reserveNumbers({ db, companyId }: CompanyScope, year: number, count: number) {
  const { lastSerial } = await db
    .insertInto('consignmentCounter')
    .values({ companyId, year, lastSerial: count })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'year'])
        .doUpdateSet((eb) => ({ lastSerial: eb('consignmentCounter.lastSerial', '+', count) })),
    )
    .returning('lastSerial')
    .executeTakeFirstOrThrow();
  return (index: number) => `${year}-${String(lastSerial - count + 1 + index).padStart(6, '0')}`;
}

export async function createConsignments(
  scope: CompanyScope,
  userId: string,
  requests: CreateRequest[],
): Promise<Consignment[]> {
  const { companyId, publicUrl } = scope;
  const company = await getCompany(scope);
  const carrier = partyOf(company);
  const at = toInstant(new Date(), company.timeZone);
  const known = await resolveReferences(scope, requests);
  const numberAt = await reserveNumbers(scope, Number(at.slice(0, 4)), requests.length);

  const changes = requests.map(({ id = randomUUID(), driverId, ...terms }, index) =>
    createConsignment(
      {
        id,
        companyId,
        number: numberAt(index),
        copyUrl: publicLink(publicUrl, 'copy', newLinkToken()),
      },
      termsOf({ ...terms, ...known.plates(terms), carrier }),
      driverId ? known.driver(driverId) : null,
      at,
    ),
  );
  await saveConsignments(scope, userId, changes);
  return changes.map(({ consignment }) => consignment);
}

/** A request repeated with the same id gets the consignment that the first one made. */
export async function createConsignmentOnce(
  scope: CompanyScope,
  userId: string,
  { id = randomUUID(), ...request }: CreateRequest,
): Promise<Consignment> {
  await sql`select pg_advisory_xact_lock(hashtext(${scope.companyId}), hashtext(${id}))`.execute(
    scope.db,
  );
  const [existing] = await loadConsignments(scope, [id]);
  if (existing) return existing;
  await createConsignments(scope, userId, [{ ...request, id }]);
  return (await getStoredConsignment(scope, id)).consignment;
}
