import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment, Status } from '@arriero/core/consignment/consignment';
import { Text } from '@/component/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/utils/useNow';

interface Props {
  consignment: Consignment;
}

function Milestone({ consignment, status }: Props & { status: Status }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const reachedAt = consignment.timeline[status];
  const isCurrent = consignment.status === status;
  const currentBar = status === 'delivered' ? 'bg-ok' : 'bg-brand';
  const lines = [
    t(`common.status.${status}`),
    reachedAt && !reachedAt.startsWith(today) && format.shortDate(reachedAt),
    reachedAt && format.time(reachedAt),
  ];

  return (
    <View className="min-w-[76px] grow gap-1">
      <View
        className={clsx(
          'h-2 rounded-sm',
          isCurrent ? currentBar : reachedAt ? 'bg-ink' : 'bg-rule',
        )}
      />
      <Text size="small" weight={isCurrent ? 'heavy' : 'medium'} color={isCurrent ? 'ink' : 'soft'}>
        {lines.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

/** Four steps in a row, or two and two when the text is large. */
export function StatusTimeline({ consignment }: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-2">
      <View className="grow flex-row gap-1">
        <Milestone consignment={consignment} status="assigned" />
        <Milestone consignment={consignment} status="loading" />
      </View>
      <View className="grow flex-row gap-1">
        <Milestone consignment={consignment} status="in_transit" />
        <Milestone consignment={consignment} status="delivered" />
      </View>
    </View>
  );
}
