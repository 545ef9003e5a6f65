import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

export function TopTab({ label, count, selected, onPress }: Props) {
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      className={clsx(
        'grow flex-row items-center justify-center gap-2',
        selected ? 'border-b-4 border-ink bg-wash' : 'border-b-2 border-tile pb-0.5',
      )}
    >
      {count ? (
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-ink px-1.5">
          <Text size="small" weight="bold" color="white">
            {count}
          </Text>
        </View>
      ) : null}
      <Text weight={selected ? 'bold' : 'medium'}>{label}</Text>
    </Touchable>
  );
}
