import type { AuditEntry } from '../audit/event';
import type { Consignment } from '../consignment/consignment';
import type { Terms } from '../consignment/terms';
import type { Phrase, Wording } from '../documents/wording';
import { sameContent } from '../hashing';
import { DECA_FIELDS, decaDataOf, decaStateOf, type DecaData, type DecaField } from './deca';

export interface DecaVersion {
  /** From 1. */
  number: number;
  issuedAt: string;
  url: string | null;
  cancelled: boolean;
  data: DecaData;
  /** Why it replaces the version before. */
  reasons: Phrase[];
}

const DEFAULT_REASONS = {
  edited: { es: 'Corrección de datos', en: 'Data corrected' },
  cancelled: { es: 'Transporte anulado', en: 'Transport cancelled' },
  overridden: { es: 'Prevalece la carta de porte firmada', en: 'The signed note prevails' },
  linkReplaced: {
    es: 'Nuevo enlace y código QR del documento',
    en: 'New link and QR code for this document',
  },
} satisfies Record<string, Wording>;

function changesDecaData(terms: Terms, { payload }: AuditEntry): boolean {
  const { from, to } = payload as { from: Partial<Terms>; to: Partial<Terms> };
  return !sameContent(decaDataOf({ ...terms, ...from }), decaDataOf({ ...terms, ...to }));
}

/** The DeCA is public, so it omits the reason for a change that it does not print, such as a price. */
function getReasons(terms: Terms, event: AuditEntry): Phrase[] {
  const { action, payload } = event;
  const statedReason = typeof payload.reason === 'string' ? payload.reason : null;
  switch (action) {
    case 'edited':
    case 'amended':
      return changesDecaData(terms, event) ? [statedReason ?? DEFAULT_REASONS.edited] : [];
    case 'edit_overridden':
      return changesDecaData(terms, event) ? [DEFAULT_REASONS.overridden] : [];
    case 'cancelled':
      return [statedReason ?? DEFAULT_REASONS.cancelled];
    case 'links_revoked':
      return payload.kind === 'deca' ? [DEFAULT_REASONS.linkReplaced] : [];
    default:
      return [];
  }
}

interface Occasion {
  consignment: Consignment;
  /** What has happened since `latest` was drawn up. */
  events: AuditEntry[];
  url: string | null;
  now: string;
}

/** The version that is due after `latest`; null while the document already says the truth. */
export function nextDecaVersion(
  latest: DecaVersion | undefined,
  { consignment, events, url, now }: Occasion,
): DecaVersion | null {
  const facts = {
    url,
    cancelled: consignment.status === 'cancelled',
    data: decaDataOf(consignment),
  };
  if (!latest) {
    const isDue = consignment.status !== 'draft' && decaStateOf(consignment) === 'unpublished';
    return isDue ? { ...facts, number: 1, issuedAt: now, reasons: [] } : null;
  }
  if (sameContent(latest, { ...latest, ...facts })) return null;
  return {
    ...facts,
    number: latest.number + 1,
    issuedAt: now,
    reasons: [...new Set(events.flatMap((event) => getReasons(consignment, event)))],
  };
}

export interface DecaChange {
  version: DecaVersion;
  replaced: { field: DecaField; from: string; to: string }[];
}

/** What each version changed, oldest first. The law wants old data shown and marked invalid. */
export const decaChanges = (versions: DecaVersion[]): DecaChange[] =>
  versions.flatMap((version, at) => {
    const before = versions[at - 1];
    if (!before) return [];
    const replaced = DECA_FIELDS.map((field) => ({
      field,
      from: before.data[field],
      to: version.data[field],
    }));
    return [{ version, replaced: replaced.filter(({ from, to }) => from !== to) }];
  });
