import type { Driver } from '@arriero/core/consignment/consignment';
import type { Terms } from '@arriero/core/consignment/terms';
import { sql } from 'kysely';
import { selectUsers } from '../accounts/users';
import type { CompanyScope } from '../database/database';
import { found } from '../http/errors';

type Id = string | null | undefined;
type References = Partial<Record<'driverId' | 'shipperId' | 'consigneeId' | 'vehicleId', Id>>;
type Plates = Pick<Terms, 'vehicleId' | 'plate' | 'trailerPlate'>;

const isAmong = (ids: Id[]) => sql<boolean>`id = any(${[...new Set(ids)]})`;

function indexOrRefuse<Row extends { id: string }>(rows: Row[], ids: Id[], name: string) {
  const byId = new Map<Id, Row>(rows.map((row) => [row.id, row]));
  for (const id of ids) if (id) found(byId.get(id), name);
  return byId;
}

/** Looks up the drivers, clients and vehicles that requests name, and refuses any that is not ours. */
export async function resolveReferences(scope: CompanyScope, requests: References[]) {
  const { db, companyId } = scope;
  const driverIds = requests.map(({ driverId }) => driverId);
  const clientIds = requests.flatMap(({ shipperId, consigneeId }) => [shipperId, consigneeId]);
  const vehicleIds = requests.map(({ vehicleId }) => vehicleId);

  const activeDrivers = selectUsers(scope).where((eb) =>
    eb.and({ role: 'driver', disabled: false }),
  );
  const ownClients = db.selectFrom('client').select('id').where('companyId', '=', companyId);
  const ownVehicles = db.selectFrom('vehicle').selectAll().where('companyId', '=', companyId);
  indexOrRefuse(await ownClients.where(isAmong(clientIds)).execute(), clientIds, 'client');
  const drivers = indexOrRefuse(
    await activeDrivers.where(isAmong(driverIds)).execute(),
    driverIds,
    'active driver',
  );
  const vehicles = indexOrRefuse(
    await ownVehicles.where(isAmong(vehicleIds)).execute(),
    vehicleIds,
    'vehicle',
  );

  return {
    driver: (id: string): Driver => found(drivers.get(id), 'active driver'),
    /** A vehicle named without a plate brings its own plate, and its usual trailer. */
    plates({ vehicleId, plate, trailerPlate }: Plates): Plates {
      const vehicle = plate ? undefined : vehicles.get(vehicleId);
      return {
        vehicleId,
        plate: vehicle?.plate ?? plate,
        trailerPlate: trailerPlate ?? vehicle?.trailerPlate ?? null,
      };
    },
  };
}
