import { REASON_CHARACTERS, type Consignment } from '@arriero/core/consignment/consignment';
import { vehicleTermsSchema, type AssignRequest } from '@arriero/core/consignment/officeRequests';
import { count, id, text } from '@arriero/core/fields';
import { fail } from '@arriero/core/typed/faults';
import { useTranslation } from 'react-i18next';
import { QueryResult } from '../../common/QueryResult';
import { FieldRow, TextField } from '../../forms/fields';
import { useRouteConsignment } from '../ConsignmentRoute';
import { DriverField, VehicleFields } from '../transportFields';
import { useDirectory } from '../useDirectory';
import { ActionDialog } from './ActionDialog';

const createAssignSchema = (consignment: Consignment) =>
  vehicleTermsSchema
    .extend({
      version: count,
      driverId: id.nullable().pipe(id),
      // Any change to a signed note is an amendment, which requires a reason.
      reason: text(REASON_CHARACTERS).min(consignment.signatures.length > 0 ? 1 : 0),
    })
    .superRefine(({ plate, trailerPlate }, context) => {
      const requiresVehicle = consignment.plate !== '' || trailerPlate !== consignment.trailerPlate;
      if (requiresVehicle && !plate) fail(context, 'required', ['vehicleId']);
    })
    .transform(({ version, driverId, reason, ...vehicle }): AssignRequest => ({
      version,
      driverId,
      reason,
      vehicle: vehicle.plate ? vehicle : undefined,
    }));

export function AssignDialog() {
  const { t } = useTranslation();
  const consignment = useRouteConsignment();
  const { version, driverId, vehicleId, plate, trailerPlate, signatures } = consignment;
  const isSigned = signatures.length > 0;
  return (
    <ActionDialog
      action="assign"
      schema={createAssignSchema(consignment)}
      values={{ version, driverId, vehicleId, plate, trailerPlate: trailerPlate ?? '', reason: '' }}
      submitLabel={t('consignments.assign')}
      errorMessages={{ not_found: t('consignments.driverUnavailable') }}
    >
      <QueryResult query={useDirectory()}>
        {({ users, vehicles }) => (
          <>
            <DriverField users={users} />
            <FieldRow>
              <VehicleFields vehicles={vehicles} keepsTrailer={isSigned} />
            </FieldRow>
          </>
        )}
      </QueryResult>
      <TextField
        name="reason"
        label={t('fields.reason')}
        hint={t(isSigned ? 'consignments.reasonPrinted' : 'consignments.reasonOnDeca')}
      />
    </ActionDialog>
  );
}
