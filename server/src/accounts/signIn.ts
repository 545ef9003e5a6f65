import type { LoginRequest, PasswordChange, Session } from '@arriero/core/accounts/account';
import { Refusal } from '@arriero/core/refusal';
import { hash, verify } from '@node-rs/argon2';
import type { FastifyRequest } from 'fastify';
import type { CompanyScope } from '../database/database';
import { renewSession, startSession } from './sessions';
import { throttled } from './throttle';
import { setPassword } from './users';

const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'Wrong company code, e-mail or password');

const credentialsOf = ({ db, companyId }: CompanyScope, email: string) =>
  db
    .selectFrom('appUser')
    .select(['companyId', 'id', 'passwordHash'])
    .where('companyId', '=', companyId)
    .where('email', '=', email);

export async function signIn(
  { server, ip }: FastifyRequest,
  { companyCode, email, password }: LoginRequest,
): Promise<Session> {
  const { database } = server;
  const company = await database.unscoped
    .selectFrom('company')
    .select('id')
    .where('code', '=', companyCode)
    .executeTakeFirst();
  const account =
    company &&
    (await database.inCompany(company.id, (scope) =>
      credentialsOf(scope, email).executeTakeFirst(),
    ));

  const isRight = await throttled(
    database,
    { account: `${companyCode} ${email}`, address: ip },
    () =>
      // An unknown account takes as long to refuse as a known one.
      account ? verify(account.passwordHash, password) : hash(password).then(() => false),
  );
  if (!account || !isRight) throw wrongCredentials();

  const refreshToken = await database.inCompany(account.companyId, async (scope) => {
    // A reset made while the password was being checked must end this login too.
    await credentialsOf(scope, email)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrongCredentials);
    return startSession(scope, account.id);
  });
  return renewSession(server, refreshToken);
}

/** Ends the user's other logins. */
export async function changeOwnPassword(
  request: FastifyRequest,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { server, user, session, ip } = request;
  const { passwordHash } = await request.inCompany((scope) =>
    credentialsOf(scope, user.email).executeTakeFirstOrThrow(),
  );
  const isRight = await throttled(server.database, { account: user.id, address: ip }, () =>
    verify(passwordHash, currentPassword),
  );
  if (!isRight) throw new Refusal('wrong_password', 'The current password is wrong');
  await request.inCompany((scope) => setPassword(scope, user.id, newPassword, session?.id));
}
