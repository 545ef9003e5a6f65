import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISCS = {
  plain: 'bg-tile',
  outline: 'border-2 border-ink bg-tile',
  primary: 'border-2 border-ink bg-brand',
  disabled: 'border-2 border-dashed border-line bg-tile',
};

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  /** A word shown under the disc. */
  caption?: string;
  variant?: 'plain' | 'outline' | 'primary';
  disabled?: boolean;
  onPress: () => unknown;
}

export function RoundButton({ icon, label, caption, variant = 'plain', disabled, onPress }: Props) {
  const color = disabled ? 'soft' : 'ink';
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} className="items-center">
      <View
        className={clsx(
          'h-14 w-14 items-center justify-center rounded-full',
          DISCS[disabled ? 'disabled' : variant],
        )}
      >
        <Icon name={icon} size={22} color={color} />
      </View>
      {caption ? (
        <Text size="small" weight="bold" color={color}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
