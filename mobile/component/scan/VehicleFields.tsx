import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@arriero/core/directory/records';
import { suggestVehicles } from '@arriero/core/scan/draft/suggestions';
import { Section } from '@/component/common/Section';
import { useDraftContext } from './DraftContext';
import { DraftField } from './DraftField';
import { Suggestions } from './Suggestions';

export function VehicleFields() {
  const { t } = useTranslation();
  const { form, directory } = useDraftContext();
  const [vehicleId, plate, trailerPlate] = useWatch({
    control: form.control,
    name: ['vehicleId', 'plate', 'trailerPlate'],
  });
  const vehicles = suggestVehicles(directory.vehicles, plate);
  const isLinked = vehicles.some((vehicle) => vehicle.id === vehicleId && vehicle.plate === plate);

  function selectVehicle(vehicle: Vehicle) {
    form.setValue('vehicleId', vehicle.id, { shouldDirty: true });
    form.setValue('plate', vehicle.plate, { shouldDirty: true });
    // Trailers are swapped between trucks, so the one on the paper takes precedence.
    if (!trailerPlate) form.setValue('trailerPlate', vehicle.trailerPlate, { shouldDirty: true });
  }

  return (
    <Section title={t('scan.vehicle')}>
      <DraftField name="plate" label={t('scan.plate')} autoCapitalize="characters" />
      {!isLinked && (
        <Suggestions
          title={t('scan.knownVehicles')}
          suggestions={vehicles.map((vehicle) => ({
            id: vehicle.id,
            title: vehicle.plate,
            subtitle: vehicle.trailerPlate ?? undefined,
            onPress: () => selectVehicle(vehicle),
          }))}
        />
      )}
      <DraftField name="trailerPlate" label={t('scan.trailerPlate')} autoCapitalize="characters" />
    </Section>
  );
}
