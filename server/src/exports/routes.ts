import { consignmentFilterSchema } from '@arriero/core/consignment/search';
import { expenseFilterSchema } from '@arriero/core/expenses/ledger';
import { getCompany } from '../accounts/companies';
import { searchConsignments } from '../consignments/search';
import { listExpenses } from '../expenses/ledger';
import { languageQuerySchema, setDownloadHeaders } from '../http/download';
import type { Routes } from '../http/routes';
import { buildConsignmentColumns } from './consignmentColumns';
import { buildExpenseColumns } from './expenseColumns';
import { streamSpreadsheet } from './spreadsheet';

const PAGE_SIZE = 250;
const SHEET_NAMES = {
  consignments: { es: 'Portes', en: 'Consignments' },
  expenses: { es: 'Gastos', en: 'Expenses' },
};

const config = { roles: ['admin'] } as const;

export const exportRoutes: Routes = async (app) => {
  app.get(
    '/admin/exports/consignments',
    {
      config,
      schema: {
        summary: 'The filtered consignments as an Excel workbook',
        querystring: consignmentFilterSchema.extend(languageQuerySchema.shape),
      },
    },
    async (request, reply) => {
      const { language, ...filter } = request.query;
      const { timeZone } = await request.inCompany(getCompany);
      const sheetName = SHEET_NAMES.consignments[language];
      const workbook = streamSpreadsheet({
        sheetName,
        language,
        columns: buildConsignmentColumns(language, timeZone),
        async loadPage(page) {
          const { consignments, nextPage } = await request.inCompany((scope) =>
            searchConsignments(scope, { ...filter, page, limit: PAGE_SIZE }),
          );
          return { rows: consignments, nextPage };
        },
      });
      return setDownloadHeaders(reply, sheetName, 'xlsx').send(workbook);
    },
  );

  app.get(
    '/admin/exports/expenses',
    {
      config,
      schema: {
        summary: 'The filtered expenses as an Excel workbook',
        querystring: expenseFilterSchema.extend(languageQuerySchema.shape),
      },
    },
    async (request, reply) => {
      const { language, ...filter } = request.query;
      const sheetName = SHEET_NAMES.expenses[language];
      const workbook = streamSpreadsheet({
        sheetName,
        language,
        columns: buildExpenseColumns(language),
        async loadPage(page) {
          const { expenses, nextPage } = await request.inCompany((scope) =>
            listExpenses(scope, { ...filter, page, limit: PAGE_SIZE }),
          );
          return { rows: expenses, nextPage };
        },
      });
      return setDownloadHeaders(reply, sheetName, 'xlsx').send(workbook);
    },
  );
};
