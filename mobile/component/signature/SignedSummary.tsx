import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { adrClassesOf } from '@arriero/core/consignment/goods';
import { describeReservation } from '@arriero/core/consignment/reservationWording';
import { WORDS } from '@arriero/core/documents/wording';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { useSummary } from '@/component/consignments/useSummary';
import { useLanguage } from '@/i18n/i18n';

/** Goods, places and reservations at a glance. */
export function SignedSummary({ consignment }: { consignment: Consignment }) {
  const language = useLanguage();
  const summary = useSummary();
  const { reservationEntries, goodsLines } = consignment;
  const adrClasses = adrClassesOf(goodsLines).join(', ');
  return (
    <View className="gap-1">
      <Text weight="bold">
        {summary.goods(consignment)}
        {adrClasses ? <Text weight="bold" color="stop">{` ADR\u00A0${adrClasses}`}</Text> : null}
      </Text>
      <Text size="small">{summary.route(consignment)}</Text>
      {reservationEntries.length === 0 && (
        <Text size="small" color="soft">
          {WORDS.noReservations[language]}
        </Text>
      )}
      {reservationEntries.map((entry) => (
        <Text key={entry.id} size="small" weight="bold" color="stop">
          <Icon name="triangle-exclamation" size={16} color="stop" />{' '}
          {describeReservation(entry, language)}
        </Text>
      ))}
    </View>
  );
}
