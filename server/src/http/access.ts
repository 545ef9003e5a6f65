import { roleSchema, type Role, type User } from '@arriero/core/accounts/account';
import { Refusal } from '@arriero/core/refusal';
import type { FastifyInstance } from 'fastify';
import { authenticate, type ActiveSession } from '../accounts/sessions';
import type { CompanyScope } from '../database/database';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. One that does not say is closed to all. */
    roles?: readonly Role[] | 'public';
  }
  interface FastifyRequest {
    /** Null on a public route. */
    session: ActiveSession | null;
    readonly user: User;
    /** Runs one transaction in the signed-in user's company. */
    inCompany<Result>(work: (scope: CompanyScope) => Promise<Result>): Promise<Result>;
  }
}

export const EVERY_ROLE = roleSchema.options;
/** Those who read all of a company's consignments. */
export const STAFF = roleSchema.exclude(['driver']).options;

export function guardRoutes(app: FastifyInstance): void {
  app.decorateRequest('session', null);
  app.decorateRequest('user', {
    getter() {
      if (!this.session) throw new Error('A public route has no user');
      return this.session.user;
    },
  });
  app.decorateRequest('inCompany', function (work) {
    return app.database.inCompany(this.user.companyId, work);
  });

  app.addHook('onRequest', async (request) => {
    const { roles = [] } = request.routeOptions.config;
    if (roles === 'public' || request.is404) return;
    request.session = await authenticate(request);
    const { role } = request.user;
    if (!roles.includes(role)) throw new Refusal('forbidden', `The ${role} role may not do this`);
  });
}
