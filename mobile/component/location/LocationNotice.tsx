import { useTranslation } from 'react-i18next';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { LocationBanner } from './LocationBanner';
import { LocationFacts } from './LocationFacts';

/** The notice, read again from My account. */
export function LocationNotice() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('location.title')} />}>
      <LocationBanner />
      <LocationFacts />
    </Screen>
  );
}
