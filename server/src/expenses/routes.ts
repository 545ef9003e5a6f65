import {
  expenseFilterSchema,
  ledgerQuerySchema,
  ledgerReplySchema,
  totalsReplySchema,
} from '@arriero/core/expenses/ledger';
import type { Routes } from '../http/routes';
import { listExpenses, totalsByDriver } from './ledger';

const PAGE_SIZE = 100;

export const expenseRoutes: Routes = async (app) => {
  const config = { roles: ['admin'] } as const;

  app.get(
    '/admin/expenses',
    {
      config,
      schema: {
        summary: "The drivers' expenses, latest first",
        querystring: ledgerQuerySchema,
        response: { 200: ledgerReplySchema },
      },
    },
    (request) =>
      request.inCompany((scope) => listExpenses(scope, { ...request.query, limit: PAGE_SIZE })),
  );

  app.get(
    '/admin/expenses/totals',
    {
      config,
      schema: {
        summary: "Each driver's expenses, added up by type",
        querystring: expenseFilterSchema,
        response: { 200: totalsReplySchema },
      },
    },
    async (request) => ({
      totals: await request.inCompany((scope) => totalsByDriver(scope, request.query)),
    }),
  );
};
