import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/component/common/Dialog';
import { errorText } from '@/i18n/errorText';
import type { Failure } from '@/services/failure';

function explain(t: TFunction, failure: Failure) {
  const { code } = failure;
  switch (code) {
    case 'offline':
    case 'forbidden':
      return { title: t(`auth.refused.${code}`), message: t(`auth.advice.${code}`) };
    case 'wrong_credentials':
    case 'user_disabled':
      return { title: t(`auth.refused.${code}`), message: errorText(t, failure) };
    default:
      return { title: t('problems.title'), message: errorText(t, failure) };
  }
}

export function SignInRefusal({ failure, onClose }: { failure: Failure; onClose: () => void }) {
  const { t } = useTranslation();
  return <Dialog icon="exclamation" tone="stop" onClose={onClose} {...explain(t, failure)} />;
}
