import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectPendingOf } from '@/store/syncSlice';

/** Says "received" only once the server has answered for everything in the consignment. */
export function SendingState({ consignmentId }: { consignmentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pending = useAppSelector((state) => selectPendingOf(state, consignmentId));
  const isOffline = useAppSelector(selectIsOffline);

  if (!pending) return <Banner tone="ok" icon="circle-check" title={t('delivery.sent')} />;
  if (pending.refusal) {
    return (
      <Banner
        tone="stop"
        icon="triangle-exclamation"
        message={t('delivery.refused')}
        onPress={() => navigation.navigate('Outbox')}
      />
    );
  }
  const message = t(isOffline ? 'delivery.saved' : 'delivery.sending');
  return <Banner tone="notice" icon="cloud-arrow-up" message={message} />;
}
