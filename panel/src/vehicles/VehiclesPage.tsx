import { useTranslation } from 'react-i18next';
import { useVehicles } from '../api/records';
import { QueryResult } from '../common/QueryResult';
import { RecordsPage } from '../common/RecordsPage';
import { VehicleDialog } from './VehicleDialog';

export function VehiclesPage() {
  const { t } = useTranslation();
  return (
    <QueryResult query={useVehicles()}>
      {({ vehicles }) => (
        <RecordsPage
          kind="vehicles"
          records={vehicles}
          nameColumn={{ title: t('fields.plate'), cell: ({ plate }) => plate }}
          columns={[
            { title: t('vehicles.usualTrailer'), cell: ({ trailerPlate }) => trailerPlate },
          ]}
          getSearchTexts={({ plate, trailerPlate }) => [plate, trailerPlate]}
          isInactive={({ archived }) => archived}
          renderEditor={(vehicle) => <VehicleDialog vehicle={vehicle} />}
        />
      )}
    </QueryResult>
  );
}
