import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/context/DeviceContext';
import { createTracker } from '@/services/location/tracker';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { checkAccess, fixChanged, recordPosition, selectAccess } from '@/store/locationSlice';
import { useNow } from '@/utils/useNow';

/** Feeds the tracker with app state, permission and consignments. Unmounting stops it. */
export function useTracking(hasReadNotice: boolean): void {
  const dispatch = useAppDispatch();
  const { location } = useDevice();
  const trips = useAppSelector(selectOpenConsignments);
  const permitted = useAppSelector(selectAccess) === 'granted' && hasReadNotice;
  const [tracker] = useState(() =>
    createTracker(location, {
      onSample: (fix, activeTrips) => dispatch(recordPosition({ fix, trips: activeTrips })),
      onFixChange: (fix) => dispatch(fixChanged(fix)),
      onError: () => dispatch(checkAccess()),
    }),
  );

  useEffect(() => {
    const updateConditions = () =>
      tracker.setConditions({ foreground: AppState.currentState === 'active', permitted, trips });
    updateConditions();
    const subscription = AppState.addEventListener('change', updateConditions);
    return () => subscription.remove();
  }, [tracker, permitted, trips]);

  useEffect(() => () => tracker.stop(), [tracker]);

  // Neither platform emits a permission change, so poll: `now` changes every 30 s and on each
  // AppState change.
  const now = useNow();
  useEffect(() => {
    void dispatch(checkAccess());
  }, [dispatch, now]);
}
