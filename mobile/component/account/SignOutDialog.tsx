import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Dialog } from '@/component/common/Dialog';
import { useAttempt } from '@/component/common/useAttempt';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';
import { selectPendingCount } from '@/store/syncSlice';

/** It asks even with nothing pending: with no coverage, a slip would lock the driver out. */
export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'account.signOut' });
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const count = useAppSelector(selectPendingCount);
  const hasUnsentWork = count > 0;

  function leave() {
    onClose();
    void attempt(() => dispatch(signOut()).unwrap());
  }

  return (
    <Dialog
      icon={hasUnsentWork ? 'cloud-arrow-up' : 'right-from-bracket'}
      tone={hasUnsentWork ? 'stop' : 'notice'}
      title={t(hasUnsentWork ? 'pendingTitle' : 'title')}
      message={hasUnsentWork ? t('pending', { count }) : t('message')}
      onClose={onClose}
      actions={
        <>
          <Button variant="danger" label={t(hasUnsentWork ? 'anyway' : 'action')} onPress={leave} />
          <Button variant="primary" label={t('stay')} onPress={onClose} />
        </>
      }
    />
  );
}
