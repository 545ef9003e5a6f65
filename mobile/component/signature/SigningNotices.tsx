import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { signatureInBox } from '@arriero/core/consignment/signature';
import { reservationsAddedAfter } from '@arriero/core/consignment/signedContent';
import { Banner } from '@/component/common/Banner';
import { ShipperCopy } from '@/component/documents/ShipperCopy';

/** What is left open at the dock: a delivery that failed, or a shipper who has just signed. */
export function SigningNotices({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, driverId, copyUrl, flags } = consignment;
  if (flags.includes('delivery_failed')) {
    return (
      <Banner
        icon="flag"
        tone="stop"
        title={t('delivery.failed')}
        message={t('reservations.staysInTransit')}
      />
    );
  }

  const signature =
    status === 'loading' && driverId && signatureInBox(consignment, 'shipper', driverId);
  if (!signature) return null;

  return (
    <>
      {reservationsAddedAfter(consignment, signature).length > 0 && (
        <Banner
          icon="signature"
          tone="notice"
          title={t('signature.outdated.action')}
          message={t('signature.outdated.message')}
          onPress={() =>
            navigation.navigate('SignaturePad', { consignmentId: id, role: 'shipper' })
          }
        />
      )}
      {copyUrl ? <ShipperCopy url={copyUrl} /> : null}
    </>
  );
}
