import { randomBytes } from 'node:crypto';
import type { Session, User } from '@arriero/core/accounts/account';
import { id } from '@arriero/core/fields';
import { Refusal } from '@arriero/core/refusal';
import { subDays } from 'date-fns/subDays';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CompanyScope } from '../database/database';
import { sha256 } from '../digest';
import type { SessionKey } from './accessTokens';
import { getUser } from './users';

export const SESSION_IDLE_DAYS = 90;

export interface ActiveSession {
  id: string;
  user: User;
}

const loginEnded = () => new Refusal('unauthenticated', 'This login has ended; sign in again');
const idleLimit = () => subDays(new Date(), SESSION_IDLE_DAYS);

/** A refresh token starts with its company, so that it can be looked up inside that company. */
function keyOf(refreshToken: string): SessionKey {
  const { data: companyId } = id.safeParse(refreshToken.split('.')[0]);
  if (!companyId) throw loginEnded();
  return { companyId, sessionId: sha256(refreshToken) };
}

export async function authenticate({ server, headers }: FastifyRequest): Promise<ActiveSession> {
  const token = headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const key = token && (await server.accessTokens.read(token));
  if (!key) throw new Refusal('unauthenticated', 'The access token is missing, wrong or expired');
  const { companyId, sessionId } = key;
  const user = await server.database.callBatched<User | null>(
    'read_session_users',
    companyId,
    sessionId,
  );
  if (!user || user.disabled) throw loginEnded();
  return { id: sessionId, user };
}

/** Returns the new session's refresh token. */
export async function startSession(
  { db, companyId }: CompanyScope,
  userId: string,
): Promise<string> {
  const refreshToken = `${companyId}.${randomBytes(32).toString('base64url')}`;
  const { sessionId } = keyOf(refreshToken);
  await db.insertInto('session').values({ companyId, id: sessionId, userId }).execute();
  return refreshToken;
}

/** The refresh token stays the same, so a reply lost on the road signs nobody out. */
export async function renewSession(app: FastifyInstance, refreshToken: string): Promise<Session> {
  const key = keyOf(refreshToken);
  const user = await app.database.inCompany(key.companyId, async (scope) => {
    const { userId } = await scope.db
      .updateTable('session')
      .set({ lastUsedAt: new Date() })
      .where('companyId', '=', key.companyId)
      .where('id', '=', key.sessionId)
      .where('lastUsedAt', '>', idleLimit())
      .returning('userId')
      .executeTakeFirstOrThrow(loginEnded);
    return getUser(scope, userId);
  });
  if (user.disabled) throw new Refusal('user_disabled', 'This user is disabled');
  return { accessToken: await app.accessTokens.issue(key), refreshToken, user };
}

export async function endSession(app: FastifyInstance, refreshToken: string): Promise<void> {
  const { companyId, sessionId } = keyOf(refreshToken);
  await app.database.inCompany(companyId, ({ db }) =>
    db
      .deleteFrom('session')
      .where('companyId', '=', companyId)
      .where('id', '=', sessionId)
      .execute(),
  );
}

export async function purgeIdleSessions({ db, companyId }: CompanyScope): Promise<void> {
  await db
    .deleteFrom('session')
    .where('companyId', '=', companyId)
    .where('lastUsedAt', '<=', idleLimit())
    .execute();
}
