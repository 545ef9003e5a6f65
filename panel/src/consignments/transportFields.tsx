import type { User } from '@arriero/core/accounts/account';
import type { Vehicle } from '@arriero/core/directory/records';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ComboBoxField } from '../forms/ComboBoxField';
import { PlateField } from '../forms/identifierFields';

export function DriverField({ users, hint }: { users: User[]; hint?: string }) {
  const { t } = useTranslation();
  const options = users
    .filter(({ role, disabled }) => role === 'driver' && !disabled)
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email }));
  return <ComboBoxField name="driverId" label={t('fields.driver')} hint={hint} options={options} />;
}

interface VehicleFieldsProps {
  vehicles: Vehicle[];
  /** Once loaded, the goods stay on their trailer when the tractor changes. */
  keepsTrailer?: boolean;
}

/** Selecting a vehicle fills in `plate` and its default trailer. */
export function VehicleFields({ vehicles, keepsTrailer }: VehicleFieldsProps) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [vehicleId, plate] = useWatch({ name: ['vehicleId', 'plate'] });
  const findVehicle = (id: string) => vehicles.find((vehicle) => vehicle.id === id);
  const options = vehicles
    .filter(({ id, archived }) => !archived || id === vehicleId)
    .map((vehicle) => ({ value: vehicle.id, label: vehicle.plate, detail: vehicle.trailerPlate }));

  function fillPlates(id: string) {
    const vehicle = findVehicle(id);
    setValue('plate', vehicle?.plate ?? '', { shouldDirty: true });
    if (!keepsTrailer) setValue('trailerPlate', vehicle?.trailerPlate ?? '', { shouldDirty: true });
  }

  // A scanned draft has a plate but no vehicle, and a vehicle's plate may have been edited since.
  const hasOtherPlate = plate !== '' && plate !== findVehicle(vehicleId)?.plate;
  return (
    <>
      <ComboBoxField
        name="vehicleId"
        label={t('fields.vehicle')}
        hint={hasOtherPlate && t('consignments.onNote', { plate })}
        options={options}
        onEdit={fillPlates}
      />
      <PlateField name="trailerPlate" label={t('fields.trailer')} />
    </>
  );
}
