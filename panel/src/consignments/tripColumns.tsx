import type { Terms } from '@arriero/core/consignment/terms';
import { useTranslation } from 'react-i18next';
import { TwoLineCell, type Column } from '../common/Table';
import { useFormat } from '../i18n/format';

/** The date, route and driver columns, shared by the list and the import preview. */
export function useTripColumns<Trip extends Omit<Terms, 'carrier' | 'goodsLines'>>(
  getDriverName: (trip: Trip) => string | null | undefined,
): Column<Trip>[] {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    { title: t('fields.date'), cell: (trip) => format.date(trip.plannedDate), kind: 'nowrap' },
    {
      title: t('consignments.route'),
      kind: 'wide',
      cell: (trip) => (
        <TwoLineCell
          primary={`${trip.loadTown || '…'} → ${trip.unloadTown || '…'}`}
          secondary={[trip.shipper.name, trip.consignee.name].filter(Boolean).join(' → ')}
        />
      ),
    },
    {
      title: t('consignments.driverAndVehicle'),
      cell: (trip) => <TwoLineCell primary={getDriverName(trip)} secondary={trip.plate} />,
    },
  ];
}
