import { View } from 'react-native';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

/** What is wrong with, or doubtful about, the field above. */
export function FieldNote({ text, color = 'stop' }: { text?: string; color?: TextColor }) {
  if (!text) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-2 px-3.5">
      <Icon name="triangle-exclamation" size={16} color={color} />
      <Text size="small" weight="bold" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
