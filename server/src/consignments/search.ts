import type { SearchQuery, SearchReply } from '@arriero/core/consignment/search';
import { calendarDate } from '@arriero/core/fields';
import { Refusal } from '@arriero/core/refusal';
import { sql } from 'kysely';
import { z } from 'zod';
import type { CompanyScope } from '../database/database';
import { loadConsignments } from './load';
import { toSearchKey } from './searchKeys';

interface Match {
  id: string;
  plannedDate: string;
  ordinal: string;
}

const pageSchema = z.tuple([calendarDate, z.string().regex(/^\d{1,18}$/)]);

/** The stretch of the list, newest first, that is still to be read. */
function inRange({ from = '-infinity', to = 'infinity', page }: SearchQuery) {
  const inDates = sql<boolean>`planned_date between ${from} and ${to}`;
  if (!page) return inDates;
  const [date, ordinal] = pageSchema.safeParse(page.split('.')).data ?? [];
  if (!date) throw new Refusal('invalid', "page: expected an earlier reply's nextPage");
  // The plain bound on the date is what lets the index scan start there.
  return sql<boolean>`
    ${inDates} and planned_date <= ${date} and (planned_date, ordinal) < (${date}, ${ordinal})`;
}

function filtered({ db, companyId }: CompanyScope, { status, driverId, flagged }: SearchQuery) {
  return db
    .selectFrom('consignment')
    .select(['id', 'plannedDate', 'ordinal'])
    .where((eb) => eb.and({ companyId, status, driverId }))
    .$if(flagged === true, (query) => query.where(sql<boolean>`flags <> '{}'`));
}

const matchByFilters = (scope: CompanyScope, query: SearchQuery): Promise<Match[]> =>
  filtered(scope, query)
    .where(inRange(query))
    .orderBy('plannedDate', 'desc')
    .orderBy('ordinal', 'desc')
    .limit(query.limit)
    .execute();

/** Goes back a month at a time, and stops as soon as the page is full. */
async function matchByKey(scope: CompanyScope, query: SearchQuery, key: string): Promise<Match[]> {
  const { db, companyId } = scope;
  const range = sql`company_id = ${companyId} and ${inRange(query)}`;
  const hitIfItPasses = filtered(scope, query)
    .where(sql<boolean>`(planned_date, ordinal) = (hit.planned_date, hit.ordinal)`)
    .limit(1);
  // One driver has few of the hits. `is true` makes the planner hash the driver's ordinals once,
  // which discards the other hits faster than a join or an index look-up for each.
  const isOfDriver = query.driverId
    ? sql`(ordinal in (select ordinal from ${filtered(scope, query)} candidates)) is true`
    : sql`true`;
  const { rows } = await sql<Match>`
    select page.* from list_months(
      (select min(planned_date) from consignment where ${range}),
      (select max(planned_date) from consignment where ${range})
    ) with ordinality as months (start, next_start, age), lateral (
      -- Skips the days with no row that passes the filters: all past months, for "in transit".
      select min(planned_date) as first_date, max(planned_date) as last_date
      from ${filtered(scope, query)} candidates
      where planned_date >= months.start and planned_date < months.next_start
    ) bounds, lateral (
      select passed.* from (
        select distinct planned_date, ordinal from search_key
        where ${range} and month = months.start and starts_with(key, ${key})
          and planned_date between bounds.first_date and bounds.last_date and ${isOfDriver}
        order by planned_date desc, ordinal desc
      ) hit, lateral ${hitIfItPasses} passed
      order by hit.planned_date desc, hit.ordinal desc limit ${query.limit}
    ) page
    order by age, planned_date desc, ordinal desc limit ${query.limit}
  `.execute(db);
  return rows;
}

/** One page, latest planned date first. */
export async function searchConsignments(
  scope: CompanyScope,
  query: SearchQuery,
): Promise<Omit<SearchReply, 'cursor'>> {
  const { q, limit } = query;
  const key = toSearchKey(q ?? '');
  if (q && !key) return { consignments: [], nextPage: null };

  const oneMore = { ...query, limit: limit + 1 };
  const matches = await (key ? matchByKey(scope, oneMore, key) : matchByFilters(scope, oneMore));
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return {
    consignments: await loadConsignments(
      scope,
      matches.slice(0, limit).map(({ id }) => id),
    ),
    nextPage: last ? `${last.plannedDate}.${last.ordinal}` : null,
  };
}
