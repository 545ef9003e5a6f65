import { randomUUID } from 'node:crypto';
import type { LoginRequest, Role } from '@arriero/core/accounts/account';
import { Refusal } from '@arriero/core/refusal';
import type { Http, HttpReply, HttpRequest } from '@/services/api/http';
import { Unreachable } from '@/services/failure';
import { accountRoutes } from './accountRoutes';
import { FakeCompany, found, type Account } from './company';
import { consignmentRoutes } from './consignmentRoutes';
import { errorReply, jsonReply, type Fault } from './faults';
import { officeRoutes } from './officeRoutes';
import { workRoutes } from './workRoutes';

const ROUTES = Object.entries({
  ...accountRoutes,
  ...consignmentRoutes,
  ...workRoutes,
  ...officeRoutes,
}).map(([name, [roles, answer]]) => ({
  pattern: new RegExp(`^${name.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  roles,
  answer,
}));

/** The API in memory, on the same rules as the server, with faults that a test can switch on. */
export class FakeApi {
  readonly company = new FakeCompany();
  private fault?: { strike: Fault; on: (request: HttpRequest) => boolean };

  readonly http: Http = (request) =>
    new Promise((resolve, reject) => {
      request.signal?.addEventListener('abort', () => reject(new Unreachable('Aborted')));
      const deliver = () => this.answer(request);
      (this.fault?.on(request) ? this.fault.strike(deliver) : deliver()).then(resolve, reject);
    });

  /** From now on, every request that `on` picks meets this fault. */
  fail(strike: Fault, on: (request: HttpRequest) => boolean = () => true): void {
    this.fault = { strike, on };
  }

  recover(): void {
    this.fault = undefined;
  }

  expireAccessTokens(): void {
    this.company.accessTokens.clear();
  }

  /** As a restart of PostgreSQL does: nothing is lost, but no cursor is honoured. */
  forgetCursors(): void {
    this.company.epoch = randomUUID();
  }

  createBackup(): Partial<FakeCompany> {
    const { news, ...data } = this.company;
    return structuredClone(data);
  }

  restoreBackup(backup: Partial<FakeCompany>): void {
    Object.assign(this.company, structuredClone(backup));
    this.forgetCursors();
  }

  addUser(role: Role, name: string): LoginRequest {
    const { accounts, details } = this.company;
    const [id, password, email] = [randomUUID(), randomUUID(), `user${accounts.size}@example.com`];
    const user = { id, companyId: details.id, role, name, email };
    accounts.set(id, {
      user: { ...user, savedSignatureFileId: null, disabled: false },
      password,
      ownFiles: new Map(),
    });
    return { companyCode: details.code, email, password };
  }

  private authorize({ accessToken }: HttpRequest, roles: Role[]): Account {
    const { accounts, logins, accessTokens } = this.company;
    const account = accounts.get(logins.get(accessTokens.get(accessToken!)!)!);
    if (!account || account.user.disabled) throw new Refusal('unauthenticated', 'Sign in again');
    if (!roles.includes(account.user.role)) throw new Refusal('forbidden', 'Not for this role');
    return account;
  }

  private async answer(request: HttpRequest): Promise<HttpReply> {
    const name = `${request.method} ${request.path}`;
    try {
      const { pattern, roles, answer } = found(ROUTES.find((route) => route.pattern.test(name)));
      const content = await answer({
        company: this.company,
        account: (roles === 'public' ? undefined : this.authorize(request, roles))!,
        params: pattern.exec(name)!.groups ?? {},
        query: request.query ?? {},
        body: request.file ?? JSON.parse(JSON.stringify(request.json ?? null)),
      });
      if (content === undefined) return { status: 204, contentType: '', body: '' };
      if (!(content instanceof Blob)) return jsonReply(content);
      const body = new Uint8Array(await content.arrayBuffer());
      return { status: 200, contentType: content.type, body };
    } catch (error) {
      if (error instanceof Refusal) return errorReply(error.problem);
      throw error;
    }
  }
}
