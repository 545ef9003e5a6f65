import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  detail?: string;
}

/** A named value to read, usually inside a `RowGroup`. */
export const Fact = memo(function Fact({ label, value, detail }: Props) {
  return (
    <View accessible className="py-2.5">
      <Text size="small" color="soft">
        {label}
      </Text>
      <Text weight="bold">{value}</Text>
      {detail ? <Text size="small">{detail}</Text> : null}
    </View>
  );
});
