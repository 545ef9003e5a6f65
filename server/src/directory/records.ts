import { randomUUID } from 'node:crypto';
import type {
  ClientEdit,
  NewClient,
  NewVehicle,
  VehicleEdit,
} from '@arriero/core/directory/requests';
import { Refusal } from '@arriero/core/refusal';
import type { CompanyScope } from '../database/database';
import { isUniqueViolation } from '../database/errors';
import { ALL_DRIVERS, OFFICE, recordChanges } from '../feed/changes';
import { found } from '../http/errors';

export type Entity = 'client' | 'vehicle';

export const selectClients = ({ db, companyId }: CompanyScope) =>
  db
    .selectFrom('client')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('name')
    .orderBy('id');

export const selectVehicles = ({ db, companyId }: CompanyScope) =>
  db.selectFrom('vehicle').selectAll().where('companyId', '=', companyId).orderBy('plate');

async function getRecord({ db, companyId }: CompanyScope, entity: Entity, id: string) {
  const query = db.selectFrom(entity).selectAll().where('companyId', '=', companyId);
  return found(await query.where('id', '=', id).executeTakeFirst(), entity);
}

function refuseTakenPlate(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  const message = 'Another vehicle has this plate';
  throw new Refusal('duplicate', message, { fields: [{ path: 'plate', message }] });
}

const publish = (scope: CompanyScope, entity: Entity, id: string) =>
  recordChanges(
    scope,
    [ALL_DRIVERS, OFFICE].map((audience) => ({ audience, entity, id })),
  );

export async function createRecord(
  scope: CompanyScope,
  entity: Entity,
  { id = randomUUID(), ...fields }: NewClient | NewVehicle,
) {
  await scope.db
    .insertInto(entity)
    .values({ ...fields, id, companyId: scope.companyId })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doNothing())
    .execute()
    .catch(refuseTakenPlate);
  await publish(scope, entity, id);
  return getRecord(scope, entity, id);
}

export async function editRecord(
  scope: CompanyScope,
  entity: Entity,
  id: string,
  edit: ClientEdit | VehicleEdit,
) {
  const { numUpdatedRows } = await scope.db
    .updateTable(entity)
    .set({ ...edit, version: edit.version + 1 })
    .where('companyId', '=', scope.companyId)
    .where('id', '=', id)
    .where('version', '=', edit.version)
    .executeTakeFirstOrThrow()
    .catch(refuseTakenPlate);
  const record = await getRecord(scope, entity, id);
  if (!numUpdatedRows) throw new Refusal('stale_version', `Someone else changed this ${entity}`);
  await publish(scope, entity, id);
  return record;
}
