import { randomUUID } from 'node:crypto';
import {
  loginRequestSchema,
  passwordChangeSchema,
  type Session,
} from '@arriero/core/accounts/account';
import { parseOrRefuse, Refusal } from '@arriero/core/refusal';
import { EVERYONE, found, type FakeCompany, type Routes } from './company';

function renew(company: FakeCompany, refreshToken: string): Session {
  const user = company.accounts.get(company.logins.get(refreshToken)!)?.user;
  if (!user) throw new Refusal('unauthenticated', 'This login has ended');
  if (user.disabled) throw new Refusal('user_disabled', 'This user is disabled');
  const accessToken = randomUUID();
  company.accessTokens.set(accessToken, refreshToken);
  return { accessToken, refreshToken, user };
}

function endLogins(company: FakeCompany, userId: string): void {
  for (const [refreshToken, ownerId] of company.logins) {
    if (ownerId === userId) company.logins.delete(refreshToken);
  }
}

export const accountRoutes: Routes = {
  'POST /auth/login': [
    'public',
    ({ company, body }) => {
      const { companyCode, email, password } = parseOrRefuse(loginRequestSchema, body);
      const account = [...company.accounts.values()].find(({ user }) => user.email === email);
      if (companyCode !== company.details.code || account?.password !== password) {
        throw new Refusal('wrong_credentials', 'Wrong company code, e-mail or password');
      }
      const refreshToken = randomUUID();
      company.logins.set(refreshToken, account.user.id);
      return renew(company, refreshToken);
    },
  ],
  'POST /auth/refresh': ['public', ({ company, body }) => renew(company, body.refreshToken)],
  'POST /auth/logout': [
    'public',
    ({ company, body }) => void company.logins.delete(body.refreshToken),
  ],
  'POST /auth/password': [
    EVERYONE,
    ({ account, body }) => {
      const { currentPassword, newPassword } = parseOrRefuse(passwordChangeSchema, body);
      if (currentPassword !== account.password) throw new Refusal('wrong_password', 'Wrong');
      account.password = newPassword;
    },
  ],
  'PUT /admin/users/:id': [
    ['admin'],
    ({ company, params, body }) => {
      const { user } = found(company.accounts.get(params.id!));
      const isEnabledAgain = user.disabled && body.disabled === false;
      const hasNewRole = body.role !== undefined && body.role !== user.role;
      if (isEnabledAgain || hasNewRole) endLogins(company, user.id);
      Object.assign(user, body);
      company.announce(user.id);
      return user;
    },
  ],
  'POST /admin/users/:id/password': [
    ['admin'],
    ({ company, params, body }) => {
      found(company.accounts.get(params.id!)).password = body.password;
      endLogins(company, params.id!);
    },
  ],
};
