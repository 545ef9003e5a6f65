import type { Consignment } from '@arriero/core/consignment/consignment';
import { hasEnded } from '@arriero/core/consignment/status';
import { fold } from '@arriero/core/typed/fold';
import { fromJson, type Sql, type Transaction } from './database';

/** What happened to a consignment without the driver, pointed out until they have seen it. */
export type Notice = 'new' | 'changed' | 'cancelled' | 'withdrawn' | 'deliveredElsewhere';

export interface ConsignmentView {
  /** The server's copy, with this phone's later steps replayed on it. */
  shown: Consignment;
  /** `disputed`: the office gave it to another driver, but this phone's work may bring it back. */
  hold: 'held' | 'disputed' | 'withdrawn';
  notice: Notice | null;
}

export interface StoredConsignment extends ConsignmentView {
  /** Null while the server has not sent one, as for a draft made on this phone. */
  serverCopy: Consignment | null;
}

type ViewRow = Omit<ConsignmentView, 'shown'> & { shown: string };
const SELECT_VIEW = 'SELECT shown, hold, notice FROM consignment';
const toView = ({ shown, hold, notice }: ViewRow): ConsignmentView => ({
  shown: JSON.parse(shown),
  hold,
  notice,
});

export async function findConsignment(sql: Sql, id: string) {
  const [row] = await sql.query<ViewRow & { server_copy: string | null }>(
    'SELECT shown, hold, notice, server_copy FROM consignment WHERE id = ?',
    id,
  );
  return row && { ...toView(row), serverCopy: fromJson<Consignment>(row.server_copy) };
}

export async function listViews(sql: Sql, ids: string[]): Promise<ConsignmentView[]> {
  const rows = await sql.query<ViewRow>(
    `${SELECT_VIEW} WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(ids),
  );
  return rows.map(toView);
}

/** What launch needs: open work and unseen notices, however long the history is. */
export async function listCurrentViews(sql: Sql): Promise<ConsignmentView[]> {
  const rows = await sql.query<ViewRow>(
    `${SELECT_VIEW} WHERE shelf = 'open'
     UNION ALL ${SELECT_VIEW} WHERE notice IS NOT NULL AND shelf <> 'open'`,
  );
  return rows.map(toView);
}

export async function listHistory(
  sql: Sql,
  { text, offset, limit }: { text: string; offset: number; limit: number },
): Promise<ConsignmentView[]> {
  const rows = await sql.query<ViewRow>(
    `${SELECT_VIEW} WHERE shelf = 'history' AND instr(search_text, ?) > 0
     ORDER BY planned_date DESC, number DESC LIMIT ? OFFSET ?`,
    fold(text.trim()),
    limit,
    offset,
  );
  return rows.map(toView);
}

/** Disputed consignments whose work has all been answered, so that the next pull settles them. */
export async function listAnsweredDisputes(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    `SELECT id FROM consignment WHERE hold = 'disputed' AND id NOT IN (SELECT record_id FROM outbox)`,
  );
  return rows.map(({ id }) => id);
}

function searchText(shown: Consignment): string {
  const { number, reference, shipper, consignee, loadTown, unloadTown, plate } = shown;
  return [number, reference ?? '', shipper.name, consignee.name, loadTown, unloadTown, plate]
    .map(fold)
    .join('\n');
}

function shelfOf({ shown, hold }: ConsignmentView) {
  if (hold === 'withdrawn') return hold;
  return hasEnded(shown.status) ? 'history' : 'open';
}

export const isOpen = (view: ConsignmentView): boolean => shelfOf(view) === 'open';

export async function saveConsignment(tx: Transaction, stored: StoredConsignment): Promise<void> {
  const { shown, serverCopy, hold, notice } = stored;
  await tx.query(
    `REPLACE INTO consignment
       (id, shelf, hold, notice, number, planned_date, server_updated_at, search_text, shown, server_copy)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    shown.id,
    shelfOf(stored),
    hold,
    notice,
    shown.number,
    shown.plannedDate,
    serverCopy && Date.parse(serverCopy.updatedAt),
    searchText(shown),
    JSON.stringify(shown),
    serverCopy && JSON.stringify(serverCopy),
  );
  tx.touched.consignmentIds.add(shown.id);
  if (!isOpen(stored)) tx.touched.topics.add('history');
}

export async function clearNotice(tx: Transaction, id: string): Promise<void> {
  await tx.query('UPDATE consignment SET notice = NULL WHERE id = ?', id);
  tx.touched.consignmentIds.add(id);
}
