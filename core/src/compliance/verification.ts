import { z } from 'zod';
import { findChainBreak, type ChainHead } from '../audit/chain';
import type { AuditAction, AuditEvent } from '../audit/event';
import type { Consignment } from '../consignment/consignment';
import { termsOf } from '../consignment/terms';
import { sameContent } from '../hashing';

export const faultSchema = z.object({
  subject: z.enum(['auditEvent', 'file', 'signature', 'reservation', 'terms', 'docHash']),
  /** An event's or a record's number, from 1, or a file's name in the evidence file. */
  place: z.string(),
  fault: z.enum(['missing', 'altered']),
});
export type Fault = z.infer<typeof faultSchema>;

export interface StoredRecord {
  consignment: Consignment;
  events: AuditEvent[];
  head: ChainHead;
  /** `digest` is that of the bytes stored now, if there are any. */
  files: { id: string; name: string; digest: string | undefined }[];
}

const payloadsOf = (events: AuditEvent[], ...actions: AuditAction[]) =>
  events.filter(({ action }) => actions.includes(action)).map(({ payload }) => payload);

/** Both lists are append-only, so they agree place by place. */
function compareLists(subject: Fault['subject'], stored: object[], audited: unknown[]): Fault[] {
  return Array.from({ length: Math.max(stored.length, audited.length) }, (_, at) => at)
    .filter((at) => !sameContent([stored[at]], [audited[at]]))
    .map((at) => ({ subject, place: String(at + 1), fault: stored[at] ? 'altered' : 'missing' }));
}

/** Every audited DeCA version must be stored, and the public link must serve the latest one. */
function findDecaFaults({ consignment, events, files }: StoredRecord): Fault[] {
  const auditedVersions = payloadsOf(events, 'deca_issued');
  return auditedVersions.flatMap(({ number, fileId }, index): Fault[] => {
    const location = { subject: 'file', place: `DeCA-${String(number)}.pdf` } as const;
    if (!files.some(({ id }) => id === fileId)) return [{ ...location, fault: 'missing' }];
    const isLatest = index === auditedVersions.length - 1;
    return isLatest && fileId !== consignment.decaFileId ? [{ ...location, fault: 'altered' }] : [];
  });
}

function compareWithTrail({ consignment, events }: StoredRecord): Fault[] {
  const auditedTerms: object = Object.assign(
    {},
    ...payloadsOf(events, 'created').map(({ terms }) => terms),
    ...payloadsOf(events, 'edited', 'amended', 'edit_overridden').map(({ to }) => to),
  );
  const auditedHash = payloadsOf(events, 'delivered')[0]?.docHash ?? null;
  const unless = (holds: boolean, subject: Fault['subject']): Fault[] =>
    holds ? [] : [{ subject, place: '', fault: 'altered' }];
  return [
    ...unless(sameContent(auditedTerms, termsOf(consignment)), 'terms'),
    ...unless(auditedHash === consignment.docHash, 'docHash'),
    ...compareLists(
      'signature',
      consignment.signatures,
      payloadsOf(events, 'signed').map(({ signature }) => signature),
    ),
    ...compareLists(
      'reservation',
      consignment.reservationEntries,
      payloadsOf(events, 'reservation_added').map(({ reservation }) => reservation),
    ),
  ];
}

/** Checks the chain, then the record against the chain, and each file against its id. */
export function findFaults(record: StoredRecord): Fault[] {
  const chainBreak = findChainBreak(record.events, record.head);
  const recordFaults: Fault[] = chainBreak
    ? [{ subject: 'auditEvent', place: String(chainBreak.sequence), fault: chainBreak.fault }]
    : [...compareWithTrail(record), ...findDecaFaults(record)];
  const fileFaults = record.files
    .filter(({ id, digest }) => digest !== id)
    .map(({ name, digest }): Fault => ({
      subject: 'file',
      place: name,
      fault: digest ? 'altered' : 'missing',
    }));
  return [...recordFaults, ...fileFaults];
}
