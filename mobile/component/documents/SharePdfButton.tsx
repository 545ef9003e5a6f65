import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Button } from '@/component/common/Button';
import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';
import { useAppDispatch } from '@/store/hooks';
import { openEcmr } from '@/store/signingThunks';

interface Props {
  consignment: Consignment;
  variant?: 'primary';
}

export function SharePdfButton({ consignment, variant }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { sharing } = useDevice();
  const share = () =>
    attempt(async () => {
      const { path } = await dispatch(openEcmr(consignment)).unwrap();
      await sharing.sharePdf(path, `e-CMR-${consignment.number}.pdf`);
    });
  return (
    <Button variant={variant} icon="share-nodes" label={t('documents.share')} onPress={share} />
  );
}
