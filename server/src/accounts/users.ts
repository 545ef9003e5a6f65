import { randomUUID } from 'node:crypto';
import {
  userRecordSchema,
  type NewUser,
  type UserEdit,
  type UserRecord,
} from '@arriero/core/accounts/administration';
import { Refusal } from '@arriero/core/refusal';
import { hash } from '@node-rs/argon2';
import type { CompanyScope } from '../database/database';
import { isUniqueViolation } from '../database/errors';
import { recordChanges } from '../feed/changes';
import { found } from '../http/errors';

const USER_COLUMNS = userRecordSchema.keyof().options;

export const selectUsers = ({ db, companyId }: CompanyScope) =>
  db.selectFrom('appUser').select(USER_COLUMNS).where('companyId', '=', companyId).orderBy('name');

export const getUser = async (scope: CompanyScope, id: string): Promise<UserRecord> =>
  found(await selectUsers(scope).where('id', '=', id).executeTakeFirst(), 'user');

function refuseTakenEmail(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  const message = 'Another user has this e-mail';
  throw new Refusal('duplicate', message, { fields: [{ path: 'email', message }] });
}

const updateUser = ({ db, companyId }: CompanyScope, id: string) =>
  db.updateTable('appUser').where('companyId', '=', companyId).where('id', '=', id);

const deleteSessions = ({ db, companyId }: CompanyScope, userId: string) =>
  db.deleteFrom('session').where('companyId', '=', companyId).where('userId', '=', userId);

export async function createUser(
  { db, companyId }: CompanyScope,
  { password, ...details }: NewUser,
): Promise<UserRecord> {
  return db
    .insertInto('appUser')
    .values({ ...details, companyId, id: randomUUID(), passwordHash: await hash(password) })
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(refuseTakenEmail);
}

export async function editUser(
  scope: CompanyScope,
  id: string,
  edit: UserEdit,
): Promise<UserRecord> {
  const { db, companyId } = scope;
  // Edits take turns, so that two admins cannot each remove the other.
  await db
    .selectFrom('company')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
  const before = await getUser(scope, id);
  if (edit.version !== undefined && edit.version !== before.version) {
    throw new Refusal('stale_version', `The user is not at version ${edit.version}`);
  }
  const user = { ...before, ...edit, version: before.version + 1 };
  const { role, name, email, disabled, version } = user;
  await updateUser(scope, id)
    .set({ role, name, email, disabled, version })
    .execute()
    .catch(refuseTakenEmail);
  await selectUsers(scope)
    .where('role', '=', 'admin')
    .where('disabled', '=', false)
    .executeTakeFirstOrThrow(() => new Refusal('last_admin', 'A company needs one active admin'));

  // A disabled user's logins are kept only to tell their phones why; none comes back to life.
  const isEnabledAgain = before.disabled && !disabled;
  // A phone stores and syncs by the role that it signed in with, so a login never changes role.
  if (isEnabledAgain || role !== before.role) await deleteSessions(scope, id).execute();
  await recordChanges(scope, [{ audience: id, entity: 'profile', id }]);
  return user;
}

/** Ends every login of the user, except the one to keep. */
export async function setPassword(
  scope: CompanyScope,
  id: string,
  password: string,
  sessionToKeep = '',
): Promise<void> {
  const passwordHash = await hash(password);
  found(
    await updateUser(scope, id).set({ passwordHash }).returning('id').executeTakeFirst(),
    'user',
  );
  await deleteSessions(scope, id).where('id', '<>', sessionToKeep).execute();
}

export async function setSavedSignature(
  scope: CompanyScope,
  id: string,
  fileId: string | null,
): Promise<void> {
  await updateUser(scope, id).set({ savedSignatureFileId: fileId }).execute();
  await scope.db
    .updateTable('upload')
    .set({ savedSignature: true })
    .where('companyId', '=', scope.companyId)
    .where('userId', '=', id)
    .where('fileId', '=', fileId)
    .execute();
  await recordChanges(scope, [{ audience: id, entity: 'profile', id }]);
}
