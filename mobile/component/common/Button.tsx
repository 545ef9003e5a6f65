import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/utils/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePending } from './usePending';

const LOOKS = {
  primary: { frame: 'border-ink bg-brand', color: 'ink' },
  outline: { frame: 'border-ink bg-white', color: 'ink' },
  danger: { frame: 'border-stop bg-white', color: 'stop' },
  disabled: { frame: 'border-dashed border-line bg-tile', color: 'soft' },
} as const;

interface Props {
  label: string;
  /** While a promise that it returns is pending, the button spins and takes no tap. */
  onPress: () => unknown;
  /** `primary` is for the one main action of a screen. */
  variant?: 'primary' | 'outline' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  /** For work that began elsewhere, as from the keyboard's own key. */
  busy?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  disabled,
  busy,
  className,
  ...props
}: Props) {
  const [isPending, press] = usePending(onPress);
  const isBusy = busy || isPending;
  const isPrimary = variant === 'primary';
  const { frame, color } = LOOKS[disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      className={clsx(
        'flex-row items-center justify-center gap-2.5 rounded-full border-2 px-3 py-1',
        isPrimary && 'min-h-16',
        frame,
        className,
      )}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        size={isPrimary ? 'lead' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
