import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';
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

  return (
    <ConfirmDialog
      icon={hasUnsentWork ? 'cloud-arrow-up' : 'right-from-bracket'}
      tone={hasUnsentWork ? 'stop' : 'notice'}
      title={t(hasUnsentWork ? 'pendingTitle' : 'title')}
      message={hasUnsentWork ? t('pending', { count }) : t('message')}
      onClose={onClose}
      confirmLabel={t(hasUnsentWork ? 'anyway' : 'action')}
      cancelLabel={t('stay')}
      onConfirm={() => attempt(() => dispatch(signOut()).unwrap())}
    />
  );
}
