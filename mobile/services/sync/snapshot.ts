import type { Profile } from '@arriero/core/accounts/account';
import type { Problem } from '@arriero/core/refusal';
import {
  listCurrentViews,
  listViews,
  type ConsignmentView,
} from '@/services/database/consignments';
import type { Sql, Topic, Touched } from '@/services/database/database';
import { readProfile, readProgress } from '@/services/database/keyValues';
import { listOutbox, recordIdOf, type OutboxItem } from '@/services/database/outbox';
import type { Failure } from '@/services/failure';

/** One thing with unsent work, as a driver would count it, however many items and files it has. */
export interface PendingWork {
  /** The consignment's, expense's or note's id. */
  id: string;
  kind: 'consignment' | 'expense' | 'savedSignature' | 'note';
  number: string | null;
  /** Oldest first. */
  items: OutboxItem[];
  attempts: number;
  lastTriedAt: string | null;
  lastError: Failure | null;
  /** The first refusal among its items; later ones usually follow from it. */
  refusal: Problem | null;
  /** The e-CMR of a delivery that is waiting, which can be shared whatever the server says. */
  pdfFileId: string | null;
}

const kindOf = ({ entity }: OutboxItem): PendingWork['kind'] =>
  entity === 'expense' || entity === 'savedSignature' || entity === 'note' ? entity : 'consignment';

async function listPendingWork(sql: Sql): Promise<PendingWork[]> {
  const byRecord = new Map<string, PendingWork>();
  for (const { item, number, attempts, lastTriedAt, lastError, refusal } of await listOutbox(sql)) {
    const id = recordIdOf(item);
    const earlier = byRecord.get(id);
    byRecord.set(id, {
      id,
      kind: kindOf(item),
      number,
      items: [...(earlier?.items ?? []), item],
      attempts: Math.max(earlier?.attempts ?? 0, attempts),
      lastTriedAt: lastTriedAt ?? earlier?.lastTriedAt ?? null,
      lastError: lastError ?? earlier?.lastError ?? null,
      refusal: earlier?.refusal ?? refusal,
      pdfFileId: item.entity === 'delivery' ? item.payload.pdfFileId : (earlier?.pdfFileId ?? null),
    });
  }
  return [...byRecord.values()];
}

/** What the screens show of the database. A part that is absent has not changed. */
export interface Snapshot {
  topics: Topic[];
  consignments: ConsignmentView[];
  pending?: PendingWork[];
  account?: { profile: Profile | null; hasPulled: boolean };
}

const readAccount = async (sql: Sql) => ({
  profile: await readProfile(sql),
  hasPulled: (await readProgress(sql)).hasPulled,
});

export const snapshotAtLaunch = async (sql: Sql): Promise<Snapshot> => ({
  topics: [],
  consignments: await listCurrentViews(sql),
  pending: await listPendingWork(sql),
  account: await readAccount(sql),
});

export const snapshotOfCommit = async (
  sql: Sql,
  { topics, consignmentIds }: Touched,
): Promise<Snapshot> => ({
  topics: [...topics],
  consignments: consignmentIds.size > 0 ? await listViews(sql, [...consignmentIds]) : [],
  pending: topics.has('outbox') ? await listPendingWork(sql) : undefined,
  account: topics.has('profile') ? await readAccount(sql) : undefined,
});
