import type { User } from '@arriero/core/accounts/account';
import type { ChainHead } from '@arriero/core/audit/chain';
import type { AuditReply } from '@arriero/core/audit/event';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { publicLink } from '@arriero/core/consignment/links';
import { joinReservations } from '@arriero/core/consignment/reservationWording';
import type { Terms } from '@arriero/core/consignment/terms';
import { sql } from 'kysely';
import type { CompanyScope } from '../database/database';
import { found } from '../http/errors';

/** As the view `stored_consignment` gives it. */
export interface ConsignmentRecord {
  terms: Terms;
  state: Omit<Consignment, keyof Terms | 'reservations' | 'copyUrl' | 'decaUrl'>;
  copyToken: string | null;
  decaToken: string | null;
  head: ChainHead;
}

/** A consignment, with what only the server knows of it. */
export interface StoredConsignment {
  consignment: Consignment;
  head: ChainHead;
  decaToken: string | null;
}

export function fromRecord(
  { terms, state, copyToken, decaToken, head }: ConsignmentRecord,
  publicUrl: string,
): StoredConsignment {
  const { reservationEntries, decaFileId } = state;
  const consignment = {
    reservations: reservationEntries.length > 0 ? joinReservations(reservationEntries) : null,
    copyUrl: copyToken && publicLink(publicUrl, 'copy', copyToken),
    decaUrl: decaFileId && decaToken && publicLink(publicUrl, 'deca', decaToken),
    // Last, because V8 is 25 times slower at extending a literal that begins with a spread.
    ...terms,
    ...state,
  };
  return { consignment, head, decaToken };
}

async function loadStored(
  { db, companyId, publicUrl }: CompanyScope,
  ids: string[],
): Promise<StoredConsignment[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<{ record: ConsignmentRecord }>`
    select record from stored_consignment
    where company_id = ${companyId} and id = any(${ids})
    order by array_position(${ids}, id)
  `.execute(db);
  return rows.map(({ record }) => fromRecord(record, publicUrl));
}

/** Those that exist, in the order asked for. */
export const loadConsignments = async (
  scope: CompanyScope,
  ids: string[],
): Promise<Consignment[]> => (await loadStored(scope, ids)).map(({ consignment }) => consignment);

export const getStoredConsignment = async (
  scope: CompanyScope,
  id: string,
): Promise<StoredConsignment> => found((await loadStored(scope, [id]))[0], 'consignment');

export const mayReadConsignment = (user: User, { driverId }: Consignment): boolean =>
  user.role !== 'driver' || user.id === driverId;

/** Oldest event first. */
export async function loadAuditTrail(
  { db, companyId }: CompanyScope,
  consignmentId: string,
): Promise<AuditReply['events']> {
  const events = await db
    .selectFrom('auditEvent as event')
    .leftJoin('appUser as author', (join) =>
      join
        .onRef('author.companyId', '=', 'event.companyId')
        .onRef('author.id', '=', 'event.userId'),
    )
    .selectAll('event')
    .select('author.name as userName')
    .where('event.companyId', '=', companyId)
    .where('consignmentId', '=', consignmentId)
    .orderBy('sequence')
    .execute();
  return events.map(({ companyId, ...event }) => event);
}
