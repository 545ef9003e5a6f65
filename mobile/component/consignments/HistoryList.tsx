import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Field } from '@/component/common/Field';
import { useFormat } from '@/i18n/useFormat';
import {
  loadMoreHistory,
  searchHistory,
  selectHistory,
  selectHistoryStatus,
} from '@/store/historySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRevision } from '@/store/revisionsSlice';
import { useToday } from '@/utils/useNow';
import { CardList } from './CardList';
import { ConsignmentCard } from './ConsignmentCard';
import { HistoryEnd } from './HistoryEnd';

const TYPING_PAUSE_MS = 250;

export function HistoryList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const today = useToday();
  const history = useAppSelector(selectHistory);
  const { loading, hasMore, failure } = useAppSelector(selectHistoryStatus);
  const revision = useAppSelector((state) => selectRevision(state, 'history'));
  const [typed, setTyped] = useState('');
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);

  useEffect(() => {
    void dispatch(searchHistory(text));
  }, [dispatch, text, revision]);

  return (
    <CardList
      consignments={history}
      headingOf={({ plannedDate }) => format.dayHeading(plannedDate, today)}
      renderCard={(consignment) => (
        <ConsignmentCard
          consignment={consignment}
          onOpen={() => navigation.navigate('ConsignmentDetail', { consignmentId: consignment.id })}
        />
      )}
      header={
        <Field
          icon="magnifying-glass"
          label={t('consignments.past.search')}
          placeholder={t('consignments.past.searchHint')}
          value={typed}
          onChangeText={setTyped}
          maxLength={120}
          autoCorrect={false}
          enterKeyHint="search"
        />
      }
      footer={<HistoryEnd isEmpty={history.length === 0} isSearch={text !== ''} />}
      onEndReached={() => hasMore && !loading && !failure && dispatch(loadMoreHistory())}
    />
  );
}
