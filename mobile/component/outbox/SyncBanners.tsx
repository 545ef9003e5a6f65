import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import { ConnectionBanner } from './ConnectionBanner';
import { useHasRefusedWork } from './useHasRefusedWork';

export function SyncBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRefusedWork = useHasRefusedWork();
  return (
    <>
      <ConnectionBanner />
      {hasRefusedWork && (
        <Banner
          icon="triangle-exclamation"
          tone="stop"
          title={t('outbox.someRefused')}
          message={t('outbox.someRefusedHint')}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
    </>
  );
}
