import { clsx } from 'clsx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  /** Given, true or false, it makes the chip one option among several. */
  selected?: boolean;
  onPress: () => unknown;
  className?: string;
}

export function Chip({ label, icon, selected, onPress, className }: Props) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full border-2 px-4 py-1',
        selected ? 'border-ink bg-ink' : 'border-line bg-white',
        className,
      )}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'brand' : 'ink'} />}
      <Text weight="bold" color={selected ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
