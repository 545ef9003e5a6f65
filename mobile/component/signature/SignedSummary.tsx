import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { describeReservation } from '@arriero/core/consignment/reservationWording';
import { WORDS } from '@arriero/core/documents/wording';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { AdrSuffix } from '@/component/consignments/AdrSuffix';
import { useSummary } from '@/component/consignments/useSummary';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/utils/dotted';

/** Reservations come first, so that a long goods description cannot scroll them out of view. */
export function SignedSummary({ consignment }: { consignment: Consignment }) {
  const language = useLanguage();
  const summary = useSummary();
  const { reservationEntries, goodsLines } = consignment;
  return (
    <View className="gap-1">
      {reservationEntries.map((entry) => (
        <Text key={entry.id} size="small" weight="bold" color="stop">
          <Icon name="triangle-exclamation" size={16} color="stop" />{' '}
          {describeReservation(entry, language)}
        </Text>
      ))}
      <Text weight="bold">
        {summary.describeGoods(consignment)}
        <AdrSuffix goodsLines={goodsLines} />
      </Text>
      <Text size="small">
        {dotted(summary.describePackages(consignment), summary.weight(consignment))}
      </Text>
      {reservationEntries.length === 0 && (
        <Text size="small" color="soft">
          {WORDS.noReservations[language]}
        </Text>
      )}
      <Text size="small">{summary.route(consignment)}</Text>
    </View>
  );
}
