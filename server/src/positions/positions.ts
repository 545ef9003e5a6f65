import { statusSchema } from '@arriero/core/consignment/consignment';
import { isActive } from '@arriero/core/consignment/status';
import type { User } from '@arriero/core/accounts/account';
import { LIMITS } from '@arriero/core/limits';
import type { PositionBatch, Truck } from '@arriero/core/location/position';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { CompanyScope, Database } from '../database/database';

/** A difference of clocks this small may be only the time that the request took to arrive. */
const LEEWAY_MS = 60_000;
const ACTIVE_STATUSES = statusSchema.options.filter(isActive);

const interval = (ms: number) => `${ms / 1000} seconds`;

/** Resolves to how many were kept. The SQL function of the same name holds the rule. */
export function keepPositions(
  database: Database,
  driver: User,
  { positions, sentAt }: PositionBatch,
): Promise<number> {
  const received = new Date();
  const clockError = sentAt ? received.getTime() - Date.parse(sentAt) : 0;
  return database.callBatched('keep_position_batches', driver.companyId, {
    driverId: driver.id,
    positions,
    received,
    clockError: interval(Math.abs(clockError) > LEEWAY_MS ? clockError : 0),
    leeway: interval(LEEWAY_MS),
  });
}

/** Reads one position for each truck, however long the history is. */
export async function listTrucks({ db, companyId }: CompanyScope): Promise<Truck[]> {
  const { rows } = await sql<Truck>`
    select
      id as consignment_id, number, status, driver_id, driver_name, terms->>'plate' as plate,
      terms->>'loadTown' as load_town, terms->>'unloadTown' as unload_town,
      (
        select json_build_object(
          'id', id, 'lat', lat, 'lng', lng, 'accuracyM', accuracy_m,
          'recordedAt', recorded_at, 'receivedAt', received_at
        )
        from position p
        where (p.company_id, p.consignment_id, p.driver_id) = (c.company_id, c.id, c.driver_id)
        order by recorded_at desc
        limit 1
      ) as position
    from consignment c
    where company_id = ${companyId} and status = any(${ACTIVE_STATUSES})
    order by driver_name, number
  `.execute(db);
  return rows;
}

export async function purgeOldPositions({ db, companyId }: CompanyScope): Promise<void> {
  await db
    .deleteFrom('position')
    .where('companyId', '=', companyId)
    .where('recordedAt', '<', subDays(new Date(), LIMITS.positionRetentionDays))
    .execute();
}
