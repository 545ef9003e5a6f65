import { subDays } from 'date-fns/subDays';
import { searchReplySchema } from '@arriero/core/consignment/search';
import { hasEnded } from '@arriero/core/consignment/status';
import { LIMITS } from '@arriero/core/limits';
import { toCalendarDate } from '@arriero/core/time';
import { listHistory, type ConsignmentView } from '@/services/database/consignments';
import type { SyncContext } from './context';

const PAGE_SIZE = 30;
/** The phone keeps by the day a trip ended, and the server pages by the day it was planned. */
const OVERLAP_DAYS = 30;

/** History is read from the phone until that runs out, and then from the server. */
export type HistoryPlace = { from: 'phone'; offset: number } | { from: 'server'; page?: string };

export interface HistoryPage {
  views: ConsignmentView[];
  next: HistoryPlace | null;
}

export async function readPhoneHistory(
  { database }: SyncContext,
  { text, offset, atLeast = 0 }: { text: string; offset: number; atLeast?: number },
): Promise<HistoryPage> {
  const limit = Math.max(PAGE_SIZE, atLeast);
  const views = await database.read((sql) => listHistory(sql, { text, offset, limit }));
  return {
    views,
    next: views.length < limit ? { from: 'server' } : { from: 'phone', offset: offset + limit },
  };
}

/** Reads on until it finds something that is not among `knownIds`, or the end. */
export async function readServerHistory(
  context: SyncContext,
  { text, page, knownIds }: { text: string; page?: string; knownIds: string[] },
): Promise<HistoryPage> {
  const to = toCalendarDate(subDays(context.runtime.now(), LIMITS.phoneHistoryDays - OVERLAP_DAYS));
  const query = { q: text.trim() || undefined, to, page, limit: PAGE_SIZE };
  const { consignments, nextPage } = await context.api.request(
    { method: 'GET', path: '/consignments/search', query },
    searchReplySchema,
  );
  const found = consignments.filter(({ id, status }) => hasEnded(status) && !knownIds.includes(id));
  if (found.length === 0 && nextPage) {
    return readServerHistory(context, { text, page: nextPage, knownIds });
  }
  return {
    views: found.map((shown) => ({ shown, hold: 'held', notice: null })),
    next: nextPage ? { from: 'server', page: nextPage } : null,
  };
}
