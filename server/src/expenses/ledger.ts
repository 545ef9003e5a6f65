import type { ExpenseType } from '@arriero/core/expenses/expense';
import type { ExpenseFilter } from '@arriero/core/expenses/ledger';
import { sql } from 'kysely';
import type { CompanyScope } from '../database/database';

function selectExpenses({ db, companyId }: CompanyScope, { month, driverId }: ExpenseFilter) {
  let query = db
    .selectFrom('expense')
    .innerJoin('appUser as driver', (join) =>
      join
        .onRef('driver.companyId', '=', 'expense.companyId')
        .onRef('driver.id', '=', 'expense.driverId'),
    )
    .where('expense.companyId', '=', companyId);
  if (driverId) query = query.where('expense.driverId', '=', driverId);
  if (!month) return query;
  const first = `${month}-01`;
  return query
    .where('expense.date', '>=', first)
    .where('expense.date', '<', sql<string>`(${first}::date + interval '1 month')::date`);
}

/** Latest date first. */
export async function listExpenses(
  scope: CompanyScope,
  { page, limit, ...filter }: ExpenseFilter & { page?: string; limit: number },
) {
  const [date, id] = page?.split('_') ?? [];
  const rows = await selectExpenses(scope, filter)
    .leftJoin('consignment', (join) =>
      join
        .onRef('consignment.companyId', '=', 'expense.companyId')
        .onRef('consignment.id', '=', 'expense.consignmentId'),
    )
    .selectAll('expense')
    .select(['driver.name as driverName', 'consignment.number as consignmentNumber'])
    .$if(Boolean(page), (query) =>
      query.where(sql<boolean>`(expense.date, expense.id) < (${date}, ${id})`),
    )
    .orderBy('expense.date', 'desc')
    .orderBy('expense.id', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { expenses: rows.slice(0, limit), nextPage: last ? `${last.date}_${last.id}` : null };
}

const centsOf = (type: ExpenseType) =>
  sql<number>`coalesce(sum(amount_cents) filter (where type = ${type}), 0)::float8`;

export async function totalsByDriver(scope: CompanyScope, filter: ExpenseFilter) {
  const rows = await selectExpenses(scope, filter)
    .select(['driver.id as driverId', 'driver.name as driverName'])
    .select([centsOf('fuel').as('fuel'), centsOf('toll').as('toll'), centsOf('meal').as('meal')])
    .groupBy(['driver.id', 'driver.name'])
    .orderBy('driver.name')
    .execute();
  return rows.map(({ fuel, toll, meal, ...driver }) => ({
    ...driver,
    cents: { fuel, toll, meal, all: fuel + toll + meal },
  }));
}
