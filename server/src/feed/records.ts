import type { User } from '@arriero/core/accounts/account';
import type { PullReply } from '@arriero/core/sync/pull';
import { getCompany } from '../accounts/companies';
import { getUser } from '../accounts/users';
import { loadConsignments, mayReadConsignment } from '../consignments/load';
import type { CompanyScope } from '../database/database';
import type { FeedChange } from './changes';
import type { FeedPage } from './reader';

type Records = Omit<PullReply, 'cursor' | 'hasMore' | 'reset'>;

export const NO_RECORDS: Records = {
  consignments: [],
  withdrawnIds: [],
  expenses: [],
  deletedExpenseIds: [],
  clients: [],
  vehicles: [],
  profile: null,
};

/** The records that a page of the feed names, as they stand now. */
export async function loadRecords(
  scope: CompanyScope,
  user: User,
  page: FeedPage,
): Promise<Records> {
  const { db, companyId, publicUrl } = scope;
  const idsOf = (entity: FeedChange['entity']) => [
    ...new Set(page.changes.filter((change) => change.entity === entity).map(({ id }) => id)),
  ];
  async function rowsOf<Row>(
    entity: FeedChange['entity'],
    query: (ids: string[]) => { execute(): Promise<Row[]> },
  ) {
    const ids = idsOf(entity);
    return ids.length > 0 ? query(ids).execute() : [];
  }

  const consignments = await loadConsignments(scope, idsOf('consignment'));
  const expenses = await rowsOf('expense', (ids) =>
    db
      .selectFrom('expense')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('driverId', '=', user.id)
      .where('id', 'in', ids),
  );
  const needsProfile = page.startsFullPull || idsOf('profile').length > 0;
  return {
    consignments: consignments.filter((consignment) => mayReadConsignment(user, consignment)),
    withdrawnIds: consignments
      .filter((consignment) => !mayReadConsignment(user, consignment))
      .map(({ id }) => id),
    expenses: expenses.map((expense) => ({ ...expense, status: 'synced' })),
    deletedExpenseIds: idsOf('expense').filter((id) => !expenses.some((kept) => kept.id === id)),
    clients: await rowsOf('client', (ids) =>
      db.selectFrom('client').selectAll().where('companyId', '=', companyId).where('id', 'in', ids),
    ),
    vehicles: await rowsOf('vehicle', (ids) =>
      db
        .selectFrom('vehicle')
        .selectAll()
        .where('companyId', '=', companyId)
        .where('id', 'in', ids),
    ),
    profile: needsProfile
      ? { user: await getUser(scope, user.id), company: await getCompany(scope), publicUrl }
      : null,
  };
}
