import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Loading } from '@/component/common/Loading';
import { errorText } from '@/i18n/errorText';
import type { Failure } from '@/services/failure';

/** Shown while the expenses are being read, and when reading them failed. */
export function ExpensesFallback({ failure, onRetry }: { failure?: Failure; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!failure) return <Loading />;
  return (
    <EmptyState
      icon="triangle-exclamation"
      title={t('problems.title')}
      message={errorText(t, failure)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
