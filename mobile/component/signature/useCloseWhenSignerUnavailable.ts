import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { isConsigneeUnavailable } from '@/component/reservations/reasonTopics';

/** Closes the pad when a reservation added from it records that nobody will sign. */
export function useCloseWhenSignerUnavailable({ reservationEntries }: Consignment): void {
  const navigation = useNavigation();
  const handledCount = useRef(reservationEntries.length);

  useFocusEffect(
    useCallback(() => {
      const addedEntries = reservationEntries.slice(handledCount.current);
      handledCount.current = reservationEntries.length;
      if (addedEntries.some(({ reason }) => isConsigneeUnavailable(reason))) navigation.goBack();
    }, [navigation, reservationEntries]),
  );
}
