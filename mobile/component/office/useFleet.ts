import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Truck } from '@arriero/core/location/position';
import { useFormat } from '@/i18n/useFormat';
import type { MapPin } from '@/services/device/device';
import { useGetFleetQuery } from '@/store/officeSlice';
import { dotted } from '@/utils/dotted';
import { useNow } from '@/utils/useNow';

const POLLING_INTERVAL_MS = 15_000;
/** From this delay between `recordedAt` and `receivedAt`, both ages are shown. */
const UPLOAD_DELAY_THRESHOLD_MS = 5 * 60_000;

export interface LabelledTruck extends Truck {
  receivedLabel: string | null;
  recordedLabel: string | null;
}

function createPins(trucks: LabelledTruck[]): MapPin[] {
  return trucks.flatMap((truck) => {
    if (!truck.position) return [];
    return {
      id: truck.consignmentId,
      lat: truck.position.lat,
      lng: truck.position.lng,
      title: dotted(truck.driverName, truck.plate),
      caption: dotted(truck.receivedLabel, truck.recordedLabel),
    };
  });
}

/** The active consignments and their positions, polled while the screen is focused. */
export function useFleet() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetFleetQuery(undefined, {
    skip: !useIsFocused(),
    pollingInterval: POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  const phoneNow = useNow();
  const fleet = query.data;
  if (!fleet) return { query, trucks: undefined, pins: [] };

  // Ages use the server's clock, so they are correct on a phone with clock skew.
  const serverNow = Date.parse(fleet.now) + Math.max(0, phoneNow - fleet.fetchedAt);

  function labelTruck(truck: Truck): LabelledTruck {
    if (!truck.position) return { ...truck, receivedLabel: null, recordedLabel: null };
    const { receivedAt, recordedAt } = truck.position;
    const isDelayed = Date.parse(receivedAt) - Date.parse(recordedAt) >= UPLOAD_DELAY_THRESHOLD_MS;
    return {
      ...truck,
      receivedLabel: t('office.map.received', { ago: format.ago(receivedAt, serverNow) }),
      recordedLabel: isDelayed
        ? t('office.map.recorded', { ago: format.ago(recordedAt, serverNow) })
        : null,
    };
  }

  const trucks = fleet.trucks.map(labelTruck);
  return { query, trucks, pins: createPins(trucks) };
}
