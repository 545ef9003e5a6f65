import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Loading } from '@/component/common/Loading';
import { errorText } from '@/i18n/errorText';

interface Props {
  query: { isError: boolean; error?: unknown; refetch: () => unknown };
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query: { isError, error, refetch } }: Props) {
  const { t } = useTranslation();
  if (!isError) return <Loading />;
  return (
    <EmptyState icon="tower-broadcast" title={t('office.notLoaded')} message={errorText(t, error)}>
      <Button icon="rotate-right" label={t('common.retry')} onPress={refetch} />
    </EmptyState>
  );
}
