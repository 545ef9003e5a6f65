import { useTranslation } from 'react-i18next';
import { LoginBanner } from '@/component/auth/LoginBanner';
import { Banner } from '@/component/common/Banner';
import { useAppSelector } from '@/store/hooks';
import { selectLogin } from '@/store/sessionSlice';
import { selectIsOffline } from '@/store/syncSlice';

/** Why nothing is reaching the office, if that is so. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const login = useAppSelector(selectLogin);
  const isOffline = useAppSelector(selectIsOffline);

  if (login !== 'active') return <LoginBanner login={login} />;
  if (!isOffline) return null;
  return (
    <Banner
      icon="tower-broadcast"
      title={t('common.noCoverage')}
      message={t('common.workIsSaved')}
    />
  );
}
