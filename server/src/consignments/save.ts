import type { Change } from '@arriero/core/consignment/change';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { sql } from 'kysely';
import type { CompanyScope } from '../database/database';
import { getStoredConsignment } from './load';
import { prepareWrites, type Outcome } from './write';

/** Saves each consignment with its audit chain. `userId` is null for the server's own doing. */
export async function saveConsignments(
  scope: CompanyScope,
  userId: string | null,
  outcomes: Outcome[],
): Promise<void> {
  const { writes, audiences } = prepareWrites(outcomes, userId);
  const writeArray = sql`array(select jsonb_array_elements(${JSON.stringify(writes)}))`;
  await sql`select save_consignments(${scope.companyId}, ${writeArray})`.execute(scope.db);
  for (const audience of audiences) scope.audiences.add(audience);
}

/** Locks a consignment, puts it to a rule and saves what the rule decides. */
export async function changeConsignment(
  scope: CompanyScope,
  userId: string | null,
  id: string,
  rule: (consignment: Consignment) => Change | Promise<Change>,
): Promise<Consignment> {
  await scope.db
    .selectFrom('consignment')
    .select('id')
    .where('companyId', '=', scope.companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  const before = await getStoredConsignment(scope, id);
  const change = await rule(before.consignment);
  await saveConsignments(scope, userId, [{ ...change, before }]);
  return change.consignment;
}
