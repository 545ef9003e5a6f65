import { clsx } from 'clsx';
import { View } from 'react-native';
import { FieldNote } from './FieldNote';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps {
  label: string;
  value: string;
  icon?: IconName;
  error?: string;
  warning?: string;
  onPress: () => void;
}

/** Looks like a field, and opens something to choose from. */
export function PickerField({
  label,
  value,
  icon = 'chevron-down',
  error,
  warning,
  onPress,
}: PickerFieldProps) {
  return (
    <View className="gap-1">
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        className={clsx(
          'flex-row items-center gap-3 rounded-2xl border-2 px-3.5 py-1.5',
          error ? 'border-stop' : warning ? 'border-brand bg-wash' : 'border-line',
        )}
      >
        <View className="flex-1">
          <Text size="small" color="soft">
            {label}
          </Text>
          <Text weight="bold">{value}</Text>
        </View>
        <Icon name={icon} />
      </Touchable>
      <FieldNote text={error ?? warning} color={error ? 'stop' : 'ink'} />
    </View>
  );
}
