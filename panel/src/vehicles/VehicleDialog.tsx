import { vehicleSchema, type Vehicle } from '@arriero/core/directory/records';
import { useTranslation } from 'react-i18next';
import { useSaveRecord } from '../api/useSaveRecord';
import { CheckField } from '../forms/fields';
import { FormDialog } from '../forms/Form';
import { PlateField } from '../forms/identifierFields';
import { useRecordId } from '../forms/useRecordId';

const vehicleFormSchema = vehicleSchema.omit({ companyId: true }).partial({ version: true });

export function VehicleDialog({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const saveVehicle = useSaveRecord('/admin/vehicles');
  const values = {
    id: useRecordId(vehicle),
    version: vehicle?.version,
    plate: vehicle?.plate ?? '',
    trailerPlate: vehicle?.trailerPlate ?? '',
    archived: vehicle?.archived ?? false,
  };
  return (
    <FormDialog
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.new')}
      parentPath="/vehicles"
      schema={vehicleFormSchema}
      values={values}
      save={saveVehicle}
      errorMessages={{ duplicate: t('vehicles.duplicate') }}
    >
      <PlateField name="plate" label={t('fields.plate')} autoFocus />
      <PlateField
        name="trailerPlate"
        label={t('vehicles.usualTrailer')}
        hint={t('vehicles.usualTrailerHint')}
      />
      {vehicle && (
        <CheckField name="archived" label={t('fields.archived')} hint={t('fields.archivedHint')} />
      )}
    </FormDialog>
  );
}
