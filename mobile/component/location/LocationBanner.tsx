import { useTranslation } from 'react-i18next';
import { isActive } from '@arriero/core/consignment/status';
import { Banner } from '@/component/common/Banner';
import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestAccess, selectAccess, selectHasFix } from '@/store/locationSlice';
import { selectIsOffline } from '@/store/syncSlice';

/** While a consignment is active, shows that positions are shared, or why they are not. */
export function LocationBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { links } = useDevice();
  const access = useAppSelector(selectAccess);
  const hasFix = useAppSelector(selectHasFix);
  const isOffline = useAppSelector(selectIsOffline);
  const hasActiveConsignment = useAppSelector((state) =>
    selectOpenConsignments(state).some(({ status }) => isActive(status)),
  );

  // Try the system prompt first. Unchanged access means that only settings can change it.
  async function enableLocation() {
    const newAccess = await dispatch(requestAccess()).unwrap();
    if (newAccess === access) await links.openSettings();
  }

  if (!hasActiveConsignment || !access) return null;
  if (access === 'granted') {
    return hasFix ? (
      <Banner icon="location-dot" message={t(isOffline ? 'location.queued' : 'location.sharing')} />
    ) : (
      <Banner icon="satellite-dish" message={t('location.searching')} />
    );
  }
  return (
    <Banner
      tone="notice"
      icon="location-pin-lock"
      title={t('location.notShared')}
      message={t(`location.access.${access}`)}
      onPress={() => attempt(enableLocation)}
    />
  );
}
