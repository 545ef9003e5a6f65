import type { AuditEntry } from '../audit/event';
import type { Consignment } from '../consignment/consignment';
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

const UNSTATED = {
  edited: { es: 'Corrección de datos', en: 'Data corrected' },
  cancelled: { es: 'Transporte anulado', en: 'Transport cancelled' },
  overridden: { es: 'Prevalece la carta de porte firmada', en: 'The signed note prevails' },
  moved: { es: 'Cambio de la dirección de descarga', en: 'Download address changed' },
} satisfies Record<string, Wording>;

function reasonsOf({ action, payload }: AuditEntry): Phrase[] {
  const stated = typeof payload.reason === 'string' ? payload.reason : null;
  switch (action) {
    case 'edited':
    case 'amended':
      return [stated ?? UNSTATED.edited];
    case 'cancelled':
      return [stated ?? UNSTATED.cancelled];
    case 'edit_overridden':
      return [UNSTATED.overridden];
    case 'links_revoked':
      return payload.kind === 'deca' ? [UNSTATED.moved] : [];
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
    reasons: [...new Set(events.flatMap(reasonsOf))],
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
