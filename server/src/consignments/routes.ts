import { auditReplySchema } from '@arriero/core/audit/event';
import { consignmentSchema } from '@arriero/core/consignment/consignment';
import {
  driversReplySchema,
  searchQuerySchema,
  searchReplySchema,
} from '@arriero/core/consignment/search';
import { selectUsers } from '../accounts/users';
import { currentCursor } from '../feed/reader';
import { EVERY_ROLE, STAFF } from '../http/access';
import { found } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { getStoredConsignment, loadAuditTrail, loadConsignments, mayReadConsignment } from './load';
import { searchConsignments } from './search';

export const consignmentRoutes: Routes = async (app) => {
  app.get(
    '/consignments/search',
    {
      config: { roles: EVERY_ROLE },
      schema: {
        summary: 'List, filter and search consignments; a driver finds only their own',
        querystring: searchQuerySchema,
        response: { 200: searchReplySchema },
      },
    },
    async (request) => {
      const { user, query } = request;
      const driverId = user.role === 'driver' ? user.id : query.driverId;
      // Taken first, so that a change made during the search is in the pull that follows.
      const cursor = await currentCursor(app.database, user);
      const page = await request.inCompany((scope) =>
        searchConsignments(scope, { ...query, driverId }),
      );
      return { ...page, cursor };
    },
  );

  app.get(
    '/consignments/:id',
    {
      config: { roles: EVERY_ROLE },
      schema: {
        summary: 'One consignment',
        params: idParams,
        response: { 200: consignmentSchema },
      },
    },
    async (request) => {
      const { user, params } = request;
      const named = await request.inCompany((scope) => loadConsignments(scope, [params.id]));
      return found(
        named.find((consignment) => mayReadConsignment(user, consignment)),
        'consignment',
      );
    },
  );

  app.get(
    '/consignments/:id/audit',
    {
      config: { roles: STAFF },
      schema: {
        summary: "A consignment's audit trail",
        params: idParams,
        response: { 200: auditReplySchema },
      },
    },
    (request) =>
      request.inCompany(async (scope) => {
        const { consignment } = await getStoredConsignment(scope, request.params.id);
        return { events: await loadAuditTrail(scope, consignment.id) };
      }),
  );

  app.get(
    '/drivers',
    {
      config: { roles: STAFF },
      schema: {
        summary: "The company's drivers, past ones included",
        response: { 200: driversReplySchema },
      },
    },
    (request) =>
      request.inCompany(async (scope) => ({
        drivers: await selectUsers(scope).where('role', '=', 'driver').execute(),
      })),
  );
};
