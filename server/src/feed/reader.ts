import type { User } from '@arriero/core/accounts/account';
import type { Database } from '../database/database';
import { sha256 } from '../digest';
import { ALL_DRIVERS, OFFICE, type FeedChange } from './changes';

const PAGE_SIZE = 100;
const CURSOR = /^(\w+)\.(\d{1,15})\.(\d{1,15})$/;

type NumberedChange = Pick<FeedChange, 'entity' | 'id'> & { seq: number };

export interface FeedPage {
  changes: NumberedChange[];
  cursor: string;
  hasMore: boolean;
  startsFullPull: boolean;
}

export const audiencesOf = ({ id, role }: User): string[] => [
  id,
  role === 'driver' ? ALL_DRIVERS : OFFICE,
];

/** `backlogEnd` is where the feed stood when a full pull began; null begins one. */
async function readPage(
  database: Database,
  user: User,
  after: number,
  backlogEnd: number | null,
  size: number,
) {
  const { epoch, head, changes } = await database.call<{
    epoch: string;
    head: number;
    changes: NumberedChange[];
  }>('read_feed', user.companyId, audiencesOf(user), after, backlogEnd, size);
  // A cursor holds for one view of one database: not after a restore, nor for another driver.
  const view = sha256(`${epoch} ${user.role === 'driver' ? user.id : user.companyId}`).slice(0, 16);
  const lastOfFullPage = changes[size - 1];
  const place = lastOfFullPage
    ? [lastOfFullPage.seq, backlogEnd ?? head]
    : [Math.max(after, head), 0];
  return {
    view,
    changes,
    cursor: [view, ...place].join('.'),
    hasMore: lastOfFullPage !== undefined,
  };
}

/** What follows a cursor, or the start of a full pull if the cursor cannot be honoured. */
export async function readFeed(database: Database, user: User, cursor: string): Promise<FeedPage> {
  const [, view, after, backlogEnd] = CURSOR.exec(cursor) ?? [];
  if (view) {
    const page = await readPage(database, user, Number(after), Number(backlogEnd), PAGE_SIZE);
    if (page.view === view) return { ...page, startsFullPull: false };
  }
  return { ...(await readPage(database, user, 0, null, PAGE_SIZE)), startsFullPull: true };
}

/** A cursor for whatever changes from now on. */
export const currentCursor = async (database: Database, user: User): Promise<string> =>
  (await readPage(database, user, 0, 0, 0)).cursor;
