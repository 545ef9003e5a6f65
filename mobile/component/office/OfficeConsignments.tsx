import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { Text } from '@/component/common/Text';
import { CardList } from '@/component/consignments/CardList';
import { ConsignmentCard } from '@/component/consignments/ConsignmentCard';
import { SyncBadge } from '@/component/outbox/SyncBadge';
import { useFormat } from '@/i18n/useFormat';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startLiveUpdates } from '@/store/officeThunks';
import { selectLogin, selectProfile } from '@/store/sessionSlice';
import { dotted } from '@/utils/dotted';
import { useToday } from '@/utils/useNow';
import { Filters } from './Filters';
import { OfficeBanners } from './OfficeBanners';
import { QueryFallback } from './QueryFallback';
import { useConsignmentSearch } from './useConsignmentSearch';

function OfficeCard({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: consignmentId, driverName, plate } = consignment;
  return (
    <ConsignmentCard
      consignment={consignment}
      onOpen={() => navigation.navigate('OfficeDetail', { consignmentId })}
    >
      <Text size="small" color="soft">
        {dotted(driverName ?? t('office.noDriver'), plate)}
      </Text>
    </ConsignmentCard>
  );
}

export function OfficeConsignments() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const today = useToday();
  const company = useAppSelector(selectProfile)?.company;
  const login = useAppSelector(selectLogin);
  const { query, filter, changeFilter, consignments, requestNextPage } = useConsignmentSearch();

  // This initial tab stays mounted, so its subscription serves every office screen.
  useEffect(() => {
    if (login === 'active') return dispatch(startLiveUpdates());
  }, [dispatch, login]);

  function formatHeading({ plannedDate }: Consignment) {
    const heading = format.dayHeading(plannedDate, today);
    return plannedDate === today ? dotted(t('office.filter.today'), heading) : heading;
  }

  function renderFooter() {
    if (!consignments) return <QueryFallback query={query} />;
    if (query.hasNextPage) {
      return (
        <Button
          className="mt-3"
          label={t('office.showMore')}
          busy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      );
    }
    if (consignments.length > 0) return undefined;
    return Object.values(filter).some(Boolean) ? (
      <EmptyState icon="filter" title={t('office.noMatch')}>
        <Button label={t('office.filter.clear')} onPress={() => changeFilter({})} />
      </EmptyState>
    ) : (
      <EmptyState icon="truck" title={t('office.empty')} message={t('office.emptyHint')} />
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('common.tabs.consignments')}
          subtitle={company?.name}
          right={<SyncBadge />}
        />
      }
    >
      <Filters filter={filter} onChange={changeFilter} />
      <CardList
        consignments={consignments ?? []}
        headingOf={formatHeading}
        renderCard={(consignment) => <OfficeCard consignment={consignment} />}
        header={<OfficeBanners refreshFailed={query.isError} />}
        footer={renderFooter()}
        onRefresh={query.refetch}
        onEndReached={requestNextPage}
      />
    </Screen>
  );
}
