import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function LoadingIndicator() {
  const { t } = useTranslation();
  return (
    <p role="status" className="py-8 text-center text-soft">
      {t('common.loading')}
    </p>
  );
}

/** Shows a query's data, or else that it is loading or why it failed. */
export function QueryResult<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingIndicator />;
  const retryButton = <Button onPress={() => query.refetch()}>{t('common.retry')}</Button>;
  return <ErrorNotice error={query.error} action={retryButton} />;
}

export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <div className="space-y-3 text-center">
      <ErrorNotice error={query.isFetchNextPageError && query.error} />
      <Button isPending={query.isFetchingNextPage} onPress={() => query.fetchNextPage()}>
        {t('common.showMore')}
      </Button>
    </div>
  );
}
