import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Text } from '@/component/common/Text';
import { usePending } from '@/component/common/usePending';
import { useAppDispatch } from '@/store/hooks';
import { sendNow } from '@/store/syncSlice';

interface Props {
  consignments: Consignment[];
  /** Neighbours with the same heading stand under it together. */
  headingOf: (consignment: Consignment) => string | null;
  renderCard: (consignment: Consignment) => ReactNode;
  header: ReactNode;
  footer?: ReactElement;
  onEndReached?: () => void;
  /** Runs alongside the sync on pull to refresh. */
  onRefresh?: () => unknown;
}

/** A virtualised list of consignments under headings, with pull to refresh. */
export function CardList({
  consignments,
  headingOf,
  renderCard,
  header,
  footer,
  onEndReached,
  onRefresh,
}: Props) {
  const dispatch = useAppDispatch();
  const [isRefreshing, refresh] = usePending(() =>
    Promise.all([dispatch(sendNow()), onRefresh?.()]),
  );

  function renderItem({ item, index }: { item: Consignment; index: number }) {
    const above = consignments[index - 1];
    const heading = headingOf(item);
    const startsGroup = heading !== null && (!above || headingOf(above) !== heading);
    return (
      <View className="gap-2 pt-3">
        {startsGroup && (
          <Text role="heading" size="lead" weight="heavy" className="pt-1">
            {heading}
          </Text>
        )}
        {renderCard(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={consignments}
      renderItem={renderItem}
      initialNumToRender={5}
      ListHeaderComponent={
        <View className="gap-3">
          {/* Puts a gap above the header only when the header shows something. */}
          <View />
          {header}
        </View>
      }
      ListFooterComponent={footer}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-4"
    />
  );
}
