import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { isActive } from '@arriero/core/consignment/status';
import { Card } from '@/component/common/Card';
import { StatusChip } from '@/component/common/StatusChip';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { AdrSuffix } from './AdrSuffix';
import { useSummary } from './useSummary';

interface Props {
  consignment: Consignment;
  onOpen: () => void;
  /** More to read, inside the part that opens the consignment. */
  children?: ReactNode;
  /** A button of its own, under that part. */
  action?: ReactNode;
}

export function ConsignmentCard({ consignment, onOpen, children, action }: Props) {
  const summary = useSummary();

  return (
    <Card active={isActive(consignment.status)}>
      <Touchable onPress={onOpen} className="-mx-3.5 -mb-2 -mt-3.5 gap-1 px-3.5 pb-2 pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text weight="bold">{consignment.number}</Text>
          <StatusChip status={consignment.status} />
        </View>
        <Text size="headline" weight="heavy">
          {summary.route(consignment)}
        </Text>
        <Text>
          {summary.describeLoad(consignment)}
          <AdrSuffix goodsLines={consignment.goodsLines} />
        </Text>
        {children}
      </Touchable>
      {action}
    </Card>
  );
}
