import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Change } from '@arriero/core/consignment/change';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { publicLink } from '@arriero/core/consignment/links';
import * as requests from '@arriero/core/consignment/officeRequests';
import * as office from '@arriero/core/consignment/officeRules';
import { searchQuerySchema, type SearchReply } from '@arriero/core/consignment/search';
import { partyOf, termsSchema } from '@arriero/core/consignment/terms';
import { parseOrRefuse, Refusal } from '@arriero/core/refusal';
import { pullQuerySchema, type PullReply } from '@arriero/core/sync/pull';
import { EVERYONE, found, mayRead, PUBLIC_URL, STAFF, type Call, type Routes } from './company';

const PAGE_SIZE = 100;

function readFeed({ company, account: { user } }: Call, since: string): PullReply {
  const [epoch, place] = since.split(':');
  const isFull = epoch !== company.epoch;
  const start = isFull ? 0 : Number(place);
  const end = Math.min(start + PAGE_SIZE, company.feed.length);
  const ids = [...new Set(company.feed.slice(start, end))];
  const changed = ids.flatMap((id) => company.consignments.get(id) ?? []);
  const onceHeld = ({ custody }: Consignment) => custody.some((held) => held.driverId === user.id);
  return {
    consignments: changed.filter((consignment) => mayRead(user, consignment)),
    withdrawnIds: changed.filter((one) => !mayRead(user, one) && onceHeld(one)).map(({ id }) => id),
    expenses: ids
      .flatMap((id) => company.expenses.get(id) ?? [])
      .filter(({ driverId }) => driverId === user.id),
    deletedExpenseIds: ids.filter((id) => company.deletedExpenses.get(id) === user.id),
    clients: [],
    vehicles: [],
    profile:
      isFull || ids.includes(user.id)
        ? { user, company: company.details, publicUrl: PUBLIC_URL }
        : null,
    cursor: `${company.epoch}:${end}`,
    hasMore: end < company.feed.length,
    reset: isFull && since !== '',
  };
}

/** A held pull waits for news however long that takes, so that no test depends on a timer. */
async function pull(call: Call): Promise<PullReply> {
  const { since, wait } = parseOrRefuse(pullQuerySchema, call.query);
  if (wait > 0 && readFeed(call, since).cursor === since) await once(call.company.news, 'change');
  return readFeed(call, since);
}

function search({ company, account, query }: Call): SearchReply {
  const {
    q = '',
    status,
    driverId,
    from,
    to,
    page,
    limit,
  } = parseOrRefuse(searchQuerySchema, query);
  const matches = [...company.consignments.values()]
    .filter((one) => mayRead(account.user, one) && one.number.startsWith(q))
    .filter((one) => one.status === (status ?? one.status))
    .filter((one) => one.driverId === (driverId ?? one.driverId))
    .filter(({ plannedDate: day }) => day >= (from ?? day) && day <= (to ?? day))
    .sort((a, b) => b.plannedDate.localeCompare(a.plannedDate));
  const end = Number(page ?? 0) + limit;
  return {
    consignments: matches.slice(end - limit, end),
    nextPage: end < matches.length ? String(end) : null,
    cursor: `${company.epoch}:${company.feed.length}`,
  };
}

const termsIn = ({ company, body }: Call) =>
  parseOrRefuse(termsSchema, { ...body, carrier: partyOf(company.details) });

const driverIn = ({ company, body }: Call) => found(company.accounts.get(body.driverId)).user;

function create(call: Call): Consignment {
  const { company, body } = call;
  const identity = {
    id: randomUUID(),
    companyId: company.details.id,
    number: `2027-${String(company.consignments.size + 1).padStart(6, '0')}`,
    copyUrl: publicLink(PUBLIC_URL, 'copy', randomBytes(16).toString('hex')),
  };
  const driver = body.driverId ? driverIn(call) : null;
  const at = new Date().toISOString();
  return company.save(office.createConsignment(identity, termsIn(call), driver, at));
}

const decide = (
  rule: (consignment: Consignment, decision: office.Decision, call: Call) => Change,
): Routes[string] => [
  ['admin'],
  (call) => {
    const consignment = found(call.company.consignments.get(call.params.id!));
    const { version, reason } = parseOrRefuse(requests.decisionRequestSchema, call.body);
    if (version !== consignment.version) throw new Refusal('stale_version', 'It has changed');
    return call.company.save(rule(consignment, { reason, at: new Date().toISOString() }, call));
  },
];

export const consignmentRoutes: Routes = {
  'GET /consignments': [EVERYONE, pull],
  'GET /consignments/search': [EVERYONE, search],
  'GET /consignments/:id': [
    EVERYONE,
    ({ company, account, params }) => {
      const consignment = found(company.consignments.get(params.id!));
      return found(mayRead(account.user, consignment) && consignment);
    },
  ],
  'GET /consignments/:id/audit': [
    STAFF,
    ({ company, params }) => ({ events: found(company.auditTrails.get(params.id!)) }),
  ],
  'POST /admin/consignments': [['admin'], create],
  'PUT /admin/consignments/:id': decide((consignment, decision, call) =>
    office.editConsignment(consignment, termsIn(call), decision),
  ),
  'POST /admin/consignments/:id/amend': decide((consignment, decision, { body }) => {
    const values = requests.amendedValues(parseOrRefuse(requests.amendRequestSchema, body));
    return office.amendConsignment(consignment, values, decision);
  }),
  'POST /admin/consignments/:id/assign': decide((consignment, decision, call) =>
    office.assignConsignment(consignment, driverIn(call), decision),
  ),
  'POST /admin/consignments/:id/cancel': decide(office.cancelConsignment),
};
