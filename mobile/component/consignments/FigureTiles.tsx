import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Icon, type IconName } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { useSummary } from './useSummary';

function Tile({ icon, figure }: { icon: IconName; figure: string }) {
  return (
    <View className="min-w-24 max-w-full grow items-center gap-1 rounded-2xl bg-tile p-2.5">
      <Icon name={icon} size={22} />
      <Text size="small" weight="bold" className="text-center">
        {figure}
      </Text>
    </View>
  );
}

export function FigureTiles({ consignment }: { consignment: Consignment }) {
  const summary = useSummary();
  const packages = summary.describePackages(consignment);
  return (
    <View className="flex-row flex-wrap gap-2">
      {packages ? <Tile icon="pallet" figure={packages} /> : null}
      <Tile icon="weight-hanging" figure={summary.weight(consignment)} />
      {consignment.plate ? <Tile icon="truck" figure={consignment.plate} /> : null}
    </View>
  );
}
