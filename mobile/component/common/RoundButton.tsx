import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/utils/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePending } from './usePending';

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
  const [isPending, press] = usePending(onPress);
  const color = disabled ? 'soft' : 'ink';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={press}
      className="items-center"
    >
      <View
        className={clsx(
          'h-14 w-14 items-center justify-center rounded-full',
          DISCS[disabled ? 'disabled' : variant],
        )}
      >
        {isPending ? (
          <ActivityIndicator color={colors.ink} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
      {caption ? (
        <Text size="small" weight="bold" color={color}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
