import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signOut } from '../api/session';
import { ErrorDialog } from '../common/ErrorDialog';

export function SignOutButton() {
  const { t } = useTranslation();
  const { mutate, error, reset } = useMutation({ mutationFn: signOut });
  return (
    <>
      <button type="button" className="sidebar-item text-sm" onClick={() => mutate()}>
        {t('account.signOut')}
      </button>
      {error && <ErrorDialog title={t('account.signOutFailed')} error={error} onClose={reset} />}
    </>
  );
}
