import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { formatAddress, placeOf, type Stop } from '@arriero/core/consignment/places';
import { Card } from '@/component/common/Card';
import { Text } from '@/component/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { dotted } from '@/utils/dotted';

const AT_STOP = {
  load: { party: 'shipper', departure: 'in_transit' },
  unload: { party: 'consignee', departure: 'delivered' },
} as const;

interface Props {
  consignment: Consignment;
  stop: Stop;
  active?: boolean;
  /** A round button beside the address. */
  right?: ReactNode;
  children?: ReactNode;
}

export function StopCard({ consignment, stop, active, right, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { party, departure } = AT_STOP[stop];
  const place = placeOf(consignment, stop);
  const contact = dotted(place.contactName, place.contactPhone);
  const arrivedAt = consignment.timeline[`arrived_${stop}`];
  const leftAt = consignment.timeline[departure];
  const times = dotted(
    arrivedAt && t('detail.arrived', { time: format.time(arrivedAt) }),
    leftAt && t('detail.left', { time: format.time(leftAt) }),
  );

  return (
    <Card active={active}>
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <Text size="small" color="soft">
            {t(`detail.stop.${stop}`)}
          </Text>
          <Text weight="bold">{consignment[party].name}</Text>
          <Text size="small">{formatAddress(place)}</Text>
        </View>
        {right}
      </View>
      {contact ? (
        <Text size="small" color="soft">
          {contact}
        </Text>
      ) : null}
      {times ? (
        <Text size="small" weight="bold">
          {times}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
