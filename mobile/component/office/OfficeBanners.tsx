import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import { SyncBanners } from '@/component/outbox/SyncBanners';
import { useAppSelector } from '@/store/hooks';
import { selectLogin } from '@/store/sessionSlice';
import { selectIsOffline } from '@/store/syncSlice';

/** Warns that the data on screen may be stale, or shows the usual sync banners. */
export function OfficeBanners({ refreshFailed }: { refreshFailed: boolean }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isSignedIn = useAppSelector(selectLogin) === 'active';
  const isStale = isOffline || refreshFailed;
  if (!isSignedIn || !isStale) return <SyncBanners />;
  return (
    <Banner icon="tower-broadcast" title={t('office.notLive')} message={t('office.lastView')} />
  );
}
