import { randomBytes, randomUUID } from 'node:crypto';
import { chainEvent, EMPTY_CHAIN } from '@arriero/core/audit/chain';
import type { AuditEvent } from '@arriero/core/audit/event';
import type { Change } from '@arriero/core/consignment/change';
import { filesOfConsignment, type Consignment } from '@arriero/core/consignment/consignment';
import { tokenOfLink } from '@arriero/core/consignment/links';
import { hasEnded } from '@arriero/core/consignment/status';
import { termsOf } from '@arriero/core/consignment/terms';
import { LIMITS } from '@arriero/core/limits';
import { addDays } from 'date-fns/addDays';
import { hashContentNatively } from '../digest';
import { OFFICE, type FeedChange } from '../feed/changes';
import type { StoredConsignment } from './load';
import { searchKeysOf } from './searchKeys';

/** What the rules decided for one consignment, and what they started from. */
export interface Outcome extends Change {
  /** Absent for a new consignment. */
  before?: StoredConsignment;
  /** Files that only the audit trail names. */
  keptFileIds?: string[];
  /** For a recovered consignment, whose control document is already in print. */
  decaToken?: string | null;
}

export const newLinkToken = (): string => randomBytes(24).toString('base64url');

function chain({ before, consignment, events }: Outcome, userId: string | null): AuditEvent[] {
  const arrival = { consignmentId: consignment.id, userId, receivedAt: new Date().toISOString() };
  let head = before?.head ?? EMPTY_CHAIN;
  return events.map(
    (entry) =>
      (head = chainEvent(head, { id: randomUUID(), ...entry, ...arrival }, hashContentNatively)),
  );
}

/** The office hears of it, and so does every driver who has held it. */
function feedChanges({ id, status, driverId, custody }: Consignment): FeedChange[] {
  const drivers = custody.map((held) => held.driverId);
  const isCurrentFor = (audience: string) =>
    !hasEnded(status) && [OFFICE, driverId].includes(audience);
  return [...new Set([OFFICE, ...drivers])].map((audience) => ({
    audience,
    entity: 'consignment',
    id,
    expiresAt: isCurrentFor(audience) ? undefined : addDays(new Date(), LIMITS.phoneHistoryDays),
  }));
}

const appended = <Entry>(entries: Entry[], stored: Entry[] = []) =>
  entries.map((entry, ordinal) => ({ entry, ordinal })).slice(stored.length);

function toWrite(outcome: Outcome, userId: string | null) {
  const { consignment, keptFileIds = [] } = outcome;
  const before = outcome.before?.consignment;
  const events = chain(outcome, userId);
  const hasNewTerms = consignment.revision !== before?.revision;
  const attached = before ? filesOfConsignment(before) : [];
  return {
    readSequence: outcome.before?.head.sequence,
    row: {
      company_id: consignment.companyId,
      id: consignment.id,
      number: consignment.number,
      source: consignment.source,
      status: consignment.status,
      terms: hasNewTerms ? termsOf(consignment) : undefined,
      planned_date: consignment.plannedDate,
      timeline: consignment.timeline,
      cancel_reason: consignment.cancelReason,
      driver_id: consignment.driverId,
      driver_name: consignment.driverName,
      custody: consignment.custody,
      amendments: consignment.amendments,
      flags: consignment.flags,
      scan_file_id: consignment.scanFileId,
      pdf_file_id: consignment.pdfFileId,
      deca_file_id: consignment.decaFileId,
      revision: consignment.revision,
      version: consignment.version,
      updated_at: consignment.updatedAt,
      ended_at: hasEnded(consignment.status) ? new Date() : null,
      chain_sequence: events.at(-1)?.sequence,
      chain_hash: events.at(-1)?.hash,
      ...(!before && {
        copy_token: consignment.copyUrl ? tokenOfLink(consignment.copyUrl) : newLinkToken(),
        deca_token: outcome.decaToken ?? newLinkToken(),
      }),
    },
    searchKeys: hasNewTerms ? searchKeysOf(consignment) : undefined,
    formerDate: before?.plannedDate,
    signatures: appended(consignment.signatures, before?.signatures),
    reservations: appended(consignment.reservationEntries, before?.reservationEntries),
    fileIds: [...new Set([...filesOfConsignment(consignment), ...keptFileIds])].filter(
      (fileId) => !attached.includes(fileId),
    ),
    events,
    changes: feedChanges(consignment),
  };
}

/** The argument of the SQL function `save_consignments`, and whom to wake once it has committed. */
export function prepareWrites(outcomes: Outcome[], userId: string | null) {
  const writes = outcomes
    .filter(({ events }) => events.length > 0)
    // Rows are locked in one order, so that two writers cannot deadlock on them.
    .sort((left, right) => (left.consignment.id < right.consignment.id ? -1 : 1))
    .map((outcome) => toWrite(outcome, userId));
  const audiences = writes.flatMap(({ changes }) => changes.map(({ audience }) => audience));
  return { writes, audiences };
}
