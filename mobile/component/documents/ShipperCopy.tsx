import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import { QrCode } from '@/component/common/QrCode';

export function ShipperCopy({ url }: { url: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="qrcode"
      title={t('documents.shipperCopy.title')}
      message={t('documents.shipperCopy.message')}
    >
      <QrCode value={url} label={t('documents.copyCode')} size={128} />
    </Banner>
  );
}
