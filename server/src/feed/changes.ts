import { sql } from 'kysely';
import type { CompanyScope } from '../database/database';

/** Office staff, supervisors and admins. */
export const OFFICE = 'office';
export const ALL_DRIVERS = 'drivers';

export interface FeedChange {
  /** `OFFICE`, `ALL_DRIVERS` or one user's id. */
  audience: string;
  entity: 'consignment' | 'expense' | 'client' | 'vehicle' | 'profile';
  id: string;
  /** From then on a full pull leaves the record out. */
  expiresAt?: Date;
}

/** Puts records in their audiences' next pull. Name each record once for each audience. */
export async function recordChanges(scope: CompanyScope, changes: FeedChange[]): Promise<void> {
  await sql`select record_changes(${scope.companyId}, ${JSON.stringify(changes)})`.execute(
    scope.db,
  );
  for (const { audience } of changes) scope.audiences.add(audience);
}
