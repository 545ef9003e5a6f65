import { randomUUID } from 'node:crypto';
import type { Company, User } from '@arriero/core/accounts/account';
import type { CompanyEdit, CompanyRecord, NewUser } from '@arriero/core/accounts/administration';
import { Refusal } from '@arriero/core/refusal';
import type { CompanyScope, Database } from '../database/database';
import { ALL_DRIVERS, OFFICE, recordChanges } from '../feed/changes';
import { createUser } from './users';

export const getCompany = ({ db, companyId }: CompanyScope): Promise<CompanyRecord> =>
  db.selectFrom('company').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();

export function createCompany(
  database: Database,
  details: Omit<Company, 'id'>,
  firstAdmin: Omit<NewUser, 'role'>,
): Promise<{ company: Company; admin: User }> {
  return database.inCompany(randomUUID(), async (scope) => {
    const company = await scope.db
      .insertInto('company')
      .values({ ...details, id: scope.companyId })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new Refusal('duplicate', `Another company has the code ${details.code}`),
      );
    return { company, admin: await createUser(scope, { ...firstAdmin, role: 'admin' }) };
  });
}

export async function editCompany(scope: CompanyScope, edit: CompanyEdit): Promise<CompanyRecord> {
  const { db, companyId: id } = scope;
  const company = await db
    .updateTable('company')
    .set({ ...edit, version: edit.version + 1 })
    .where('id', '=', id)
    .where('version', '=', edit.version)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new Refusal('stale_version', `The company is not at version ${edit.version}`),
    );
  await recordChanges(
    scope,
    [OFFICE, ALL_DRIVERS].map((audience) => ({ audience, entity: 'profile', id })),
  );
  return company;
}
