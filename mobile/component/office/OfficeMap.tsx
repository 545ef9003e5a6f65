import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/component/common/EmptyState';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { useDevice } from '@/context/DeviceContext';
import { OfficeBanners } from './OfficeBanners';
import { TruckRow } from './TruckRow';
import { QueryFallback } from './QueryFallback';
import { useFleet } from './useFleet';

export function OfficeMap() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Map } = useDevice().views;
  const { query, trucks, pins } = useFleet();
  const openDetail = (consignmentId: string) =>
    navigation.navigate('OfficeDetail', { consignmentId });
  const subtitle = trucks?.length ? t('office.map.underWay', { count: trucks.length }) : undefined;

  return (
    <Screen scroll={false} header={<TabHeader title={t('common.tabs.map')} subtitle={subtitle} />}>
      {Map && pins.length > 0 && (
        <View className="h-1/2 border-y-2 border-rule">
          <Map pins={pins} onOpen={openDetail} />
        </View>
      )}
      <FlatList
        data={trucks}
        keyExtractor={({ consignmentId }) => consignmentId}
        renderItem={({ item }) => (
          <TruckRow truck={item} onOpen={() => openDetail(item.consignmentId)} />
        )}
        ListHeaderComponent={<OfficeBanners refreshFailed={query.isError} />}
        ListEmptyComponent={
          trucks ? (
            <EmptyState
              icon="location-dot"
              title={t('office.map.empty')}
              message={t('office.map.emptyHint')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        contentContainerClassName="grow px-4 py-2"
      />
    </Screen>
  );
}
