import { hashContent } from '../hashing';
import type { AuditEntry, AuditEvent } from './event';

/** The end of a chain, kept beside its consignment so that a cut-off tail shows too. */
export interface ChainHead {
  sequence: number;
  hash: string | null;
}

export const EMPTY_CHAIN: ChainHead = { sequence: 0, hash: null };

function hashEvent(event: Omit<AuditEvent, 'hash'>, computeHash = hashContent): string {
  const { id, consignmentId, sequence, userId, action, at, receivedAt, payloadHash, previousHash } =
    event;
  return computeHash({
    id,
    consignmentId,
    sequence,
    userId,
    action,
    at,
    receivedAt,
    payloadHash,
    previousHash,
  });
}

/**
 * The event that follows `head`. It is itself the chain's next head.
 * `computeHash` must return what `hashContent` does; the server passes a native version.
 */
export function chainEvent(
  head: ChainHead,
  entry: AuditEntry & Pick<AuditEvent, 'id' | 'consignmentId' | 'userId' | 'receivedAt'>,
  computeHash = hashContent,
): AuditEvent {
  const event = {
    ...entry,
    sequence: head.sequence + 1,
    payloadHash: computeHash(entry.payload),
    previousHash: head.hash,
  };
  return { ...event, hash: hashEvent(event, computeHash) };
}

export interface ChainBreak {
  sequence: number;
  fault: 'missing' | 'altered';
}

/** The first place where a chain, oldest event first, does not hold; null when it verifies. */
export function findChainBreak(events: AuditEvent[], head: ChainHead): ChainBreak | null {
  let previous = EMPTY_CHAIN;
  for (const event of events) {
    const sequence = previous.sequence + 1;
    if (event.sequence !== sequence) return { sequence, fault: 'missing' };
    if (event.payloadHash !== hashContent(event.payload) || event.hash !== hashEvent(event)) {
      return { sequence, fault: 'altered' };
    }
    // The event before was rewritten together with its own hashes.
    if (event.previousHash !== previous.hash)
      return { sequence: Math.max(previous.sequence, 1), fault: 'altered' };
    previous = event;
  }
  if (previous.sequence < head.sequence)
    return { sequence: previous.sequence + 1, fault: 'missing' };
  return previous.hash === head.hash ? null : { sequence: previous.sequence, fault: 'altered' };
}
