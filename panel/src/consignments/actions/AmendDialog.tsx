import { REASON_CHARACTERS } from '@arriero/core/consignment/consignment';
import { vehicleTermsSchema, type AmendRequest } from '@arriero/core/consignment/officeRequests';
import { placeOf } from '@arriero/core/consignment/places';
import { count, requiredText } from '@arriero/core/fields';
import { fail } from '@arriero/core/typed/faults';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useVehicles } from '../../api/records';
import { QueryResult } from '../../common/QueryResult';
import { PlaceFields } from '../../forms/addressFields';
import { FieldGroup, FieldRow, TextField } from '../../forms/fields';
import { flattenCoordinates, placeFields, toPlaceValues } from '../../forms/placeValues';
import { useRouteConsignment } from '../ConsignmentRoute';
import { VehicleFields } from '../transportFields';
import { ActionDialog } from './ActionDialog';

/** A vehicle can be replaced but not removed, so `hasVehicle` makes the field required. */
const createAmendSchema = (hasVehicle: boolean) =>
  vehicleTermsSchema
    .extend({
      version: count,
      reason: requiredText(REASON_CHARACTERS),
      unload: z.object(placeFields),
    })
    .superRefine(({ plate }, context) => {
      if (hasVehicle && !plate) fail(context, 'required', ['vehicleId']);
    })
    .transform(({ version, reason, vehicleId, plate, trailerPlate, unload }): AmendRequest => ({
      version,
      reason,
      vehicle: plate ? { vehicleId, plate } : undefined,
      trailer: { trailerPlate },
      unloadPlace: flattenCoordinates(unload),
    }));

export function AmendDialog() {
  const { t } = useTranslation();
  const consignment = useRouteConsignment();
  const { version, vehicleId, plate, trailerPlate } = consignment;
  const unload = toPlaceValues(placeOf(consignment, 'unload'));
  return (
    <ActionDialog
      action="amend"
      width="medium"
      schema={createAmendSchema(plate !== '')}
      values={{ version, vehicleId, plate, trailerPlate: trailerPlate ?? '', unload, reason: '' }}
    >
      <p>{t('consignments.amendHint')}</p>
      <TextField
        name="reason"
        label={t('fields.reason')}
        hint={t('consignments.reasonPrinted')}
        autoFocus
      />
      <FieldRow>
        <QueryResult query={useVehicles()}>
          {({ vehicles }) => <VehicleFields vehicles={vehicles} keepsTrailer />}
        </QueryResult>
      </FieldRow>
      <FieldGroup title={t('consignments.places.unload')}>
        <PlaceFields prefix="unload." />
      </FieldGroup>
    </ActionDialog>
  );
}
