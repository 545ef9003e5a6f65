import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@arriero/core/limits';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Loading } from '@/component/common/Loading';
import { errorText } from '@/i18n/errorText';
import { loadMoreHistory, selectHistoryStatus } from '@/store/historySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface Props {
  isEmpty: boolean;
  isSearch: boolean;
}

/** What follows the last card: why there is none, or the way to older ones. */
export function HistoryEnd({ isEmpty, isSearch }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { loading, hasMore, failure } = useAppSelector(selectHistoryStatus);
  if (loading) return <Loading />;

  const why = isSearch ? 'noMatch' : 'empty';
  return (
    <View className="gap-3 pt-3">
      {isEmpty && (
        <EmptyState
          icon={isSearch ? 'magnifying-glass' : 'flag-checkered'}
          title={t(`consignments.past.${why}`)}
          message={t(`consignments.past.${why}Hint`)}
        />
      )}
      {failure && (
        <Banner
          icon="tower-broadcast"
          message={
            failure.code === 'offline'
              ? t('consignments.past.olderOffline', { days: String(LIMITS.phoneHistoryDays) })
              : errorText(t, failure)
          }
        />
      )}
      {hasMore && (
        <Button label={t('consignments.past.older')} onPress={() => dispatch(loadMoreHistory())} />
      )}
    </View>
  );
}
